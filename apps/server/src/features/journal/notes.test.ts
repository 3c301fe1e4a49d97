import { randomUUID } from 'node:crypto';
import { MAX_JOURNAL_BODY_LENGTH, MAX_JOURNAL_NOTE_COUNT, MINUTE_MS } from '@overlap/domain';
import { sql } from 'kysely';
import { createMatch, createMatchedPair, createMember } from '../../../test/factories.ts';
import { listJournalNotes, saveJournalNote } from '../../../test/features/journal.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function insertNotes(ownerId: string, noteCount: number) {
  await sql`
    insert into journal_notes (owner_id, id, title, body, created_at, updated_at)
    select ${ownerId}, gen_random_uuid(), 'Title', '', now(), now()
    from generate_series(1, ${noteCount})
  `.execute(server.database);
}

test("a saved note is listed with the partner's name", async () => {
  const { member, matchId } = await createMatchedPair(server);
  const note = { id: randomUUID(), title: 'Tea', body: 'Line one\nLine two' };

  await saveJournalNote(member, matchId, note);

  expect(await listJournalNotes(member)).toMatchObject([{ ...note, matchId, partnerName: 'Ben' }]);
});

test('saving an existing id replaces the text', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const { id } = (await saveJournalNote(member, matchId)).json();

  await saveJournalNote(member, matchId, { id, title: 'Edited', body: '' });

  expect(await listJournalNotes(member)).toMatchObject([{ id, title: 'Edited', body: '' }]);
});

test('concurrent saves of one id both succeed and store one note', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const id = randomUUID();

  const responses = await Promise.all([
    saveJournalNote(member, matchId, { id }),
    saveJournalNote(member, matchId, { id }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(await listJournalNotes(member)).toHaveLength(1);
});

test('deletes a note', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const { id } = (await saveJournalNote(member, matchId)).json();

  await member.delete(`/v1/journal-notes/${id}`);

  expect(await listJournalNotes(member)).toEqual([]);
});

test('deleting a missing note succeeds, so a retry is safe', async () => {
  const member = await createMember(server);

  expect((await member.delete(`/v1/journal-notes/${randomUUID()}`)).statusCode).toBe(204);
});

test("a match's list excludes the notes of other matches", async () => {
  const { member, matchId } = await createMatchedPair(server);
  const otherMatchId = await createMatch(server, member, await createMember(server));
  await saveJournalNote(member, matchId);
  await saveJournalNote(member, otherMatchId);

  const response = await member.get(`/v1/matches/${matchId}/journal-notes`);

  expect(response.json().items).toMatchObject([{ matchId }]);
});

test('paginates newest first', async () => {
  const { member, matchId } = await createMatchedPair(server);
  for (const title of ['First', 'Second', 'Third']) {
    await saveJournalNote(member, matchId, { title });
    server.clock.advanceTime(MINUTE_MS);
  }

  const firstPage = (await member.get('/v1/journal-notes?limit=2')).json();
  const lastPage = (await member.get(`/v1/journal-notes?cursor=${firstPage.nextCursor}`)).json();

  expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(lastPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

test.each([
  [MAX_JOURNAL_BODY_LENGTH, 200],
  [MAX_JOURNAL_BODY_LENGTH + 1, 400],
])('a body of %i code points gets status %i', async (length, expectedStatusCode) => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await saveJournalNote(member, matchId, { body: '🌿'.repeat(length) });

  expect(response.statusCode).toBe(expectedStatusCode);
});

test('rejects a note with neither title nor body', async () => {
  const { member, matchId } = await createMatchedPair(server);

  expect((await saveJournalNote(member, matchId, { title: ' ', body: '\n' })).statusCode).toBe(400);
});

test('concurrent new notes cannot exceed the note limit', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await insertNotes(member.id, MAX_JOURNAL_NOTE_COUNT - 1);

  const responses = await Promise.all([
    saveJournalNote(member, matchId),
    saveJournalNote(member, matchId),
  ]);

  const errorCodes = responses.flatMap((response) => response.json().code ?? []);
  expect(errorCodes).toEqual(['journal_note_limit_reached']);
});

test('a note stays editable at the note limit', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const { id } = (await saveJournalNote(member, matchId)).json();
  await insertNotes(member.id, MAX_JOURNAL_NOTE_COUNT - 1);

  expect((await saveJournalNote(member, matchId, { id, title: 'Edited' })).statusCode).toBe(200);
});
