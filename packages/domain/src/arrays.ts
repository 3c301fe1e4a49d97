/** Returns the distinct items that both lists contain, in the order of `itemsA`. */
export function listSharedItems<Item>(itemsA: readonly Item[], itemsB: readonly Item[]): Item[] {
  return [...new Set(itemsA)].filter((item) => itemsB.includes(item));
}

export function hasDistinctItems(items: readonly unknown[]): boolean {
  return new Set(items).size === items.length;
}
