import { createMatchedPair, createMember, queryAsMember } from '../../../test/factories.ts';
import { listJournalNotes, saveJournalNote } from '../../../test/features/journal.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const SELECT_NOTES = 'select * from journal_notes';

test("neither of the partner's lists contains the note", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await saveJournalNote(member, matchId);

  const response = await partner.get(`/v1/matches/${matchId}/journal-notes`);

  expect(response.json().items).toEqual([]);
  expect(await listJournalNotes(partner)).toEqual([]);
});

test('a direct query returns the note to its owner only', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await saveJournalNote(member, matchId);

  expect(await queryAsMember(server, member, SELECT_NOTES)).toHaveLength(1);
  expect(await queryAsMember(server, partner, SELECT_NOTES)).toEqual([]);
});

test('the moderator role has no privilege on the table', async () => {
  const moderator = await createMember(server, { role: 'moderator' });

  await expect(queryAsMember(server, moderator, SELECT_NOTES, 'overlap_moderator')).rejects.toThrow(
    'permission denied',
  );
});

test("the partner's save under the same id leaves the note unchanged", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const note = (await saveJournalNote(member, matchId)).json();

  await saveJournalNote(partner, matchId, { id: note.id, title: 'Overwritten' });

  expect(await listJournalNotes(member)).toEqual([note]);
});

test('the partner cannot delete the note', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const note = (await saveJournalNote(member, matchId)).json();

  await partner.delete(`/v1/journal-notes/${note.id}`);

  expect(await listJournalNotes(member)).toEqual([note]);
});

test('a member outside the match cannot create a note for it', async () => {
  const { matchId } = await createMatchedPair(server);

  expect((await saveJournalNote(await createMember(server), matchId)).statusCode).toBe(404);
});

test("a member outside the match cannot list the match's notes", async () => {
  const { matchId } = await createMatchedPair(server);
  const unrelatedMember = await createMember(server);

  expect((await unrelatedMember.get(`/v1/matches/${matchId}/journal-notes`)).statusCode).toBe(404);
});
