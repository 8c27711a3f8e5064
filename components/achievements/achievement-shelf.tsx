import type { ReactNode } from 'react';
import { useEarned } from '@/hooks/achievements/use-earned';
import { Badge } from '../ui/badge';
import { Row, Section } from '../ui/layout';

/** A member's earned badges, under a heading of its own. */
export function AchievementShelf({ userId }: { userId: string }): ReactNode {
  const earned = useEarned(userId);
  return (
    <Section title="Achievements">
      <Row wrap>
        {earned.data?.map(({ id, title }) => (
          <Badge key={id} title={title} color="gold" />
        ))}
      </Row>
    </Section>
  );
}
