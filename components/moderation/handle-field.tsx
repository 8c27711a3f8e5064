import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Text } from '../ui/text';
import { FormField } from '../ui/text-field';

/** Someone else's handle, in the form around it. */
export function HandleField({ hint }: { hint: string }): ReactNode {
  return (
    <FormField
      control={useFormContext<{ handle: string }>().control}
      name="handle"
      label="Their handle"
      hint={hint}
      leading={<Text color="muted">@</Text>}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
