import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '@/domain/geo/point';
import { PLACE_KINDS, type PlaceKind } from '@/domain/places/place';
import { type IndexEntry, type NameIndex, nameIndexOf } from './name-index';
import { keysOf } from './name-keys';
import { textAt, type TextList, textListOf } from './text-list';

/** What a place lies in: a region for a town, and a town for a street. */
export interface Region {
  name: string;
  country: string;
}

/** A region with everything that people may type for it and for its country. */
export interface NamedRegion extends Region {
  otherNames: string[];
  otherCountryNames: string[];
}

export interface Entry<In extends Region = Region> extends Point {
  name: string;
  kind: PlaceKind;
  /** How likely it is to be meant, as the power of ten of a town's population. */
  weight: number;
  region: In;
}

export interface SourceEntry extends Entry<NamedRegion> {
  otherNames: string[];
}

/** Places in columns, indexed by name and position. A place's id is its row. */
export interface Gazetteer {
  names: TextList;
  lats: Float32Array;
  lngs: Float32Array;
  weights: Float32Array;
  kinds: Uint8Array;
  regionIds: Uint32Array;
  regions: Region[];
  /** Twice the id, plus one if the key is not from the place's main name. */
  byName: NameIndex;
  regionsByName: NameIndex;
  /** A KDBush. */
  tree: Uint8Array;
}

export function treeOf(points: Point[]): KDBush {
  const tree = new KDBush(points.length, undefined, Float32Array);
  for (const { lat, lng } of points) tree.add(lng, lat);
  return tree.finish();
}

function nameEntries({ name, otherNames }: SourceEntry, id: number): IndexEntry[] {
  const entries = new Map(otherNames.flatMap(keysOf).map((key) => [key, id * 2 + 1]));
  for (const key of keysOf(name)) entries.set(key, id * 2);
  return [...entries];
}

function regionEntries(region: NamedRegion, id: number): IndexEntry[] {
  const own = ['', ...[region.name, ...region.otherNames].flatMap(keysOf)];
  const countries = ['', ...[region.country, ...region.otherCountryNames].flatMap(keysOf)];
  const keys = new Set(own.flatMap((key) => countries.map((country) => key + country)));
  return [...keys].filter(Boolean).map((key) => [key, id]);
}

export function gazetteerOf(entries: SourceEntry[]): Gazetteer {
  const regions = [...new Set(entries.map((entry) => entry.region))];
  const regionIds = new Map(regions.map((region, id) => [region, id]));
  return {
    names: textListOf(entries.map((entry) => entry.name)),
    lats: Float32Array.from(entries, (entry) => entry.lat),
    lngs: Float32Array.from(entries, (entry) => entry.lng),
    weights: Float32Array.from(entries, (entry) => entry.weight),
    kinds: Uint8Array.from(entries, (entry) => PLACE_KINDS.indexOf(entry.kind)),
    regionIds: Uint32Array.from(entries, (entry) => regionIds.get(entry.region) ?? 0),
    regions: regions.map(({ name, country }) => ({ name, country })),
    byName: nameIndexOf(entries.flatMap(nameEntries)),
    regionsByName: nameIndexOf(regions.flatMap(regionEntries)),
    tree: new Uint8Array(treeOf(entries).data),
  };
}

export function entryAt(gazetteer: Gazetteer, id: number): Entry {
  return {
    name: textAt(gazetteer.names, id),
    lat: Number(gazetteer.lats[id]?.toFixed(5)),
    lng: Number(gazetteer.lngs[id]?.toFixed(5)),
    weight: gazetteer.weights[id] ?? 0,
    kind: PLACE_KINDS[gazetteer.kinds[id] ?? 0] ?? 'landmark',
    region: gazetteer.regions[gazetteer.regionIds[id] ?? 0] ?? { name: '', country: '' },
  };
}

/** Nearest first. */
export function townsAround(
  gazetteer: Gazetteer,
  { lat, lng }: Point,
  most: number,
  withinKm: number,
): Entry[] {
  const isTown = (id: number): boolean => gazetteer.kinds[id] === PLACE_KINDS.indexOf('city');
  return around(KDBush.from(gazetteer.tree.buffer), lng, lat, most, withinKm, isTown).map((id) =>
    entryAt(gazetteer, id),
  );
}
