import { useEffect, useState } from 'react';
import { isRefusal, isUnreachable, Refusal } from '@/domain/refusal';
import type { Watch } from '@/services/firestore';
import type { KeyValueStore } from '@/storage/member-storage';
import { type Loaded, useIsOnline } from './loaded';

interface LiveOptions {
  /** While false the listener is stopped and the last data stays. */
  active?: boolean;
  /** Where to keep a copy, which paints first and stands in when offline. */
  copyIn?: KeyValueStore;
}

interface LiveState<T> {
  key: string;
  data?: T;
  error?: Error;
  copyChecked?: boolean;
}

const OFFLINE = new Refusal('offline');

/** Data that follows a listener. `key` names what is watched; memoise `watch`. */
export function useLive<T>(
  key: string,
  watch: Watch<T>,
  { active = true, copyIn }: LiveOptions = {},
): Loaded<T> {
  const online = useIsOnline();
  const [state, setState] = useState<LiveState<T>>({ key });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!active) return;
    let current = true;
    const change = (next: (old: LiveState<T>) => Omit<LiveState<T>, 'key'>): void => {
      if (current) setState((old) => ({ ...next(old.key === key ? old : { key }), key }));
    };

    // A damaged copy counts as none.
    void Promise.allSettled([copyIn?.getItem(key).then((copy) => JSON.parse(copy ?? '') as T)]).then(
      ([copy]) =>
        change((old) => ({
          data: copy.status === 'fulfilled' ? copy.value : undefined,
          ...old,
          copyChecked: true,
        })),
    );
    const stop = watch(
      (data) => {
        change(() => ({ data }));
        void copyIn?.setItem(key, JSON.stringify(data));
      },
      (error) => {
        const gone = isRefusal(error, 'not-found');
        change((old) => (gone ? { data: undefined, error } : { ...old, error }));
        if (gone) void copyIn?.removeItem(key);
      },
    );
    return () => {
      current = false;
      stop();
    };
  }, [key, watch, active, copyIn, attempt]);

  const { data, error, copyChecked }: LiveState<T> = state.key === key ? state : { key };
  return {
    data,
    error: error ?? (!online && copyChecked && data === undefined ? OFFLINE : null),
    offline: !online || isUnreachable(error),
    retry: () => {
      setState((old) => ({ ...old, error: undefined }));
      setAttempt(attempt + 1);
    },
  };
}
