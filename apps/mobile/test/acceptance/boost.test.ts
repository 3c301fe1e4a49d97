import { BOOST_DURATION_MS, MINUTE_MS } from '@overlap/domain';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const server = setUpServer();

async function startBoost() {
  const phone = await launchApp(server, await server.createMember({ isPremium: true }));
  await phone.press('Boost');
  await phone.pressDialogButton('Start boost');
  await phone.findByRole('timer');
  return phone;
}

test('the countdown continues after a restart', async () => {
  const phone = await startBoost();

  await server.advanceTime(10 * MINUTE_MS);
  await phone.restartApp();

  expect(await phone.findByText(/^19:\d\d$/)).toBeOnTheScreen();
});

test('after 30 minutes, the button says when the next boost is ready', async () => {
  const phone = await startBoost();

  await server.advanceTime(BOOST_DURATION_MS);
  await phone.press('Boost');

  expect(await phone.findByText(/^Your next boost is ready on /)).toBeOnTheScreen();
});

test('a free member continues from the paywall to the boost', async () => {
  const phone = await launchApp(server, await server.createMember());

  await phone.press('Boost');
  await phone.press('Subscribe');
  await phone.pressDialogButton('Start boost');

  expect(await phone.findByRole('timer')).toBeOnTheScreen();
});

test('a hidden member keeps the boost', async () => {
  const member = await server.createMember({ isPremium: true, isDiscoverable: false });
  const phone = await launchApp(server, member);

  await phone.press('Boost');

  expect(await phone.findByText(/keep your boost for later/)).toBeOnTheScreen();
  expect(
    await server.query('select from entitlements where boost_expires_at is null'),
  ).toHaveLength(1);
});
