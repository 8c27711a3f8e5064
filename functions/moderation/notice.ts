import { TARGET_NAMES } from '@/domain/moderation/report';
import { termText } from '@/domain/moderation/verdicts';
import type { ParsedInput } from '@/domain/actions';
import type { Subject } from './subject';

type Decision = ParsedInput<'decideCase'>;

function nameOf({ targetType }: Decision, subject: Subject | null): string {
  if (subject?.type === 'spot') return `your spot “${subject.item.name}”`;
  return targetType === 'user' ? 'your account' : `your ${TARGET_NAMES[targetType].toLowerCase()}`;
}

/** What a decision tells the author. It names neither the moderator nor a reporter. */
export function noticeOf(decision: Decision, subject: Subject | null): string | null {
  const { verdict, term, reason } = decision;
  if (verdict === 'dismiss') return null;
  const name = nameOf(decision, subject);
  const deed = {
    hide: `hid ${name}`,
    restore: `restored ${name}`,
    removeText: `removed the text from ${name}`,
    remove: `removed ${name}`,
    warn: `warned you about ${name}`,
    suspend: `suspended your account ${termText(term ?? 'permanent')}`,
    closeAccount: 'closed your account',
  }[verdict];
  return `A moderator ${deed}. Reason: ${reason}`;
}
