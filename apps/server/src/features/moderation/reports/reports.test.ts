import { randomUUID } from 'node:crypto';
import { createMatchedPair, createMember, queryAsMember } from '../../../../test/factories.ts';
import { getCurrentUser, setUserStatus } from '../../../../test/features/accounts.ts';
import { insertHistory, sendText } from '../../../../test/features/chat.ts';
import { createProposedDate } from '../../../../test/features/date-plans.ts';
import { buildPromptComment, sendSwipe } from '../../../../test/features/discovery.ts';
import { createGame, GAME_SETUPS, sendGameMove } from '../../../../test/features/games.ts';
import { saveJournalNote } from '../../../../test/features/journal.ts';
import {
  createModerator,
  decideFirstCase,
  getFirstCase,
  listCaseIds,
  sendReport,
} from '../../../../test/features/moderation.ts';
import { listStoredNotifications } from '../../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';
import { runSystemTransaction } from '../../../database/transaction.ts';
import type { EvidenceMessage } from '../evidence-schemas.ts';
import { hasOpenReport } from './repository.ts';

const server = await setUpTestServer();

async function listEvidenceMessages(): Promise<EvidenceMessage[]> {
  const { evidence } = await getFirstCase(await createModerator(server), 'report');
  return evidence.messages;
}

function checkOpenReport(member: { id: string }) {
  return runSystemTransaction(server.dependencies, ({ transaction }) =>
    hasOpenReport(transaction, member.id),
  );
}

test('a report from a profile holds its reason and note', async () => {
  const reporter = await createMember(server);
  await sendReport(reporter, await createMember(server), {
    reason: 'fake_profile',
    note: ' Stock photos. ',
  });

  const { evidence } = await getFirstCase(await createModerator(server), 'report');

  expect(evidence).toMatchObject({ reason: 'fake_profile', note: 'Stock photos.', messages: [] });
});

test('concurrent retries store one report', async () => {
  const { member, partner } = await createMatchedPair(server);
  const clientId = randomUUID();

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendReport(member, partner, { clientId })),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 204, 204]);
  expect(await listCaseIds(await createModerator(server), 'report')).toHaveLength(1);
});

test('answers the same for a member who does not exist', async () => {
  const response = await sendReport(await createMember(server), { id: randomUUID() });

  expect(response.statusCode).toBe(204);
});

test('rejects a report about the reporter', async () => {
  const member = await createMember(server);

  expect((await sendReport(member, member)).statusCode).toBe(400);
});

test('the evidence holds both sides and marks the reported message', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await sendText(member, matchId, 'Hello');
  const message = (await sendText(partner, matchId, 'Where do you live?')).json();

  await sendReport(member, partner, { messageId: message.id });

  expect(await listEvidenceMessages()).toMatchObject([
    { text: 'Hello', isFromTarget: false, isReported: false },
    { text: 'Where do you live?', isFromTarget: true, isReported: true },
  ]);
});

test('the evidence is the last 100 messages and those around an older reported one', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const message = (await sendText(partner, matchId, 'Hello')).json();
  for (let index = 0; index < 115; index++) {
    await sendText(partner, matchId, 'Hello again');
  }

  await sendReport(member, partner, { messageId: message.id });

  const sequences = (await listEvidenceMessages()).map(({ sequence }) => sequence);
  expect([sequences.length, sequences[0], sequences[10], sequences[11]]).toEqual([111, 1, 11, 17]);
});

test('the evidence starts 10 messages before an older reported one', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await insertHistory(server, matchId, partner, 150);
  const response = await member.get(`/v1/matches/${matchId}/messages?cursor=31&limit=1`);
  const [message] = response.json().items;

  await sendReport(member, partner, { messageId: message.id });

  const [firstMessage] = await listEvidenceMessages();
  expect(firstMessage?.sequence).toBe(message.sequence - 10);
});

test("another pair's message is not copied", async () => {
  const { partner, matchId } = await createMatchedPair(server);
  const message = (await sendText(partner, matchId, 'Hello')).json();

  await sendReport(await createMember(server), partner, { messageId: message.id });

  expect(await listEvidenceMessages()).toEqual([]);
});

test.each(['reporter', 'target'])(
  'the evidence is copied after a block by the %s',
  async (blockerRole) => {
    const { member, partner, matchId } = await createMatchedPair(server);
    await sendText(partner, matchId, 'Hello');
    const [blocker, blocked] = blockerRole === 'reporter' ? [member, partner] : [partner, member];
    expect((await blocker.post('/v1/blocks', { userId: blocked.id })).statusCode).toBe(204);

    await sendReport(member, partner);

    expect(await listEvidenceMessages()).toMatchObject([{ text: 'Hello' }]);
  },
);

test('a member who requested deletion can be reported', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await sendText(partner, matchId, 'Hello');
  await setUserStatus(server, partner, 'deleting');

  await sendReport(member, partner);

  expect(await listEvidenceMessages()).toMatchObject([{ text: 'Hello' }]);
});

test('the evidence holds the statements of a game', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await createGame(partner, matchId, {
    kind: 'two_truths',
    statements: ['I ski', 'I sing', 'I sail'],
    lieIndex: 0,
  });

  await sendReport(member, partner);

  expect(await listEvidenceMessages()).toMatchObject([
    { kind: 'game', text: 'I ski\nI sing\nI sail' },
  ]);
});

test('the evidence holds both answers of a roulette', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, { ...GAME_SETUPS.roulette, answer: 'Tea' });
  await sendGameMove(partner, game, { kind: 'roulette', answer: 'Coffee' });

  await sendReport(member, partner);

  expect((await listEvidenceMessages())[0]?.text).toMatch(/\nSender: Tea\nRecipient: Coffee$/);
});

test('the evidence holds the comment on an unmatched like', async () => {
  const member = await createMember(server);
  const liker = await createMember(server);
  await sendSwipe(liker, member, 'like', {
    comment: buildPromptComment('Hello'),
  });

  await sendReport(member, liker);

  expect(await listEvidenceMessages()).toMatchObject([{ text: 'Hello', isFromTarget: true }]);
});

test('the evidence holds the title and place of a date plan', async () => {
  const { member, partner } = await createProposedDate(server, {
    title: 'Coffee',
    place: 'Harbour cafe',
  });

  await sendReport(member, partner);

  expect(await listEvidenceMessages()).toMatchObject([
    { kind: 'date', text: 'Coffee\nHarbour cafe' },
  ]);
});

test('a case holds no journal note', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await saveJournalNote(member, matchId, { title: 'Private title', body: 'Private body' });

  await sendReport(member, partner);

  expect(JSON.stringify(await getFirstCase(await createModerator(server), 'report'))).not.toContain(
    'Private',
  );
});

test('the target cannot select the report', async () => {
  const { member, partner } = await createMatchedPair(server);
  await sendReport(member, partner);

  expect(await queryAsMember(server, partner, 'select * from reports')).toEqual([]);
});

test('a dismissed report leaves its target unchanged', async () => {
  const { member, partner } = await createMatchedPair(server);
  await sendReport(member, partner);

  await decideFirstCase(await createModerator(server), 'report', 'dismiss');

  expect(await getCurrentUser(partner)).toMatchObject({ status: 'active', trustScore: 50 });
});

test('a decision notifies the reporter without its reason', async () => {
  const { member, partner } = await createMatchedPair(server);
  await sendReport(member, partner);

  await decideFirstCase(await createModerator(server), 'report', 'warn');

  expect(await listStoredNotifications(server, member)).toEqual([
    { type: 'report_reviewed', reason: null },
  ]);
});

test('hasOpenReport is true for the reporter and the target only', async () => {
  const { member, partner } = await createMatchedPair(server);
  const unrelatedMember = await createMember(server);
  await sendReport(member, partner);

  expect(await Promise.all([member, partner, unrelatedMember].map(checkOpenReport))).toEqual([
    true,
    true,
    false,
  ]);
});

test('hasOpenReport is false after the decision', async () => {
  const { member, partner } = await createMatchedPair(server);
  await sendReport(member, partner);
  await decideFirstCase(await createModerator(server), 'report', 'dismiss');

  expect(await checkOpenReport(partner)).toBe(false);
});
