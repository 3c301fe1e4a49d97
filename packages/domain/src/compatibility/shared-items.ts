/** Returns the distinct items that both lists contain, in the order of `itemsA`. */
export function findSharedItems<Item>(itemsA: readonly Item[], itemsB: readonly Item[]): Item[] {
  return [...new Set(itemsA)].filter((item) => itemsB.includes(item));
}
