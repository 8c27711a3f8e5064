import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import type { Appearance } from '@/domain/accounts/user';
import { useIsSuspended } from '@/hooks/accounts/use-account';
import { useFriendship } from '@/hooks/friends/use-friendship';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';

interface Props {
  person: Appearance;
  /** `row` ends a line in a list, `inline` stands under a text, and `bar` is a screen's main action. */
  place: 'row' | 'inline' | 'bar';
}

/** The next step towards being friends: ask, cancel, or answer. Nothing for a friend. */
export function FriendButtons({ person, place }: Props): ReactNode {
  const { relation, taking, take } = useFriendship(person);
  const suspended = useIsSuspended();
  if (relation === 'friend') return null;
  const { displayName } = person;
  const size = { small: place !== 'bar', grow: place === 'bar' };
  const inRow = place === 'row';

  if (relation === 'received') {
    const decline = { label: `Decline ${displayName}`, onPress: () => take('declineFriend') };
    return (
      <Row gap={inRow ? SPACE.tight : SPACE.small}>
        <Button
          {...size}
          title="Accept"
          label={`Accept ${displayName}`}
          disabled={suspended}
          busy={taking === 'acceptFriend'}
          onPress={() => take('acceptFriend')}
        />
        {inRow ? (
          <IconButton {...decline} icon="close" color="muted" disabled={taking !== null} />
        ) : (
          <Button {...size} {...decline} kind="secondary" title="Decline" busy={taking === 'declineFriend'} />
        )}
      </Row>
    );
  }

  return relation === 'sent' ? (
    <Button
      small={size.small}
      kind="secondary"
      title={inRow ? 'Cancel' : 'Cancel request'}
      label={`Cancel request to ${displayName}`}
      busy={taking !== null}
      onPress={() => take('cancelFriendRequest')}
    />
  ) : (
    <Button
      small={size.small}
      icon="person-add"
      title={inRow ? 'Add' : 'Add friend'}
      label={`Add friend ${displayName}`}
      disabled={suspended || relation === undefined}
      busy={taking !== null}
      onPress={() => take('requestFriend')}
    />
  );
}
