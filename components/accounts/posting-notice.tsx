import type { ReactNode } from 'react';
import { useMember } from '@/contexts/member';
import { Refusal } from '@/domain/refusal';
import { useIsSuspended } from '@/hooks/accounts/use-account';
import { useIsOnline } from '@/hooks/data/loaded';
import { formatDateTime } from '@/services/locale';
import { Notice } from '../ui/notice';

/** Nothing, unless the member is suspended. */
export function SuspensionNotice(): ReactNode {
  const { suspendedUntil } = useMember().me;
  if (!useIsSuspended()) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      title={
        suspendedUntil === null
          ? 'Your account is suspended permanently'
          : `Suspended until ${formatDateTime(suspendedUntil)}`
      }
      body="You can look around, but not post, rate, buy or report."
    />
  );
}

/** Says why nothing can be posted now, if that is so. `useCanPost` tells the same to a button. */
export function PostingNotice({ offlineBody }: { offlineBody: string }): ReactNode {
  if (useIsOnline()) return <SuspensionNotice />;
  return (
    <Notice tone="warning" icon="cloud-offline" title={new Refusal('offline').message} body={offlineBody} />
  );
}
