import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { Ownership, StoreItem } from '@/domain/store/item';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';

export function itemRef({ firestore }: Server, itemId: string): DocumentReference<StoreItem> {
  return collectionOf<StoreItem>(firestore, 'storeItems').doc(itemId);
}

export function ownerships({ firestore }: Server): CollectionReference<Ownership> {
  return collectionOf(firestore, 'ownership');
}

export function ownershipRef(server: Server, userId: string, itemId: string): DocumentReference<Ownership> {
  return ownerships(server).doc(`${userId}_${itemId}`);
}
