import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { PostingFooter } from '@/components/check-ins/posting-footer';
import { PhotoTray } from '@/components/photos/photo-tray';
import { PinPicker } from '@/components/spots/pin-picker';
import { REWARD_PROMISE } from '@/components/spots/reward-wording';
import { SpotFields } from '@/components/spots/spot-fields';
import { SpotRefusal } from '@/components/spots/spot-refusal';
import { SpotSkeleton } from '@/components/spots/spot-skeleton';
import { ZoneWarning } from '@/components/spots/zone-warning';
import { Notice } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import { point } from '@/domain/fields';
import type { Point } from '@/domain/geo/point';
import { MOST_PHOTOS_A_POST } from '@/domain/photos/fields';
import { isRefusal } from '@/domain/refusal';
import type { SpotForm } from '@/domain/spots/contract';
import { zoneAt } from '@/domain/zones/zone';
import { usePostDraft } from '@/hooks/check-ins/use-post-draft';
import { showToast } from '@/hooks/feedback/toast';
import { usePosition } from '@/hooks/location/use-position';
import { useStartCamera } from '@/hooks/map/use-start-camera';
import { useAddress } from '@/hooks/places/use-address';
import { useAddSpot } from '@/hooks/spots/use-add-spot';
import { useNewSpotForm } from '@/hooks/spots/use-new-spot-form';
import { useShowOnMap } from '@/hooks/spots/use-show-on-map';
import { useZonesAround } from '@/hooks/spots/use-zones-around';

const HEADER = <BackHeader title="Add spot" />;

function NewSpot({ start }: { start: Point }): ReactNode {
  const navigation = useNavigation();
  const { form, pin, movePin } = useNewSpotForm(start);
  const draft = usePostDraft('add-spot', form, MOST_PHOTOS_A_POST);
  const lookup = useAddress(pin);
  const zones = useZonesAround(pin).data;
  const zone = zoneAt(zones ?? [], pin);
  const showOnMap = useShowOnMap();
  const add = useAddSpot(draft, (spot) => {
    showToast({ tone: 'success', title: 'Spot added', detail: REWARD_PROMISE });
    if (navigation.isFocused()) showOnMap(spot);
  });
  const { tray } = draft;

  const page = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);
  const showFields = (): void => page.current?.scrollTo({ y: fieldsTop.current });

  function showPinIfAtFault(error: Error): void {
    if (!isRefusal(error, 'restricted-zone', 'too-far', 'duplicate-spot')) return;
    Keyboard.dismiss();
    page.current?.scrollTo({ y: 0 });
  }

  function save(details: SpotForm): void {
    if (tray.count === 0) return showFields();
    add.mutate({ ...details, pin, address: lookup.address }, { onError: showPinIfAtFault });
  }

  function move(to: Point): void {
    if (add.isPending) return;
    add.reset();
    movePin(to);
  }

  return (
    <Screen
      body="fixed"
      header={HEADER}
      footer={
        <PostingFooter
          title={add.isPending && tray.busy ? 'Waiting for the photos…' : 'Save spot'}
          offlineBody="A new spot needs a live location check, so it can't be saved for later."
          posting={add}
          problem={zone ? <ZoneWarning zoneName={zone.name} /> : <SpotRefusal error={add.error} />}
          disabled={Boolean(zone)}
          onPress={() => void form.handleSubmit(save, showFields)()}
        />
      }
    >
      <ScrollView ref={page} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View onLayout={({ nativeEvent: { layout } }) => (fieldsTop.current = layout.y + layout.height)}>
          <PinPicker pin={pin} zones={zones} lookup={lookup} onMove={move} />
        </View>
        <FormProvider {...form}>
          <SpotFields
            photos={
              <PhotoTray
                tray={tray}
                label="Photos"
                aside={`1 to ${MOST_PHOTOS_A_POST}`}
                error={form.formState.isSubmitted && tray.count === 0 ? 'Add at least one photo.' : undefined}
              />
            }
          />
        </FormProvider>
        <Notice
          icon="people"
          title="Every member will see this spot, and that you added it."
          body={REWARD_PROMISE}
        />
      </ScrollView>
    </Screen>
  );
}

/** Opened without a point, it waits for the position for as long as one may still come. */
export function AddSpotScreen({ route }: ScreenProps<'AddSpot'>): ReactNode {
  const camera = useStartCamera();
  const locating = usePosition(
    ({ access, fix, lost }) => access === null || (access === 'precise' && !fix && !lost),
  );
  const [start, setStart] = useState<Point | undefined>(point.safeParse(route.params).data);
  if (!start && camera && !locating) setStart(camera);

  if (start) return <NewSpot start={start} />;
  return (
    <Screen header={HEADER}>
      <SpotSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.gutter, paddingTop: SPACE.tight, gap: SPACE.gutter },
});
