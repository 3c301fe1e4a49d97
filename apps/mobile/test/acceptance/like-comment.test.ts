import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const server = setUpServer();

async function sendComment(buttonLabel: string | RegExp, text: string) {
  const ben = await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, await server.createMember({ name: 'Ana' }));
  await phone.press("View Ben's profile");
  await phone.press(buttonLabel);
  await phone.typeText('Your comment', text);
  await phone.press('Send like');
  return { ben, phone };
}

test('a comment on a prompt opens the chat when the two match', async () => {
  const { ben, phone } = await sendComment(
    /^Comment on .*perfect Sunday/,
    'Which walk is your favourite?',
  );
  await phone.findByText(/No one new nearby/);

  const benPhone = await launchApp(server, ben);
  await benPhone.press('Like');
  await benPhone.press('Say hello');

  expect(await benPhone.findByText('Which walk is your favourite?')).toBeOnTheScreen();
  expect(benPhone.getByText(/A long walk, then lunch outside/)).toBeOnTheScreen();
});

test('choosing Edit at the warning keeps the comment and sends nothing', async () => {
  const { phone } = await sendComment('Comment on photo 1', 'you stupid ugly bitch');

  await phone.pressDialogButton('Edit');

  expect(phone.getByLabelText('Your comment')).toHaveDisplayValue('you stupid ugly bitch');
  expect(await server.query('select from swipes')).toHaveLength(0);
});
