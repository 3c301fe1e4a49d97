import { createMatchedPair } from '../../../test/factories.ts';
import { deleteUserRow } from '../../../test/features/accounts.ts';
import { listJournalNotes, saveJournalNote } from '../../../test/features/journal.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('a note is unchanged after an unmatch', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const note = (await saveJournalNote(member, matchId)).json();

  await partner.delete(`/v1/matches/${matchId}`);

  expect(await listJournalNotes(member)).toEqual([note]);
});

test("a note stays in the match's list after a block", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const note = (await saveJournalNote(member, matchId)).json();

  await partner.post('/v1/blocks', { userId: member.id });

  expect((await member.get(`/v1/matches/${matchId}/journal-notes`)).json().items).toEqual([note]);
});

test('a note can be created for an ended match', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await partner.post('/v1/blocks', { userId: member.id });

  expect((await saveJournalNote(member, matchId)).json()).toMatchObject({ matchId });
});

test('a note does not disclose a name that changed after the match ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await saveJournalNote(member, matchId);
  await partner.post('/v1/blocks', { userId: member.id });

  await server.database
    .updateTable('profiles')
    .set({ name: 'Sam' })
    .where('userId', '=', partner.id)
    .execute();

  expect(await listJournalNotes(member)).toMatchObject([{ partnerName: 'Ben' }]);
});

test("after the partner's purge a note has its text but no match or name", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const note = (await saveJournalNote(member, matchId)).json();

  await deleteUserRow(server, partner);

  expect(await listJournalNotes(member)).toEqual([{ ...note, matchId: null, partnerName: null }]);
});

test('a note can be edited with the id of a purged match', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const { id } = (await saveJournalNote(member, matchId)).json();
  await deleteUserRow(server, partner);

  const response = await saveJournalNote(member, matchId, { id, title: 'Edited' });

  expect(response.json()).toMatchObject({ title: 'Edited', matchId: null });
});

test("the author's purge deletes the notes", async () => {
  const { member, matchId } = await createMatchedPair(server);
  await saveJournalNote(member, matchId);

  await deleteUserRow(server, member);

  expect(await server.database.selectFrom('journalNotes').selectAll().execute()).toEqual([]);
});
