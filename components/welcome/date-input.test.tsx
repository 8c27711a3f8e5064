import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderAsMember } from '@/test/support/render';
import { DateInput } from './date-input';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test.each([0, 23])('a date picked at hour %i keeps its local day', async (hour) => {
  const onChange = jest.fn();
  renderAsMember(<DateInput label="Date of birth" value="" onChange={onChange} />);
  fireEvent.press(await screen.findByRole('button', { name: /Date of birth/ }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2000, 1, 29, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2000-02-29');
});
