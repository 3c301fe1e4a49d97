/** In onboarding order. A member's `onboardingStep` is the index of their next chapter. */
export const PROFILE_CHAPTERS = [
  'basics',
  'photos',
  'about',
  'lifestyle',
  'values',
  'goals',
] as const;
export type ProfileChapter = (typeof PROFILE_CHAPTERS)[number];

export const ONBOARDING_CHAPTER_COUNT = PROFILE_CHAPTERS.length;
