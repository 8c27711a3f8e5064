import type { ReactNode } from 'react';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { CheckInFields } from '@/components/check-ins/check-in-fields';
import { VisibilityField } from '@/components/check-ins/visibility-field';
import { SpotCard } from '@/components/spots/spot-card';
import { Button } from '@/components/ui/button';
import { Failure, Notice } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { LoadFailure } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { formOf } from '@/domain/check-ins/contract';
import { Refusal } from '@/domain/refusal';
import { useIsSuspended } from '@/hooks/accounts/use-account';
import { outdatedBy } from '@/hooks/check-ins/outdated-by';
import { useCheckInForm } from '@/hooks/check-ins/use-check-in-form';
import { useMyCheckIn } from '@/hooks/check-ins/use-my-check-ins';
import { useIsOnline } from '@/hooks/data/loaded';
import { useAction } from '@/hooks/data/use-action';
import { useEditorExit } from '@/hooks/use-editor-exit';
import { formatDateTime } from '@/services/locale';

const HEADER = <BackHeader title="Edit check-in" />;

function Editor({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const online = useIsOnline();
  const suspended = useIsSuspended();
  const hidden = checkIn.status !== 'visible';
  const { control, handleSubmit, formState } = useCheckInForm(formOf(checkIn));
  const exit = useEditorExit(formState.isDirty);
  const edit = useAction('editCheckIn', {
    outdates: outdatedBy(checkIn),
    onSuccess: () => exit('Check-in updated'),
  });

  return (
    <Screen
      header={HEADER}
      footer={
        <>
          <PostingNotice offlineBody="You can save when you're connected again." />
          {online && <Failure error={edit.error} />}
          <Button
            title="Save changes"
            disabled={!online || !formState.isDirty}
            busy={edit.isPending}
            onPress={handleSubmit((details) => edit.mutate({ ...details, checkInId: checkIn.id }))}
          />
        </>
      }
    >
      <SpotCard
        spot={{ name: checkIn.spotName, category: checkIn.spotCategory, cover: checkIn.photo }}
        text={formatDateTime(checkIn.createdAt)}
      />
      {hidden && <Notice tone="warning" icon="eye-off" title={new Refusal('hidden-check-in').message} />}
      {hidden || suspended ? (
        <VisibilityField control={control} widest={checkIn.visibility} />
      ) : (
        <CheckInFields control={control} />
      )}
    </Screen>
  );
}

export function EditCheckInScreen({ route }: ScreenProps<'EditCheckIn'>): ReactNode {
  const { data, ...loading } = useMyCheckIn(route.params.checkInId);
  if (data) return <Editor key={data.id} checkIn={data} />;
  return <Screen header={HEADER}>{loading.error ? <LoadFailure {...loading} /> : <SkeletonRows />}</Screen>;
}
