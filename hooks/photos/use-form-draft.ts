import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useMember } from '@/contexts/member';
import { memberStorage } from '@/storage/member-storage';
import { showFailure } from '../feedback/toast';

interface Draft<Values> {
  values: Values;
  requestId: string;
}

/** Keeps a form's values and its request id when the app is closed. Call `clear` after posting or discarding. */
export function useFormDraft<Values extends FieldValues, Parsed>(
  draftKey: string,
  { reset, subscribe }: Pick<UseFormReturn<Values, unknown, Parsed>, 'reset' | 'subscribe'>,
): { requestId: string; clear(): void } {
  const { id } = useMember().me;
  const storage = useMemo(() => memberStorage(id, 'form-drafts'), [id]);
  const [requestId, setRequestId] = useState(randomUUID);
  const stage = useRef<'fresh' | 'changed' | 'cleared'>('fresh');

  useEffect(() => {
    storage
      .getItem(draftKey)
      .then((saved) => {
        if (!saved || stage.current !== 'fresh') return;
        const draft = JSON.parse(saved) as Draft<Values>;
        setRequestId(draft.requestId);
        reset(draft.values, { keepDefaultValues: true });
        // Resetting counts as a change, which has just been saved under the id that this draft replaces.
        return storage.setItem(draftKey, saved);
      })
      .catch(showFailure);
  }, [storage, draftKey, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (stage.current === 'cleared') return;
          stage.current = 'changed';
          storage
            .setItem(draftKey, JSON.stringify({ values, requestId } satisfies Draft<Values>))
            .catch(showFailure);
        },
      }),
    [storage, draftKey, subscribe, requestId],
  );

  return {
    requestId,
    clear() {
      stage.current = 'cleared';
      storage.removeItem(draftKey).catch(showFailure);
    },
  };
}
