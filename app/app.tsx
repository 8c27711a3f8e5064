import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';
import { Interlude } from '@/components/feedback/interlude';
import { type Adapters, AdaptersContext } from '@/contexts/adapters';
import { useSignedInId } from '@/hooks/accounts/use-sign-in';
import { followDeviceState } from '@/services/network';
import { createQueryClient } from '@/storage/member-cache';
import { VisitorNavigator } from './navigation/visitor-navigator';
import { Shell } from './shell';

// Most of the app lies behind sign-in, Reanimated and gestures included, and the first screen need not wait for it.
const SignedIn = lazy(async () => ({ default: (await import('./signed-in')).SignedIn }));

function Entrance(): ReactNode {
  const userId = useSignedInId();
  const [visitorQueries] = useState(createQueryClient);
  return (
    <Shell>
      {userId === undefined && <Interlude />}
      {userId === null && (
        <QueryClientProvider client={visitorQueries}>
          <VisitorNavigator />
        </QueryClientProvider>
      )}
      <Suspense fallback={<Interlude />}>
        {userId ? <SignedIn key={userId} userId={userId} /> : null}
      </Suspense>
    </Shell>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  useEffect(() => followDeviceState(), []);
  return (
    <AdaptersContext value={adapters}>
      <Entrance />
    </AdaptersContext>
  );
}
