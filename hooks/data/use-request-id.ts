import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, so that a double tap or a retry after a lost reply acts once. */
export function useRequestId(): string {
  const [requestId] = useState(randomUUID);
  return requestId;
}
