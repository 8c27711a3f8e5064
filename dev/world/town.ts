import { Delaunay } from 'd3-delaunay';
import { CATEGORIES, type Category } from '@/domain/spots/spot';
import { Dice, nth, times } from './dice';
import { namer, RIVER_NAME, spotNamer, TOWN_NAME } from './names';
import { divide, gap, inset, middleOf, ringAround, sidesOf, towards, type Xy } from './plane';
import { Sheet } from './sheet';

const BUILT_UP_M = 1350;
const OUTSKIRTS_M = 2000;
const SPOT_COUNTS: Record<Category, number> = {
  park: 32,
  bench: 44,
  viewpoint: 26,
  quietCorner: 30,
  other: 18,
};
const SITES = [
  { name: '-Schule', amenity: 'school' },
  { name: 'spielplatz', leisure: 'playground' },
  { name: '-Kindergarten', amenity: 'kindergarten' },
  { name: '-Sportplatz', leisure: 'pitch' },
];

function riverAt(x: number, aside = 0): Xy {
  return [x, -250 + 0.22 * x + 130 * Math.sin(x / 380) + aside];
}

function isDry(corners: Xy[]): boolean {
  return corners.every(([x, y]) => Math.abs(y - riverAt(x)[1]) > 72);
}

/** Draws an invented town: a river, parks, woods, named streets and blocks, protected sites and spots. */
class TownPlanner {
  readonly sheet = new Sheet();
  private readonly dice = new Dice(27);
  private readonly streetName = namer(this.dice, [
    'straße',
    'weg',
    'gasse',
    'steig',
    'pfad',
    'hof',
    'winkel',
    'graben',
    'zeile',
  ]);
  private readonly roadName = namer(this.dice, ['allee', 'ring', 'damm', 'wall']);
  private readonly stem = namer(this.dice, ['']);
  private readonly roadsDrawn = new Set<string>();
  private readonly sites: Xy[] = [];
  private readonly candidates: { at: Xy; category: Category }[] = [];

  draw(): void {
    const seeds = times(110, (index): Xy => {
      const radius = index === 0 ? 0 : 240 * Math.sqrt(index + 3) + this.dice.between(-60, 60);
      return [radius * Math.cos(index * 2.4), radius * Math.sin(index * 2.4)];
    });
    const districts = Delaunay.from(seeds).voronoi([-3000, -3000, 3000, 3000]);
    this.drawRiver();
    seeds.forEach((seed, index) => {
      const corners = districts.cellPolygon(index).slice(1) as Xy[];
      if (gap(seed) > OUTSKIRTS_M) return;
      if (gap(seed) > BUILT_UP_M) return this.drawOutskirts(corners);
      this.drawMainRoads(corners);
      if (index % 6 === 0) this.drawPark(corners);
      else this.drawQuarter(corners, index % 2 === 1);
    });
    this.sheet.point('places', [0, 0], { kind: 'city', name: TOWN_NAME });
    this.placeSpots();
  }

  private suggest(at: Xy, ...categories: Category[]): void {
    this.candidates.push({ at, category: nth(categories, this.candidates.length) });
  }

  private drawRiver(): void {
    const course = (aside: number): Xy[] => times(111, (step) => riverAt(step * 40 - 2200, aside));
    this.sheet.area('basemap', [...course(66), ...course(-66).reverse()], { layer: 'green', class: 'grass' });
    this.sheet.area('basemap', [...course(28), ...course(-28).reverse()], { layer: 'water', class: 'water' });
    this.sheet.line('basemap', course(0), { layer: 'water', class: 'stream', name: RIVER_NAME });
    for (const bank of [1, -1]) {
      this.sheet.line('basemap', course(bank * 54), { layer: 'road', class: 'path' });
      for (let x = -1800; x < 1800; x += this.dice.between(110, 200))
        this.suggest(riverAt(x, bank * 42), 'bench', 'other');
    }
  }

  private drawMainRoads(corners: Xy[]): void {
    for (const side of sidesOf(corners)) {
      const key = middleOf(side).map(Math.round).join();
      if (!this.roadsDrawn.has(key)) this.drawStreet(side, 'secondary', this.roadName());
      this.roadsDrawn.add(key);
    }
  }

  private drawStreet(ends: Xy[], roadClass: string, name: string): void {
    const [from, to] = [nth(ends, 0), nth(ends, 1)];
    this.sheet.line('basemap', ends, { layer: 'road', class: roadClass, name });
    this.sheet.point('places', middleOf(ends), { kind: 'street', name });
    for (let house = 1; house * 35 < gap(from, to); house++) {
      this.sheet.point('places', towards(from, to, (house * 35) / gap(from, to)), {
        kind: 'address',
        street: name,
        number: String(house * 2),
      });
    }
  }

  private drawQuarter(corners: Xy[], hasSite: boolean): void {
    const roughlyHalf = (): number => this.dice.between(0.38, 0.62);
    const { parts: blocks, cuts } = divide(corners, 150, roughlyHalf);
    for (const cut of cuts) this.drawStreet(cut, 'residential', this.streetName());
    this.sheet.point('places', middleOf(corners), { kind: 'neighbourhood', name: `${this.stem()}viertel` });

    const site = hasSite ? blocks.find((block) => isDry(block) && inset(block, 32).length >= 4) : undefined;
    if (site) {
      const kind = nth(SITES, this.sites.length);
      this.sites.push(middleOf(site));
      this.sheet.area('basemap', inset(site, 9), { layer: 'green', class: 'pitch' });
      this.sheet.area('protected-sites', inset(site, 28), { ...kind, name: this.stem() + kind.name });
    }
    for (const block of blocks.filter((each) => each !== site)) {
      const lots = divide(inset(block, 8), 42, roughlyHalf).parts;
      for (const lot of lots.filter((each) => isDry(each) && this.dice.chance(0.82)))
        this.sheet.area('buildings', inset(lot, this.dice.between(1, 3.5)), {});
    }
  }

  private drawPark(corners: Xy[]): void {
    const name = `${this.stem()}park`;
    const middle = middleOf(corners);
    const turn = this.dice.between(0, 6);
    const loop = ringAround(
      middle,
      (angle) => 118 + 20 * Math.sin(2 * angle + turn) + 9 * Math.sin(3 * angle),
    );
    this.sheet.area('basemap', corners, { layer: 'green', class: 'park', name });
    this.sheet.area(
      'basemap',
      ringAround(middle, (angle) => 52 + 16 * Math.sin(2 * angle + turn) + 7 * Math.cos(3 * angle)),
      { layer: 'water', class: 'water' },
    );
    this.sheet.line('basemap', [...loop, nth(loop, 0)], { layer: 'road', class: 'path' });
    this.sheet.point('places', middle, { kind: 'park', name });
    for (const corner of corners) {
      const nearest = nth(
        [...loop].sort((a, b) => gap(a, corner) - gap(b, corner)),
        0,
      );
      this.sheet.line('basemap', [corner, nearest], { layer: 'road', class: 'path' });
    }
    const places = [
      ...loop.filter((_, index) => index % 6 === 0),
      ...corners.map((corner) => towards(middle, corner, 0.78)),
    ];
    for (const at of places.filter((each) => isDry([each])))
      this.suggest(at, 'park', 'bench', 'quietCorner', 'park', 'viewpoint');
  }

  private drawOutskirts(corners: Xy[]): void {
    const wooded = this.dice.chance(0.6);
    const name = this.stem() + (wooded ? 'wald' : 'berg');
    const middle = middleOf(corners);
    this.sheet.area('basemap', inset(corners, 7), { layer: 'green', class: wooded ? 'wood' : 'grass', name });
    this.sheet.line('basemap', [nth(corners, 0), middle, nth(corners, 3)], { layer: 'road', class: 'path' });
    this.sheet.point('places', middle, { kind: 'hill', name });
    for (const at of corners.map((corner) => towards(middle, corner, this.dice.between(0.2, 0.7)))) {
      if (isDry([at]) && this.dice.chance(0.5))
        this.suggest(at, 'viewpoint', wooded ? 'quietCorner' : 'park', 'bench');
    }
  }

  private placeSpots(): void {
    const clear = this.candidates
      .filter(({ at }) => this.sites.every((site) => gap(site, at) > 175))
      .sort((a, b) => gap(a.at) - gap(b.at));
    for (const category of CATEGORIES) {
      const name = spotNamer(this.dice, category);
      const chosen = clear.filter((each) => each.category === category).slice(0, SPOT_COUNTS[category]);
      for (const { at } of chosen) this.sheet.point('spots', at, { category, name: name() });
    }
  }
}

export function drawTown(): Sheet {
  const planner = new TownPlanner();
  planner.draw();
  return planner.sheet;
}
