import {
  applyGameMove,
  buildGameView,
  listGameTexts,
  startGame,
  type GameMove,
  type GameSetup,
  type GameView,
  type PromptUseCounts,
} from '@overlap/domain';
import type { RequestContext } from '../../http/request-context.ts';
import { appendMessage, findMessageByClientId, markMessageChanged } from '../chat/index.ts';
import {
  getActiveMatch,
  getActiveMatchForUpdate,
  getPartnerId,
  type Match,
} from '../matches/index.ts';
import { sendNotification } from '../notifications/index.ts';
import { screenText } from '../screening/index.ts';
import {
  countPromptUses,
  getGameSession,
  insertGameSession,
  listGameSessions,
  updateGameSession,
} from './repository.ts';
import type { GameMoveRequest, NewGameRequest } from './schemas.ts';

function joinGameTexts(setupOrMove: GameSetup | GameMove): string {
  return listGameTexts(setupOrMove).join('\n');
}

function notifyPartner(context: RequestContext, match: Match, sourceId: string): Promise<void> {
  const userId = getPartnerId(match, context.userId);
  return sendNotification(context, { userId, type: 'new_message', sourceId, matchId: match.id });
}

/** Loads the member's views by message id in one query. Only a game message has an entry. */
export async function loadGameViews(
  context: RequestContext,
  messageIds: string[],
): Promise<Map<string, GameView>> {
  const sessions = await listGameSessions(context.transaction, messageIds);
  return new Map(sessions.map((session) => [session.id, buildGameView(session, context.userId)]));
}

export async function createGame(
  context: RequestContext,
  matchId: string,
  { clientId, setup, isWarningConfirmed }: NewGameRequest,
): Promise<GameView> {
  const match = await getActiveMatchForUpdate(context, matchId);
  const { transaction, userId } = context;

  const storedMessage = await findMessageByClientId(context, matchId, clientId, 'game');
  if (storedMessage) {
    return buildGameView(await getGameSession(transaction, matchId, storedMessage.id), userId);
  }

  const isFlagged = await screenText(
    context,
    { source: 'game', sourceKey: `${matchId}:${clientId}`, text: joinGameTexts(setup), matchId },
    isWarningConfirmed,
  );
  const message = await appendMessage(context, match, {
    senderId: userId,
    clientId,
    kind: 'game',
    body: '',
    isFlagged,
  });
  const session = startGame(
    { id: message.id, matchId, starterId: userId, responderId: getPartnerId(match, userId) },
    setup,
  );
  await insertGameSession(transaction, session);
  await notifyPartner(context, match, message.id);
  return buildGameView(session, userId);
}

export async function playGameMove(
  context: RequestContext,
  { matchId, gameId }: { matchId: string; gameId: string },
  { move, isWarningConfirmed }: GameMoveRequest,
): Promise<GameView> {
  const match = await getActiveMatchForUpdate(context, matchId);
  const { transaction, userId } = context;

  const storedSession = await getGameSession(transaction, matchId, gameId);
  const session = applyGameMove(storedSession, userId, move);
  if (session !== storedSession) {
    const sourceKey = move.kind === 'emoji_story' ? `${gameId}:${move.turnIndex}` : gameId;
    await screenText(
      context,
      { source: 'game', sourceKey, text: joinGameTexts(move), matchId },
      isWarningConfirmed,
    );
    await updateGameSession(transaction, session);
    await markMessageChanged(context, match, gameId, userId);
    await notifyPartner(context, match, gameId);
  }
  return buildGameView(session, userId);
}

export async function getPromptUsage(
  context: RequestContext,
  matchId: string,
): Promise<{ useCounts: PromptUseCounts }> {
  await getActiveMatch(context, matchId);
  return { useCounts: await countPromptUses(context.transaction, matchId) };
}
