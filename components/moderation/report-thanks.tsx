import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import { useProfile } from '@/hooks/accounts/use-profile';
import { useBlock } from '@/hooks/friends/use-block';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Column } from '../ui/layout';

interface Props {
  authorId?: string | null;
  onDone(): void;
}

function BlockOffer({ userId, onBlocked }: { userId: string; onBlocked(): void }): ReactNode {
  const author = useProfile(userId).data;
  const block = useBlock();
  if (!author) return null;
  return (
    <Button
      kind="caution"
      icon="ban"
      title={`Block ${author.displayName}`}
      onPress={async () => (await block(userId)) && onBlocked()}
    />
  );
}

export function ReportThanks({ authorId, onDone }: Props): ReactNode {
  return (
    <Column gap={SPACE.small}>
      <EmptyState
        icon="shield-checkmark"
        title="Thanks, we'll review it."
        body="Only moderators see who sent a report."
      />
      {authorId ? <BlockOffer userId={authorId} onBlocked={onDone} /> : null}
      <Button title="Done" onPress={onDone} />
    </Column>
  );
}
