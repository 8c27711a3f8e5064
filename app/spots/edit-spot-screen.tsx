import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { PostingFooter } from '@/components/check-ins/posting-footer';
import { coordinatesText } from '@/components/spots/place-fact';
import { SpotCard } from '@/components/spots/spot-card';
import { SpotFields } from '@/components/spots/spot-fields';
import { SpotRefusal } from '@/components/spots/spot-refusal';
import { EmptyState } from '@/components/ui/empty-state';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { type SpotDetail, type SpotForm, spotForm } from '@/domain/spots/contract';
import { useAction } from '@/hooks/data/use-action';
import { resolverFor } from '@/hooks/form-resolver';
import { useSpot } from '@/hooks/spots/use-spot';
import { useSpotChanged } from '@/hooks/spots/use-spot-changed';
import { useEditorExit } from '@/hooks/use-editor-exit';

const HEADER = <BackHeader title="Edit spot" />;

function Editor({ spot }: Pick<SpotDetail, 'spot'>): ReactNode {
  const form = useForm<SpotForm>({
    resolver: resolverFor(spotForm),
    // The device's copy paints first, and the server's answer then fills the fields that are untouched.
    values: { name: spot.name, category: spot.category, description: spot.description ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const changed = Object.keys(form.formState.dirtyFields).length > 0;
  const exit = useEditorExit(changed);
  const spotChanged = useSpotChanged();
  const edit = useAction('editSpot', {
    onSuccess() {
      spotChanged(spot.id);
      exit('Spot updated');
    },
  });

  return (
    <Screen
      header={HEADER}
      footer={
        <PostingFooter
          title="Save changes"
          offlineBody="You can save when you're connected again."
          posting={edit}
          problem={<SpotRefusal error={edit.error} />}
          disabled={!changed}
          onPress={form.handleSubmit((details) => edit.mutate({ ...details, spotId: spot.id }))}
        />
      }
    >
      <SpotCard spot={spot} text={spot.address ?? coordinatesText(spot)} />
      <FormProvider {...form}>
        <SpotFields />
      </FormProvider>
      <Text variant="small" color="muted">
        The pin stays where it is, because check-ins, ratings and photos belong to that place.
      </Text>
    </Screen>
  );
}

export function EditSpotScreen({ route }: ScreenProps<'EditSpot'>): ReactNode {
  const detail = useSpot(route.params.spotId);
  if (detail.data?.myReward) return <Editor key={detail.data.spot.id} spot={detail.data.spot} />;
  return (
    <Screen header={HEADER}>
      <WhenLoaded from={detail}>
        {() => (
          <EmptyState
            icon="lock-closed"
            title="This isn't your spot"
            body="Only the member who added it can edit it."
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}
