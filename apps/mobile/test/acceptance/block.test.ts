import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { listStoredBodies, openChat, postMessage, submitMessage } from '../support/chat.ts';

const server = setUpServer();

function readStorage(phone: Phone) {
  return [...phone.services.storage.values.values()].join('\n');
}

async function endMatchFromChat(phone: Phone, action: 'Block' | 'Unmatch') {
  await phone.press('More options');
  await phone.pressMenuItem(action);
  await phone.pressDialogButton(action);
  await phone.findByText('No matches yet');
}

async function openSettingsList(phone: Phone, label: string) {
  await phone.press('You');
  await phone.press('Settings');
  await phone.press(label);
}

test('a block removes the chat and its stored history from both phones', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await postMessage(server, partner, matchId, 'Private history');
  const phone = await launchApp(server, member);
  const partnerPhone = await launchApp(server, partner);
  await openChat(phone, 'Ben');
  await openChat(partnerPhone, 'Ana');

  await endMatchFromChat(phone, 'Block');

  expect(await partnerPhone.findByText('This match has ended')).toBeOnTheScreen();
  expect(readStorage(phone) + readStorage(partnerPhone)).not.toContain('Private');
});

test('a phone that was offline during a block discards its history, queue and draft', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await postMessage(server, partner, matchId, 'Private history');
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await phone.setOnline(false);
  await submitMessage(phone, 'Private queued message');
  await phone.typeText('Message', 'Private draft');
  await server.createApiClient(partner).POST('/v1/blocks', { body: { userId: member.id } });

  await phone.restartApp();
  await phone.setOnline(true);

  await waitFor(() => expect(readStorage(phone)).not.toContain('Private'));
  expect(await listStoredBodies(server)).toEqual(['Private history']);
});

test('a blocked member can be unblocked in Settings', async () => {
  const phone = await launchApp(server, (await server.createMatchedPair()).member);
  await openChat(phone, 'Ben');
  await endMatchFromChat(phone, 'Block');
  await openSettingsList(phone, 'Blocked people');

  await phone.press('Unblock Ben');
  await phone.pressDialogButton('Unblock');

  expect(await phone.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('an unmatched member is listed as a former match that can be reported', async () => {
  const phone = await launchApp(server, (await server.createMatchedPair()).member);
  await openChat(phone, 'Ben');

  await endMatchFromChat(phone, 'Unmatch');
  await openSettingsList(phone, 'Former matches');

  expect(await phone.findByLabelText('Report Ben')).toBeOnTheScreen();
});

test('a long press on a message opens its report', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await postMessage(server, partner, matchId, 'Hello');
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');

  await fireEvent(await phone.findByLabelText('Ben: Hello'), 'longPress');
  await phone.pressMenuItem('Report message');

  expect(await phone.findByText("What's wrong with this message?")).toBeOnTheScreen();
});
