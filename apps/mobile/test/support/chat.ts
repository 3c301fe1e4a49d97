import { randomUUID } from 'node:crypto';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import type { Phone } from '../harness/phone.tsx';

export const FLAGGED_MESSAGE = 'You are a worthless idiot';

/** Opens the chat from any tab. */
export async function openChat(phone: Phone, partnerName: string) {
  await phone.press(/^Matches/);
  await phone.press(new RegExp(`^Chat with ${partnerName}`));
  await phone.findByLabelText('Message');
}

export async function submitMessage(phone: Phone, body: string) {
  await phone.typeText('Message', body);
  await phone.press(/^(Send|Queue)$/);
}

/** Sends a message outside the screens. */
export function sendMessageByApi(
  server: AcceptanceServer,
  sender: { token: string },
  matchId: string,
  body: string,
) {
  return server.createApiClient(sender).POST('/v1/matches/{matchId}/messages', {
    params: { path: { matchId } },
    body: { clientId: randomUUID(), body },
  });
}

/** Lists the body of every message on the server, oldest first. */
export async function listStoredBodies(server: AcceptanceServer) {
  const rows = await server.query('select body from messages order by sequence');
  return rows.map((row) => row.body);
}
