import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import type { SpotForm } from '@/domain/spots/contract';
import { CATEGORY_NAMES, DESCRIPTION_MAX, SPOT_NAME_LENGTH } from '@/domain/spots/spot';
import { ChipChoice } from '../ui/choices';
import { Field } from '../ui/field';
import { FormField } from '../ui/text-field';
import { CategoryIcon } from './category-icon';

/** What a member says about a spot, whether new or edited. It needs a `FormProvider`. */
export function SpotFields({ photos }: { photos?: ReactNode }): ReactNode {
  const { control } = useFormContext<SpotForm>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="What would you call it?"
        autoCapitalize="words"
        returnKeyType="done"
        most={SPOT_NAME_LENGTH.max}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label="Category" error={fieldState.error?.message}>
            <ChipChoice
              label="Category"
              options={CATEGORY_NAMES}
              value={field.value}
              onChange={field.onChange}
              leading={(category, chosen) => (
                <CategoryIcon category={category} color={chosen ? 'onPrimary' : undefined} />
              )}
            />
          </Field>
        )}
      />
      {photos}
      <FormField
        control={control}
        name="description"
        label="Description"
        aside="Optional"
        placeholder="What makes it worth the walk?"
        multiline
        most={DESCRIPTION_MAX}
      />
    </>
  );
}
