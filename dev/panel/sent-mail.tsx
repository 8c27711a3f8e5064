import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { ListGroup, ListRow } from '@/components/ui/list';
import { fetchJson, HOST, PORTS } from '../client/address';
import { LOOPBACK, PROJECT_ID } from '../ports';

interface Mail {
  email: string;
  oobLink: string;
  requestType: string;
}

/** The Auth emulator sends no mail; it keeps the links that have not been used. */
export function SentMail({ attempt }: { attempt(job: Promise<void>): void }): ReactNode {
  const [mails, setMails] = useState<Mail[] | null>(null);

  async function load(): Promise<void> {
    const { oobCodes } = await fetchJson<{ oobCodes: Mail[] }>(
      `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    setMails(oobCodes.slice(-5).reverse());
  }

  return (
    <ListGroup title="Mail">
      <ListRow
        icon="refresh"
        title="Read sent mail"
        detail={mails?.length === 0 ? 'None yet' : undefined}
        trailing={null}
        onPress={() => attempt(load())}
      />
      {mails?.map(({ email, oobLink, requestType }) => (
        <ListRow
          key={oobLink}
          icon="mail"
          detail={email}
          title={requestType === 'PASSWORD_RESET' ? 'Reset your password' : 'Verify your e-mail'}
          onPress={() => void openURL(oobLink.replace(LOOPBACK, HOST))}
        />
      ))}
    </ListGroup>
  );
}
