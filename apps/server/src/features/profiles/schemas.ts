import {
  basicsChapterSchema,
  GENDERS,
  GOALS,
  lifestyleChapterSchema,
  valuesChapterSchema,
} from '@overlap/domain';
import { z } from 'zod';

// The input schemas are too strict here: stored text must stay readable after a limit is lowered.
const storedBasicsSchema = basicsChapterSchema.extend({
  name: z.string(),
  genderDescription: z.string(),
  orientation: z.string(),
});

const storedAboutSchema = z.object({
  bio: z.string(),
  prompts: z.array(z.object({ promptId: z.string(), answer: z.string() })),
  interests: z.array(z.string()),
});

const storedGoalsSchema = z.object({
  goals: z.array(z.enum(GOALS)),
  isSocialProtectionDiscoverable: z.boolean(),
  seeking: z.array(z.enum(GENDERS)),
  minAge: z.int(),
  maxAge: z.int(),
  maxDistanceKm: z.int(),
  cityId: z.int(),
});

const visibilitySchema = z.object({ isDiscoverable: z.boolean(), isIncognito: z.boolean() });

export const visibilityChangeSchema = visibilitySchema
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'expected isDiscoverable or isIncognito');
export type VisibilityChange = z.infer<typeof visibilityChangeSchema>;

/** A chapter is null until it is first saved. */
export const ownProfileSchema = visibilitySchema
  .extend({
    onboardingStep: z.int(),
    basics: storedBasicsSchema.nullable(),
    about: storedAboutSchema.nullable(),
    lifestyle: lifestyleChapterSchema.nullable(),
    values: valuesChapterSchema.nullable(),
    goals: storedGoalsSchema.nullable(),
  })
  .meta({ id: 'OwnProfile' });
export type OwnProfile = z.infer<typeof ownProfileSchema>;
