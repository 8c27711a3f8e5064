import type { ReactNode } from 'react';
import { useMember } from '@/contexts/member';
import { useIsSuspended } from '@/hooks/accounts/use-account';
import { useModeratorClaim } from '@/hooks/moderation/use-console';
import { SuspensionNotice } from '../accounts/posting-notice';
import { EmptyState } from '../ui/empty-state';
import { BackHeader, Screen } from '../ui/screen';
import { WhenLoaded } from '../ui/when-loaded';

/** Shows a screen only while the member is a moderator in good standing. */
export function ModeratorsOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const suspended = useIsSuspended();
  const allowed = useMember().me.role === 'moderator' && !suspended;
  const claim = useModeratorClaim();
  if (allowed && claim.data) return children;
  return (
    <Screen header={<BackHeader title={title} />}>
      <SuspensionNotice />
      {allowed ? (
        <WhenLoaded from={claim}>{() => null}</WhenLoaded>
      ) : (
        <EmptyState
          icon="lock-closed"
          title="For moderators only"
          body="To flag something, choose Report on the spot, photo, check-in or profile."
        />
      )}
    </Screen>
  );
}
