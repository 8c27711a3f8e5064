import type { Area } from '../core/area';
import { decideCase } from './decide-case';
import { listModerationLog } from './log';
import { getCase, listCases } from './queue';
import { report, reportMember } from './report';
import { listModerators, setRole } from './roles';
import { endSuspensions, liftSuspension, listSuspended } from './suspensions';

export const moderation: Area = {
  actions: { listCases, getCase, decideCase, listModerationLog, listSuspended, listModerators, setRole },
  transactions: { report, reportMember, liftSuspension },
  sweeps: { frequent: endSuspensions },
};
