import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '@/domain/accounts/user';
import { rankTitle, xpText } from '@/domain/rewards/ranks';
import { grouped } from '@/domain/text';
import { Avatar } from '../cosmetics/avatar';
import { StyledName } from '../cosmetics/styled-name';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  person: Profile;
  /** Null while it is not known. */
  position: number | null;
  xp: number;
  /** Under the name, in place of the rank's title. */
  detail?: string;
}

export function LeaderboardRow({ person, position, xp, detail }: Props): ReactNode {
  return (
    <Row gap={14} style={styles.row}>
      <Text variant="label" color="muted" centred style={[styles.figure, styles.position]}>
        {position ? grouped(position) : '–'}
      </Text>
      <Avatar person={person} size={40} />
      <Column grow gap={0}>
        <StyledName person={person} />
        <Text variant="small" color="muted" numberOfLines={1}>
          {detail ?? rankTitle(person.rank)}
        </Text>
      </Column>
      <Text variant="label" color="gold" style={styles.figure}>
        {xpText(xp)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  figure: { fontVariant: ['tabular-nums'] },
  position: { minWidth: 28 },
});
