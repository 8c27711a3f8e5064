import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { ServerDeps } from '@/functions/core/server';
import { serverMedia } from '../media/server-media';
import { PROJECT_ID } from '../ports';
import { serverPush } from '../push/server-push';
import { readSampleLayer } from '../seed/sample-folder';
import { LOCAL_ONLY, PORTS } from './environment';

const CLOCK = 'dev/clock';

export async function clockOffset(firestore: Firestore): Promise<number> {
  return ((await firestore.doc(CLOCK).get()).get('offset') as number | undefined) ?? 0;
}

export async function addToClock(firestore: Firestore, milliseconds: number): Promise<void> {
  await firestore.doc(CLOCK).set({ offset: FieldValue.increment(milliseconds) }, { merge: true });
}

/** The server's stand-ins, on the emulators. */
export function devDeps(): ServerDeps {
  Object.assign(process.env, LOCAL_ONLY);
  const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp({ projectId: PROJECT_ID });
  const firestore = getFirestore(app);
  return {
    app,
    clock: { now: async () => (await clockOffset(firestore)) + Date.now() },
    ...serverMedia(PORTS),
    push: serverPush(firestore),
    localPlaces: async () => [await readSampleLayer('places')],
  };
}
