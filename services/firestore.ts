import {
  doc,
  type DocumentSnapshot,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { isRefusal, Refusal } from '@/domain/refusal';
import type { Connection } from './connection';
import { reach, TIME_LIMITS } from './reach';

/** Starts listening, and returns a function that stops. After a `timed-out` error, data may still come. */
export type Watch<T> = (onData: (data: T) => void, onError: (error: Error) => void) => () => void;

const WITH_METADATA = { includeMetadataChanges: true };

function explained(error: Error): Error {
  const { code } = error as Partial<FirestoreError>;
  if (code === 'unavailable') return new Refusal('offline');
  // The rules answer alike for what is gone and what is withheld.
  return code === 'permission-denied' ? new Refusal('not-found') : error;
}

/** For any Firestore request that must be answered by the server. */
export function fromServer<T>(request: () => Promise<T>): Promise<T> {
  return reach(TIME_LIMITS.read, request).catch((error: Error) => Promise.reject(explained(error)));
}

function one<T>(snapshot: DocumentSnapshot): T | null {
  return (snapshot.data() as T | undefined) ?? null;
}

function many<T>(snapshot: QuerySnapshot): T[] {
  return snapshot.docs.map((each) => each.data() as T);
}

export async function readDoc<T>({ firestore }: Connection, path: string): Promise<T | null> {
  return one<T>(await fromServer(() => getDocFromServer(doc(firestore, path))));
}

/** Null alike for a document that is gone and one that the rules withhold. */
export function readIfAllowed<T>(connection: Connection, path: string): Promise<T | null> {
  return readDoc<T>(connection, path).catch((error: unknown) =>
    isRefusal(error, 'not-found') ? null : Promise.reject(error),
  );
}

export async function readQuery<T>(query: Query): Promise<T[]> {
  return many<T>(await fromServer(() => getDocsFromServer(query)));
}

/** Offline, Firestore reports its empty memory cache as a result. Only what the server confirmed gets through. */
function confirmed<Snapshot extends DocumentSnapshot | QuerySnapshot, T>(
  watch: Watch<Snapshot>,
  unwrap: (snapshot: Snapshot) => T,
): Watch<T> {
  return (onData, onError) => {
    const timer = setTimeout(() => onError(new Refusal('timed-out')), TIME_LIMITS.read);
    const stop = watch(
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        clearTimeout(timer);
        onData(unwrap(snapshot));
      },
      (error) => {
        clearTimeout(timer);
        onError(explained(error));
      },
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  };
}

export function watchDoc<T>({ firestore }: Connection, path: string): Watch<T | null> {
  return confirmed((next, fail) => onSnapshot(doc(firestore, path), WITH_METADATA, next, fail), one<T>);
}

export function watchQuery<T>(query: Query): Watch<T[]> {
  return confirmed((next, fail) => onSnapshot(query, WITH_METADATA, next, fail), many<T>);
}
