import type { ReactNode } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { FORM_NAMES, NOTE_MAX } from '@/domain/check-ins/check-in';
import type { CheckInForm } from '@/domain/check-ins/contract';
import { TagPicker } from '../friends/tag-picker';
import { Segmented } from '../ui/choices';
import { Field } from '../ui/field';
import { FormField } from '../ui/text-field';
import { StrainPicker } from './strain-picker';
import { VisibilityField } from './visibility-field';

/** What a member says in a check-in, whether new or edited. */
export function CheckInFields({ control }: { control: Control<CheckInForm> }): ReactNode {
  const visibility = useWatch({ control, name: 'visibility' });
  return (
    <>
      <VisibilityField control={control} />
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
            <Segmented label="Form" options={FORM_NAMES} value={field.value} onChange={field.onChange} />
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
      {visibility !== 'private' && (
        <Controller
          control={control}
          name="taggedUserIds"
          render={({ field }) => <TagPicker value={field.value ?? []} onChange={field.onChange} />}
        />
      )}
    </>
  );
}
