import type { Hideable } from '../content-status';
import type { Point } from '../geo/point';
import type { Picture } from '../photos/photo';
import type { Category } from '../spots/spot';
import type { Millis } from '../time';

export const FORMS = ['flower', 'preRoll', 'edible', 'vape', 'other'] as const;
export type Form = (typeof FORMS)[number];
export const FORM_NAMES: Record<Form, string> = {
  flower: 'Flower',
  preRoll: 'Pre-roll',
  edible: 'Edible',
  vape: 'Vape',
  other: 'Other',
};

/** Widest first. */
export const VISIBILITIES = ['public', 'friends', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];
export const VISIBILITY_NAMES: Record<Visibility, string> = {
  public: 'Public',
  friends: 'Friends',
  private: 'Only me',
};
export const AUDIENCES: Record<Visibility, string> = {
  public: 'Every member can see it, on the spot and on your profile.',
  friends: 'Only your friends and anyone you tag can see it.',
  private: 'Nobody but you can see it.',
};

export function isWider(visibility: Visibility, than: Visibility): boolean {
  return VISIBILITIES.indexOf(visibility) < VISIBILITIES.indexOf(than);
}

export const NOTE_MAX = 200;
export const MOST_TAGS = 10;

/** `checkIns/{id}`. Its position is the spot's, never the device's. */
export interface CheckIn extends Point, Hideable {
  id: string;
  userId: string;
  spotId: string;
  spotName: string;
  spotCategory: Category;
  strainId: string | null;
  strainText: string | null;
  /** The catalogue's name for `strainId`, else `strainText`. */
  strainName: string | null;
  /** Its entry in the author's strain log. */
  strainKey: string | null;
  form: Form;
  note: string | null;
  visibility: Visibility;
  taggedUserIds: string[];
  photoId: string | null;
  /** Null too while the photo is hidden. */
  photo: Picture | null;
  createdAt: Millis;
  editedAt: Millis | null;
}
