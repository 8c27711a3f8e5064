import type { CollectionReference } from 'firebase-admin/firestore';
import type { Friendship } from '@/domain/friends/friendship';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';

export function friendshipsIn({ firestore }: Server): CollectionReference<Friendship> {
  return collectionOf<Friendship>(firestore, 'friendships');
}
