import type { Area } from '../core/area';
import { decideCase } from './decide-case';
import { listModerationLog } from './log';
import { getCase, listCases } from './queue';
import { report, reportMember } from './report';
import { listModerators, setRole } from './roles';
import { endSuspensions, liftSuspension, listSuspended } from './suspensions';

export const moderation: Area = {
  actions: {
    report,
    reportMember,
    listCases,
    getCase,
    decideCase,
    listModerationLog,
    listSuspended,
    liftSuspension,
    listModerators,
    setRole,
  },
  sweeps: { frequent: endSuspensions },
};
