import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../ui/icon-button';
import { FormField } from '../ui/text-field';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof FormField<Values, Values>>, 'label'>;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <FormField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      label="Password"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
