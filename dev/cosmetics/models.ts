import type { Profile } from '@/domain/accounts/user';
import { nth } from '../world/dice';
import { drawPortrait } from '../world/portrait';

const NAMES = ['Lena Vogt', 'Kofi Mensah', 'Mira Aydın', 'Jonas', 'Yuki Mori', 'Amara', 'Théo Marchand'];

/** Someone to show cosmetics on, wearing none yet. */
export function model(index: number): Profile {
  return {
    id: `model${index}`,
    handle: `model${index}`,
    displayName: nth(NAMES, index),
    avatarUrl: `data:image/svg+xml;base64,${btoa(drawPortrait(index))}`,
    frameItemId: null,
    bannerItemId: null,
    nameStyleItemId: null,
    xp: 5000 - index * 20,
    rank: 5,
  };
}
