import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const server = setUpServer();

async function swipeOnlyCard(buttonLabel: string) {
  await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, await server.createMember());
  await phone.press(buttonLabel);
  await phone.findByText(/No one new nearby/);
  return phone;
}

test('undo restores the passed card and deletes the pass', async () => {
  const phone = await swipeOnlyCard('Pass');

  await phone.press('Undo last pass');

  expect(await phone.findByLabelText("View Ben's profile")).toBeOnTheScreen();
  expect(await server.query('select from swipes')).toHaveLength(0);
});

test('a like cannot be undone', async () => {
  const phone = await swipeOnlyCard('Like');

  expect(phone.getByLabelText('Undo last pass')).toBeDisabled();
});
