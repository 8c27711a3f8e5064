import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CelebrationHost } from '@/components/feedback/celebration-host';
import { Interlude } from '@/components/feedback/interlude';
import { Button } from '@/components/ui/button';
import { LoadFailure } from '@/components/ui/when-loaded';
import { MemberContext } from '@/contexts/member';
import type { User } from '@/domain/accounts/user';
import { useLiveAccount, useLiveCircle } from '@/hooks/accounts/use-account';
import { useSignOut } from '@/hooks/accounts/use-sign-in';
import type { Loaded } from '@/hooks/data/loaded';
import { type MemberCache, openMemberCache } from '@/storage/member-cache';
import { MemberNavigator } from './navigation/member-navigator';
import { LeavingScreen } from './settings/leaving-screen';
import { ProfileSetupScreen } from './welcome/profile-setup-screen';

function Waiting({ on }: { on: Loaded<unknown> }): ReactNode {
  const signOut = useSignOut();
  if (!on.error) return <Interlude />;
  return (
    <Interlude>
      <LoadFailure error={on.error} retry={on.retry} />
      <Button small kind="quiet" title="Sign out" onPress={signOut} />
    </Interlude>
  );
}

function MemberApp({ me, cache, offline }: { me: User; cache: MemberCache; offline: boolean }): ReactNode {
  const liveCircle = useLiveCircle(me.id, cache);
  const circle = liveCircle.data;
  const member = useMemo(() => circle && { me, circle, cache, offline }, [me, circle, cache, offline]);
  if (!member) return <Waiting on={liveCircle} />;
  return (
    <MemberContext value={member}>
      <MemberNavigator />
    </MemberContext>
  );
}

/** Shows what the state of the account calls for. Its caches end with it, at sign-out. */
export function SignedIn({ userId }: { userId: string }): ReactNode {
  const [cache] = useState(() => openMemberCache(userId));
  const account = useLiveAccount(userId, cache);
  const me = account.data;
  return (
    <QueryClientProvider client={cache.queries}>
      <GestureHandlerRootView>
        {me === undefined && <Waiting on={account} />}
        {me === null && <ProfileSetupScreen />}
        {me &&
          (me.deleteAt === null ? (
            <MemberApp me={me} cache={cache} offline={account.offline} />
          ) : (
            <LeavingScreen closed={me.closed} deleteAt={me.deleteAt} />
          ))}
        <CelebrationHost />
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
}
