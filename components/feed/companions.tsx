import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import { companionsText } from '@/domain/feed/companions-text';
import { useProfiles } from '@/hooks/accounts/use-profile';
import { Face } from '../friends/face';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { Byline } from './byline';

const MOST_FACES = 3;
const OVERLAP = 8;

/** The friends tagged in a check-in. A tap lists them all. */
export function Companions({ userIds }: { userIds: string[] }): ReactNode {
  const { colors } = useTheme();
  const { me } = useMember();
  const [open, setOpen] = useState(false);
  const people = useProfiles(userIds.includes(me.id) ? [...new Set([me.id, ...userIds])] : userIds);
  if (people.length === 0) return null;

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Row gap={OVERLAP + 6}>
          <Row gap={0}>
            {people.slice(0, MOST_FACES).map((person) => (
              <View key={person.id} style={[styles.face, { backgroundColor: colors.card }]}>
                <Face person={person} />
              </View>
            ))}
          </Row>
          <Text variant="label" color="muted" numberOfLines={2} style={styles.names}>
            {companionsText(people.map(({ id, displayName }) => (id === me.id ? 'you' : displayName)))}
          </Text>
        </Row>
      </Touchable>
      {open && (
        <Sheet title="Tagged" onClose={() => setOpen(false)}>
          {people.map((person) => (
            <Byline key={person.id} person={person} onOpen={() => setOpen(false)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { marginVertical: -SPACE.small, paddingVertical: SPACE.small },
  face: { padding: 2, marginRight: -OVERLAP, borderRadius: RADIUS.pill },
  names: { flex: 1, minWidth: 0 },
});
