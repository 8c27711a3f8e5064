import { useCallback } from 'react';
import { useAdapters } from '@/contexts/adapters';

/** Returns a function that turns a stored URL into the URI from which this device draws it. */
export function useMediaUri(): (url: string) => string {
  const { media } = useAdapters();
  return useCallback((url) => media?.uriFor?.(url) ?? url, [media]);
}
