import { MINUTE_MS } from '@overlap/domain';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { decideFirstCase, launchConsole } from '../support/moderation.ts';

const server = setUpServer();

async function openVerification() {
  const phone = await launchApp(server, await server.createMember());
  await phone.press('You');
  await phone.press('Verification');
  return phone;
}

async function submitSelfie(phone: Phone) {
  await phone.press('Open camera');
  await phone.press('Take selfie');
  await phone.press('Send for review');
  await phone.findByText('Your selfie is in review');
}

test('an approved selfie verifies the member and adds 20 trust points', async () => {
  const phone = await openVerification();
  await submitSelfie(phone);

  const moderatorPhone = await launchConsole(server);
  await moderatorPhone.press('Review the next case');
  await moderatorPhone.findByLabelText('Verification selfie');
  await moderatorPhone.press('Approve');

  expect(await phone.findByRole('heading', { name: "You're verified" })).toBeOnTheScreen();
  await phone.press('Done');
  await phone.press('Trust score');
  expect(await phone.findByText('70 out of 100')).toBeOnTheScreen();
  expect(await phone.findByText('You got verified')).toBeOnTheScreen();
});

test('a rejected selfie displays the reason and allows another attempt', async () => {
  const phone = await openVerification();
  await submitSelfie(phone);

  await decideFirstCase(server, 'verification', { action: 'reject', reason: 'It is too dark.' });

  expect(await phone.findByText(/your last selfie. It is too dark./)).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Open camera' })).toBeEnabled();
});

test('a denied camera leads to the system settings', async () => {
  const phone = await openVerification();
  phone.services.camera.setPermission('denied');

  await phone.press('Open camera');
  await phone.press('Open Settings');

  expect(phone.services.device.openSystemSettings).toHaveBeenCalled();
});

test('an expired pose returns to the start with an explanation', async () => {
  const phone = await openVerification();
  await phone.press('Open camera');
  await phone.press('Take selfie');
  await server.advanceTime(10 * MINUTE_MS);

  await phone.press('Send for review');

  expect(await phone.findByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  expect(phone.getByText(/That pose has expired/)).toBeOnTheScreen();
});
