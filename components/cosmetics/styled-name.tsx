import type { ReactNode } from 'react';
import type { Appearance } from '@/domain/accounts/user';
import { Text } from '../ui/text';

interface Props {
  person: Appearance;
  variant?: 'label' | 'strong' | 'title' | 'headline';
  /** Lets rare styles move. Leave it off in lists. */
  animated?: boolean;
}

export function StyledName({ person, variant = 'strong' }: Props): ReactNode {
  return (
    <Text variant={variant} numberOfLines={1}>
      {person.displayName}
    </Text>
  );
}
