import { createMatch } from '../../../apps/server/test/factories.ts';
import { createGame, sendGameMove } from '../../../apps/server/test/features/games.ts';
import type { PreviewPage } from '../preview-page.ts';
import type { Scenario } from '../scenario.ts';

async function captureSheet(app: PreviewPage): Promise<void> {
  await app.press('Play a game');
  await app.capture('game-picker', 'What shall we play?');
  await app.press('Two Truths & a Lie');
  await app.typeText('First statement', 'I have run a marathon');
  await app.typeText('Second statement', 'I was an extra in a film');
  await app.press('Send game');
  await app.capture('two-truths-setup', 'Pick which one is the lie.');
  await app.press('Choose a different game');
  await app.press('Question Roulette');
  await app.capture('roulette-setup', 'Draw another');
  await app.press('Choose a different game');
  await app.press('Emoji Story');
  await app.press('Add 🚀');
  await app.capture('emoji-story-setup', 'Your emoji');
  await app.press('Choose a different game');
  await app.press('Would You Rather');
  await app.page.getByRole('radio').last().click();
  await app.capture('choice-setup', 'Would you rather…');
  await app.press('Send game');
  await app.capture('game-waiting', /^Maya's turn$/);
}

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember();
  const partner = await createDemoMember({ name: 'Maya', gender: 'woman' });
  const matchId = await createMatch(server, member, partner);
  const app = await openApp(member);
  await app.press(/^Matches/);
  await app.press(/^Chat with Maya/);
  await captureSheet(app);

  const statements = [
    'I once lived on a boat',
    'I can juggle five oranges',
    'I have never had coffee',
  ];
  await createGame(partner, matchId, { kind: 'two_truths', statements, lieIndex: 1 });
  await app.press('I can juggle five oranges');
  await app.capture('two-truths-guess', 'Send my guess');
  await app.press('Send my guess');
  await createGame(partner, matchId, {
    kind: 'this_or_that',
    promptId: 'this_or_that_2',
    optionIndex: 0,
  });
  await app.press('Beach hut');
  await app.press('Send my pick');
  await app.capture('revealed-cards', 'Different picks. Ask why!');

  await createGame(partner, matchId, {
    kind: 'roulette',
    promptId: 'roulette_3',
    answer: "My dad's lentil soup, with far too much lemon.",
  });
  await app.typeText('Your answer', 'Pancakes on a Sunday.');
  await app.capture('roulette-answer', 'Send my answer');
  await app.press('Send my answer');
  await app.capture('roulette-revealed', /lentil soup/);

  const story = await createGame(partner, matchId, { kind: 'emoji_story', emoji: '🐙🗝️🏝️' });
  await app.press('Add 😱');
  await app.capture('emoji-story-turn', 'Add to the story');
  await app.press('Add to the story');
  await app.page.getByLabel('You: 😱').waitFor();
  await sendGameMove(partner, story, { kind: 'emoji_story', turnIndex: 2, emoji: '🏃🌊💎' });
  await app.typeText('Your emoji', '🐙❤️🎉');
  await app.press('Finish the story');
  await app.capture('emoji-story-done', /^The end/);
}
