import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { listStoredBodies, openChat, sendMessageByApi, submitMessage } from '../support/chat.ts';
import { openSetting } from '../support/privacy.ts';
import { readStorage } from '../support/storage.ts';

const server = setUpServer();

async function openChatOnBothPhones() {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  const partnerPhone = await launchApp(server, partner);
  await openChat(phone, 'Ben');
  await openChat(partnerPhone, 'Ana');
  return { phone, partnerPhone };
}

/** Sends a message whose request is corrupted in transit, so that the server rejects it. */
async function submitRejectedMessage(phone: Phone, body: string) {
  const fetchSpy = jest
    .spyOn(phone.services.network, 'fetch')
    .mockImplementation((request) =>
      fetch(request, request.url.endsWith('/messages') ? { body: '{}' } : {}),
    );
  await submitMessage(phone, body);
  await phone.findByText(/^Not sent/);
  fetchSpy.mockRestore();
}

function getScrollView(descendant: ReturnType<Phone['getByText']>) {
  let element = descendant;
  while (element.parent && element.type !== 'RCTScrollView') {
    element = element.parent;
  }
  return element;
}

async function blockFromChat(phone: Phone) {
  await phone.press('More options');
  await phone.pressMenuItem('Block');
  await phone.pressDialogButton('Block');
  await phone.findByText('No matches yet');
}

test('a message written in airplane mode shows as queued and is delivered on reconnect', async () => {
  const { phone, partnerPhone } = await openChatOnBothPhones();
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
  await sendMessageByApi(server, partner, matchId, 'Hello Ana');
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await phone.typeText('Message', 'Hello B');

  await phone.setOnline(false);
  await phone.restartApp();
  await openChat(phone, 'Ben');

  expect(await phone.findByLabelText('Ben: Hello Ana')).toBeOnTheScreen();
  expect(phone.getByLabelText('Message')).toHaveDisplayValue('Hello B');
});

test('typing is displayed to the partner', async () => {
  const { phone, partnerPhone } = await openChatOnBothPhones();

  await phone.typeText('Message', 'Tea');

  expect(await partnerPhone.findByText('Typing…')).toBeOnTheScreen();
});

test('a message is unread until the partner opens the chat', async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  const partnerPhone = await launchApp(server, partner);
  await openChat(phone, 'Ben');
  await submitMessage(phone, 'Hello');
  await partnerPhone.findByLabelText('Matches, 1 new');
  await phone.findByText(/· Sent$/);

  await openChat(partnerPhone, 'Ana');

  expect(await phone.findByText(/· Read$/)).toBeOnTheScreen();
  await partnerPhone.press('Back');
  expect(await partnerPhone.findByLabelText('Matches')).toBeOnTheScreen();
});

test('a message arrives by polling while the socket cannot connect', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  const services = createFakeServices(server);
  services.network.WebSocket = class extends WebSocket {
    constructor(url: string) {
      super(`${url}/missing`);
    }
  };
  const phone = await launchApp(server, member, services);
  await openChat(phone, 'Ben');
  await phone.findByText(/borrow one of these/);

  await sendMessageByApi(server, partner, matchId, 'Hello');

  expect(await phone.findByLabelText('Ben: Hello')).toBeOnTheScreen();
});

test('a failed message can be retried', async () => {
  const phone = await launchApp(server, (await server.createMatchedPair()).member);
  await openChat(phone, 'Ben');
  await submitRejectedMessage(phone, 'Hello');

  await phone.press('Unsent message: Hello');
  await phone.pressMenuItem('Retry');

  await waitFor(async () => expect(await listStoredBodies(server)).toEqual(['Hello']));
});

test('a failed message can be deleted', async () => {
  const phone = await launchApp(server, (await server.createMatchedPair()).member);
  await openChat(phone, 'Ben');
  await submitRejectedMessage(phone, 'Hello');

  await phone.press('Unsent message: Hello');
  await phone.pressMenuItem('Delete message');

  expect(phone.queryByLabelText('Unsent message: Hello')).toBeNull();
});

test('scrolling back loads the older messages', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  for (let number = 1; number <= 52; number++) {
    await sendMessageByApi(server, partner, matchId, `Message ${number}`);
  }
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');

  // Under Jest, each row is 100 points high.
  await fireEvent.scroll(getScrollView(await phone.findByLabelText('Ben: Message 52')), {
    nativeEvent: { contentOffset: { x: 0, y: 4500 } },
  });

  expect(await phone.findByLabelText('Ben: Message 1')).toBeOnTheScreen();
});

test('a block removes the chat and its stored history from both phones', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await sendMessageByApi(server, partner, matchId, 'Private history');
  const phone = await launchApp(server, member);
  const partnerPhone = await launchApp(server, partner);
  await openChat(phone, 'Ben');
  await openChat(partnerPhone, 'Ana');

  await blockFromChat(phone);

  expect(await partnerPhone.findByText('This match has ended')).toBeOnTheScreen();
  expect(readStorage(phone) + readStorage(partnerPhone)).not.toContain('Private');
});

test('a phone that was offline during a block discards its history, queue and draft', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  await sendMessageByApi(server, partner, matchId, 'Private history');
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
  await blockFromChat(phone);
  await openSetting(phone, 'Blocked people');

  await phone.press('Unblock Ben');
  await phone.pressDialogButton('Unblock');

  expect(await phone.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
