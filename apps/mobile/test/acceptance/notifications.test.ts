import { act, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChat, sendMessageByApi } from '../support/chat.ts';
import { DATE_TITLE, proposeDateByApi } from '../support/dates.ts';
import { createServicesWithConfig } from '../support/network.ts';
import { openSetting } from '../support/privacy.ts';
import { launchAppWithPush } from '../support/push.ts';
import { readStorage } from '../support/storage.ts';

const server = setUpServer();

function expectRegisteredToken(token: string) {
  return waitFor(async () =>
    expect(await server.query('select token from push_tokens')).toEqual([{ token }]),
  );
}

test('permission is requested only after the explanation, and registers the token', async () => {
  const phone = await launchApp(server, await server.createMember());
  await phone.press('You');
  await phone.press('Notifications');
  await phone.findByText('Know when a match writes');
  expect(phone.services.push.requestPermission).not.toHaveBeenCalled();

  await phone.press('Allow');

  await expectRegisteredToken(phone.services.push.deviceToken);
});

test('a permission granted in the system settings registers the token', async () => {
  const services = createFakeServices(server);
  services.push.setPermission('denied');
  const phone = await launchApp(server, await server.createMember(), services);
  await openSetting(phone, 'Notifications');
  await phone.findByText(/^Allow notifications/);

  services.push.setPermission('granted');
  await phone.setAppState('active');

  await expectRegisteredToken(services.push.deviceToken);
});

test('a changed token replaces the registered one', async () => {
  const phone = await launchAppWithPush(server, await server.createMember());

  await act(() => phone.services.push.changeToken('changed-token'));

  await expectRegisteredToken('changed-token');
});

test("tapping a proposal's push opens the proposal", async () => {
  const pair = await server.createMatchedPair();
  const phone = await launchAppWithPush(server, pair.partner);
  await proposeDateByApi(server, pair);
  await server.runDueJobs();
  const [push] = await server.listPushes();

  await act(() => phone.services.push.tapPush(push?.data));

  expect(await phone.findByText(DATE_TITLE)).toBeOnTheScreen();
});

test("a message's push opens its chat from a cold start", async () => {
  const { member, matchId } = await server.createMatchedPair();
  const services = createFakeServices(server);
  services.push.tapPush({ type: 'new_message', matchId });

  const phone = await launchApp(server, member, services);

  expect(await phone.findByLabelText('Message')).toBeOnTheScreen();
});

test('without push, the bell counts a notification until the list is opened', async () => {
  const pair = await server.createMatchedPair();
  await proposeDateByApi(server, pair);
  const phone = await launchApp(server, pair.partner);
  await phone.press('You');

  await phone.press('Notifications, 1 new');
  await phone.findByText('Ana suggested a time for a date.');
  await phone.navigateBack();

  expect(await phone.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('turning on previews adds the name to a push', async () => {
  const pair = await server.createMatchedPair();
  const phone = await launchAppWithPush(server, pair.partner);
  await openSetting(phone, 'Notifications');

  await phone.setValue('Show previews', true);
  await waitFor(async () =>
    expect(await server.query('select from notification_preferences')).toHaveLength(1),
  );
  await proposeDateByApi(server, pair);
  await server.runDueJobs();

  expect(await server.listPushes()).toMatchObject([{ body: 'Ana suggested a time for a date.' }]);
});

test('the push settings are hidden when the server cannot push to the platform', async () => {
  const services = await createServicesWithConfig(server, { pushPlatforms: [] });
  const phone = await launchApp(server, await server.createMember(), services);

  await openSetting(phone, 'Notifications');

  await phone.findByText('Updates stay in the app');
  expect(phone.queryByText('Show previews')).toBeNull();
});

test('the list is readable after an offline start', async () => {
  const pair = await server.createMatchedPair();
  await proposeDateByApi(server, pair);
  const phone = await launchApp(server, pair.partner);
  await waitFor(() => expect(readStorage(phone)).toContain('date_proposed'));

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.press('You');
  await phone.press(/^Notifications/);

  expect(await phone.findByText('Ana suggested a time for a date.')).toBeOnTheScreen();
});

test('a message in another chat displays a toast that opens it', async () => {
  const { member } = await server.createMatchedPair();
  const sender = await server.createMember({ name: 'Cleo' });
  const matchId = await server.createMatch(member, sender);
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await phone.findByText(/borrow one of these/);

  await sendMessageByApi(server, sender, matchId, 'Hello');
  await phone.press('Cleo sent you a message.');

  expect(await phone.findByLabelText('Cleo: Hello')).toBeOnTheScreen();
});
