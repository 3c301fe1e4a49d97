import { INTERESTS, MAX_INTEREST_COUNT } from '../interests/interests.ts';
import { MAX_AXIS_SCORE } from './axes.ts';

const POINTS_PER_SHARED_INTEREST = 20;

// Codes start at 1 because 0 is the padding. They change with the vocabulary: never persist them.
const INTEREST_CODES = new Map(INTERESTS.map(({ id }, index) => [id, index + 1]));

function listInterestCodes(interestIds: readonly string[]): number[] {
  return [...new Set(interestIds)].flatMap((id) => INTEREST_CODES.get(id) ?? []);
}

/** Returns `MAX_INTEREST_COUNT` zero-padded codes (24 bytes), omitting unknown ids. */
export function encodeInterests(interestIds: readonly string[]): Uint16Array {
  const codes = listInterestCodes(interestIds);
  if (codes.length > MAX_INTEREST_COUNT) {
    throw new RangeError(
      `interestIds has ${codes.length} ids, above the limit of ${MAX_INTEREST_COUNT}`,
    );
  }
  const paddedCodes = new Uint16Array(MAX_INTEREST_COUNT);
  paddedCodes.set(codes);
  return paddedCodes;
}

/** Returns an array with 1 at the code of each of `interestIds`. Create it once for a viewer. */
export function createInterestFlags(interestIds: readonly string[]): Uint8Array {
  const flags = new Uint8Array(INTEREST_CODES.size + 1);
  for (const code of listInterestCodes(interestIds)) {
    flags[code] = 1;
  }
  return flags;
}

/** Counts the flagged codes in the result of `encodeInterests` stored at `column[offset]`. */
export function countSharedInterests(
  interestFlags: Uint8Array,
  column: Uint16Array,
  offset: number,
): number {
  let sharedCount = 0;
  for (let index = offset; index < offset + MAX_INTEREST_COUNT; index++) {
    sharedCount += interestFlags[column[index] ?? 0] ?? 0;
  }
  return sharedCount;
}

export function computeInterestsScore(sharedCount: number): number {
  return Math.min(MAX_AXIS_SCORE, sharedCount * POINTS_PER_SHARED_INTEREST);
}
