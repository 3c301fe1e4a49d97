import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { HttpClient } from '../http-client.ts';
import type { TestServer } from '../test-server.ts';

export const FLAGGED_MESSAGE = 'You are a worthless idiot';
export const THREAT_MESSAGE = 'I will kill you';
/** Flagged by the statistical classifier and by no rule. */
export const STATISTICALLY_FLAGGED_MESSAGE = 'ugly stupid trash people';

export function sendText(
  sender: HttpClient,
  matchId: string,
  body: string,
  overrides: { clientId?: string; isWarningConfirmed?: boolean } = {},
) {
  const input = { clientId: randomUUID(), body, ...overrides };
  return sender.post(`/v1/matches/${matchId}/messages`, input);
}

export async function getMatch(member: HttpClient, matchId: string) {
  return (await member.get(`/v1/matches/${matchId}`)).json();
}

export async function getChanges(member: HttpClient, matchId: string, sequence: number | null) {
  return (await member.post('/v1/matches/changes', { cursors: [{ matchId, sequence }] })).json();
}

/** Lists the stored message bodies of the match, oldest first. */
export async function listStoredBodies(server: TestServer, matchId: string): Promise<string[]> {
  const messages = await server.database
    .selectFrom('messages')
    .select('body')
    .where('matchId', '=', matchId)
    .orderBy('sequence')
    .execute();
  return messages.map(({ body }) => body);
}

/** Fills a match that has no changes yet with "Message 1" to "Message <messageCount>". */
export async function insertHistory(
  server: TestServer,
  matchId: string,
  sender: { id: string },
  messageCount: number,
): Promise<void> {
  await sql`
    with match as (update matches set last_sequence = ${messageCount} where id = ${matchId})
    insert into messages (
      match_id, sender_id, client_id, kind, body, is_flagged, sequence, change_sequence, created_at
    )
    select ${matchId}, ${sender.id}, gen_random_uuid(), 'text', 'Message ' || sequence, false,
      sequence, sequence, now()
    from generate_series(1, ${messageCount}::integer) as sequence
  `.execute(server.database);
}

export function listStoredMessages(server: TestServer) {
  return server.database.selectFrom('messages').selectAll().orderBy('sequence').execute();
}
