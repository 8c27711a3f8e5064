import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type CheckInForm, checkInForm } from '@/domain/check-ins/contract';

/** The strain is held by its name; the server matches that to the catalogue. */
export function useCheckInForm(initial: CheckInForm): UseFormReturn<CheckInForm> {
  return useForm<CheckInForm>({
    resolver: zodResolver(checkInForm),
    defaultValues: { strainText: '', note: '', taggedUserIds: [], ...initial },
    mode: 'onChange',
  });
}
