import { z } from 'zod';
import { hasDistinctItems } from '../arrays.ts';
import { isInterestId, MAX_INTEREST_COUNT } from '../interests/interests.ts';
import { isProfilePromptId } from '../prompts/prompt-lookup.ts';
import { createTextSchema } from '../text/user-text.ts';
import type { ProfileChapter } from './chapters.ts';
import {
  MAX_AGE_PREFERENCE,
  MAX_BIO_LENGTH,
  MAX_DISTANCE_PREFERENCE_KM,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PROMPT_ANSWER_LENGTH,
  MAX_SELF_DESCRIPTION_LENGTH,
  MIN_AGE,
  MIN_DISTANCE_PREFERENCE_KM,
  MIN_PHOTO_COUNT,
  PROMPT_ANSWER_COUNT,
} from './limits.ts';
import {
  GENDERS,
  GOALS,
  MAX_LIFESTYLE_LEVEL,
  PERSONAL_VALUES,
  TOP_VALUE_COUNT,
} from './vocabulary.ts';

function createSelectionSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).refine(hasDistinctItems, 'Choose each one only once.');
}

/** The age limits depend on the current date, so they are in `findBirthdateViolation`. */
export const basicsChapterSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Tell us your name.' }),
  birthdate: z.iso.date('Enter your birthdate.'),
  gender: z.enum(GENDERS, 'Choose the one that fits best.'),
  genderDescription: createTextSchema({ maxLength: MAX_SELF_DESCRIPTION_LENGTH }),
  orientation: createTextSchema({ maxLength: MAX_SELF_DESCRIPTION_LENGTH }),
  isOrientationVisible: z.boolean(),
});
export type BasicsChapter = z.infer<typeof basicsChapterSchema>;

export const photosChapterSchema = z.object({
  photoIds: createSelectionSchema(z.uuid().toLowerCase())
    .min(MIN_PHOTO_COUNT, `Add at least ${MIN_PHOTO_COUNT} photos.`)
    .max(MAX_PHOTO_COUNT),
});
export type PhotosChapter = z.infer<typeof photosChapterSchema>;

const promptAnswerSchema = z.object({
  promptId: z.string().refine((id): boolean => isProfilePromptId(id), 'Choose a prompt.'),
  answer: createTextSchema({
    maxLength: MAX_PROMPT_ANSWER_LENGTH,
    requiredMessage: 'Write your answer.',
    isMultiline: true,
  }),
});

export const aboutChapterSchema = z.object({
  bio: createTextSchema({
    maxLength: MAX_BIO_LENGTH,
    requiredMessage: 'Write a few words about yourself.',
    isMultiline: true,
  }),
  prompts: z
    .array(promptAnswerSchema)
    .length(PROMPT_ANSWER_COUNT, `Answer ${PROMPT_ANSWER_COUNT} prompts.`)
    .refine(
      (prompts) => hasDistinctItems(prompts.map((prompt) => prompt.promptId)),
      'Choose each prompt only once.',
    ),
  interests: createSelectionSchema(
    z.string().refine(isInterestId, 'Choose an interest from the list.'),
  ).max(MAX_INTEREST_COUNT, `Keep up to ${MAX_INTEREST_COUNT} interests.`),
});
export type AboutChapter = z.infer<typeof aboutChapterSchema>;

export const lifestyleLevelSchema = z.int().min(0).max(MAX_LIFESTYLE_LEVEL);

export const lifestyleChapterSchema = z.object({
  drinking: lifestyleLevelSchema,
  smoking: lifestyleLevelSchema,
  activity: lifestyleLevelSchema,
  socialEnergy: lifestyleLevelSchema,
  childrenPreference: lifestyleLevelSchema,
});

export const valuesChapterSchema = z.object({
  valueRanking: createSelectionSchema(z.enum(PERSONAL_VALUES)).length(PERSONAL_VALUES.length),
  topValues: createSelectionSchema(z.enum(PERSONAL_VALUES)).length(
    TOP_VALUE_COUNT,
    `Star ${TOP_VALUE_COUNT} values.`,
  ),
});
export type ValuesChapter = z.infer<typeof valuesChapterSchema>;

export const INVERTED_AGE_RANGE_MESSAGE = "The oldest age can't be below the youngest.";

const agePreferenceSchema = z.int().min(MIN_AGE).max(MAX_AGE_PREFERENCE);

export const goalsChapterSchema = z
  .object({
    goals: createSelectionSchema(z.enum(GOALS)).min(1, 'Choose at least one goal.'),
    isSocialProtectionDiscoverable: z.boolean(),
    seeking: createSelectionSchema(z.enum(GENDERS)).min(1, "Choose who you'd like to meet."),
    minAge: agePreferenceSchema,
    maxAge: agePreferenceSchema,
    maxDistanceKm: z.int().min(MIN_DISTANCE_PREFERENCE_KM).max(MAX_DISTANCE_PREFERENCE_KM),
    cityId: z.int32('Choose your city.'),
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, {
    path: ['maxAge'],
    error: INVERTED_AGE_RANGE_MESSAGE,
  })
  .refine(
    ({ goals, isSocialProtectionDiscoverable }) =>
      isSocialProtectionDiscoverable || goals.length > 1 || !goals.includes('social_protection'),
    { path: ['goals'], error: 'Add a second goal, or let others with this goal find you.' },
  )
  // The opt-in ends with the goal, so that choosing the goal again requires new consent.
  .overwrite((chapter) => ({
    ...chapter,
    isSocialProtectionDiscoverable:
      chapter.isSocialProtectionDiscoverable && chapter.goals.includes('social_protection'),
  }));
export type GoalsChapter = z.infer<typeof goalsChapterSchema>;

export const CHAPTER_SCHEMAS = {
  basics: basicsChapterSchema,
  photos: photosChapterSchema,
  about: aboutChapterSchema,
  lifestyle: lifestyleChapterSchema,
  values: valuesChapterSchema,
  goals: goalsChapterSchema,
};
export type ChapterAnswers = {
  [Chapter in ProfileChapter]: z.infer<(typeof CHAPTER_SCHEMAS)[Chapter]>;
};
