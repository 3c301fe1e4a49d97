import { findCityById } from '@overlap/cities';
import {
  findBirthdateViolation,
  MIN_AGE,
  MIN_PHOTO_COUNT,
  PROFILE_CHAPTERS,
  type AboutChapter,
  type BasicsChapter,
  type BirthdateViolation,
  type ChapterAnswers,
  type GoalsChapter,
  type Lifestyle,
  type PhotosChapter,
  type ProfileChapter,
  type ValuesChapter,
} from '@overlap/domain';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { reorderPhotos } from '../photos/index.ts';
import { screenProfileText } from '../screening/index.ts';
import {
  advanceOnboardingStep,
  getOnboardingStepForUpdate,
  getOwnProfile,
  updateVisibility,
  upsertChapterRow,
} from './repository.ts';
import type { OwnProfile, VisibilityChange } from './schemas.ts';
import { computeLocalDate, getTimeZone } from './time-zone.ts';

const BIRTHDATE_ERROR_MESSAGES: Record<BirthdateViolation, string> = {
  under_age: `birthdate gives an age below ${MIN_AGE}`,
  implausible_birthdate: 'birthdate is in the future or too far in the past',
};

async function assertOnboardingStep(context: RequestContext, minStep: number): Promise<void> {
  const onboardingStep = await getOnboardingStepForUpdate(context.transaction, context.userId);
  if (onboardingStep < minStep) {
    throw new ApiError(
      409,
      'earlier_chapter_incomplete',
      `onboardingStep ${onboardingStep} is below the required ${minStep}`,
    );
  }
}

async function screenProfileTexts(context: RequestContext, texts: string[]): Promise<void> {
  for (const text of texts) {
    await screenProfileText(context, text);
  }
}

async function writeBasics(context: RequestContext, basics: BasicsChapter): Promise<void> {
  const timeZone = await getTimeZone(context.transaction, context.userId);
  const localDate = computeLocalDate(context.currentTime, timeZone);
  const violation = findBirthdateViolation(basics.birthdate, localDate.toString());
  if (violation) {
    throw new ApiError(422, violation, BIRTHDATE_ERROR_MESSAGES[violation]);
  }
  await screenProfileTexts(context, [basics.name, basics.genderDescription, basics.orientation]);
  await upsertChapterRow(context.transaction, 'profiles', { ...basics, userId: context.userId });
}

async function writePhotos(context: RequestContext, { photoIds }: PhotosChapter): Promise<void> {
  const ownPhotoIds = await reorderPhotos(context, photoIds);
  const photoCount = ownPhotoIds.length;
  if (photoCount < MIN_PHOTO_COUNT) {
    throw new ApiError(
      409,
      'too_few_photos',
      `photoCount ${photoCount} is below ${MIN_PHOTO_COUNT}`,
    );
  }
}

async function writeAbout(context: RequestContext, about: AboutChapter): Promise<void> {
  await screenProfileTexts(context, [about.bio, ...about.prompts.map((prompt) => prompt.answer)]);
  await upsertChapterRow(context.transaction, 'profileDescriptions', {
    ...about,
    userId: context.userId,
    prompts: JSON.stringify(about.prompts),
  });
}

function writeLifestyle(
  { transaction, userId }: RequestContext,
  lifestyle: Lifestyle,
): Promise<void> {
  return upsertChapterRow(transaction, 'profileLifestyles', { ...lifestyle, userId });
}

function writeValues(
  { transaction, userId }: RequestContext,
  values: ValuesChapter,
): Promise<void> {
  return upsertChapterRow(transaction, 'profileValues', { ...values, userId });
}

async function writeGoals(
  { transaction, userId }: RequestContext,
  goals: GoalsChapter,
): Promise<void> {
  if (!findCityById(goals.cityId)) {
    throw new ApiError(422, 'unknown_city', `cityId ${goals.cityId} is not in the city list`);
  }
  await upsertChapterRow(transaction, 'profilePreferences', { ...goals, userId });
}

const CHAPTER_WRITERS: {
  [Chapter in ProfileChapter]: (
    context: RequestContext,
    answers: ChapterAnswers[Chapter],
  ) => Promise<void>;
} = {
  basics: writeBasics,
  photos: writePhotos,
  about: writeAbout,
  lifestyle: writeLifestyle,
  values: writeValues,
  goals: writeGoals,
};

/** Completes or edits `chapter`. Every earlier chapter must be complete. */
export async function saveChapter<Chapter extends ProfileChapter>(
  context: RequestContext,
  chapter: Chapter,
  answers: ChapterAnswers[Chapter],
): Promise<OwnProfile> {
  const chapterIndex = PROFILE_CHAPTERS.indexOf(chapter);
  await assertOnboardingStep(context, chapterIndex);
  await CHAPTER_WRITERS[chapter](context, answers);
  await advanceOnboardingStep(context.transaction, context.userId, chapterIndex + 1);
  context.queueSignal(context.userId, { type: 'account_changed' });
  return getOwnProfile(context.transaction, context.userId);
}

export async function changeVisibility(
  context: RequestContext,
  change: VisibilityChange,
): Promise<OwnProfile> {
  await assertOnboardingStep(context, 1);
  await updateVisibility(context.transaction, context.userId, change);
  context.queueSignal(context.userId, { type: 'account_changed' });
  return getOwnProfile(context.transaction, context.userId);
}
