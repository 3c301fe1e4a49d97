import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { FLAGGED_MESSAGE, listStoredBodies, openChat, submitMessage } from '../support/chat.ts';

const server = setUpServer();

async function launchChat() {
  const { member } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  return { member, phone };
}

test('a flagged message displays a warning with its cost before it is sent', async () => {
  const { phone } = await launchChat();

  await submitMessage(phone, FLAGGED_MESSAGE);

  expect(await phone.findDialog()).toMatchObject({
    title: 'Be respectful',
    message: expect.stringContaining('costs 5 trust points'),
  });
  expect(await listStoredBodies(server)).toEqual([]);
});

test('editing returns the text to the composer, and keeps what was typed since', async () => {
  const { phone } = await launchChat();
  await submitMessage(phone, FLAGGED_MESSAGE);
  await phone.typeText('Message', 'Also');

  await phone.pressDialogButton('Edit');

  expect(await phone.findByDisplayValue(`Also ${FLAGGED_MESSAGE}`)).toBeOnTheScreen();
  expect(phone.queryByLabelText(/^Unsent message/)).toBeNull();
});

test('sending anyway delivers the message and costs 5 trust points', async () => {
  const { member, phone } = await launchChat();
  await submitMessage(phone, FLAGGED_MESSAGE);

  await phone.pressDialogButton('Send anyway');

  expect(await phone.findByLabelText(`You: ${FLAGGED_MESSAGE}`)).toBeOnTheScreen();
  expect((await server.createApiClient(member).GET('/v1/me')).data?.trustScore).toBe(45);
});

test('a queued flagged message waits for its warning without holding up the next one', async () => {
  const { phone } = await launchChat();
  await phone.setOnline(false);
  await submitMessage(phone, FLAGGED_MESSAGE);
  await submitMessage(phone, 'Sorry about that');
  await phone.press('Back');

  await phone.setOnline(true);

  await waitFor(async () => expect(await listStoredBodies(server)).toEqual(['Sorry about that']));
  await phone.press(/A message wasn't sent/);
  expect((await phone.findDialog()).title).toBe('Be respectful');
});
