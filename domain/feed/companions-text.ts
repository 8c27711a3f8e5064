const MOST_NAMES = 3;

/** "With Ada and Bo", or for a crowd "With Ada, Bo and 4 others". */
export function companionsText(names: string[]): string {
  const named = names.slice(0, MOST_NAMES - 1);
  const parts = names.length > MOST_NAMES ? [...named, `${names.length - named.length} others`] : names;
  return `With ${[parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ')}`;
}
