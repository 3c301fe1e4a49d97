import { z } from 'zod';
import { readField } from '../compatibility/bit-fields.ts';
import {
  goalsChapterSchema,
  INVERTED_AGE_RANGE_MESSAGE,
  lifestyleLevelSchema,
} from '../profile/chapter-schemas.ts';
import {
  GOALS,
  LIFESTYLE_DIMENSIONS,
  MAX_LIFESTYLE_LEVEL,
  PERSONAL_VALUES,
} from '../profile/vocabulary.ts';

const levelRangeSchema = z
  .object({ min: lifestyleLevelSchema, max: lifestyleLevelSchema })
  .refine(({ min, max }) => min <= max, 'Start the range at or below where it ends.');

/** These apply only while the member has premium. */
const advancedFiltersSchema = z.object({
  /** At least one must be among a member's top values. Empty admits everyone. */
  values: z.array(z.enum(PERSONAL_VALUES)).max(PERSONAL_VALUES.length),
  lifestyleRanges: z.object({
    drinking: levelRangeSchema,
    smoking: levelRangeSchema,
    activity: levelRangeSchema,
    socialEnergy: levelRangeSchema,
    childrenPreference: levelRangeSchema,
  }),
  isVerifiedOnly: z.boolean(),
  minTrustScore: z.int().min(0).max(100),
});
export type AdvancedFilters = z.infer<typeof advancedFiltersSchema>;

export const discoveryFiltersSchema = z
  .object({
    minAge: goalsChapterSchema.shape.minAge,
    maxAge: goalsChapterSchema.shape.maxAge,
    maxDistanceKm: goalsChapterSchema.shape.maxDistanceKm,
    /** At least one must be among a member's goals. Empty admits everyone. */
    goals: z.array(z.enum(GOALS)).max(GOALS.length),
    advanced: advancedFiltersSchema,
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, {
    path: ['maxAge'],
    error: INVERTED_AGE_RANGE_MESSAGE,
  });
export type DiscoveryFilters = z.infer<typeof discoveryFiltersSchema>;

const FULL_LEVEL_RANGE = { min: 0, max: MAX_LIFESTYLE_LEVEL };

/** Admits everyone. */
export const DEFAULT_ADVANCED_FILTERS: AdvancedFilters = {
  values: [],
  lifestyleRanges: {
    drinking: FULL_LEVEL_RANGE,
    smoking: FULL_LEVEL_RANGE,
    activity: FULL_LEVEL_RANGE,
    socialEnergy: FULL_LEVEL_RANGE,
    childrenPreference: FULL_LEVEL_RANGE,
  },
  isVerifiedOnly: false,
  minTrustScore: 0,
};

/** Tests a result of `encodeLifestyle` against inclusive `ranges`. */
export function isLifestyleInRanges(
  encodedLifestyle: number,
  ranges: AdvancedFilters['lifestyleRanges'],
): boolean {
  return LIFESTYLE_DIMENSIONS.every((dimension, index) => {
    const level = readField(encodedLifestyle, index);
    return level >= ranges[dimension].min && level <= ranges[dimension].max;
  });
}
