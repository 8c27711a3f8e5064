import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Appearance } from '@/domain/accounts/user';
import { useOpenMember } from '@/hooks/friends/use-open-member';
import { Avatar } from '../cosmetics/avatar';
import { StyledName } from '../cosmetics/styled-name';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const BYLINE_AVATAR = 44;

interface IdentityProps {
  person: Appearance;
  /** Under the name. By default, the handle. */
  detail?: string;
}

export function Identity({ person, detail = `@${person.handle}` }: IdentityProps): ReactNode {
  return (
    <Row gap={SPACE.card}>
      <Avatar person={person} size={BYLINE_AVATAR} />
      <Column grow gap={0}>
        <StyledName person={person} />
        <Text variant="small" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

interface Props extends IdentityProps {
  /** Runs before the profile opens. */
  onOpen?(): void;
  /** Buttons at the end. */
  children?: ReactNode;
}

/** A member's framed avatar and styled name. A tap opens their profile. */
export function Byline({ onOpen, children, ...identity }: Props): ReactNode {
  const openMember = useOpenMember();
  return (
    <Row gap={SPACE.tight}>
      <Touchable
        style={styles.person}
        onPress={() => {
          onOpen?.();
          openMember(identity.person.id);
        }}
      >
        <Identity {...identity} />
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
