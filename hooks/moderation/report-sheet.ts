import { create } from 'zustand';

export interface Reportable {
  targetType: 'spot' | 'photo' | 'checkIn' | 'user';
  targetId: string;
  /** Whom to offer to block afterwards, where the reporter can see who it is. */
  authorId?: string;
}

export const useReportSheet = create<{ target: Reportable | null }>(() => ({ target: null }));

export function openReport(target: Reportable): void {
  useReportSheet.setState({ target });
}
