import { create } from 'zustand';
import type { Target } from '@/domain/moderation/report';

export interface Reportable extends Target {
  /** Whom to offer to block afterwards, where the reporter can see who it is. */
  authorId?: string;
}

export const useReportSheet = create<{ target: Reportable | null }>(() => ({ target: null }));

export function openReport(target: Reportable): void {
  useReportSheet.setState({ target });
}

export function closeReport(): void {
  useReportSheet.setState({ target: null });
}
