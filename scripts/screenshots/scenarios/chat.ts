import { DAY_MS, HOUR_MS } from '@overlap/domain';
import { createMatch, createMember, type TestMember } from '../../../apps/server/test/factories.ts';
import { FLAGGED_MESSAGE, sendText } from '../../../apps/server/test/features/chat.ts';
import { buildProposal } from '../../../apps/server/test/features/date-plans.ts';
import { createGame, sendGameMove } from '../../../apps/server/test/features/games.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember({ interests: ['hiking', 'cooking'] });
  async function createPartner(
    name: string,
    gender: 'woman' | 'man',
    totalScore: number,
  ): Promise<TestMember & { matchId: string }> {
    const isVerified = name === 'Maya';
    const partner = await createDemoMember({ name, gender, isVerified, interests: ['hiking'] });
    const matchId = await createMatch(server, member, partner);
    await server.database
      .updateTable('matches')
      .set({ totalScore })
      .where('id', '=', matchId)
      .execute();
    return { ...partner, matchId };
  }

  server.clock.advanceTime(-3 * DAY_MS);
  const robin = await createPartner('Robin', 'woman', 71);
  server.clock.advanceTime(2 * DAY_MS - HOUR_MS);
  const imani = await createPartner('Imani', 'woman', 76);
  await sendText(imani, imani.matchId, 'I have to ask about the sourdough.');
  await sendText(imani, imani.matchId, 'Does it really have a name?');
  await sendText(member, imani.matchId, 'Clint Yeastwood. He is four and very demanding.');
  server.clock.advanceTime(DAY_MS);
  await sendText(imani, imani.matchId, 'Mine was Bread Pitt, until the heatwave took him.');
  await sendText(member, imani.matchId, 'That made me laugh');
  for (const reader of [member, imani]) {
    await reader.put(`/v1/matches/${imani.matchId}/read-marker`, { sequence: 5 });
  }
  const jonas = await createPartner('Jonas', 'man', 79);
  await createGame(jonas, jonas.matchId, { kind: 'emoji_story', emoji: '🚲🌧️☕' });
  server.clock.setTime(new Date());
  const maya = await createPartner('Maya', 'woman', 84);
  const game = await createGame(maya, maya.matchId, {
    kind: 'two_truths',
    statements: ['I once lived on a boat', 'I can juggle five oranges', 'I have never had coffee'],
    lieIndex: 1,
  });
  await sendGameMove(member, game, { kind: 'two_truths', guessIndex: 1 });
  await sendText(maya, maya.matchId, 'Okay, that was too easy. Tea this weekend?');
  const slots = [2, 3].map((dayOffset) =>
    new Date(new Date(Date.now() + dayOffset * DAY_MS).setHours(11, 0, 0, 0)).toISOString(),
  );
  await maya.post(`/v1/matches/${maya.matchId}/date-plans`, buildProposal(server, { slots }));

  for (let likeCount = 0; likeCount < 4; likeCount++) {
    const liker = await createMember(server);
    await liker.put(`/v1/swipes/${member.id}`, { kind: 'like' });
  }

  const app = await openApp(member);
  await app.press(/^Matches/);
  await app.press('Not now');
  await app.capture('matches', 'Your turn in Emoji Story');
  await app.press(/^Chat with Maya/);
  await app.capture('chat', 'Lakeside Park boathouse');
  await app.press('Back');

  await app.press(/^Chat with Imani/);
  await app.page.context().setOffline(true);
  await app.typeText('Message', 'Want some of Clint? He travels well.');
  await app.press('Queue');
  await app.capture('chat-offline', 'Queued');
  await app.page.context().setOffline(false);
  await app.typeText('Message', FLAGGED_MESSAGE);
  await app.press('Send');
  await app.capture('chat-warning', 'Be respectful');
  await app.press('Edit');
  await app.press('Back');

  await app.press(/^Chat with Robin/);
  await app.capture('chat-suggestions', 'borrow one of these');
  await robin.delete(`/v1/matches/${robin.matchId}`);
  await app.capture('chat-ended', 'This match has ended');
  await app.press('Back to matches');

  await member.post('/v1/blocks', { userId: jonas.id, name: jonas.name });
  await app.press('You');
  await app.press('Settings');
  await app.press('Former matches');
  await app.capture('former-matches', 'Robin');
  await app.press(/back/i);
  await app.press('Blocked people');
  await app.capture('blocked-people', 'Unblock');
}
