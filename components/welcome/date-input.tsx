import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { EARLIEST_BIRTH_DATE } from '@/domain/accounts/fields';
import { utcDay } from '@/domain/time';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/services/locale';
import { InputBox } from '../ui/field';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  invalid?: boolean;
  onChange(value: string): void;
}

/** From local parts: the date's own UTC day is a day off in half the world. */
function dayOf(date: Date): string {
  return utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

function noonOn(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function DateInput({ label, value, invalid, onChange }: DateInputProps): ReactNode {
  const { scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const today = new Date(useNow());
  const shown = value ? formatDate(noonOn(value).getTime()) : 'Choose a date';
  const picker = {
    mode: 'date',
    display: 'spinner',
    value: noonOn(value || dayOf(today)),
    minimumDate: noonOn(EARLIEST_BIRTH_DATE),
    maximumDate: noonOn(dayOf(today)),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  // As a component, Android's dialog would turn back to `value` whenever this is drawn again.
  const choose = (): void =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(!open);
  return (
    <>
      <Touchable label={`${label}, ${shown}`} aria-expanded={open} onPress={choose}>
        <InputBox focused={open} invalid={invalid}>
          <Row grow style={styles.row}>
            <Text color={value ? 'text' : 'muted'}>{shown}</Text>
            <Icon name="calendar-outline" color="muted" />
          </Row>
        </InputBox>
      </Touchable>
      {open && <DateTimePicker {...picker} themeVariant={scheme} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', paddingRight: SPACE.small } });
