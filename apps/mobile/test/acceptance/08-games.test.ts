import { getGamePrompt } from '@overlap/domain';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { FLAGGED_MESSAGE, openChat } from '../support/chat.ts';
import { openGameSetup, startGameByApi, typeStatements } from '../support/games.ts';
import { submitAndDropResponse } from '../support/network.ts';

const server = setUpServer();

async function launchInTwoTruthsSetup() {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await openGameSetup(phone, 'Two Truths & a Lie');
  return { phone, partner };
}

const ROULETTE_SETUP = {
  kind: 'roulette',
  promptId: 'roulette_1',
  answer: 'A long lunch',
} as const;

/** Every draw on this phone selects the first candidate. */
async function launchInChat(member: { id: string; token: string }, partnerName: string) {
  const phone = await launchApp(server, member);
  phone.services.random.getRandomInteger = () => 0;
  await openChat(phone, partnerName);
  return phone;
}

test("the partner's guess reveals the lie to both members", async () => {
  const { phone, partner } = await launchInTwoTruthsSetup();
  await typeStatements(phone, ['I sail', 'I juggle', 'I bake']);
  await phone.press('Second');
  await phone.press('Send game');
  const partnerPhone = await launchApp(server, partner);
  await openChat(partnerPhone, 'Ana');
  await partnerPhone.press('I bake');
  expect(partnerPhone.queryByText('The lie')).toBeNull();

  await partnerPhone.press('Send my guess');

  await partnerPhone.findByText('Ana fooled you!');
  await phone.findByText('You fooled Ben!');
  expect(partnerPhone.getByLabelText('I juggle: The lie')).toBeOnTheScreen();
  expect(phone.getByLabelText('I juggle: The lie')).toBeOnTheScreen();
});

test('duplicate statements display an error', async () => {
  const { phone } = await launchInTwoTruthsSetup();
  await typeStatements(phone, ['I sail', 'i sail ', 'I bake']);
  await phone.press('Third');

  await phone.press('Send game');

  expect(await phone.findByText('Make all three different.')).toBeOnTheScreen();
});

test('a draft that is sent again after a lost response creates one game', async () => {
  const { phone } = await launchInTwoTruthsSetup();
  await typeStatements(phone, ['I sail', 'I juggle', 'I bake']);
  await phone.press('Second');
  await submitAndDropResponse(phone, 'Send game', '/games');

  await phone.navigateBack();
  await openGameSetup(phone, 'Two Truths & a Lie');
  await phone.press('Send game');

  await phone.findByLabelText('Message');
  expect(await server.query('select from game_sessions')).toHaveLength(1);
});

test('This or That reveals the same pick to the starter', async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchInChat(member, 'Ben');
  await openGameSetup(phone, 'This or That');
  await phone.press('Out for the sunset');
  await phone.press('Send game');
  await phone.findByText("Ben's turn");

  const partnerPhone = await launchInChat(partner, 'Ana');
  await partnerPhone.press('Out for the sunset');
  await partnerPhone.press('Send my pick');

  expect(await phone.findByLabelText('Out for the sunset: Both of you')).toBeOnTheScreen();
});

test('Would You Rather reveals different picks to the responder', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await startGameByApi(server, partner, matchId, {
    kind: 'would_you_rather',
    promptId: 'rather_2',
    optionIndex: 0,
  });
  const phone = await launchInChat(member, 'Ben');

  await phone.press('Live in a treehouse');
  await phone.press('Send my pick');

  expect(await phone.findByLabelText('Live in a lighthouse: Ben')).toBeOnTheScreen();
  expect(phone.getByLabelText('Live in a treehouse: You')).toBeOnTheScreen();
});

test('another draw skips the displayed prompt and those used in the match', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await startGameByApi(server, partner, matchId, ROULETTE_SETUP);
  const phone = await launchInChat(member, 'Ben');
  await openGameSetup(phone, 'Question Roulette');
  await phone.findByText(getGamePrompt('roulette', 'roulette_2').question);

  await phone.press('Draw another');

  expect(
    await phone.findByText(getGamePrompt('roulette', 'roulette_3').question),
  ).toBeOnTheScreen();
});

test("Question Roulette reveals the partner's answer only after the member's own", async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await startGameByApi(server, partner, matchId, ROULETTE_SETUP);
  const phone = await launchInChat(member, 'Ben');
  await phone.typeText('Your answer', 'Fresh bread');
  expect(phone.queryByText(ROULETTE_SETUP.answer)).toBeNull();

  await phone.press('Send my answer');

  expect(await phone.findByText(ROULETTE_SETUP.answer)).toBeOnTheScreen();
});

test('a flagged answer stays in its field after the warning', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await startGameByApi(server, partner, matchId, ROULETTE_SETUP);
  const phone = await launchInChat(member, 'Ben');
  await phone.typeText('Your answer', FLAGGED_MESSAGE);

  await phone.press('Send my answer');
  await phone.pressDialogButton('Edit');

  await phone.findByRole('button', { name: 'Send my answer', disabled: false });
  expect(phone.getByLabelText('Your answer')).toHaveDisplayValue(FLAGGED_MESSAGE);
});

test('an Emoji Story takes four turns from the palette and the keyboard', async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchInChat(member, 'Ben');
  const partnerPhone = await launchInChat(partner, 'Ana');

  await openGameSetup(phone, 'Emoji Story');
  await phone.press('Add 🚀');
  await phone.press('Send game');
  await phone.findByText("Ben's turn");
  await partnerPhone.typeText('Your emoji', '🇯🇵👋🏽');
  await partnerPhone.press('Remove last emoji');
  await partnerPhone.press('Add to the story');
  await partnerPhone.findByText("Ana's turn");
  await phone.press('Add 👽');
  await phone.press('Add to the story');
  await partnerPhone.press('Add 🎉');
  await partnerPhone.press('Finish the story');

  await phone.findByText(/^The end/);
  for (const turnLabel of ['You: 🚀', 'Ben: 🇯🇵', 'You: 👽', 'Ben: 🎉']) {
    expect(phone.getByLabelText(turnLabel)).toBeOnTheScreen();
  }
});
