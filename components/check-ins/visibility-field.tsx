import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import {
  AUDIENCES,
  isWider,
  VISIBILITIES,
  type Visibility,
  VISIBILITY_NAMES,
} from '@/domain/check-ins/check-in';
import type { CheckInForm } from '@/domain/check-ins/contract';
import { Segmented } from '../ui/choices';
import { Field } from '../ui/field';

const LABEL = 'Who can see it';

export function VisibilityField({
  control,
  widest = 'public',
}: {
  control: Control<CheckInForm>;
  widest?: Visibility;
}): ReactNode {
  const { value, onChange } = useController({ control, name: 'visibility' }).field;
  const offered = VISIBILITIES.filter((each) => !isWider(each, widest));
  const options = Object.fromEntries(offered.map((each) => [each, VISIBILITY_NAMES[each]]));
  return (
    <Field label={LABEL} hint={AUDIENCES[value]}>
      <Segmented label={LABEL} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
