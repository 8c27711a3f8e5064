import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { showFailure } from '@/hooks/feedback/toast';
import type { Tray } from '@/hooks/photos/tray';
import { isUnderWay, type TrayPhoto } from '@/hooks/photos/tray-photo';
import type { IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { MediaPill } from './media-pill';
import { MediaStepper } from './media-stepper';

interface Props {
  controls: Tray;
  photo: TrayPhoto;
  place: number;
  count: number;
}

const STATUSES: Record<TrayPhoto['status'], { icon: IconName; title: string }> = {
  preparing: { icon: 'hourglass', title: 'Preparing' },
  uploading: { icon: 'cloud-upload', title: 'Uploading' },
  uploaded: { icon: 'checkmark-circle', title: 'Ready' },
  failed: { icon: 'alert-circle', title: 'Not uploaded' },
};

/** The chosen photo, whole, with what can be done to it. */
export function TrayStage({ controls, photo, place, count }: Props): ReactNode {
  const { colors } = useTheme();
  const { id, rendition, previewUri, status } = photo;
  const underWay = isUnderWay(photo);
  return (
    <View style={[styles.stage, { backgroundColor: colors.fill }]}>
      {rendition && (
        <Image
          source={{ thumbhash: rendition.thumbhash }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {previewUri ? (
        <Image
          source={previewUri}
          recyclingKey={id}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel={photo.caption || photo.fileName}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <Row>
        <MediaPill {...STATUSES[status]} style={styles.status} />
        <IconButton
          kind="onMedia"
          icon="refresh"
          label="Rotate"
          disabled={status === 'preparing'}
          onPress={() => void controls.rotate(id)}
        />
        <IconButton
          kind="onMedia"
          icon={underWay ? 'close' : 'trash-outline'}
          label={underWay ? 'Cancel upload' : 'Remove photo'}
          onPress={() => void controls.remove(id).catch(showFailure)}
        />
      </Row>
      {count > 1 && (
        <MediaStepper
          title={`Move · ${place + 1} of ${count}`}
          index={place}
          count={count}
          labels={['Move earlier', 'Move later']}
          onStep={(by) => controls.move(id, by)}
        />
      )}
      {underWay && (
        <View style={styles.progress}>
          <ProgressBar
            value={status === 'uploading' ? photo.progress : 0}
            label={`Uploading ${photo.fileName}`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 4 / 3,
    justifyContent: 'space-between',
    padding: SPACE.small,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  status: { marginLeft: SPACE.tight, marginRight: 'auto' },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
