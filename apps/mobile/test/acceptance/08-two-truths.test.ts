import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';
import { openGameSetup, typeStatements } from '../support/games.ts';

const server = setUpServer();

async function launchInSetup() {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await openGameSetup(phone, 'Two Truths & a Lie');
  return { phone, partner };
}

test("the partner's guess reveals the lie to both members", async () => {
  const { phone, partner } = await launchInSetup();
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
  const { phone } = await launchInSetup();
  await typeStatements(phone, ['I sail', 'i sail ', 'I bake']);
  await phone.press('Third');

  await phone.press('Send game');

  expect(await phone.findByText('Make all three different.')).toBeOnTheScreen();
});

test('the statements survive a failed send and closing the sheet', async () => {
  const { phone } = await launchInSetup();
  await typeStatements(phone, ['I sail', 'I juggle', 'I bake']);
  await phone.press('Second');
  await phone.setOnline(false);
  await phone.press('Send game');
  await phone.findByText("You're offline. Reconnect and try again.");

  await phone.navigateBack();
  await phone.setOnline(true);
  await openGameSetup(phone, 'Two Truths & a Lie');

  expect(await phone.findByLabelText('Second statement')).toHaveDisplayValue('I juggle');
});
