import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Celebration {
  eyebrow: string;
  title: string;
  detail?: string;
  /** About 64 points square. */
  art: ReactNode;
}

export const useCelebrations = create<{ queue: Celebration[] }>(() => ({ queue: [] }));

/** Confetti and a card for a few seconds. It blocks no touch, and several take turns. */
export function celebrate(celebration: Celebration): void {
  useCelebrations.setState(({ queue }) => ({ queue: [...queue, celebration] }));
}
