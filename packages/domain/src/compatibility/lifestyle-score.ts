import {
  LIFESTYLE_DIMENSIONS,
  MAX_LIFESTYLE_LEVEL,
  type Lifestyle,
} from '../profile/vocabulary.ts';
import { MAX_AXIS_SCORE } from './axes.ts';
import { packFields, readField } from './bit-fields.ts';

const DIMENSION_COUNT = LIFESTYLE_DIMENSIONS.length;
const POINTS_PER_LEVEL = MAX_AXIS_SCORE / MAX_LIFESTYLE_LEVEL;

/** Packs the levels into 15 bits. */
export function encodeLifestyle(lifestyle: Lifestyle): number {
  return packFields(LIFESTYLE_DIMENSIONS.map((dimension) => lifestyle[dimension]));
}

/** Scores two results of `encodeLifestyle` by their mean absolute difference. */
export function computeLifestyleScore(lifestyleA: number, lifestyleB: number): number {
  let differenceSum = 0;
  for (let index = 0; index < DIMENSION_COUNT; index++) {
    differenceSum += Math.abs(readField(lifestyleA, index) - readField(lifestyleB, index));
  }
  return MAX_AXIS_SCORE - (differenceSum * POINTS_PER_LEVEL) / DIMENSION_COUNT;
}
