import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { useTheme } from '@/contexts/theme';
import { useAvatarUpload } from '@/hooks/photos/use-avatar-upload';
import { useMediaUri } from '@/hooks/photos/use-media-uri';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { CameraDenied, PhotosUnavailable } from './picker-notices';

interface Props {
  userId: string;
  displayName: string;
  value: string | null | undefined;
  onChange(url: string | null): void;
  /** Hold the form's save while this is true. */
  onBusyChange(busy: boolean): void;
}

const SIDE = 76;

function Face({ uri, displayName }: { uri?: string | null; displayName: string }): ReactNode {
  const { colors } = useTheme();
  const initial = Array.from(displayName.trim())[0]?.toUpperCase();
  return (
    <View style={[styles.face, { backgroundColor: tint(colors.primary, 0.12) }]}>
      {uri ? (
        <Image source={uri} accessibilityLabel="Your avatar" style={StyleSheet.absoluteFill} />
      ) : initial ? (
        <Text aria-hidden variant="headline" color="primary" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={32} color="primary" />
      )}
    </View>
  );
}

/** It needs no member, so Profile setup can use it. */
export function AvatarPicker({ userId, displayName, value, onChange, onBusyChange }: Props): ReactNode {
  const { media } = useAdapters();
  const mediaUri = useMediaUri();
  const { stage, pick, cancel } = useAvatarUpload(userId, value, onChange);
  const busy = stage.is === 'busy';
  const tellBusy = useEffectEvent(onBusyChange);
  useEffect(() => {
    tellBusy(busy);
  }, [busy]);

  if (!media) return <PhotosUnavailable />;
  return (
    <Field label="Avatar" aside="Optional">
      <Row gap={SPACE.card}>
        <Face uri={(busy && stage.previewUri) || (value && mediaUri(value))} displayName={displayName} />
        {busy ? (
          <Row grow gap={SPACE.gap}>
            <Column grow>
              <ProgressBar value={stage.progress} label="Uploading your avatar" />
            </Column>
            <IconButton kind="outlined" icon="close" label="Cancel upload" onPress={cancel} />
          </Row>
        ) : (
          <Row grow wrap>
            <Button
              small
              kind="secondary"
              title="Choose"
              label="Choose a photo"
              onPress={() => pick('library')}
            />
            <IconButton
              kind="outlined"
              icon="camera-outline"
              label="Take a photo"
              onPress={() => pick('camera')}
            />
            {value ? (
              <IconButton
                kind="outlined"
                icon="trash-outline"
                label="Remove photo"
                onPress={() => onChange(null)}
              />
            ) : null}
          </Row>
        )}
      </Row>
      {stage.is === 'denied' && <CameraDenied />}
      {stage.is === 'failed' && (
        <Notice
          tone="danger"
          title={stage.problem}
          action={stage.retry && { title: 'Retry', onPress: stage.retry }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  face: {
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
