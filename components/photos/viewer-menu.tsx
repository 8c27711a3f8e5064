import { type ReactNode, useState } from 'react';
import { useMember } from '@/contexts/member';
import type { Picture } from '@/domain/photos/photo';
import { openReport } from '@/hooks/moderation/report-sheet';
import { useDeletePhoto } from '@/hooks/photos/use-photo-actions';
import { IconButton } from '../ui/icon-button';
import { Menu } from '../ui/menu';
import { CaptionSheet } from './caption-sheet';

function OwnPhotoMenu({ photo }: { photo: Picture }): ReactNode {
  const [editing, setEditing] = useState(false);
  const remove = useDeletePhoto();
  return (
    <>
      <Menu
        kind="onMedia"
        title="Photo options"
        items={[
          {
            title: photo.caption ? 'Edit caption' : 'Add a caption',
            icon: 'create',
            onPress: () => setEditing(true),
          },
          { title: 'Delete photo', icon: 'trash', destructive: true, onPress: () => void remove(photo.id) },
        ]}
      />
      <CaptionSheet photo={photo} open={editing} onClose={() => setEditing(false)} />
    </>
  );
}

/** Edit and delete for one's own photo, and Report for anyone else's. */
export function ViewerMenu({ photo }: { photo: Picture }): ReactNode {
  if (useMember().me.id === photo.uploaderId) return <OwnPhotoMenu key={photo.id} photo={photo} />;
  return (
    <IconButton
      kind="onMedia"
      icon="flag-outline"
      label="Report photo"
      onPress={() => openReport({ targetType: 'photo', targetId: photo.id, authorId: photo.uploaderId })}
    />
  );
}
