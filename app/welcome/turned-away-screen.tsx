import type { ReactNode } from 'react';
import { Interlude } from '@/components/feedback/interlude';
import { EmptyState } from '@/components/ui/empty-state';
import { Refusal } from '@/domain/refusal';

export function TurnedAwayScreen(): ReactNode {
  return (
    <Interlude>
      <EmptyState
        icon="lock-closed"
        title={new Refusal('underage').message}
        body="You can't sign up yet. Your date of birth has not been saved."
      />
    </Interlude>
  );
}
