import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { type CheckIn, VISIBILITY_NAMES } from '@/domain/check-ins/check-in';
import type { ContentStatus } from '@/domain/content-status';
import type { Picture } from '@/domain/photos/photo';
import { useProfile } from '@/hooks/accounts/use-profile';
import { openPhoto } from '@/hooks/photos/viewer';
import { useNow } from '@/hooks/use-now';
import { formatAgo } from '@/services/locale';
import { PhotoImage } from '../photos/photo-image';
import { Card } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Skeleton, SkeletonRows } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { Byline } from './byline';
import { CheckInMenu } from './check-in-menu';
import { Companions } from './companions';
import { SpotLine } from './spot-line';

/** A photo keeps its shape between these widths to its height. */
const PHOTO_SHAPE = { tallest: 1, widest: 16 / 9 } as const;

const STATUS_NOTICES: Record<ContentStatus, ReactNode> = {
  visible: null,
  hidden: <Notice tone="warning" icon="eye-off" title="Hidden after a report" body="Only you can see it." />,
  removed: (
    <Notice
      tone="warning"
      icon="shield"
      title="Removed by a moderator"
      body="Only you can see it, and it no longer counts."
    />
  ),
};

function CardPhoto({ picture }: { picture: Picture }): ReactNode {
  const width = useWindowDimensions().width - 2 * SPACE.gutter;
  const aspectRatio = Math.min(
    PHOTO_SHAPE.widest,
    Math.max(PHOTO_SHAPE.tallest, picture.width / picture.height),
  );
  return (
    <Touchable label="Open the photo" onPress={() => openPhoto(picture)} style={styles.photo}>
      <PhotoImage picture={picture} box={{ width, height: width / aspectRatio }} style={{ aspectRatio }} />
    </Touchable>
  );
}

/** One's own also says who can see it. A check-in whose author is blocked or gone draws nothing. */
export const CheckInCard = memo(function CheckInCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { id, userId, status, photo, note, taggedUserIds, visibility, createdAt, editedAt } = checkIn;
  const own = useMember().me.id === userId;
  const author = useProfile(userId).data;
  const now = useNow();
  if (author === null) return null;

  const detail = [
    formatAgo(createdAt, now),
    own && VISIBILITY_NAMES[visibility],
    editedAt !== null && 'Edited',
  ];
  // The keys close an open sheet when a list recycles this card for another check-in.
  return (
    <Card role="article" style={styles.card}>
      {author ? (
        <Byline person={author} detail={detail.filter(Boolean).join(' · ')}>
          <CheckInMenu key={id} checkIn={checkIn} />
        </Byline>
      ) : (
        <SkeletonRows count={1} />
      )}
      {STATUS_NOTICES[status]}
      {photo && <CardPhoto picture={photo} />}
      <SpotLine checkIn={checkIn} />
      {note ? <Text>{note}</Text> : null}
      {taggedUserIds.length > 0 && <Companions key={id} userIds={taggedUserIds} />}
    </Card>
  );
});

export function CheckInSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <SkeletonRows count={1} />
      <Skeleton height={180} radius={RADIUS.card} />
      <Skeleton width="70%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  photo: { marginHorizontal: -SPACE.card },
});
