import { ReportSheetHost } from '@/components/moderation/report-sheet';
import type { AppArea } from '../navigation/area';

export const moderation: AppArea = {
  screens: {
    Moderation: {
      screen: () => (require('./console-screen') as typeof import('./console-screen')).ConsoleScreen,
      path: 'moderation',
    },
    Case: {
      screen: () => (require('./case-screen') as typeof import('./case-screen')).CaseScreen,
      path: 'moderation/:caseId',
    },
    ReportMember: {
      screen: () =>
        (require('./report-member-screen') as typeof import('./report-member-screen')).ReportMemberScreen,
      path: 'report-member',
      rises: true,
    },
  },
  Resident: ReportSheetHost,
};
