import type { ReactNode } from 'react';
import type { LogLine } from '@/domain/moderation/console';
import { formatDateTime } from '@/services/locale';
import { ListRow } from '../ui/list';
import { ACTION_ICONS, deedText } from './wording';

/** Who did what, when and why. */
export function LogRow({ line, onPress }: { line: LogLine; onPress?(): void }): ReactNode {
  const { action, moderator, byOperator, reason, createdAt } = line;
  const who = moderator?.displayName ?? (byOperator ? 'The operator' : 'A former moderator');
  return (
    <ListRow
      icon={ACTION_ICONS[action]}
      title={deedText(line)}
      detail={[reason && `“${reason}”`, `${who} · ${formatDateTime(createdAt)}`].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
