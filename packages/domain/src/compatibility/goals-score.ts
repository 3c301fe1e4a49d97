import { GOALS, type Goal } from '../profile/vocabulary.ts';
import { MAX_AXIS_SCORE } from './axes.ts';
import { countSetBits, createBitMask } from './bit-fields.ts';

const SOCIAL_PROTECTION_MASK = encodeGoals(['social_protection']);

/** Returns a 6-bit mask. */
export function encodeGoals(goals: readonly Goal[]): number {
  return createBitMask(GOALS, goals);
}

/** Scores two results of `encodeGoals` by their Jaccard index. Two empty sets score 0. */
export function computeGoalsScore(goalsA: number, goalsB: number): number {
  const intersection = goalsA & goalsB;
  // A one-sided social_protection in the union would lower the score and so disclose itself.
  const union = ((goalsA | goalsB) & ~SOCIAL_PROTECTION_MASK) | intersection;
  return union === 0 ? 0 : (countSetBits(intersection) * MAX_AXIS_SCORE) / countSetBits(union);
}
