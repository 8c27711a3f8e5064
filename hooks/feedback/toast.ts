import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/domain/refusal';
import { haptic } from '@/services/haptics';

export interface Toast {
  tone: 'success' | 'reward' | 'info' | 'failure';
  title: string;
  detail?: string;
  /** Draws a bar under the detail, from 0 to 1. */
  progress?: number;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces whatever toast is showing. */
export function showToast(toast: Toast): void {
  if (toast.tone !== 'info') haptic(toast.tone === 'failure' ? 'failure' : 'success');
  AccessibilityInfo.announceForAccessibility(`${toast.title} ${toast.detail ?? ''}`);
  useToast.setState({ toast });
}

export function showFailure(error: unknown): void {
  showToast({ tone: 'failure', title: messageOf(error) });
}
