import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { listStoredBodies, openChat, postMessage, submitMessage } from '../support/chat.ts';

const server = setUpServer();

test('a message written in airplane mode shows as queued and is delivered on reconnect', async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  const partnerPhone = await launchApp(server, partner);
  await openChat(phone, 'Ben');
  await openChat(partnerPhone, 'Ana');
  await phone.setOnline(false);

  await phone.typeText('Message', 'Tea on Saturday?');
  await phone.press('Queue');

  expect(await phone.findByText('Queued')).toBeOnTheScreen();
  expect(await listStoredBodies(server)).toEqual([]);

  await phone.setOnline(true);

  expect(await partnerPhone.findByLabelText('Ana: Tea on Saturday?')).toBeOnTheScreen();
  expect(await phone.findByLabelText('You: Tea on Saturday?')).toBeOnTheScreen();
  expect(phone.queryByText('Queued')).toBeNull();
});

test('queued messages survive a restart and are sent in order from another screen', async () => {
  const { member } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await phone.setOnline(false);
  await submitMessage(phone, 'First');
  await submitMessage(phone, 'Second');

  await phone.restartApp();
  await phone.findByLabelText('Discover');
  await phone.setOnline(true);

  await waitFor(async () => expect(await listStoredBodies(server)).toEqual(['First', 'Second']));
});

test('the history and the draft are readable offline after a restart', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await postMessage(server, partner, matchId, 'Hello Ana');
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await phone.typeText('Message', 'Hello B');

  await phone.setOnline(false);
  await phone.restartApp();
  await openChat(phone, 'Ben');

  expect(await phone.findByLabelText('Ben: Hello Ana')).toBeOnTheScreen();
  expect(phone.getByLabelText('Message')).toHaveDisplayValue('Hello B');
});
