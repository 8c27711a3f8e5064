import type { ComponentProps, ReactNode } from 'react';
import type { Appearance } from '@/domain/accounts/user';
import { useBlock } from '@/hooks/friends/use-block';
import { useFriendship } from '@/hooks/friends/use-friendship';
import { openReport } from '@/hooks/moderation/report-sheet';
import { Menu, type MenuItem } from '../ui/menu';

interface Props extends Pick<ComponentProps<typeof Menu>, 'kind'> {
  person: Appearance;
  onBlocked?(): void;
}

export function MemberMenu({ person, kind, onBlocked }: Props): ReactNode {
  const { relation, take } = useFriendship(person);
  const block = useBlock();
  const unfriend: MenuItem = { title: 'Unfriend', icon: 'person-remove', onPress: () => take('unfriend') };
  return (
    <Menu
      kind={kind}
      title={`Options for ${person.displayName}`}
      items={[
        ...(relation === 'friend' ? [unfriend] : []),
        {
          title: 'Report member',
          icon: 'flag',
          onPress: () => openReport({ targetType: 'user', targetId: person.id, authorId: person.id }),
        },
        {
          title: 'Block member',
          icon: 'ban',
          destructive: true,
          onPress: async () => (await block(person.id)) && onBlocked?.(),
        },
      ]}
    />
  );
}
