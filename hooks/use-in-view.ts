import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useAppInFront(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Whether this screen is the one on top, in an app that is in front. */
export function useInView(): boolean {
  const inFront = useAppInFront();
  return useIsFocused() && inFront;
}
