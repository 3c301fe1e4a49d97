import { createMatchedPair, type TestMember } from '../../../test/factories.ts';
import { getMatch, sendText } from '../../../test/features/chat.ts';
import { createGame, GAME_MOVES, GAME_SETUPS, sendGameMove } from '../../../test/features/games.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

function sendReadMarker(member: TestMember, matchId: string, sequence: number) {
  return member.put(`/v1/matches/${matchId}/read-marker`, { sequence });
}

async function createPairWithTwoUnreadMessages() {
  const pair = await createMatchedPair(server);
  await sendText(pair.partner, pair.matchId, 'First');
  await sendText(pair.partner, pair.matchId, 'Second');
  return pair;
}

test('a message is unread only for its recipient', async () => {
  const { member, partner, matchId } = await createPairWithTwoUnreadMessages();

  expect((await getMatch(member, matchId)).unreadCount).toBe(2);
  expect((await getMatch(partner, matchId)).unreadCount).toBe(0);
});

test('messages after the marker remain unread', async () => {
  const { member, matchId } = await createPairWithTwoUnreadMessages();

  await sendReadMarker(member, matchId, 1);

  expect((await getMatch(member, matchId)).unreadCount).toBe(1);
});

test('a marker reaches the partner under a new sequence number', async () => {
  const { member, partner, matchId } = await createPairWithTwoUnreadMessages();

  await sendReadMarker(member, matchId, 2);

  expect(await getMatch(partner, matchId)).toMatchObject({
    partnerReadSequence: 2,
    lastSequence: 3,
  });
});

test('a marker takes no sequence number when nothing is unread', async () => {
  const { member, matchId } = await createPairWithTwoUnreadMessages();
  await sendReadMarker(member, matchId, 2);

  await sendReadMarker(member, matchId, 3);

  expect((await getMatch(member, matchId)).lastSequence).toBe(3);
});

test('a delayed request does not move the marker back', async () => {
  const { member, partner, matchId } = await createPairWithTwoUnreadMessages();
  await sendReadMarker(member, matchId, 2);
  await sendText(partner, matchId, 'Third');

  await sendReadMarker(member, matchId, 1);

  expect((await getMatch(partner, matchId)).partnerReadSequence).toBe(2);
});

test('a marker cannot cover future messages', async () => {
  const { member, partner, matchId } = await createPairWithTwoUnreadMessages();

  await sendReadMarker(member, matchId, 1000);

  expect((await getMatch(partner, matchId)).partnerReadSequence).toBe(2);
});

test("the partner's move in the member's own game remains unread after an earlier marker", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.two_truths);
  await sendGameMove(partner, game, GAME_MOVES.two_truths);

  await sendReadMarker(member, matchId, 1);

  expect((await getMatch(member, matchId)).unreadCount).toBe(1);
});
