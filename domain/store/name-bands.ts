// Latin, Greek, Cyrillic, kana, Han and Hangul letters, which keep their shape whatever stands beside them.
const ALONE = ' -\u024F\u0370-\u047F\u3041-\u3096\u30A1-\u30FF\u4E00-\u9FFF\uAC00-\uD7A3';
const PIECES = new RegExp(`[${ALONE}][^${ALONE}]*|[^${ALONE}]+`, 'g');

/**
 * Cuts a name into at most `most` bands, to be coloured one by one. It never cuts inside an emoji, before an
 * accent, or within a word of a joined script such as Arabic.
 */
export function nameBands(name: string, most: number): string[] {
  const pieces = name.match(PIECES) ?? [];
  const count = Math.min(most, pieces.length);
  const start = (band: number): number => Math.round((band * pieces.length) / count);
  return Array.from({ length: count }, (_, band) => pieces.slice(start(band), start(band + 1)).join(''));
}
