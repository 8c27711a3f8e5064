import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { Refusal } from '@/domain/refusal';

export const TIME_LIMITS = { read: 8_000, position: 10_000, signIn: 15_000, action: 25_000 } as const;

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new Refusal('offline');
}

/** Runs a request only when online and only for so long, so that nothing is queued or left hanging. */
export async function reach<T>(milliseconds: number, request: () => Promise<T>): Promise<T> {
  requireOnline();
  return pTimeout(request(), { milliseconds, message: new Refusal('timed-out') });
}
