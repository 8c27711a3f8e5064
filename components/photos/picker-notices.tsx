import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Refusal } from '@/domain/refusal';
import { showFailure } from '@/hooks/feedback/toast';
import { Notice } from '../ui/notice';

export function CameraDenied(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="camera"
      title="The camera is turned off"
      body="Allow it for Highground, or choose from your library."
      action={{ title: 'Open settings', onPress: () => void openSettings().catch(showFailure) }}
    />
  );
}

export function PhotosUnavailable(): ReactNode {
  return <Notice tone="warning" icon="images" title={new Refusal('photos-unavailable').message} />;
}
