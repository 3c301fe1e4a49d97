import { createMatchedPair } from '../../../test/factories.ts';
import { FLAGGED_MESSAGE } from '../../../test/features/chat.ts';
import {
  createGame,
  GAME_SETUPS,
  sendGameMove,
  sendGameSetup,
} from '../../../test/features/games.ts';
import { listFlaggedTexts } from '../../../test/features/moderation.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const FLAGGED_SETUP = {
  ...GAME_SETUPS.two_truths,
  statements: ['I sail', FLAGGED_MESSAGE, 'I bake'],
};
const FLAGGED_MOVE = { kind: 'roulette', answer: FLAGGED_MESSAGE } as const;

function listSessionStates() {
  return server.database.selectFrom('gameSessions').select('state').execute();
}

test('a flagged statement requires confirmation and starts no game', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendGameSetup(member, matchId, FLAGGED_SETUP);

  expect(response.json().code).toBe('warning_confirmation_required');
  expect(await listSessionStates()).toEqual([]);
});

test('a confirmed flagged statement is queued for the moderators', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await sendGameSetup(member, matchId, FLAGGED_SETUP, { isWarningConfirmed: true });

  expect(await listFlaggedTexts(server)).toMatchObject([
    {
      authorId: member.id,
      source: 'game',
      matchId,
      text: expect.stringContaining(FLAGGED_MESSAGE),
    },
  ]);
});

test('a flagged answer requires confirmation and leaves the game open', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  const response = await sendGameMove(partner, game, FLAGGED_MOVE);

  expect(response.json().code).toBe('warning_confirmation_required');
  expect(await listSessionStates()).toEqual([{ state: 'open' }]);
});

test('a retried flagged answer is queued once', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  await sendGameMove(partner, game, FLAGGED_MOVE, { isWarningConfirmed: true });
  await sendGameMove(partner, game, FLAGGED_MOVE, { isWarningConfirmed: true });

  expect(await listFlaggedTexts(server)).toMatchObject([
    { authorId: partner.id, text: FLAGGED_MESSAGE },
  ]);
});
