import { randomUUID } from 'node:crypto';
import { sendText } from '../../../test/chat.ts';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import {
  getCurrentUser,
  INSULT,
  STATISTICALLY_FLAGGED_TEXT,
  THREAT,
} from '../../../test/moderation.ts';
import { putChapter } from '../../../test/profiles.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

function selectFlaggedTexts() {
  return server.database.selectFrom('flaggedTexts').selectAll().execute();
}

test('respectful text is not queued, even with a confirmed warning', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendText(member, matchId, 'How was your weekend?', {
    isWarningConfirmed: true,
  });

  expect(response.statusCode).toBe(200);
  expect(await selectFlaggedTexts()).toEqual([]);
});

test.each([
  { text: INSULT, hasImmediatePenalty: true },
  { text: STATISTICALLY_FLAGGED_TEXT, hasImmediatePenalty: false },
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

  await sendText(member, matchId, INSULT);

  expect(await selectFlaggedTexts()).toEqual([]);
  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('a flagged message costs 5 points once, however often it is retried', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const options = { clientId: randomUUID(), isWarningConfirmed: true };

  await Promise.all([1, 2, 3].map(() => sendText(member, matchId, INSULT, options)));

  expect((await getCurrentUser(member)).trustScore).toBe(45);
});

test('text flagged only by the model is queued without a penalty', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendText(member, matchId, STATISTICALLY_FLAGGED_TEXT, { isWarningConfirmed: true });

  expect(await selectFlaggedTexts()).toMatchObject([{ categories: ['statistical'] }]);
  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('a threat is queued as urgent', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendText(member, matchId, THREAT, { isWarningConfirmed: true });

  expect(await selectFlaggedTexts()).toMatchObject([{ text: THREAT, isUrgent: true }]);
});

test('flagged profile text is queued once, however often it is saved', async () => {
  const member = await createMember(server);

  await putChapter(member, 'about', { bio: INSULT });
  await putChapter(member, 'about', { bio: INSULT });

  expect(await selectFlaggedTexts()).toMatchObject([{ source: 'profile', text: INSULT }]);
});
