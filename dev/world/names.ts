import type { Category } from '@/domain/spots/spot';
import { type Dice, nth } from './dice';

export const TOWN_NAME = 'Erlenfurt';
export const RIVER_NAME = 'Erle';

const STEMS =
  `Linden Birken Eichen Ahorn Weiden Buchen Ulmen Holunder Kastanien Rosen Flieder Mohn Klee Amsel Lerchen
Finken Schwalben Reiher Falken Drossel Fuchs Biber Mühlen Brunnen Kloster Burg Turm Markt Gerber Weber Fischer Töpfer
Seiler Küfer Färber Sonnen Stern Abend Wiesen Garten Heide Quellen Ziegel Hopfen Salz Glocken Post Zoll Anker Fähr`.split(
    /\s+/,
  );

const SPOT_WORDS: Record<Category, [string[], string[]]> = {
  park: [
    ['Clover', 'Linden', 'Kite', 'Old Orchard', 'Sunday', 'Chestnut', 'Bumblebee', 'Long Shadow'],
    [' Meadow', ' Lawn', ' Green', ' Grove', ' Field'],
  ],
  bench: [
    [
      'Heron',
      'Sunset',
      "Ferryman's",
      'Willow',
      'Lamplight',
      "Poet's",
      'Two Oaks',
      'Early Bird',
      'Duck Watch',
      'Crooked',
      'Last Light',
      "Miller's",
    ],
    [' Bench', ' Seat', ' Rest', ' Benches'],
  ],
  viewpoint: [
    ['Golden Hour', 'Kestrel', 'Three Spires', 'Moonrise', 'Vineyard', 'Skylark', 'Old Quarry', 'Windmill'],
    [' Lookout', ' Ridge', ' Point', ' Terrace', ' Hill'],
  ],
  quietCorner: [
    ['Fern', 'Mossy', 'Owl', 'Ivy', 'Firefly', 'Whispering', 'Elder', 'Hidden'],
    [' Hollow', ' Nook', ' Clearing', ' Corner', ' Glade'],
  ],
  other: [
    ['Old Ferry', 'Kingfisher', 'Boathouse', 'Driftwood', "Angler's", 'Millrace'],
    [' Jetty', ' Steps', ' Landing', ' Bank'],
  ],
};

/** Returns a function that gives each pairing of a start and an end once, before any comes again. */
export function namer(dice: Dice, ends: string[], starts = STEMS): () => string {
  const names = dice.shuffled(starts.flatMap((start) => ends.map((end) => start + end)));
  let given = 0;
  return () => nth(names, given++);
}

export function spotNamer(dice: Dice, category: Category): () => string {
  const [starts, ends] = SPOT_WORDS[category];
  return namer(dice, ends, starts);
}
