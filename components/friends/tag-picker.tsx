import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { MOST_TAGS } from '@/domain/check-ins/check-in';
import { useProfiles } from '@/hooks/accounts/use-profile';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Face } from './face';
import { TagSheet } from './tag-sheet';

interface Props {
  value: string[] | null | undefined;
  onChange(userIds: string[]): void;
}

export function TagPicker({ value, onChange }: Props): ReactNode {
  const { friendIds, hiddenIds } = useMember().circle;
  const [open, setOpen] = useState(false);
  const chosenIds = (value ?? []).filter((id) => !hiddenIds.includes(id));
  const chosen = useProfiles(chosenIds);
  const alone = friendIds.length === 0 && chosenIds.length === 0;

  const toggle = (userId: string): void =>
    onChange(chosenIds.includes(userId) ? chosenIds.filter((id) => id !== userId) : [...chosenIds, userId]);

  return (
    <Field
      label="Who's with you"
      aside={chosenIds.length > 0 ? `${chosenIds.length}/${MOST_TAGS}` : 'Optional'}
      hint={alone ? 'Add friends from the Feed tab, and you can tag them here.' : undefined}
    >
      {!alone && (
        <Row wrap gap={0} style={styles.chips}>
          {chosen.map((person) => (
            <Chip
              key={person.id}
              role="button"
              title={person.displayName}
              label={`Untag ${person.displayName}`}
              leading={<Face person={person} />}
              trailing={<Icon name="close" size={16} color="muted" />}
              onPress={() => toggle(person.id)}
            />
          ))}
          <Chip
            role="button"
            title="Tag friends"
            leading={<Icon name="person-add" size={16} color="primary" />}
            onPress={() => {
              Keyboard.dismiss();
              setOpen(true);
            }}
          />
        </Row>
      )}
      {open && <TagSheet chosenIds={chosenIds} onToggle={toggle} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACE.small } });
