import {
  deleteAndPurgeAccount,
  getCurrentUser,
  listMemberFileKeys,
} from '../../../test/features/accounts.ts';
import { FLAGGED_MESSAGE } from '../../../test/features/chat.ts';
import { listJournalNotes } from '../../../test/features/journal.ts';
import { actionReport } from '../../../test/features/moderation.ts';
import {
  createMemberHistory,
  MEMBER_COMMENT,
  MEMBER_MESSAGE,
  PARTNER_NOTE,
  type MemberHistory,
} from '../../../test/member-history.ts';
import { listTableNames, listTablesContaining } from '../../../test/table-contents.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { hashIdentifier, requireIdentifier } from '../auth/index.ts';

const TABLES_WITHOUT_MEMBER_DATA = {
  ads: "the operator's content",
  crash_reports: 'sent without a session',
  member_changes: 'an integer key and a transaction id, which invalidate the ranking index',
  worker_heartbeats: 'the ids of job runners',
};

const server = await setUpTestServer({ isRateLimited: true });

/** Lists the texts by which a row can be attributed to the member. */
function listIdentifyingTexts({ member, phoneNumber, matchId, sessionId, banId }: MemberHistory) {
  const identifierTexts = [member.identifier, phoneNumber].flatMap((identifier) => {
    const hash = hashIdentifier(server.dependencies.settings, requireIdentifier({ identifier }));
    return [identifier, hash.toString('hex'), hash.toString('base64url')];
  });
  const ids = [member.id, matchId, sessionId, banId];
  return [...identifierTexts, ...ids, member.name, MEMBER_COMMENT, MEMBER_MESSAGE, FLAGGED_MESSAGE];
}

test('the fixture and a ban write to every table that can hold member data', async () => {
  const history = await createMemberHistory(server);
  await actionReport(server, history.member, 'ban');

  const exercisedTables = await listTablesContaining(server, listIdentifyingTexts(history));

  const otherTables = (await listTableNames(server)).filter(
    (name) => !exercisedTables.includes(name),
  );
  expect(otherTables).toEqual(Object.keys(TABLES_WITHOUT_MEMBER_DATA));
  expect(exercisedTables).toContainEqual(expect.stringMatching(/^graphile_worker\./));
});

test('the purge leaves nothing of the member in any table', async () => {
  const history = await createMemberHistory(server);

  await deleteAndPurgeAccount(server, history.member);

  expect(await listTablesContaining(server, listIdentifyingTexts(history))).toEqual([]);
});

test('the purge leaves only the identifier hashes of a banned member', async () => {
  const history = await createMemberHistory(server);
  await actionReport(server, history.member, 'ban');

  await deleteAndPurgeAccount(server, history.member);

  expect(await listTablesContaining(server, listIdentifyingTexts(history))).toEqual([
    'banned_identifiers',
  ]);
});

test("the purge deletes every file that the member uploaded, and nobody else's", async () => {
  const { fileStorage } = server.dependencies.providers;
  const { member } = await createMemberHistory(server);
  const fileKeys = await fileStorage.listFileKeys('users');
  // Two photos and a selfie.
  expect(await listMemberFileKeys(server, member)).toHaveLength(3);

  await deleteAndPurgeAccount(server, member);

  expect(await fileStorage.listFileKeys('users')).toEqual(
    fileKeys.filter((fileKey) => !fileKey.includes(member.id)),
  );
});

test("the former match's journal notes remain", async () => {
  const { member, partner } = await createMemberHistory(server);

  await deleteAndPurgeAccount(server, member);

  expect(await listJournalNotes(partner)).toMatchObject([{ body: PARTNER_NOTE }]);
});

test("a sanction that followed the member's report persists", async () => {
  const { member, blockedMember } = await createMemberHistory(server);

  await deleteAndPurgeAccount(server, member);

  expect(await getCurrentUser(blockedMember)).toMatchObject({ status: 'warned', trustScore: 35 });
  expect(await listTablesContaining(server, [blockedMember.id])).toEqual(
    expect.arrayContaining(['sanctions', 'report_strikes', 'moderation_decisions']),
  );
});
