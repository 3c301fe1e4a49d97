import { PERSONAL_VALUES, type ChapterAnswers } from '@overlap/domain';
import type { LightMyRequestResponse } from 'fastify';
import { getCityId, type TestMember } from '../factories.ts';

/** Valid answers that differ from those of `createMember`. */
export const CHAPTER_ANSWERS: Omit<ChapterAnswers, 'photos'> = {
  basics: {
    name: 'Maya',
    birthdate: '1996-03-01',
    gender: 'non_binary',
    genderDescription: 'Genderfluid',
    orientation: 'Queer',
    isOrientationVisible: true,
  },
  about: {
    bio: 'I bake on Sundays.',
    prompts: [
      { promptId: 'rainy_day', answer: 'Soup and a long film.' },
      { promptId: 'usual_spot', answer: 'At the library.' },
      { promptId: 'small_luxury', answer: 'Good coffee.' },
    ],
    interests: ['baking'],
  },
  lifestyle: { drinking: 0, smoking: 1, activity: 2, socialEnergy: 3, childrenPreference: 4 },
  values: { valueRanking: PERSONAL_VALUES.toReversed(), topValues: ['faith', 'growth', 'honesty'] },
  goals: {
    goals: ['marriage', 'friendship'],
    isSocialProtectionDiscoverable: false,
    seeking: ['man'],
    minAge: 25,
    maxAge: 40,
    maxDistanceKm: 30,
    cityId: getCityId('Lisbon'),
  },
};

export function sendChapter(
  member: TestMember,
  chapter: keyof typeof CHAPTER_ANSWERS,
  overrides: object = {},
): Promise<LightMyRequestResponse> {
  return member.put(`/v1/me/profile/${chapter}`, { ...CHAPTER_ANSWERS[chapter], ...overrides });
}
