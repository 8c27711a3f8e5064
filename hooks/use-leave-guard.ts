import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirm } from './feedback/confirm';

/** Asks before a screen with unsaved input is left. Call the returned function first to leave unasked. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      const discard = await confirm({
        title: 'Discard what you entered?',
        body: "It hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      });
      if (!discard) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
