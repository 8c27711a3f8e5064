import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CAPTION_MAX, captionForm } from '@/domain/photos/fields';
import type { Picture } from '@/domain/photos/photo';
import { useAction } from '@/hooks/data/use-action';
import { resolverFor } from '@/hooks/form-resolver';
import { PHOTO_READS } from '@/hooks/photos/use-photo-actions';
import { amendViewed } from '@/hooks/photos/viewer';
import { Button } from '../ui/button';
import { Failure } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { FormField } from '../ui/text-field';

interface Props {
  photo: Picture;
  /** It stays mounted while closed, so that a stray swipe loses nothing that was typed. */
  open: boolean;
  onClose(): void;
}

export function CaptionSheet({ photo, open, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(captionForm),
    defaultValues: { caption: photo.caption },
    mode: 'onChange',
  });
  const save = useAction('captionPhoto', {
    outdates: PHOTO_READS,
    onSuccess(_nothing, { caption }) {
      amendViewed(photo.id, { caption: caption || null });
      onClose();
    },
  });
  if (!open) return null;
  return (
    <Sheet title="Edit caption" onClose={onClose}>
      <FormField
        control={control}
        name="caption"
        label="Caption"
        hint="Screen readers say it in place of the photo."
        most={CAPTION_MAX}
        multiline
      />
      <Failure error={save.error} />
      <Button
        title="Save caption"
        busy={save.isPending}
        onPress={handleSubmit((form) => save.mutate({ ...form, photoId: photo.id }))}
      />
    </Sheet>
  );
}
