import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { listStoredBodies, openChat, postMessage, submitMessage } from '../support/chat.ts';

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

test('two members exchange messages in real time', async () => {
  const { phone, partnerPhone } = await openChatOnBothPhones();

  await submitMessage(phone, 'Tea this weekend?');
  await partnerPhone.findByLabelText('Ana: Tea this weekend?');
  await submitMessage(partnerPhone, 'Saturday sounds perfect');

  expect(await phone.findByLabelText('Ben: Saturday sounds perfect')).toBeOnTheScreen();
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

  await postMessage(server, partner, matchId, 'Hello');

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
    await postMessage(server, partner, matchId, `Message ${number}`);
  }
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');

  // Under Jest, each row is 100 points high.
  await fireEvent.scroll(await phone.findByLabelText('Ben: Message 52'), {
    nativeEvent: { contentOffset: { x: 0, y: 4500 } },
  });

  expect(await phone.findByLabelText('Ben: Message 1')).toBeOnTheScreen();
});
