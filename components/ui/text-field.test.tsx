import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { renderAsMember } from '@/test/support/render';
import { Sheet } from './sheet';
import { TextField } from './text-field';

test('only a field inside a sheet is the kind that lifts the sheet above the keyboard', async () => {
  renderAsMember(
    <>
      <TextField label="Outside" />
      <Sheet title="Caption" onClose={jest.fn()}>
        <TextField label="Inside" />
      </Sheet>
    </>,
  );
  await screen.findByLabelText('Inside');
  const lifting = screen.UNSAFE_getAllByType(BottomSheetTextInput.type);
  expect(lifting.map(({ props }) => props['aria-label'])).toEqual(['Inside']);
});
