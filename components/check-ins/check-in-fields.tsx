import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { AUDIENCES, FORM_NAMES, NOTE_MAX, VISIBILITY_NAMES } from '@/domain/check-ins/check-in';
import type { CheckInForm } from '@/domain/check-ins/contract';
import { ChipChoice, Segmented } from '../ui/choices';
import { Field } from '../ui/field';
import { FormField } from '../ui/text-field';
import { StrainPicker } from './strain-picker';

/** What a member says in a check-in, whether new or edited. */
export function CheckInFields({ control }: { control: Control<CheckInForm> }): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <Field label="Who can see it" hint={AUDIENCES[field.value]}>
            <Segmented
              label="Who can see it"
              options={VISIBILITY_NAMES}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="strainText"
        render={({ field, fieldState }) => (
          <StrainPicker
            value={field.value ?? ''}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="form"
        render={({ field }) => (
          <Field label="Form">
            <ChipChoice label="Form" options={FORM_NAMES} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        aside="Optional"
        placeholder="How is it here?"
        multiline
        most={NOTE_MAX}
      />
    </>
  );
}
