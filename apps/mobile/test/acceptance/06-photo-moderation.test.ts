import { readBody } from '../../src/api/api-client.ts';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { launchConsole } from '../support/moderation.ts';
import { addGalleryPhoto, openChapterEditor } from '../support/onboarding.ts';

const server = setUpServer();

const PRESET_REASON = "We can't see your face clearly.";

async function uploadThirdPhoto() {
  const member = await server.createMember();
  const phone = await launchApp(server, member);
  await openChapterEditor(phone, 'Photos');
  await addGalleryPhoto(phone, 3);
  return { member, phone };
}

test('an uploaded photo is pending and visible only to its owner', async () => {
  const { member, phone } = await uploadThirdPhoto();

  const viewerApi = server.createApiClient(await server.createMember());
  const { profile } = await readBody(
    viewerApi.GET('/v1/members/{userId}', { params: { path: { userId: member.id } } }),
  );

  expect(phone.getByLabelText('Photo 3, In review')).toBeOnTheScreen();
  expect(profile.photos).toHaveLength(2);
});

test('a rejected photo disappears and its owner is notified', async () => {
  const { phone } = await uploadThirdPhoto();
  const moderatorPhone = await launchConsole(server);

  await moderatorPhone.press('Review the next case');
  await moderatorPhone.press('Reject');
  await moderatorPhone.press(PRESET_REASON);
  await moderatorPhone.press('Reject photo');

  expect(await phone.findByLabelText('Add photo 3')).toBeOnTheScreen();
  await phone.navigateBack();
  await phone.navigateBack();
  await phone.press('Notifications, 1 new');
  expect(await phone.findByText(PRESET_REASON)).toBeOnTheScreen();
});
