import type { ReactNode } from 'react';
import type { CaseSummary, Preview } from '@/domain/moderation/console';
import { REASON_NAMES } from '@/domain/moderation/report';
import { reasonsOf } from '@/domain/moderation/report-case';
import { Badge } from '../ui/badge';
import { Row } from '../ui/layout';

function absence(preview: Preview | null): string | null {
  if (!preview) return 'Deleted';
  if (preview.status !== 'hidden') return preview.status === 'removed' ? 'Removed' : null;
  if (preview.hiddenBy.includes('moderator')) return 'Hidden';
  if (preview.hiddenBy.includes('reports')) return 'Auto-hidden';
  return preview.hiddenBy.includes('zone') ? 'In a restricted zone' : 'Author is leaving';
}

/** Why a target was reported, and whether members can still see it. */
export function CaseBadges({ summary }: { summary: CaseSummary }): ReactNode {
  const absent = absence(summary.preview);
  return (
    <Row wrap gap={6}>
      {reasonsOf(summary).map((reason) => {
        const count = summary.reasons[reason] ?? 0;
        const urgent = reason === 'underage';
        return (
          <Badge
            key={reason}
            title={count > 1 ? `${REASON_NAMES[reason]} × ${count}` : REASON_NAMES[reason]}
            color={urgent ? 'gold' : 'primary'}
            icon={urgent ? 'alert-circle' : undefined}
          />
        );
      })}
      {absent ? <Badge title={absent} icon="eye-off" /> : null}
    </Row>
  );
}
