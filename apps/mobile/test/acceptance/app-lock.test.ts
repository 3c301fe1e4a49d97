import { act, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { signOut, type Phone } from '../harness/phone.tsx';
import { sendSwipeByApi } from '../support/discovery.ts';
import { openChat } from '../support/chat.ts';
import { openGameSetup } from '../support/games.ts';
import { addGalleryPhoto, openChapterEditor } from '../support/onboarding.ts';
import { launchInPrivacy } from '../support/privacy.ts';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

const server = setUpServer();

/** Enables the lock and returns to the tabs. The member then cancels each system prompt. */
async function launchWithAppLock() {
  const pair = await server.createMatchedPair();
  const phone = await launchInPrivacy(server, pair.member);
  const { appLock } = phone.services;
  await phone.setValue('App lock', true);
  await waitFor(() => expect(appLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(true));
  await phone.navigateBack();
  await phone.navigateBack();
  appLock.authenticateOwner.mockResolvedValue(false);
  return { ...pair, phone };
}

async function suspendAndResumeApp(phone: Phone) {
  await phone.setAppState('background');
  await phone.setAppState('active');
}

async function unlockApp(phone: Phone) {
  phone.services.appLock.authenticateOwner.mockResolvedValue(true);
  await phone.press('Unlock');
}

test('at launch, no screen is mounted until the owner unlocks', async () => {
  const { phone } = await launchWithAppLock();

  await phone.restartApp();
  await phone.findByText('Locked');
  expect(phone.queryByLabelText('Discover', INCLUDING_HIDDEN)).toBeNull();

  await unlockApp(phone);
  expect(await phone.findByLabelText('Discover')).toBeSelected();
});

test('the lock covers an open sheet, which keeps its typed text', async () => {
  const { phone } = await launchWithAppLock();
  await openChat(phone, 'Ben');
  await openGameSetup(phone, 'Two Truths & a Lie');
  await phone.typeText('First statement', 'I sail');

  await suspendAndResumeApp(phone);
  expect(phone.getByRole('button')).toHaveAccessibleName('Unlock');

  await unlockApp(phone);
  expect(await phone.findByLabelText('First statement')).toHaveDisplayValue('I sail');
});

test('a push that is tapped while locked opens its chat only after the unlock', async () => {
  const { phone, matchId } = await launchWithAppLock();
  await suspendAndResumeApp(phone);

  await act(() => phone.services.push.tapPush({ type: 'new_message', matchId }));
  expect(phone.queryByLabelText('Back', INCLUDING_HIDDEN)).toBeNull();

  await unlockApp(phone);
  expect(await phone.findByLabelText('Message')).toBeOnTheScreen();
});

test('a like that completes while locked presents its match only after the unlock', async () => {
  const { phone, member } = await launchWithAppLock();
  const liker = await server.createMember({ name: 'Cleo' });
  await sendSwipeByApi(server, liker, member, 'like');
  const { network, device } = phone.services;
  jest.spyOn(network, 'fetch').mockImplementation(async (request, options) => {
    const response = await fetch(request, options);
    if (request.url.includes('/v1/swipes/')) {
      await response.clone().text();
      device.setAppState('background');
    }
    return response;
  });

  await phone.press('Discover');
  await phone.press('Like');
  await phone.findByText('Locked');
  await phone.setAppState('active');
  expect(phone.queryByLabelText('Say hello', INCLUDING_HIDDEN)).toBeNull();

  await unlockApp(phone);
  expect(await phone.findByLabelText('Say hello')).toBeOnTheScreen();
});

test('an alert that is answered while locked is asked again after the unlock', async () => {
  const { phone } = await launchWithAppLock();
  await phone.press('Settings');
  await phone.press('Delete my account and data');
  await phone.press('Delete my account');
  await phone.findDialog();
  await suspendAndResumeApp(phone);

  await phone.pressDialogButton('Delete');
  await unlockApp(phone);

  expect(await phone.findDialog()).toMatchObject({ title: 'Delete your account?' });
});

test('a photo is uploaded although its picker backgrounds the app', async () => {
  const { phone } = await launchWithAppLock();
  const { appLock, device, gallery } = phone.services;
  appLock.authenticateOwner.mockResolvedValue(true);
  gallery.pickPhotos.mockImplementation(async () => {
    device.setAppState('background');
    device.setAppState('active');
    return [{ uri: 'file:///photo.jpg', content: server.jpeg }];
  });
  await openChapterEditor(phone, 'Photos');

  await addGalleryPhoto(phone, 3);

  expect(await server.query("select from photos where state = 'pending'")).toHaveLength(1);
});

test('a phone without a passcode cannot enable the lock', async () => {
  const phone = await launchInPrivacy(server, await server.createMember());
  phone.services.appLock.isAvailable.mockResolvedValue(false);

  await phone.setValue('App lock', true);

  await phone.findByText(/^Set a passcode/);
  await phone.setAppState('background');
  expect(phone.queryByText('Locked')).toBeNull();
});

test('sign-out ends the app switcher protection', async () => {
  const { phone } = await launchWithAppLock();

  await signOut(phone);

  expect(phone.services.appLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});
