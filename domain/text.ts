// Controls, zero-width spaces, direction overrides and a BOM. Joiners stay: emoji and Persian need them.
const INVISIBLE =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const PUNCTUATION = /[\s!-/:-@[-_{-~¡-¿\u2010-\u2027]+/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

function visible(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .replace(INVISIBLE, '')
    .normalize('NFC');
}

/** Typed or pasted text as one clean line. */
export function tidyLine(text: string): string {
  return visible(text).replace(/\s+/g, ' ').trim();
}

/** Like `tidyLine`, but line breaks stay, with at most one empty line in a row. */
export function tidyParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The form in which names are compared: no case, accents or punctuation, and single spaces. */
export function fold(text: string): string {
  return visible(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(PUNCTUATION, ' ')
    .trim();
}

/** Length in code points, so that an emoji is not counted twice. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** A whole number as "12,345". `toLocaleString` would set up a native formatter at every call. */
export function grouped(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${grouped(count)} ${count === 1 ? one : many}`;
}
