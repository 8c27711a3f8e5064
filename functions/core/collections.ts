import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { Profile, User } from '@/domain/accounts/user';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Circle } from '@/domain/friends/circle';
import type { Sighting } from '@/domain/geo/presence';
import type { MapTile } from '@/domain/map/tiles';
import type { InboxNotification } from '@/domain/notifications/notification';
import type { Photo } from '@/domain/photos/photo';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import type { RewardedVisit } from '@/domain/rewards/rewards';
import type { Rating } from '@/domain/spots/rating';
import type { Category, Spot } from '@/domain/spots/spot';
import type { StrainLogEntry } from '@/domain/strains/strain';
import type { ZoneCell } from '@/domain/zones/cells';
import type { RestrictedZone } from '@/domain/zones/zone';

/** Firestore deletes a document after its `expiresAt`, by the TTL policies in firestore.indexes.json. */
interface Expiring {
  expiresAt: Date;
}

/** The device's last position, which may be someone's home. No client can read it. */
export interface Whereabouts extends Expiring {
  lastSeen: Sighting;
  rewarded: RewardedVisit[];
}

interface Receipt extends Expiring {
  userId: string;
  /** The first result, as JSON. */
  result: string;
}

/** A member's standing check-ins at one spot. */
interface Visit {
  count: number;
  category: Category;
}

/** Gives a collection its document type. An area names the collections that only it uses with this. */
export function collectionOf<T>(firestore: Firestore, path: string): CollectionReference<T> {
  return firestore.collection(path) as CollectionReference<T>;
}

/** The collections that several areas share. */
export interface Collections {
  users: CollectionReference<User>;
  profiles: CollectionReference<Profile>;
  handles: CollectionReference<{ userId: string }>;
  circles: CollectionReference<Circle>;
  ledger: CollectionReference<LedgerEntry>;
  notifications: CollectionReference<InboxNotification>;
  spots: CollectionReference<Spot>;
  ratings: CollectionReference<Rating>;
  photos: CollectionReference<Photo>;
  checkIns: CollectionReference<CheckIn>;
  mapTiles: CollectionReference<MapTile>;
  restrictedZones: CollectionReference<RestrictedZone>;
  zoneCells: CollectionReference<ZoneCell>;
  whereabouts: CollectionReference<Whereabouts>;
  receipts: CollectionReference<Receipt>;
  strainLog(userId: string): CollectionReference<StrainLogEntry>;
  visits(userId: string): CollectionReference<Visit>;
}

export function collectionsIn(firestore: Firestore): Collections {
  const at = <T>(path: string): CollectionReference<T> => collectionOf<T>(firestore, path);
  return {
    users: at('users'),
    profiles: at('profiles'),
    handles: at('handles'),
    circles: at('circles'),
    ledger: at('ledger'),
    notifications: at('notifications'),
    spots: at('spots'),
    ratings: at('ratings'),
    photos: at('photos'),
    checkIns: at('checkIns'),
    mapTiles: at('mapTiles'),
    restrictedZones: at('restrictedZones'),
    zoneCells: at('zoneCells'),
    whereabouts: at('whereabouts'),
    receipts: at('receipts'),
    strainLog: (userId) => at(`users/${userId}/strainLog`),
    visits: (userId) => at(`users/${userId}/visits`),
  };
}
