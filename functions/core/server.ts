import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { FeatureCollection } from 'geojson';
import type { PushGateway } from '@/domain/notifications/push-gateway';
import type { MediaStore } from '@/domain/photos/media-store';
import type { Millis } from '@/domain/time';
import { type Collections, collectionsIn } from './collections';

/** What an entry point hands to the functions. */
export interface ServerDeps {
  app: App;
  clock: { now(): Millis | Promise<Millis> };
  media: Pick<MediaStore, 'remove'> | null;
  push: Pick<PushGateway, 'send'> | null;
  /** Photo URLs must begin with one of these. Each ends in a slash. */
  mediaPrefixes: readonly string[];
  /** Streets, parks and addresses that add to the gazetteer. */
  localPlaces?: () => Promise<FeatureCollection[]>;
}

/** What one call, trigger or sweep works with. Its `now` stands still. */
export interface Server extends Omit<ServerDeps, 'app' | 'clock'> {
  now: Millis;
  auth: Auth;
  firestore: Firestore;
  db: Collections;
}

export async function openServer({ app, clock, ...adapters }: ServerDeps): Promise<Server> {
  const firestore = getFirestore(app);
  return { ...adapters, now: await clock.now(), auth: getAuth(app), firestore, db: collectionsIn(firestore) };
}
