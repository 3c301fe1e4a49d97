import type { ProfilePair } from '../compatibility/index.ts';
import type { LifestyleDimension } from '../profile/vocabulary.ts';

export const MAX_LOW_LEVEL = 1;
export const MIN_HIGH_LEVEL = 3;

export function getMinLevel({ viewer, other }: ProfilePair, dimension: LifestyleDimension): number {
  return Math.min(viewer.lifestyle[dimension], other.lifestyle[dimension]);
}
