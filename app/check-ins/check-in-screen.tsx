import type { ReactNode } from 'react';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { announceCheckIn } from '@/components/check-ins/announce-check-in';
import { CheckInFields } from '@/components/check-ins/check-in-fields';
import { RangeCard } from '@/components/check-ins/range-card';
import { Button } from '@/components/ui/button';
import { Failure } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/contexts/member';
import { useCanPost } from '@/hooks/accounts/use-account';
import { useCheckIn } from '@/hooks/check-ins/use-check-in';
import { useCheckInForm } from '@/hooks/check-ins/use-check-in-form';
import { useRequestId } from '@/hooks/data/use-request-id';
import { useSpot } from '@/hooks/spots/use-spot';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const { spotId } = route.params;
  const { me } = useMember();
  const detail = useSpot(spotId);
  const requestId = useRequestId();
  const checkIn = useCheckIn();
  const canPost = useCanPost();
  const { control, handleSubmit, formState } = useCheckInForm({
    form: 'flower',
    visibility: me.defaultVisibility,
  });
  const release = useLeaveGuard(formState.isDirty);

  const post = handleSubmit((details) =>
    checkIn.mutate(
      { ...details, spotId, requestId },
      {
        onSuccess(outcome) {
          announceCheckIn(outcome);
          release();
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen
      header={<BackHeader title="Check in" />}
      footer={
        detail.data && (
          <>
            <PostingNotice offlineBody="A check-in needs a live location check, so it can't be saved for later." />
            {canPost && <Failure error={checkIn.error} />}
            <Button title="Post check-in" disabled={!canPost} busy={checkIn.isPending} onPress={post} />
          </>
        )
      }
    >
      <WhenLoaded from={detail}>
        {(loaded) => (
          <>
            <RangeCard detail={loaded} />
            <CheckInFields control={control} />
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
