import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { CAPTION_MAX } from '@/domain/photos/fields';
import { textLength } from '@/domain/text';
import { showFailure } from '@/hooks/feedback/toast';
import { captionError } from '@/hooks/photos/tray-photo';
import type { PhotoTrayHandle } from '@/hooks/photos/use-photo-tray';
import { Field, type FieldProps } from '../ui/field';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { TextField } from '../ui/text-field';
import { CameraDenied, PhotosUnavailable } from './picker-notices';
import { TraySources } from './tray-sources';
import { TrayStage } from './tray-stage';
import { TrayThumb } from './tray-thumb';

interface Props extends Pick<FieldProps, 'label' | 'aside' | 'error'> {
  tray: PhotoTrayHandle;
}

function Contents({ tray: { controls, most } }: Pick<Props, 'tray'>): ReactNode {
  const { photos, picking, problems, cameraDenied } = useStore(controls.store);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = photos.find(({ id }) => id === chosenId) ?? photos[0];
  // Pinned by id, so that the choice follows a photo that is moved.
  if (chosen?.id !== chosenId) setChosenId(chosen?.id);

  return (
    <Column>
      {chosen && (
        <TrayStage controls={controls} photo={chosen} place={photos.indexOf(chosen)} count={photos.length} />
      )}
      {(most > 1 || !chosen) && (
        <Row wrap gap={chosen ? SPACE.small : SPACE.gap}>
          {photos.map((photo, place) => (
            <TrayThumb
              key={photo.id}
              photo={photo}
              place={place}
              chosen={photo === chosen}
              onPress={() => setChosenId(photo.id)}
            />
          ))}
          {photos.length < most && (
            <TraySources
              compact={Boolean(chosen)}
              disabled={picking}
              onPick={(source) => void controls.pick(source).catch(showFailure)}
            />
          )}
        </Row>
      )}
      {cameraDenied && <CameraDenied />}
      {problems.map((problem) => (
        <Notice key={problem} tone="danger" title={problem} />
      ))}
      {photos
        .filter(({ status }) => status === 'failed')
        .map(({ id, fileName }) => (
          <Notice
            key={id}
            tone="danger"
            icon="cloud-offline"
            title={`${fileName} didn't upload.`}
            action={{ title: 'Retry', onPress: () => void controls.upload(id) }}
          />
        ))}
      {chosen && (
        <TextField
          label={photos.length > 1 ? `Caption for photo ${photos.indexOf(chosen) + 1}` : 'Caption'}
          aside={chosen.caption ? `${textLength(chosen.caption)}/${CAPTION_MAX}` : 'Optional'}
          placeholder="What does it show?"
          returnKeyType="done"
          value={chosen.caption}
          onChangeText={(caption) => controls.setCaption(chosen.id, caption)}
          error={captionError(chosen)}
        />
      )}
    </Column>
  );
}

/** The photos of a post, as a field of its form. */
export function PhotoTray({ tray, ...field }: Props): ReactNode {
  const { media } = useAdapters();
  const hint = media && tray.count === 0 ? 'Location and camera data are removed on your phone.' : undefined;
  return (
    <Field {...field} hint={hint}>
      {media ? <Contents tray={tray} /> : <PhotosUnavailable />}
    </Field>
  );
}
