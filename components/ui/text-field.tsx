import { type ReactNode, type Ref, use, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { FONT, SPACE } from '@/constants/tokens';
import { TextEntryContext } from '@/contexts/text-entry';
import { useTheme } from '@/contexts/theme';
import { textLength } from '@/domain/text';
import { Field, type FieldProps, InputBox } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Input({ label, invalid, leading, trailing, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const { Entry } = use(TextEntryContext);
  return (
    <InputBox focused={focused} invalid={invalid}>
      {leading}
      <Entry
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
      />
      {trailing}
    </InputBox>
  );
}

type TextFieldProps = InputProps & FieldProps;

export function TextField({ label, aside, hint, hintColor, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field {...{ label, aside, hint, hintColor, error }}>
      <Input label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Shows a counter. Longer text is kept, and refused by the form's schema. */
  most?: number;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  most,
  aside,
  error,
  ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = String(value ?? '');
  return (
    <TextField
      {...props}
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      aside={most && text ? `${textLength(text)}/${most}` : aside}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function SearchField({
  value,
  onChangeText,
  ...props
}: InputProps & { value: string; onChangeText(text: string): void }): ReactNode {
  return (
    <Input
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      placeholder={props.label}
      {...props}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" color="muted" />}
      trailing={
        value ? (
          <IconButton icon="close-circle" color="muted" label="Clear" onPress={() => onChangeText('')} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, so the browser's own ring is switched off.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    paddingVertical: SPACE.gap,
    paddingRight: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
