import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail, type Phone } from '../harness/phone.tsx';
import { launchInPrivacy, launchInSetting } from '../support/privacy.ts';

const server = setUpServer();

async function launchInDeletion() {
  const member = await server.createMember({ name: 'Ana' });
  return { member, phone: await launchInSetting(server, member, 'Delete my account and data') };
}

async function confirmDeletion(phone: Phone) {
  await phone.press('Delete my account');
  await phone.pressDialogButton('Delete');
}

const NEW_EMAIL = 'new@example.com';

async function submitNewEmail() {
  const phone = await launchInPrivacy(server, await server.createMember());
  await phone.press('Change email');
  await phone.typeText('Email', ' New@Example.com ');
  await phone.press('Send code');
  await phone.findByText('Enter your code');
  await phone.typeText('Code', await server.getSignInCode(NEW_EMAIL));
  return phone;
}

test("a deleted profile vanishes from another member's Discover at once", async () => {
  const { phone } = await launchInDeletion();
  const viewerPhone = await launchApp(server, await server.createMember());
  await viewerPhone.findByLabelText("View Ana's profile");

  await confirmDeletion(phone);
  await phone.findByText('Continue with email');

  expect(await viewerPhone.findByText(/No one new nearby/)).toBeOnTheScreen();
});

test('nothing is deleted when the member cancels the question', async () => {
  const { phone } = await launchInDeletion();

  await phone.press('Delete my account');
  await phone.pressDialogButton('Cancel');
  await phone.findByRole('button', { name: 'Delete my account', disabled: false });

  expect(await server.query('select status from users')).toEqual([{ status: 'active' }]);
});

test('the phone is cleared even if the response is lost and the retry is refused', async () => {
  const { member, phone } = await launchInDeletion();
  const { network, storage } = phone.services;
  storage.values.set(`v1/${member.id}/unsent/draft`, '"An unsent draft"');
  jest.spyOn(network, 'fetch').mockImplementation(async (request, options) => {
    const response = await fetch(request, options);
    if (request.method === 'DELETE' && response.ok) {
      throw new TypeError('fetch failed');
    }
    return response;
  });

  await confirmDeletion(phone);
  await phone.findByText(/^You're signed out/);

  expect([...storage.values, ...storage.secrets]).toEqual([]);
});

test('a sign-in before the purge explains that the account is being deleted', async () => {
  const { member, phone } = await launchInDeletion();
  await confirmDeletion(phone);

  await signInWithEmail(server, phone, member.identifier);

  expect(await phone.findByText(/This account is being deleted/)).toBeOnTheScreen();
});

test('a confirmed email is displayed on the privacy screen', async () => {
  const phone = await submitNewEmail();

  expect(await phone.findByRole('button', { name: 'Change email' })).toHaveTextContent(NEW_EMAIL, {
    exact: false,
  });
});
