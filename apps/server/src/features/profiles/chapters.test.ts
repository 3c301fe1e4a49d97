import { randomUUID } from 'node:crypto';
import { createMember } from '../../../test/factories.ts';
import { THREAT_MESSAGE } from '../../../test/features/chat.ts';
import { listPhotoIds, uploadPhoto } from '../../../test/features/photos.ts';
import { CHAPTER_ANSWERS, sendChapter } from '../../../test/features/profiles.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();
const CHAPTERS = ['basics', 'about', 'lifestyle', 'values', 'goals'] as const;
const [FIRST_PROMPT, ...OTHER_PROMPTS] = CHAPTER_ANSWERS.about.prompts;

test('a new account has no saved chapter', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  const response = await member.get('/v1/me/profile');

  expect(response.json()).toMatchObject({ onboardingStep: 0, basics: null, goals: null });
});

test('saving the six chapters in order completes the profile', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  await sendChapter(member, 'basics');
  await uploadPhoto(member);
  await uploadPhoto(member);
  await member.put('/v1/me/profile/photos', { photoIds: await listPhotoIds(member) });
  for (const chapter of CHAPTERS.slice(1)) {
    await sendChapter(member, chapter);
  }

  expect((await member.get('/v1/me/profile')).json()).toEqual({
    ...CHAPTER_ANSWERS,
    onboardingStep: 6,
    isDiscoverable: true,
    isIncognito: false,
  });
});

test('rejects a chapter before the previous one is complete', async () => {
  const member = await createMember(server, { onboardingStep: 3 });

  const response = await sendChapter(member, 'values');

  expect([response.statusCode, response.json().code]).toEqual([409, 'earlier_chapter_incomplete']);
});

test('a retried save advances onboardingStep once', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  await Promise.all([sendChapter(member, 'basics'), sendChapter(member, 'basics')]);

  expect((await member.get('/v1/me')).json().onboardingStep).toBe(1);
});

test.each(CHAPTERS)('editing %s replaces its answers and keeps onboardingStep', async (chapter) => {
  const member = await createMember(server);

  const response = await sendChapter(member, chapter);

  expect(response.json()).toMatchObject({ onboardingStep: 6, [chapter]: CHAPTER_ANSWERS[chapter] });
});

test("the photos chapter counts only the member's own photos", async () => {
  const member = await createMember(server, { onboardingStep: 1 });
  await uploadPhoto(member);
  const photoIds = [...(await listPhotoIds(member)), randomUUID()];

  const response = await member.put('/v1/me/profile/photos', { photoIds });

  expect([response.statusCode, response.json().code]).toEqual([409, 'too_few_photos']);
});

test.each([
  ['a blank name', 'basics', { name: ' \u200b ' }],
  ['a NUL character', 'basics', { orientation: 'a\u0000' }],
  ['a nonexistent birthdate', 'basics', { birthdate: '1995-02-29' }],
  ['a timestamp as the birthdate', 'basics', { birthdate: '1995-06-15T00:00:00Z' }],
  ['a bio of 501 code points', 'about', { bio: 'a'.repeat(501) }],
  ['two prompts', 'about', { prompts: OTHER_PROMPTS }],
  ['a repeated prompt', 'about', { prompts: [FIRST_PROMPT, FIRST_PROMPT, FIRST_PROMPT] }],
  ['an unknown prompt', 'about', { prompts: [{ promptId: 'x', answer: 'x' }, ...OTHER_PROMPTS] }],
  ['an unknown interest', 'about', { interests: ['unknown'] }],
  ['a level of 5', 'lifestyle', { smoking: 5 }],
  ['an incomplete ranking', 'values', { valueRanking: ['faith'] }],
  ['a repeated top value', 'values', { topValues: ['faith', 'faith', 'growth'] }],
  ['no goal', 'goals', { goals: [] }],
  ['a null goal list', 'goals', { goals: null, isSocialProtectionDiscoverable: true }],
  ['an inverted age range', 'goals', { minAge: 41, maxAge: 40 }],
  ['social protection alone without the opt-in', 'goals', { goals: ['social_protection'] }],
] as const)('rejects %s', async (_description, chapter, overrides) => {
  const member = await createMember(server);

  const response = await sendChapter(member, chapter, overrides);

  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
});

test('accepts a bio of 500 astral code points', async () => {
  const member = await createMember(server);
  const bio = '🌻'.repeat(500);

  expect((await sendChapter(member, 'about', { bio })).json().about.bio).toBe(bio);
});

test('rejects a cityId outside the city list', async () => {
  const member = await createMember(server);

  const response = await sendChapter(member, 'goals', { cityId: 1 });

  expect([response.statusCode, response.json().code]).toEqual([422, 'unknown_city']);
});

test.each([
  ['a second goal', { goals: ['social_protection', 'marriage'] }],
  ['the opt-in', { goals: ['social_protection'], isSocialProtectionDiscoverable: true }],
])('accepts social protection with %s', async (_description, overrides) => {
  const member = await createMember(server);

  expect((await sendChapter(member, 'goals', overrides)).json().goals).toMatchObject(overrides);
});

test('clears the social protection opt-in without that goal', async () => {
  const member = await createMember(server);

  const response = await sendChapter(member, 'goals', { isSocialProtectionDiscoverable: true });

  expect(response.json().goals.isSocialProtectionDiscoverable).toBe(false);
});

test.each([
  ['name', 'basics', THREAT_MESSAGE],
  ['genderDescription', 'basics', THREAT_MESSAGE],
  ['orientation', 'basics', THREAT_MESSAGE],
  ['bio', 'about', THREAT_MESSAGE],
  ['prompts', 'about', [{ ...FIRST_PROMPT, answer: THREAT_MESSAGE }, ...OTHER_PROMPTS]],
] as const)('queues flagged text in %s for the moderators', async (field, chapter, value) => {
  const member = await createMember(server);

  await sendChapter(member, chapter, { [field]: value });

  const rows = await server.database
    .selectFrom('flaggedTexts')
    .select(['source', 'text'])
    .execute();
  expect(rows).toEqual([{ source: 'profile', text: THREAT_MESSAGE }]);
});
