export interface Page<Item, Cursor> {
  items: Item[];
  /** Where the next page begins; null after the last. */
  next: Cursor | null;
}
