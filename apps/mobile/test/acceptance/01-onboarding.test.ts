import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { readBody } from '../../src/api/api-client.ts';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail } from '../harness/phone.tsx';
import {
  addGalleryPhoto,
  completeAbout,
  completeBasics,
  completePhotos,
} from '../support/onboarding.ts';

const server = setUpServer();

async function launchAtChapter(chapterNumber: number) {
  return launchApp(server, await server.createMember({ onboardingStep: chapterNumber - 1 }));
}

test('a restart after three chapters resumes at chapter 4 with the earlier answers', async () => {
  const phone = await launchApp(server);
  await signInWithEmail(server, phone, 'maya@example.com');
  await completeBasics(phone);
  await completePhotos(phone);
  await completeAbout(phone);
  await phone.findByText('Chapter 4 of 6 · Lifestyle');

  await phone.restartApp();

  expect(await phone.findByText('Chapter 4 of 6 · Lifestyle')).toBeOnTheScreen();
  await phone.press('Previous chapter');
  expect(await phone.findByLabelText('Bio')).toHaveDisplayValue('I love trekking and jazz.');
  await phone.press('Previous chapter');
  expect(await phone.findAllByLabelText(/^Photo \d, In review/)).toHaveLength(2);
  await phone.press('Previous chapter');
  expect(await phone.findByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('an unsaved answer survives a restart without a connection', async () => {
  const phone = await launchApp(server, await server.createMember({ onboardingStep: 2 }));
  await phone.typeText('Bio', 'Half a thought');

  await phone.setOnline(false);
  await phone.restartApp();

  expect(await phone.findByLabelText('Bio')).toHaveDisplayValue('Half a thought');
});

test('a new account completes all six chapters and reaches Discover', async () => {
  const member = await server.createMember({ onboardingStep: 0 });
  const phone = await launchApp(server, member);

  await completeBasics(phone);
  await completePhotos(phone);
  await completeAbout(phone);
  await phone.setValue('Activity', 4);
  await phone.press('Next');
  await phone.press('Faith, ranked 8');
  await phone.pressMenuItem('Move to the top');
  await phone.press('Star Kindness');
  await phone.press('Next');
  await phone.press('Marriage');
  await phone.press('Men');
  await phone.setValue('Distance', 25);
  await phone.press('Use my location');
  await phone.findByText('San Francisco, California, United States');
  await phone.press('Next');

  expect(await phone.findByLabelText('Discover')).toBeSelected();
  expect(await readBody(server.createApiClient(member).GET('/v1/me/profile'))).toMatchObject({
    basics: { name: 'Maya', birthdate: '1995-06-15', gender: 'woman' },
    about: { interests: ['hiking', 'jazz'] },
    lifestyle: { activity: 4 },
    values: { topValues: ['kindness', 'faith', 'honesty'] },
    goals: {
      goals: ['marriage'],
      seeking: ['man'],
      maxDistanceKm: 25,
      cityId: await server.getCityId('San Francisco, California'),
    },
  });
});

test("the platform's back button opens the previous chapter of a resumed onboarding", async () => {
  const phone = await launchAtChapter(4);
  await phone.findByText('How do you live?');

  await (Platform.OS === 'android'
    ? act(() => DeviceEventEmitter.emit('hardwareBackPress'))
    : phone.press('Previous chapter'));

  expect(await phone.findByText('Chapter 3 of 6 · About')).toBeOnTheScreen();
});

test('one photo does not complete the photos chapter', async () => {
  const phone = await launchAtChapter(2);
  await addGalleryPhoto(phone, 1);

  await phone.press('Next');

  expect(await phone.findByText('Add at least 2 photos.')).toBeOnTheScreen();
});

test('the camera is explained before its permission is requested', async () => {
  const phone = await launchAtChapter(2);
  await phone.press('Add photo 1');
  await phone.pressMenuItem('Take a photo');
  await phone.findDialog();
  expect(phone.services.camera.requestPermission).not.toHaveBeenCalled();

  await phone.pressDialogButton('Continue');

  expect(await phone.findByLabelText('Photo 1, In review')).toBeOnTheScreen();
});

test('a denied camera leads to the gallery and the system settings', async () => {
  const phone = await launchAtChapter(2);
  phone.services.camera.setPermission('denied');

  await phone.press('Add photo 1');
  await phone.pressMenuItem('Take a photo');
  await phone.pressDialogButton('Open gallery');
  await phone.press('Settings');

  expect(await phone.findByLabelText('Photo 1, In review')).toBeOnTheScreen();
  expect(phone.services.device.openSystemSettings).toHaveBeenCalled();
});

test('a denied location requires a city from the search', async () => {
  const phone = await launchAtChapter(6);
  phone.services.location.setPermission('denied');
  await phone.press('Friendship');
  await phone.press('Women');

  await phone.press('Use my location');
  await phone.findByText(/Location access is off/);
  await phone.press('Next');
  await phone.findByText('Choose your city.');
  await phone.press('City');
  await phone.typeText('Search cities', 'münchen');
  await phone.press(/^Munich, /);
  await phone.press('Next');

  expect(await phone.findByLabelText('Discover')).toBeSelected();
});

test('a member can sign out during onboarding', async () => {
  const phone = await launchAtChapter(1);
  await phone.findByLabelText('First name');

  await phone.press('Account options');
  await phone.pressMenuItem('Sign out');
  await phone.pressDialogButton('Sign out');

  expect(await phone.findByText('Continue with email')).toBeOnTheScreen();
});
