import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Failure } from '@/components/ui/notice';
import { Headline, Screen } from '@/components/ui/screen';
import { Refusal } from '@/domain/refusal';
import type { Millis } from '@/domain/time';
import { useSignOut } from '@/hooks/accounts/use-sign-in';
import { useAction } from '@/hooks/data/use-action';
import { useDownloadData } from '@/hooks/privacy/use-download-data';
import { config } from '@/services/config';
import { formatDate } from '@/services/locale';

/** All that a member sees while their account waits to be erased. */
export function LeavingScreen({ closed, deleteAt }: { closed: boolean; deleteAt: Millis }): ReactNode {
  const restore = useAction('restoreAccount');
  const download = useDownloadData();
  const signOut = <Button kind="secondary" title="Sign out" onPress={useSignOut()} />;
  const erasure = `It will be erased on ${formatDate(deleteAt)}.`;

  if (closed) {
    const appeal = config.contactEmail ? ` Questions? Write to ${config.contactEmail}.` : '';
    return (
      <Screen header={<Headline eyebrow="Your account" title="Closed" />} footer={signOut}>
        <EmptyState
          icon="lock-closed"
          title={new Refusal('account-closed').message}
          body={erasure + appeal}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<Headline eyebrow="Your account" title="Changed your mind?" />}
      footer={
        <>
          <Failure error={restore.error} />
          <Button title="Restore my account" busy={restore.isPending} onPress={() => restore.mutate({})} />
          {signOut}
        </>
      }
    >
      <EmptyState
        icon="hourglass"
        title="This account is being deleted"
        body={`${erasure} Until then nobody can see it, and you can have it back just as it was.`}
        action={{ title: 'Download my data', onPress: () => download.mutate() }}
      />
    </Screen>
  );
}
