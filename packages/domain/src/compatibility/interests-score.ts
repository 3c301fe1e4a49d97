import { MAX_AXIS_SCORE } from './axes.ts';

const POINTS_PER_SHARED_INTEREST = 20;

export function computeInterestsScore(sharedCount: number): number {
  return Math.min(MAX_AXIS_SCORE, sharedCount * POINTS_PER_SHARED_INTEREST);
}
