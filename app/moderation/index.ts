import { ReportSheetHost } from '@/components/moderation/report-sheet';
import type { AppArea } from '../navigation/area';
import { CaseScreen } from './case-screen';
import { ConsoleScreen } from './console-screen';
import { ReportMemberScreen } from './report-member-screen';

export const moderation: AppArea = {
  screens: {
    Moderation: { screen: () => ConsoleScreen, path: 'moderation' },
    Case: { screen: () => CaseScreen, path: 'moderation/:caseId' },
    ReportMember: { screen: () => ReportMemberScreen, path: 'report-member', rises: true },
  },
  Resident: ReportSheetHost,
};
