import { catalogueItem } from '@/domain/store/catalogue';
import { glowcapHollow, mistyPines } from './art/banners/forest-floor';
import { amberDunes, balloonRise } from './art/banners/golden-hour';
import { downtown, nightDrive } from './art/banners/neon-city';
import { moonrise, ringedWorld } from './art/banners/night-sky';
import { heronDawn, lanternNight } from './art/banners/riverside';
import { alpenglow, auroraCamp } from './art/banners/summit';
import type { Drawing } from './art/drawing';
import { fairyRing, forestSpirit } from './art/frames/forest-floor';
import { phoenix, sunflower } from './art/frames/golden-hour';
import { alleyCat, nightMix } from './art/frames/neon-city';
import { crescent, orbit } from './art/frames/night-sky';
import { koi, pondPal } from './art/frames/riverside';
import { baseCamp, frostCrown } from './art/frames/summit';

export const FRAMES: Record<string, Drawing> = {
  'art:sunflower': sunflower,
  'art:phoenix': phoenix,
  'art:fairy-ring': fairyRing,
  'art:forest-spirit': forestSpirit,
  'art:crescent': crescent,
  'art:orbit': orbit,
  'art:pond-pal': pondPal,
  'art:koi': koi,
  'art:night-mix': nightMix,
  'art:alley-cat': alleyCat,
  'art:base-camp': baseCamp,
  'art:frost-crown': frostCrown,
};

export const BANNERS: Record<string, Drawing> = {
  'art:amber-dunes': amberDunes,
  'art:balloon-rise': balloonRise,
  'art:misty-pines': mistyPines,
  'art:glowcap-hollow': glowcapHollow,
  'art:moonrise': moonrise,
  'art:ringed-world': ringedWorld,
  'art:heron-dawn': heronDawn,
  'art:lantern-night': lanternNight,
  'art:night-drive': nightDrive,
  'art:downtown': downtown,
  'art:alpenglow': alpenglow,
  'art:aurora-camp': auroraCamp,
};

/** What an item's `assetUrl` names. Without any, as for an item newer than this version, show the plain look. */
export function bundled<Look>(looks: Record<string, Look>, itemId: string | null): Look | undefined {
  const item = catalogueItem(itemId);
  return item && looks[item.assetUrl];
}
