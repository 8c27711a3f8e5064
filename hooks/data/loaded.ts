import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isUnreachable } from '@/domain/refusal';

/** Anything that a screen reads, whether fetched or live. With neither data nor an error, it is loading. */
export interface Loaded<T> {
  data: T | undefined;
  error: Error | null;
  /** The server cannot be reached, so any data is an older copy. */
  offline: boolean;
  retry(): void;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** A weak signal raises no event when it recovers, so an unanswered read is tried again every ten seconds. */
export function retryWhileUnreachable({ state }: { state: { error: Error | null } }): number | false {
  return isUnreachable(state.error) && 10_000;
}
