import type { ReactNode } from 'react';
import { Interlude } from '@/components/feedback/interlude';
import { EmptyState } from '@/components/ui/empty-state';
import { Shell } from './shell';

export function Unconfigured(): ReactNode {
  return (
    <Shell>
      <Interlude>
        <EmptyState
          icon="construct"
          title="This build has no server"
          body="It was made without its Firebase settings."
        />
      </Interlude>
    </Shell>
  );
}
