import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { useOwnCheckIn } from '@/hooks/check-ins/use-own-check-in';
import { useRemoveTag } from '@/hooks/feed/use-remove-tag';
import { useBlock } from '@/hooks/friends/use-block';
import { openReport } from '@/hooks/moderation/report-sheet';
import { Menu, type MenuItem } from '../ui/menu';

export function CheckInMenu({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { me } = useMember();
  const { edit, remove } = useOwnCheckIn();
  const removeTag = useRemoveTag();
  const block = useBlock();
  const { id, userId, status, taggedUserIds } = checkIn;

  const items: (MenuItem | false)[] =
    userId === me.id
      ? [
          status !== 'removed' && { title: 'Edit check-in', icon: 'create', onPress: () => edit(checkIn) },
          { title: 'Delete check-in', icon: 'trash', destructive: true, onPress: () => remove(checkIn) },
        ]
      : [
          taggedUserIds.includes(me.id) && {
            title: 'Remove my tag',
            icon: 'pricetag',
            onPress: () => removeTag(id),
          },
          {
            title: 'Report check-in',
            icon: 'flag',
            onPress: () => openReport({ targetType: 'checkIn', targetId: id, authorId: userId }),
          },
          { title: 'Block member', icon: 'ban', destructive: true, onPress: () => block(userId) },
        ];

  return (
    <Menu title="Check-in options" items={items.filter((item) => item !== false)} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACE.small } });
