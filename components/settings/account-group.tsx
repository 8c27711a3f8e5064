import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSignOut } from '@/hooks/accounts/use-sign-in';
import { useSendVerification, useSignInDetails } from '@/hooks/accounts/use-sign-in-details';
import { confirm } from '@/hooks/feedback/confirm';
import { useDownloadData } from '@/hooks/privacy/use-download-data';
import { ListGroup, ListRow } from '../ui/list';

export function AccountGroup(): ReactNode {
  const navigation = useNavigation();
  const { email, verified } = useSignInDetails();
  const verification = useSendVerification();
  const download = useDownloadData();
  const signOut = useSignOut();

  async function askToSignOut(): Promise<void> {
    if (
      await confirm({
        title: 'Sign out?',
        body: 'Your drafts and everything kept for offline use are wiped from this device.',
        confirmLabel: 'Sign out',
      })
    )
      signOut();
  }

  return (
    <ListGroup title="Account" note={email ? `Signed in as ${email}.` : 'Signed in with Apple.'}>
      {email && !verified ? (
        <ListRow
          icon="mail-unread"
          title="Verify your e-mail"
          detail="Send the link again"
          trailing={null}
          onPress={() => verification.mutate()}
        />
      ) : null}
      <ListRow
        icon="download"
        title="Download my data"
        detail={download.isPending ? 'Gathering it…' : 'All of it, as a JSON file'}
        trailing={null}
        onPress={() => !download.isPending && download.mutate()}
      />
      <ListRow icon="log-out" title="Sign out" trailing={null} onPress={askToSignOut} />
      <ListRow
        destructive
        icon="trash"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
