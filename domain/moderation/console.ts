import type { Appearance } from '../accounts/user';
import type { Hideable } from '../content-status';
import type { Pin } from '../map/pin';
import type { Picture } from '../photos/photo';
import type { Millis } from '../time';
import type { LogEntry } from './log';
import type { Report } from './report';
import type { ReportCase } from './report-case';
import type { Verdict } from './verdicts';

/** A reported target as it is now. */
export interface Preview extends Hideable {
  title: string;
  /** What its author wrote, in the same form as a report's evidence. */
  text: string | null;
  picture: Picture | null;
  pin: Pin | null;
}

/** What moderators see of an account, across blocks too. */
export interface MemberRecord extends Appearance {
  suspended: boolean;
  suspendedUntil: Millis | null;
  closed: boolean;
  createdAt: Millis;
}

export interface CaseSummary extends ReportCase {
  /** Null if the target has been deleted. */
  preview: Preview | null;
  author: MemberRecord | null;
  /** How often the author has been warned. */
  warnings: number;
}

export interface ReportLine extends Report {
  reporter: (Appearance & { filed: number; dismissed: number }) | null;
}

export interface LogLine extends LogEntry {
  moderator: Appearance | null;
  member: Appearance | null;
}

export interface CaseDetail extends CaseSummary {
  reports: ReportLine[];
  /** The latest decisions about the author, or about this case if there is no author. */
  history: LogLine[];
  verdicts: Verdict[];
}
