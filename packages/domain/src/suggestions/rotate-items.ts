const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Returns a copy of `items` that starts at an index determined by `seed` and wraps around. */
export function rotateItems<Item>(items: readonly Item[], seed: string): Item[] {
  const startIndex = hashText(seed) % Math.max(1, items.length);
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}
