import type { ReactNode } from 'react';
import { announceCheckIn } from '@/components/check-ins/announce-check-in';
import { CheckInFields } from '@/components/check-ins/check-in-fields';
import { PostingFooter } from '@/components/check-ins/posting-footer';
import { RangeCard } from '@/components/check-ins/range-card';
import { PhotoTray } from '@/components/photos/photo-tray';
import { BackHeader, Screen } from '@/components/ui/screen';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/contexts/member';
import { useCheckIn } from '@/hooks/check-ins/use-check-in';
import { useCheckInForm } from '@/hooks/check-ins/use-check-in-form';
import { usePostDraft } from '@/hooks/check-ins/use-post-draft';
import { useSpot } from '@/hooks/spots/use-spot';
import { useGoalProgress } from '@/hooks/store/use-goal-progress';
import { useLeave } from '@/hooks/use-leave';

function Composer({ spotId }: { spotId: string }): ReactNode {
  const { me } = useMember();
  const detail = useSpot(spotId);
  const goalProgress = useGoalProgress();
  const leave = useLeave();
  const form = useCheckInForm({ form: 'flower', visibility: me.defaultVisibility });
  const draft = usePostDraft(`check-in-${spotId}`, form, 1);
  const checkIn = useCheckIn(spotId, draft, (outcome) => {
    announceCheckIn(outcome, goalProgress(outcome.buds));
    leave();
  });

  return (
    <Screen
      header={<BackHeader title="Check in" />}
      footer={
        detail.data && (
          <PostingFooter
            title={checkIn.isPending && draft.tray.busy ? 'Waiting for the photo…' : 'Post check-in'}
            offlineBody="A check-in needs a live location check, so it can't be saved for later."
            posting={checkIn}
            onPress={form.handleSubmit((details) => checkIn.mutate(details))}
          />
        )
      }
    >
      <WhenLoaded from={detail}>
        {(loaded) => (
          <>
            <RangeCard detail={loaded} />
            <CheckInFields control={form.control} />
            <PhotoTray tray={draft.tray} label="Photo" aside="Optional" />
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}

/** A link to another spot's composer reuses the screen, and must not inherit this one's draft. */
export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>): ReactNode {
  return <Composer key={params.spotId} spotId={params.spotId} />;
}
