import { pickBirthDate } from '@/test/support/native-date-picker';
import { renderAsMember } from '@/test/support/render';
import { DateInput } from './date-input';

test.each([0, 23])('a date picked at hour %i keeps its local day', async (hour) => {
  const onChange = jest.fn();
  renderAsMember(<DateInput label="Date of birth" value="" onChange={onChange} />);
  await pickBirthDate(new Date(2000, 1, 29, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2000-02-29');
});
