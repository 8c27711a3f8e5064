import { useForm, type UseFormReturn } from 'react-hook-form';
import { type CheckInForm, checkInForm } from '@/domain/check-ins/contract';
import { resolverFor } from '../form-resolver';

/** The strain is held by its name; the server matches that to the catalogue. */
export function useCheckInForm(initial: CheckInForm): UseFormReturn<CheckInForm> {
  return useForm<CheckInForm>({
    resolver: resolverFor(checkInForm),
    defaultValues: { strainText: '', note: '', taggedUserIds: [], ...initial },
    mode: 'onChange',
  });
}
