import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Appearance } from '@/domain/accounts/user';
import { Avatar } from '../cosmetics/avatar';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  person: Appearance;
  detail: string;
  /** Sits at the end. */
  children?: ReactNode;
}

export function MemberLine({ person, detail, children }: Props): ReactNode {
  return (
    <Row gap={SPACE.card} style={styles.line}>
      <Avatar person={person} size={40} />
      <Column grow gap={0}>
        <Text variant="label">
          {person.displayName}{' '}
          <Text variant="small" color="muted">
            @{person.handle}
          </Text>
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

// A frame reaches beyond its avatar.
const styles = StyleSheet.create({ line: { paddingVertical: SPACE.tight } });
