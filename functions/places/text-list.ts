/** Many short texts as one string. It loads at once, where an array would make an object for each. */
export interface TextList {
  text: string;
  ends: Uint32Array;
}

export function textListOf(texts: string[]): TextList {
  let end = 0;
  return { text: texts.join(''), ends: Uint32Array.from(texts, (text) => (end += text.length)) };
}

/** Empty beyond the end. */
export function textAt({ text, ends }: TextList, index: number): string {
  return index < ends.length ? text.slice(index > 0 ? ends[index - 1] : 0, ends[index]) : '';
}
