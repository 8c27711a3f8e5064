import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { achievementsAmong } from '@/domain/achievements/catalogue';
import type { InboxNotification } from '@/domain/notifications/notification';
import { useProfile } from '@/hooks/accounts/use-profile';
import { useRelation } from '@/hooks/friends/use-friendship';
import { useOpenSubject } from '@/hooks/notifications/use-open-subject';
import { useNow } from '@/hooks/use-now';
import { formatAgo } from '@/services/locale';
import { AchievementBadge } from '../achievements/achievement-badge';
import { Avatar } from '../cosmetics/avatar';
import { BYLINE_AVATAR } from '../feed/byline';
import { FriendButtons } from '../friends/friend-buttons';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { SkeletonRows } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  notification: InboxNotification;
}

interface LineProps extends Props {
  picture: ReactNode;
  buttons?: ReactNode;
  children: ReactNode;
}

function Line({ notification, picture, buttons, children }: LineProps): ReactNode {
  const { colors } = useTheme();
  const openSubject = useOpenSubject();
  const now = useNow();
  const { type, opens, read, createdAt } = notification;
  const content = (
    <Row gap={SPACE.card} style={styles.top}>
      {picture}
      <Column grow gap={2}>
        <Text>{children}</Text>
        <Text variant="small" color="muted">
          {formatAgo(createdAt, now)}
        </Text>
      </Column>
      {!read && (
        <View role="img" aria-label="New" style={[styles.dot, { backgroundColor: colors.primary }]} />
      )}
    </Row>
  );
  return (
    <Column gap={SPACE.small} style={styles.line}>
      {type === 'moderation' && !opens ? (
        content
      ) : (
        <Touchable onPress={() => openSubject(notification)}>{content}</Touchable>
      )}
      {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
    </Column>
  );
}

function FromMember({ notification, actorId }: Props & { actorId: string }): ReactNode {
  const actor = useProfile(actorId).data;
  const relation = useRelation(actorId);
  if (actor === null) return null;
  if (!actor) {
    return (
      <View style={styles.line}>
        <SkeletonRows count={1} />
      </View>
    );
  }

  const tagged = notification.type === 'tagged';
  const request = relation === 'friend' ? 'is now your friend.' : 'would like to be your friend.';
  return (
    <Line
      notification={notification}
      picture={<Avatar person={actor} size={BYLINE_AVATAR} />}
      buttons={
        !tagged && relation === 'received' && <FriendButtons key={actorId} person={actor} place="inline" />
      }
    >
      <Text variant="strong">{actor.displayName}</Text> {tagged ? 'tagged you in a check-in.' : request}
    </Line>
  );
}

function FromHighground({ notification }: Props): ReactNode {
  const { colors } = useTheme();
  const [earned] = notification.type === 'achievement' ? achievementsAmong([notification.refId]) : [];
  return (
    <Line
      notification={notification}
      picture={
        earned ? (
          <AchievementBadge achievement={earned} size={BYLINE_AVATAR} />
        ) : (
          <View style={[styles.sign, { backgroundColor: tint(colors.primary, 0.14) }]}>
            <Icon name="shield-half" size={22} color="primary" />
          </View>
        )
      }
    >
      {notification.message}
    </Line>
  );
}

/** One whose sender is blocked or gone draws nothing. */
export function NotificationRow({ notification }: Props): ReactNode {
  const { actorId } = notification;
  return actorId ? (
    <FromMember notification={notification} actorId={actorId} />
  ) : (
    <FromHighground notification={notification} />
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.gap },
  top: { alignItems: 'flex-start' },
  sign: {
    width: BYLINE_AVATAR,
    height: BYLINE_AVATAR,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, marginTop: 7 },
  buttons: { marginLeft: BYLINE_AVATAR + SPACE.card },
});
