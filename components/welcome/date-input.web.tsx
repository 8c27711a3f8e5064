import { type CSSProperties, type ReactNode, useState } from 'react';
import { FONT, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { EARLIEST_BIRTH_DATE } from '@/domain/accounts/fields';
import { InputBox } from '../ui/field';
import type { DateInputProps } from './date-input';

export function DateInput({ label, value, invalid, onChange }: DateInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} invalid={invalid}>
      <input
        type="date"
        aria-label={label}
        autoComplete="bday"
        min={EARLIEST_BIRTH_DATE}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: value ? colors.text : colors.muted, colorScheme: scheme }}
      />
    </InputBox>
  );
}

const INPUT: CSSProperties = {
  flex: 1,
  height: TOUCH.least,
  paddingRight: 8,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: FONT.regular,
  fontSize: 16,
};
