import { randomUUID } from 'node:crypto';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import { getCurrentUser } from '../../../test/features/accounts.ts';
import {
  FLAGGED_MESSAGE,
  sendText,
  STATISTICALLY_FLAGGED_MESSAGE,
  THREAT_MESSAGE,
} from '../../../test/features/chat.ts';
import { listFlaggedTexts } from '../../../test/features/moderation.ts';
import { sendChapter } from '../../../test/features/profiles.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('respectful text is not queued, even with a confirmed warning', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendText(member, matchId, 'How was your weekend?', {
    isWarningConfirmed: true,
  });

  expect(response.statusCode).toBe(200);
  expect(await listFlaggedTexts(server)).toEqual([]);
});

test.each([
  { text: FLAGGED_MESSAGE, hasImmediatePenalty: true },
  { text: STATISTICALLY_FLAGGED_MESSAGE, hasImmediatePenalty: false },
])(
  'flagged text requires confirmation, with hasImmediatePenalty $hasImmediatePenalty',
  async ({ text, hasImmediatePenalty }) => {
    const { member, matchId } = await createMatchedPair(server);

    expect((await sendText(member, matchId, text)).json()).toMatchObject({
      code: 'warning_confirmation_required',
      details: { hasImmediatePenalty },
    });
  },
);

test('unconfirmed text is neither queued nor penalized', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendText(member, matchId, FLAGGED_MESSAGE);

  expect(await listFlaggedTexts(server)).toEqual([]);
  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('a flagged message costs 5 points once, however often it is retried', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const options = { clientId: randomUUID(), isWarningConfirmed: true };

  await Promise.all([1, 2, 3].map(() => sendText(member, matchId, FLAGGED_MESSAGE, options)));

  expect((await getCurrentUser(member)).trustScore).toBe(45);
});

test('text flagged only by the model is queued without a penalty', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendText(member, matchId, STATISTICALLY_FLAGGED_MESSAGE, { isWarningConfirmed: true });

  expect(await listFlaggedTexts(server)).toMatchObject([{ categories: ['statistical'] }]);
  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('a threat is queued as urgent', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendText(member, matchId, THREAT_MESSAGE, { isWarningConfirmed: true });

  expect(await listFlaggedTexts(server)).toMatchObject([{ text: THREAT_MESSAGE, isUrgent: true }]);
});

test('flagged profile text is queued once, however often it is saved', async () => {
  const member = await createMember(server);

  await sendChapter(member, 'about', { bio: FLAGGED_MESSAGE });
  await sendChapter(member, 'about', { bio: FLAGGED_MESSAGE });

  expect(await listFlaggedTexts(server)).toMatchObject([
    { source: 'profile', text: FLAGGED_MESSAGE },
  ]);
});
