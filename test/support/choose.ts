/** Picks a chip or a segment. */
export function choose(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}
