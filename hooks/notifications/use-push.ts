import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { stayRegistered } from '@/services/push';
import { useOpenSubject } from './use-open-subject';

/** Ties the device to the member until sign-out, and opens the subject of a push that they tap. */
export function usePush(): void {
  const { push } = useAdapters();
  const userId = useMember().me.id;
  const openSubject = useOpenSubject();

  useEffect(() => (push ? stayRegistered(push, userId) : undefined), [push, userId]);
  useEffect(() => push?.onReceive((payload, opened) => opened && openSubject(payload)), [push, openSubject]);
}
