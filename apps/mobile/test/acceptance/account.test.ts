import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchInPrivacy, launchInSetting } from '../support/privacy.ts';

const NEW_EMAIL = 'new@example.com';

const server = setUpServer();

async function submitNewEmail() {
  const phone = await launchInPrivacy(server, await server.createMember());
  await phone.press('Change email');
  await phone.typeText('Email', ' New@Example.com ');
  await phone.press('Send code');
  await phone.findByText('Enter your code');
  await phone.typeText('Code', await server.getSignInCode(NEW_EMAIL));
  return phone;
}

test("the download opens a link to the member's data in the browser", async () => {
  const member = await server.createMember({ name: 'Ana' });
  const phone = await launchInSetting(server, member, 'Download my data');
  const { openUrl } = phone.services.device;

  await phone.press('Download');
  await waitFor(() => expect(openUrl).toHaveBeenCalled());

  const response = await fetch(String(openUrl.mock.lastCall?.[0]));
  expect(await response.json()).toMatchObject({ profiles: [{ name: 'Ana' }] });
});

test('a confirmed email is displayed on the privacy screen', async () => {
  const phone = await submitNewEmail();

  expect(await phone.findByRole('button', { name: 'Change email' })).toHaveTextContent(NEW_EMAIL, {
    exact: false,
  });
});

test("another account's email is refused after its code", async () => {
  await server.createMember({ identifier: NEW_EMAIL });

  const phone = await submitNewEmail();

  expect(await phone.findByText(/belongs to another account/)).toBeOnTheScreen();
});
