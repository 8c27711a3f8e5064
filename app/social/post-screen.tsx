import type { ReactNode } from 'react';
import { CheckInCard, CheckInSkeleton } from '@/components/feed/check-in-card';
import { OfflineBadge } from '@/components/ui/badge';
import { BackHeader, Screen } from '@/components/ui/screen';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { usePost } from '@/hooks/feed/use-post';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const post = usePost(route.params.checkInId);
  return (
    <Screen header={<BackHeader title="Check-in">{post.offline && <OfflineBadge />}</BackHeader>}>
      <WhenLoaded from={post} skeleton={<CheckInSkeleton />}>
        {(checkIn) => <CheckInCard checkIn={checkIn} />}
      </WhenLoaded>
    </Screen>
  );
}
