import { randomUUID } from 'node:crypto';
import type { GameMove, GameSetup, GameView } from '@overlap/domain';
import type { LightMyRequestResponse } from 'fastify';
import { requireSuccess, type HttpClient } from '../http-client.ts';

export {
  buildStoryMove,
  GAME_MOVES,
  GAME_SETUPS,
} from '../../../../packages/domain/test/game-factories.ts';

export function sendGameSetup(
  member: HttpClient,
  matchId: string,
  setup: GameSetup,
  options: { clientId?: string; isWarningConfirmed?: boolean } = {},
): Promise<LightMyRequestResponse> {
  return member.post(`/v1/matches/${matchId}/games`, { clientId: randomUUID(), setup, ...options });
}

/** Starts a game and returns the starter's view. */
export async function createGame(
  member: HttpClient,
  matchId: string,
  setup: GameSetup,
): Promise<GameView> {
  const response = await requireSuccess(sendGameSetup(member, matchId, setup));
  return response.json();
}

export function sendGameMove(
  member: HttpClient,
  game: Pick<GameView, 'id' | 'matchId'>,
  move: GameMove,
  options: { isWarningConfirmed?: boolean } = {},
): Promise<LightMyRequestResponse> {
  return member.post(`/v1/matches/${game.matchId}/games/${game.id}/moves`, { move, ...options });
}
