import { randomUUID } from 'node:crypto';
import type { GameSetup } from '@overlap/domain';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import type { Phone } from '../harness/phone.tsx';

export async function startGameByApi(
  server: AcceptanceServer,
  starter: { token: string },
  matchId: string,
  setup: GameSetup,
) {
  await server.createApiClient(starter).POST('/v1/matches/{matchId}/games', {
    params: { path: { matchId } },
    body: { clientId: randomUUID(), setup },
  });
}

export async function openGameSetup(phone: Phone, gameLabel: string) {
  await phone.press('Play a game');
  await phone.findByText('What shall we play?');
  await phone.press(gameLabel);
}

export async function typeStatements(
  phone: Phone,
  [first, second, third]: [string, string, string],
) {
  await phone.typeText('First statement', first);
  await phone.typeText('Second statement', second);
  await phone.typeText('Third statement', third);
}
