import { isRefusal } from '@/domain/refusal';
import type { Connection } from './connection';
import { readDoc } from './firestore';

/** Null alike for a document that is gone and one that the rules withhold. */
export function readIfAllowed<T>(connection: Connection, path: string): Promise<T | null> {
  return readDoc<T>(connection, path).catch((error: unknown) =>
    isRefusal(error, 'not-found') ? null : Promise.reject(error),
  );
}
