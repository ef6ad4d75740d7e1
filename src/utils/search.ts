const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that "muller" finds "Müller". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns the items whose text contains every word of `query`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return words.every(word => text.includes(word));
  });
}
