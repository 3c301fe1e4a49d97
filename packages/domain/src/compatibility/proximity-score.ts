import { MAX_AXIS_SCORE } from './axes.ts';

/** Scores `distanceKm` against the smaller of two positive limits. */
export function computeProximityScore(
  distanceKm: number,
  maxDistanceKmA: number,
  maxDistanceKmB: number,
): number {
  const maxDistanceKm = Math.min(maxDistanceKmA, maxDistanceKmB);
  return Math.max(0, MAX_AXIS_SCORE - (distanceKm * MAX_AXIS_SCORE) / maxDistanceKm);
}
