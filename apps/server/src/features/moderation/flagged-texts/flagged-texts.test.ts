import { createMatchedPair, createMember, queryAsMember } from '../../../../test/factories.ts';
import { getCurrentUser } from '../../../../test/features/accounts.ts';
import {
  FLAGGED_MESSAGE,
  sendText,
  STATISTICALLY_FLAGGED_MESSAGE,
} from '../../../../test/features/chat.ts';
import { buildPromptComment, sendSwipe } from '../../../../test/features/discovery.ts';
import {
  createModerator,
  decideFirstCase,
  DECISION_REASON,
  getFirstCase,
  listCaseIds,
} from '../../../../test/features/moderation.ts';
import { listStoredNotifications } from '../../../../test/features/notifications.ts';
import { CHAPTER_ANSWERS, sendChapter } from '../../../../test/features/profiles.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';
import type { EvidenceMessage } from '../evidence-schemas.ts';

const server = await setUpTestServer();

async function createFlaggedMessage(text = FLAGGED_MESSAGE) {
  const { member, matchId } = await createMatchedPair(server);
  await sendText(member, matchId, text, { isWarningConfirmed: true });
  return { member, moderator: await createModerator(server) };
}

test.each([
  { flagSource: 'a rule', text: FLAGGED_MESSAGE, action: 'approve', expectedScore: 50 },
  { flagSource: 'a rule', text: FLAGGED_MESSAGE, action: 'reject', expectedScore: 45 },
  {
    flagSource: 'the model',
    text: STATISTICALLY_FLAGGED_MESSAGE,
    action: 'approve',
    expectedScore: 50,
  },
  {
    flagSource: 'the model',
    text: STATISTICALLY_FLAGGED_MESSAGE,
    action: 'reject',
    expectedScore: 45,
  },
] as const)(
  'action $action on a message flagged by $flagSource leaves score $expectedScore',
  async ({ text, action, expectedScore }) => {
    const { member, moderator } = await createFlaggedMessage(text);

    await decideFirstCase(moderator, 'flagged_text', action);

    expect((await getCurrentUser(member)).trustScore).toBe(expectedScore);
  },
);

test.each(['reject', 'warn'] as const)(
  'action %s gives the author the reason once',
  async (action) => {
    const { member, moderator } = await createFlaggedMessage();

    await decideFirstCase(moderator, 'flagged_text', action);

    expect(await listStoredNotifications(server, member)).toEqual([
      { type: 'account_updated', reason: DECISION_REASON },
    ]);
  },
);

test('the case shows 10 messages before the flagged one and 5 after it', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  for (let index = 0; index < 20; index++) {
    await (index === 12
      ? sendText(member, matchId, FLAGGED_MESSAGE, { isWarningConfirmed: true })
      : sendText(partner, matchId, 'Hello'));
  }

  const { evidence } = await getFirstCase(await createModerator(server), 'flagged_text');

  expect(evidence.messages).toHaveLength(16);
  expect(evidence.messages.findIndex((message: EvidenceMessage) => message.isReported)).toBe(10);
});

test('the surrounding messages are unreadable after the decision', async () => {
  const { moderator } = await createFlaggedMessage();
  const [caseId] = await listCaseIds(moderator, 'flagged_text');
  await decideFirstCase(moderator, 'flagged_text', 'approve');

  const statement = `select * from list_surrounding_messages('${caseId}')`;

  expect(await queryAsMember(server, moderator, statement, 'overlap_moderator')).toEqual([]);
});

test.each(['messages', 'message_texts'])(
  'a moderator cannot select from %s',
  async (relationName) => {
    const moderator = await createModerator(server);

    await expect(
      queryAsMember(server, moderator, `select * from ${relationName}`, 'overlap_moderator'),
    ).rejects.toThrow('permission denied');
  },
);

test.each(['approve', 'reject'] as const)(
  'action %s on profile text changes no points',
  async (action) => {
    const member = await createMember(server);
    await sendChapter(member, 'about', { bio: FLAGGED_MESSAGE });

    await decideFirstCase(await createModerator(server), 'flagged_text', action);

    expect((await getCurrentUser(member)).trustScore).toBe(50);
  },
);

test.each([
  { field: 'name', chapter: 'basics', value: FLAGGED_MESSAGE },
  { field: 'genderDescription', chapter: 'basics', value: FLAGGED_MESSAGE },
  { field: 'orientation', chapter: 'basics', value: FLAGGED_MESSAGE },
  { field: 'bio', chapter: 'about', value: FLAGGED_MESSAGE },
  {
    field: 'prompts',
    chapter: 'about',
    value: CHAPTER_ANSWERS.about.prompts.with(0, {
      promptId: 'rainy_day',
      answer: FLAGGED_MESSAGE,
    }),
  },
] as const)('rejected text is removed from $field', async ({ field, chapter, value }) => {
  const member = await createMember(server);
  await sendChapter(member, chapter, { [field]: value });

  await decideFirstCase(await createModerator(server), 'flagged_text', 'reject');

  const response = await member.get('/v1/me/profile');
  expect(response.statusCode).toBe(200);
  expect(response.body).not.toContain(FLAGGED_MESSAGE);
});

test('rejected profile text cannot be saved again', async () => {
  const member = await createMember(server);
  await sendChapter(member, 'about', { bio: FLAGGED_MESSAGE });
  await decideFirstCase(await createModerator(server), 'flagged_text', 'reject');

  const response = await sendChapter(member, 'about', { bio: FLAGGED_MESSAGE });

  expect(response.json().code).toBe('profile_text_rejected');
});

async function createLikeCommentRecipient() {
  const recipient = await createModerator(server);
  const comment = buildPromptComment(FLAGGED_MESSAGE);
  await sendSwipe(await createMember(server), recipient, 'like', {
    comment,
    isWarningConfirmed: true,
  });
  return recipient;
}

test('a flagged like comment is not in the queue of the moderator who received it', async () => {
  const recipient = await createLikeCommentRecipient();

  expect(await listCaseIds(recipient, 'flagged_text')).toEqual([]);
});

test('the audit log does not name the author of a like comment to its recipient', async () => {
  const recipient = await createLikeCommentRecipient();

  await decideFirstCase(await createModerator(server), 'flagged_text', 'reject');

  expect((await recipient.get('/v1/moderation/audit-log')).json().items).toEqual([]);
});
