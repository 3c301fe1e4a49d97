import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail } from '../harness/phone.tsx';
import { launchInPrivacy } from '../support/privacy.ts';

const server = setUpServer();

async function signOutLostPhone() {
  const member = await server.createMember();
  const lostPhone = await launchApp(server);
  lostPhone.services.device.modelName = 'Pixel 11';
  await signInWithEmail(server, lostPhone, member.identifier);
  await lostPhone.findByLabelText('Discover');

  const phone = await launchInPrivacy(server, member);
  await phone.press('Signed-in devices');
  await phone.press('Sign out Pixel 11');
  await phone.pressDialogButton('Sign out');
  return { phone, lostPhone };
}

test('the other phone returns to the welcome screen and drops its cached data', async () => {
  const { lostPhone } = await signOutLostPhone();

  await lostPhone.findByText('Continue with email');

  const { values, secrets } = lostPhone.services.storage;
  expect([...values, ...secrets]).toEqual([]);
});

test('the list then holds only this phone', async () => {
  const { phone } = await signOutLostPhone();

  await waitFor(() => expect(phone.queryByText('Pixel 11')).toBeNull());

  expect(phone.getByText(/^This phone/)).toBeOnTheScreen();
});
