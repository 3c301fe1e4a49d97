import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signOut } from '../harness/phone.tsx';

const server = setUpServer();

test("a number without a prefix uses the device's region", async () => {
  await server.createMember({ identifier: '+14155550100' });
  const phone = await launchApp(server);

  await phone.press('Continue with phone');
  await phone.typeText('Phone number', '(415) 555-0100');
  await phone.press('Send code');
  await phone.findByText('Enter your code');
  await phone.typeText('Code', await server.getSignInCode('+14155550100'));

  expect(await phone.findByLabelText('Discover')).toBeSelected();
});

test('a wrong code is explained beside the field', async () => {
  const phone = await launchApp(server);
  await phone.press('Continue with email');
  await phone.typeText('Email', 'ana@example.com');
  await phone.press('Send code');
  await phone.findByText('Enter your code');

  const code = await server.getSignInCode('ana@example.com');
  await phone.typeText('Code', code === '000000' ? '000001' : '000000');

  expect(await phone.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('an unreachable server displays the retry message', async () => {
  const phone = await launchApp(server);
  await phone.press('Continue with email');
  await phone.typeText('Email', 'ana@example.com');

  phone.services.network.setServerReachable(false);
  await phone.press('Send code');

  expect(await phone.findByText("Can't sign in, retry")).toBeOnTheScreen();
});

test('going back from the code keeps the typed email address', async () => {
  const phone = await launchApp(server);
  await phone.press('Continue with email');
  await phone.typeText('Email', 'ana@example.com');
  await phone.press('Send code');
  await phone.findByText('Enter your code');

  await phone.navigateBack();

  expect(await phone.findByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test("sign-out revokes the session and clears the account's data from the phone", async () => {
  const phone = await launchApp(server, await server.createMember());

  await signOut(phone);

  expect(await server.query('select from sessions')).toHaveLength(0);
  expect([...phone.services.storage.values, ...phone.services.storage.secrets]).toEqual([]);
});
