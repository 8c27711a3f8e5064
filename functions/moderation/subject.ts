import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Target } from '@/domain/moderation/report';
import type { ReportCase } from '@/domain/moderation/report-case';
import { possibleVerdicts, type Verdict } from '@/domain/moderation/verdicts';
import type { Photo } from '@/domain/photos/photo';
import type { Spot } from '@/domain/spots/spot';
import type { Collections } from '../core/collections';

export type Content =
  | { type: 'spot'; item: Spot }
  | { type: 'photo'; item: Photo }
  | { type: 'checkIn'; item: CheckIn; photo: Photo | null };

/** The document that a report is about. */
export type Subject = Content | { type: 'user'; item: User };

/** A `Work`, or plain reads. */
interface Reader {
  db: Collections;
  read<T>(ref: DocumentReference<T>): Promise<T | null>;
}

export async function readSubject(
  from: Reader,
  { targetType: type, targetId }: Target,
): Promise<Subject | null> {
  const { users, spots, photos, checkIns } = from.db;
  switch (type) {
    case 'user':
      return from.read(users.doc(targetId)).then((item) => item && { type, item });
    case 'spot':
      return from.read(spots.doc(targetId)).then((item) => item && { type, item });
    case 'photo':
      return from.read(photos.doc(targetId)).then((item) => item && { type, item });
    case 'checkIn': {
      const item = await from.read(checkIns.doc(targetId));
      const photo = item?.photoId ? await from.read(photos.doc(item.photoId)) : null;
      return item && { type, item, photo: photo?.status === 'removed' ? null : photo };
    }
  }
}

export function contentOf(subject: Subject | null): Content | null {
  return subject?.type === 'user' ? null : subject;
}

export function authorIdOf({ type, item }: Subject): string | null {
  switch (type) {
    case 'user':
      return item.id;
    case 'spot':
      return item.creatorId;
    case 'photo':
      return item.uploaderId;
    case 'checkIn':
      return item.userId;
  }
}

export function photoOf(subject: Subject): Photo | null {
  if (subject.type === 'photo') return subject.item;
  return subject.type === 'checkIn' ? subject.photo : null;
}

/** A check-in's note and a photo's caption: the text that can be removed on its own. */
function commentsOn(subject: Subject): (string | null | undefined)[] {
  return [subject.type === 'checkIn' ? subject.item.note : null, photoOf(subject)?.caption];
}

/** Everything in it that its author typed, a line for each field. */
export function textOf(subject: Subject): string | null {
  const { type, item } = subject;
  const lines = commentsOn(subject);
  if (type === 'user') lines.push(item.displayName, `@${item.handle}`);
  if (type === 'spot') lines.push(item.name, item.description, item.address);
  if (type === 'checkIn') lines.push(item.strainText);
  return lines.filter(Boolean).join('\n') || null;
}

export function verdictsOn(
  reportCase: ReportCase,
  subject: Subject | null,
  author: { closed: boolean } | null,
): Verdict[] {
  return possibleVerdicts({
    reportCase,
    item: contentOf(subject)?.item ?? null,
    hasComment: subject !== null && commentsOn(subject).some(Boolean),
    hasAuthor: author !== null && !author.closed,
  });
}
