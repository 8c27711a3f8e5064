import type { ComponentProps, ReactNode } from 'react';
import { Field } from '../ui/field';
import { DateInput } from './date-input';

const LABEL = 'Date of birth';

export function BirthDateField({
  error,
  ...input
}: Omit<ComponentProps<typeof DateInput>, 'label'> & { error?: string }): ReactNode {
  return (
    <Field label={LABEL} aside="Never shown to anyone" error={error}>
      <DateInput label={LABEL} invalid={Boolean(error)} {...input} />
    </Field>
  );
}
