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

export function countSetBits(mask: number): number {
  let bitCount = 0;
  for (let remainingBits = mask; remainingBits !== 0; remainingBits &= remainingBits - 1) {
    bitCount++;
  }
  return bitCount;
}
