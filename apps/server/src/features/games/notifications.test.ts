import { createMatchedPair } from '../../../test/factories.ts';
import {
  buildStoryMove,
  createGame,
  GAME_SETUPS,
  sendGameMove,
} from '../../../test/features/games.ts';
import { registerDevice } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('a new game sends a push to the partner only', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await registerDevice(member);
  const deviceToken = await registerDevice(partner);

  await createGame(member, matchId, GAME_SETUPS.roulette);

  await server.runDueJobs();
  expect(server.pushSender.pushes).toMatchObject([
    { deviceToken, data: { type: 'new_message', matchId } },
  ]);
});

test('a move and its retry send one push', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const deviceToken = await registerDevice(member);
  const game = await createGame(member, matchId, GAME_SETUPS.emoji_story);

  await sendGameMove(partner, game, buildStoryMove(1));
  await sendGameMove(partner, game, buildStoryMove(1));

  await server.runDueJobs();
  expect(server.pushSender.pushes).toMatchObject([{ deviceToken }]);
});

test('a push preview does not contain the hidden answer', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await registerDevice(partner);
  await partner.patch('/v1/notifications/preferences', { isPreviewEnabled: true });

  await createGame(member, matchId, GAME_SETUPS.roulette);

  await server.runDueJobs();
  const serializedPushes = JSON.stringify(server.pushSender.pushes);
  expect(serializedPushes).toContain(member.name);
  expect(serializedPushes).not.toContain(GAME_SETUPS.roulette.answer);
});
