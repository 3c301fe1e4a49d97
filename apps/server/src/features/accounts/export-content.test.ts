import {
  createMatch,
  createMatchedPair,
  createMember,
  SMALL_JPEG,
} from '../../../test/factories.ts';
import { downloadExport } from '../../../test/features/accounts.ts';
import { insertHistory, sendText } from '../../../test/features/chat.ts';
import { createFinishedDate, createProposedDate } from '../../../test/features/date-plans.ts';
import { createGame, GAME_MOVES, GAME_SETUPS } from '../../../test/features/games.ts';
import type { HttpClient } from '../../../test/http-client.ts';
import {
  createMemberHistory,
  MEMBER_COMMENT,
  PARTNER_MESSAGE,
  PARTNER_NOTE,
  PARTNER_REPORT_NOTE,
} from '../../../test/member-history.ts';
import { listTableNames } from '../../../test/table-contents.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { MATCH_GROUP_SIZE } from './export-match-tables.ts';
import { EXPORT_BATCH_SIZE } from './export-reader.ts';

/** Each table that is not exported, with the reason. */
const OMITTED_TABLES = {
  ads: "the operator's content",
  banned_identifiers: 'hashes of the exported identifiers',
  crash_reports: 'not linked to a member',
  match_members: "read markers and the other member's name",
  member_changes: 'cache invalidation of the ranking index',
  moderation_decisions: "the moderators' audit log, which would disclose dismissed reports",
  rate_limits: 'counters that expire within a day',
  report_messages: "evidence that holds the other member's messages",
  report_strikes: 'identifies reporters',
  sign_in_codes: 'credentials',
  worker_heartbeats: 'not linked to a member',
};

const server = await setUpTestServer();

async function readExport(member: HttpClient) {
  return (await downloadExport(server, member)).json();
}

/** Lists the export's sections that have a row, named as their tables are. */
async function listNonEmptySections(member: HttpClient) {
  return Object.entries(await readExport(member))
    .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
    .map(([name]) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
}

test('every table is exported or omitted with a reason', async () => {
  const { member } = await createMemberHistory(server);

  const sectionNames = await listNonEmptySections(member);

  const otherTables = (await listTableNames(server)).filter((name) => !sectionNames.includes(name));
  expect(otherTables).toEqual(Object.keys(OMITTED_TABLES));
});

test("a new member's export has no row of anyone else", async () => {
  await createMemberHistory(server);
  const newMember = await createMember(server, { onboardingStep: 0 });

  expect(await listNonEmptySections(newMember)).toEqual(['users', 'identifiers', 'sessions']);
});

test("the export holds the member's own answers and texts", async () => {
  const { member, phoneNumber } = await createMemberHistory(server);

  expect(await readExport(member)).toMatchObject({
    identifiers: [{ value: member.identifier }, { value: phoneNumber }],
    profiles: [{ name: member.name, birthdate: '1996-03-01' }],
    swipes: [{ kind: 'like', commentText: MEMBER_COMMENT }],
    gameSessions: [{ answer: GAME_SETUPS.roulette.answer }],
    journalNotes: [{ body: 'Ask about the pottery class.' }],
  });
});

test('the export holds the content of each photo', async () => {
  const { photos, files } = await readExport(
    await createMember(server, { photoStates: ['pending'] }),
  );

  expect(files).toEqual([
    { path: `photos/${photos[0].id}.jpg`, base64Content: SMALL_JPEG.toString('base64') },
  ]);
});

test('the export identifies no match, liker, reporter or moderator', async () => {
  const { member, partner, liker, moderator } = await createMemberHistory(server);

  const { body } = await downloadExport(server, member);

  const texts = [partner, liker, moderator].flatMap(({ id, name, identifier }) => [
    id,
    name,
    identifier,
  ]);
  expect(texts.filter((text) => body.includes(text))).toEqual([]);
});

test("the export omits the partner's messages, notes and answers", async () => {
  const { member } = await createMemberHistory(server);

  const { body } = await downloadExport(server, member);

  const texts = [PARTNER_MESSAGE, PARTNER_NOTE, PARTNER_REPORT_NOTE, GAME_MOVES.roulette.answer];
  expect(texts.filter((text) => body.includes(text))).toEqual([]);
});

test("the export omits the partner's meeting answer", async () => {
  const { member, partner, path } = await createFinishedDate(server);
  await member.put(`${path}/meeting-answer`, { hasMet: true });
  await partner.put(`${path}/meeting-answer`, { hasMet: false });

  expect((await readExport(member)).meetingAnswers).toMatchObject([{ hasMet: true }]);
});

test('the export holds no credential', async () => {
  const { member, pushToken, purchaseToken } = await createMemberHistory(server);

  const { body } = await downloadExport(server, member);

  const texts = [member.token, pushToken, purchaseToken, 'Hash"'];
  expect(texts.filter((text) => body.includes(text))).toEqual([]);
});

test("the export withholds the partner's lie", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const { id } = await createGame(partner, matchId, GAME_SETUPS.two_truths);

  expect((await readExport(member)).gameSessions).toEqual([
    { id, matchId, kind: 'two_truths', prompt: null, answer: null },
  ]);
});

test("a block removes the blocker's date plan from the export", async () => {
  const { member: proposer, partner: recipient } = await createProposedDate(server);

  await proposer.post('/v1/blocks', { userId: recipient.id });

  expect((await readExport(recipient)).datePlans).toEqual([]);
});

test('text with quotes, line breaks and emoji is exported unchanged', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const body = 'She said "olá"\n]}, \\ 🌻';
  await sendText(member, matchId, body);

  expect((await readExport(member)).messages).toMatchObject([{ body }]);
});

test('a history of several batches is exported once and in order', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const messageCount = 2 * EXPORT_BATCH_SIZE + 1;
  await insertHistory(server, matchId, member, messageCount);

  const { messages } = await readExport(member);

  expect(messages.map(({ body }: { body: string }) => body)).toEqual(
    Array.from({ length: messageCount }, (_value, index) => `Message ${index + 1}`),
  );
});

test('the messages of several groups of matches are each exported once', async () => {
  const member = await createMember(server);
  const matchIds: string[] = [];
  while (matchIds.length <= MATCH_GROUP_SIZE) {
    const partner = await createMember(server, { onboardingStep: 1 });
    const matchId = await createMatch(server, member, partner);
    await insertHistory(server, matchId, member, 1);
    matchIds.push(matchId);
  }

  const { messages } = await readExport(member);

  const exportedMatchIds = messages.map(({ matchId }: { matchId: string }) => matchId);
  expect(exportedMatchIds.toSorted()).toEqual(matchIds.toSorted());
});

test('rows that share a timestamp are not lost between batches', async () => {
  const member = await createMember(server);
  await server.dependencies.pool.query(
    `insert into journal_notes (owner_id, id, title, body, created_at, updated_at)
     select $1, gen_random_uuid(), 'Note', '', now(), now() from generate_series(0, $2::integer)`,
    [member.id, EXPORT_BATCH_SIZE],
  );

  expect((await readExport(member)).journalNotes).toHaveLength(EXPORT_BATCH_SIZE + 1);
});
