import { waitFor } from '@testing-library/react-native';
import { readBody } from '../../src/api/api-client.ts';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChapterEditor } from '../support/onboarding.ts';

const server = setUpServer();

async function launchChapterEditor(chapterName: string) {
  const member = await server.createMember();
  const phone = await launchApp(server, member);
  await openChapterEditor(phone, chapterName);
  return { phone, api: server.createApiClient(member) };
}

test('interests follow the bio, and can be removed or added by search', async () => {
  const { phone, api } = await launchChapterEditor('About');

  await phone.typeText('Bio', 'Lately I am into pottery.');
  await phone.press('Cooking');
  await phone.press('Add interests');
  await phone.typeText('Search interests', 'ches');
  await phone.press('Chess');
  await phone.press('Done');
  await phone.press('Save');
  await phone.findByText('Bio, prompts and interests');

  const { about } = await readBody(api.GET('/v1/me/profile'));
  expect(about?.interests).toEqual(['hiking', 'chess', 'pottery']);
});

test('an unsaved edit is restored until it is discarded', async () => {
  const { phone } = await launchChapterEditor('Basics');
  await phone.typeText('First name', 'Alexandra');
  await phone.navigateBack();
  await phone.press('Basics');
  expect(await phone.findByLabelText('First name')).toHaveDisplayValue('Alexandra');

  await phone.press('Discard');
  await phone.pressDialogButton('Discard');

  expect(await phone.findByDisplayValue('Alex')).toBeOnTheScreen();
});

test('social protection as the only goal needs the confirmed opt-in', async () => {
  const { phone, api } = await launchChapterEditor('Goals and location');
  await phone.press('Partnership');
  await phone.press('Social protection');
  await phone.press('Save');
  await phone.findByText('Add a second goal, or let others with this goal find you.');

  await phone.setValue('Let others with this goal find me', true);
  await phone.pressDialogButton('Turn on');
  await phone.press('Save');
  await phone.findByText('Bio, prompts and interests');

  expect((await readBody(api.GET('/v1/me/profile'))).goals).toMatchObject({
    goals: ['social_protection'],
    isSocialProtectionDiscoverable: true,
  });
});

test('a photo can become the main photo without a drag', async () => {
  const { phone, api } = await launchChapterEditor('Photos');
  const listPhotoIds = async () =>
    (await readBody(api.GET('/v1/photos'))).photos.map((photo) => photo.id);
  const [firstId, secondId] = await listPhotoIds();

  await phone.press('Options for photo 2');
  await phone.pressMenuItem('Make main photo');

  await waitFor(async () => expect(await listPhotoIds()).toEqual([secondId, firstId]));
});

test('a failed upload can be retried', async () => {
  const { phone } = await launchChapterEditor('Photos');
  await phone.press('Add photo 3');
  await phone.setOnline(false);
  await phone.pressMenuItem('Choose from gallery');
  await phone.findByLabelText('Retry photo 3');
  await phone.setOnline(true);

  await phone.press('Retry photo 3');

  expect(await phone.findByLabelText('Photo 3, In review')).toBeOnTheScreen();
});

test('deleting one of two photos says before and after that it hides the profile', async () => {
  const { phone } = await launchChapterEditor('Photos');

  await phone.press('Options for photo 1');
  await phone.pressMenuItem('Delete photo');
  expect((await phone.findDialog()).message).toMatch(/You'll be hidden from Discover/);
  await phone.pressDialogButton('Delete');
  await phone.navigateBack();
  await phone.navigateBack();

  expect(await phone.findByText(/You're hidden until you have 2/)).toBeOnTheScreen();
});

test('turning discovery off displays a notice on the You tab', async () => {
  const phone = await launchApp(server, await server.createMember());
  await phone.press('You');
  await phone.findByText(/^Alex, /);
  await phone.press('Settings');

  await phone.setValue('Show me in Discover', false);
  await phone.navigateBack();

  expect(await phone.findByText(/Discovery is off/)).toBeOnTheScreen();
});

test('a prompt that a moderator removed can be replaced', async () => {
  const member = await server.createMember();
  await server.query('update profile_descriptions set prompts = prompts - 2');
  const phone = await launchApp(server, member);
  await openChapterEditor(phone, 'About');

  await phone.press('Prompt 3');
  await phone.press('How my mornings begin');
  await phone.typeText('Answer 3', 'With a swim.');
  await phone.press('Save');

  await phone.findByText('Bio, prompts and interests');
  const { about } = await readBody(server.createApiClient(member).GET('/v1/me/profile'));
  expect(about?.prompts[2]?.answer).toBe('With a swim.');
});
