import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import type { JournalNote } from '../../src/features/journal/schemas.ts';
import type { HttpClient } from '../http-client.ts';

type NoteFields = Omit<JournalNote, 'createdAt' | 'updatedAt'>;

export function saveJournalNote(
  member: HttpClient,
  matchId: string | null,
  {
    id = randomUUID(),
    title = 'First date',
    body = 'Ask about the pottery class.',
  }: Partial<NoteFields> = {},
): Promise<LightMyRequestResponse> {
  return member.put(`/v1/journal-notes/${id}`, { matchId, title, body });
}

/** Returns the first page of all of the member's notes. */
export async function listJournalNotes(member: HttpClient): Promise<NoteFields[]> {
  const response = await member.get('/v1/journal-notes');
  return response.json<{ items: NoteFields[] }>().items;
}
