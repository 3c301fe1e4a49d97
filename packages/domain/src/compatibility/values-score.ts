import { PERSONAL_VALUES, type PersonalValue } from '../profile/vocabulary.ts';
import { countSetBits, createBitMask, packFields, readField } from './bit-fields.ts';

const VALUE_COUNT = PERSONAL_VALUES.length;
const SPEARMAN_DENOMINATOR = VALUE_COUNT * (VALUE_COUNT ** 2 - 1);
const POINTS_PER_SHARED_TOP_VALUE = 25;
const MAX_RANKING_POINTS = 25;

/** Packs the rank of each of `PERSONAL_VALUES` into 24 bits. */
export function encodeValueRanking(valueRanking: readonly PersonalValue[]): number {
  const ranks = PERSONAL_VALUES.map((value) => valueRanking.indexOf(value));
  if (valueRanking.length !== VALUE_COUNT || ranks.includes(-1)) {
    throw new RangeError('valueRanking is not a permutation of PERSONAL_VALUES');
  }
  return packFields(ranks);
}

/** Returns an 8-bit mask. */
export function encodeTopValues(topValues: readonly PersonalValue[]): number {
  return createBitMask(PERSONAL_VALUES, topValues);
}

/** Returns Spearman's ρ, from -1 to 1, of two results of `encodeValueRanking`. */
export function computeRankCorrelation(rankingA: number, rankingB: number): number {
  let squaredDifferenceSum = 0;
  for (let index = 0; index < VALUE_COUNT; index++) {
    const rankDifference = readField(rankingA, index) - readField(rankingB, index);
    squaredDifferenceSum += rankDifference * rankDifference;
  }
  return 1 - (6 * squaredDifferenceSum) / SPEARMAN_DENOMINATOR;
}

/** Scores two results of `encodeValueRanking` and two of `encodeTopValues`. */
export function computeValuesScore(
  rankingA: number,
  rankingB: number,
  topValuesA: number,
  topValuesB: number,
): number {
  const topValuePoints = countSetBits(topValuesA & topValuesB) * POINTS_PER_SHARED_TOP_VALUE;
  const rankingPoints = ((computeRankCorrelation(rankingA, rankingB) + 1) / 2) * MAX_RANKING_POINTS;
  return topValuePoints + rankingPoints;
}
