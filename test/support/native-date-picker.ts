import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Stands in for the native date picker: a view on iOS, and a dialog on Android. */
export default 'DateTimePicker';
export const DateTimePickerAndroid = { open: jest.fn() };

export async function pickBirthDate(date) {
  fireEvent.press(await screen.findByRole('button', { name: /Date of birth/ }, { timeout: 30_000 }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, date));
}
