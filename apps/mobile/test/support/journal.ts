import { randomUUID } from 'node:crypto';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import type { Phone } from '../harness/phone.tsx';

export const NOTE = { title: 'First date', body: 'Ask about the pottery class.' };

export async function saveNoteByApi(
  server: AcceptanceServer,
  author: { token: string },
  matchId: string,
) {
  await server.createApiClient(author).PUT('/v1/journal-notes/{noteId}', {
    params: { path: { noteId: randomUUID() } },
    body: { matchId, ...NOTE },
  });
}

export async function openAllNotes(phone: Phone) {
  await phone.press('You');
  await phone.press('Journal');
}

/** Opens the journal from a chat and types `NOTE`, without saving it. */
export async function typeNewNote(phone: Phone) {
  await phone.press('Journal');
  await phone.press('New note');
  await phone.typeText('Title', NOTE.title);
  await phone.typeText('Note', NOTE.body);
}
