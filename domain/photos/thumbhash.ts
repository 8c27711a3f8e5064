const BASE64 = /^([A-Za-z0-9+/]{4})+([A-Za-z0-9+/]{2}(==)?|[A-Za-z0-9+/]{3}=?)?$/;

/** How many cosine terms a channel of that resolution stores, at half a byte each. */
function termsIn(across: number, down: number): number {
  let terms = -1;
  for (let row = 0; row < down; row++) terms += Math.ceil((across * (down - row)) / down);
  return terms;
}

/** A hash comes from its uploader's device, and native decoders crash on one that is shorter than it says. */
export function isWholeThumbhash(hash: string): boolean {
  if (!BASE64.test(hash)) return false;
  const bytes = atob(hash);
  const alpha = bytes.charCodeAt(2) >> 7;
  const shortSide = bytes.charCodeAt(3) & 7;
  const terms = termsIn(alpha ? 5 : 7, Math.max(3, shortSide)) + 2 * termsIn(3, 3) + alpha * termsIn(5, 5);
  return shortSide > 0 && bytes.length >= 5 + alpha + Math.ceil(terms / 2);
}
