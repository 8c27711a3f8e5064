import type { Millis } from '../time';
import type { TargetType } from './report';
import type { Term, Verdict } from './verdicts';

export type LoggedAction =
  | Verdict
  | 'liftSuspension'
  | 'appoint'
  | 'demote'
  | 'saveZone'
  | 'liftZone'
  | 'importZones'
  | 'importOn'
  | 'importOff';

/** `moderationLog/{id}`: who did what, when and why. */
export interface LogEntry {
  id: string;
  action: LoggedAction;
  /** Null for an operator's script, and once the moderator's account is erased. */
  moderatorId: string | null;
  byOperator: boolean;
  /** The member whom it concerns. */
  memberId: string | null;
  caseId: string | null;
  targetType: TargetType | null;
  /** The name of a zone or of an import. */
  label: string | null;
  term: Term | null;
  reason: string | null;
  createdAt: Millis;
}
