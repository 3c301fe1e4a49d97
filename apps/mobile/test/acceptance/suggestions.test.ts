import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';

const server = setUpServer();
const OPENER_HINT = 'Puts this in your message';

async function openNewChat() {
  const member = await server.createMember({ interests: ['hiking', 'chess'] });
  const partner = await server.createMember({ name: 'Ben', interests: ['hiking', 'cooking'] });
  await server.createMatch(member, partner);
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  return phone;
}

test('sending the opener about a shared interest replaces the suggestions', async () => {
  const phone = await openNewChat();

  await phone.press(/^We're both into hiking/);
  await phone.press('Send');

  expect(await phone.findByLabelText(/^You: We're both into hiking/)).toBeOnTheScreen();
  expect(phone.queryByHintText(OPENER_HINT)).toBeNull();
});

test('the suggested game opens with its two options', async () => {
  const phone = await openNewChat();

  await phone.press('Play Would You Rather');

  expect(await phone.findAllByRole('radio')).toHaveLength(2);
});
