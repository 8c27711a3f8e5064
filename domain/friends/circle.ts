/** `circles/{uid}`: written together with `friendships`, so that one look-up answers a rule. */
export interface Circle {
  friendIds: string[];
  /** Members who blocked this one or were blocked by them. */
  hiddenIds: string[];
}

export function emptyCircle(): Circle {
  return { friendIds: [], hiddenIds: [] };
}
