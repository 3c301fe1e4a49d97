const BITS_PER_FIELD = 3;
const FIELD_MASK = 0b111;

/** Packs up to 10 integers from 0 to 7, with `fields[0]` in the lowest bits. */
export function packFields(fields: readonly number[]): number {
  return fields.reduce((packed, field, index) => packed | (field << (index * BITS_PER_FIELD)), 0);
}

export function readField(packedFields: number, index: number): number {
  return (packedFields >> (index * BITS_PER_FIELD)) & FIELD_MASK;
}

/** Sets bit `index` when `selectedItems` contains `vocabulary[index]`. */
export function createBitMask<Item>(
  vocabulary: readonly Item[],
  selectedItems: readonly Item[],
): number {
  return vocabulary.reduce(
    (mask, item, index) => (selectedItems.includes(item) ? mask | (1 << index) : mask),
    0,
  );
}

/** Returns the population count of an 8-bit `mask`. */
export function countSetBits(mask: number): number {
  // A loop over the set bits would mispredict its exit for most candidates.
  const pairCounts = (mask & 0b01010101) + ((mask >> 1) & 0b01010101);
  const nibbleCounts = (pairCounts & 0b00110011) + ((pairCounts >> 2) & 0b00110011);
  return (nibbleCounts & 0b00001111) + (nibbleCounts >> 4);
}
