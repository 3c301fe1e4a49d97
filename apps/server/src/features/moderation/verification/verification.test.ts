import { DAY_MS, MINUTE_MS } from '@overlap/domain';
import { createMember, queryAsMember, type TestMember } from '../../../../test/factories.ts';
import { deleteUserRow, getCurrentUser } from '../../../../test/features/accounts.ts';
import {
  createModerator,
  decideFirstCase,
  DECISION_REASON,
  getFirstCase,
  getFirstCasePath,
  requestPose,
  sendDecision,
  submitVerification,
  uploadSelfie,
} from '../../../../test/features/moderation.ts';
import { listPhotoIds, uploadPhoto } from '../../../../test/features/photos.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';

const server = await setUpTestServer();

const POSE_LIFETIME_MS = 10 * MINUTE_MS;

async function getVerificationStatus(member: TestMember) {
  return (await member.get('/v1/verifications/current')).json();
}

async function decideVerification(member: TestMember, action: 'approve' | 'reject') {
  const challenge = await submitVerification(member);
  await decideFirstCase(await createModerator(server), 'verification', action);
  return challenge;
}

async function createVerifiedMember() {
  const member = await createMember(server);
  await decideVerification(member, 'approve');
  return member;
}

async function deletePhotos(member: TestMember, photoIds: string[]) {
  await Promise.all(photoIds.map((photoId) => member.delete(`/v1/photos/${photoId}`)));
}

async function exhaustDailyPoses(member: TestMember) {
  for (let index = 0; index < 3; index++) {
    await requestPose(member);
    server.clock.advanceTime(POSE_LIFETIME_MS);
  }
}

function listSelfieKeys(member: TestMember) {
  return server.dependencies.providers.fileStorage.listFileKeys(`users/${member.id}/selfies`);
}

test('concurrent requests receive the same pose', async () => {
  const member = await createMember(server);

  const [first, second] = await Promise.all([requestPose(member), requestPose(member)]);

  expect(second).toEqual({ ...first, pose: expect.any(String) });
});

test('rejects a selfie for an expired pose', async () => {
  const member = await createMember(server);
  const { id } = await requestPose(member);
  server.clock.advanceTime(POSE_LIFETIME_MS);

  expect((await uploadSelfie(member, id)).json().code).toBe('pose_expired');
});

test('refuses a fourth pose in a day', async () => {
  const member = await createMember(server);
  await exhaustDailyPoses(member);

  expect(await requestPose(member)).toMatchObject({ code: 'pose_limit_reached' });
});

test('issues a pose again on the next day', async () => {
  const member = await createMember(server);
  await exhaustDailyPoses(member);
  server.clock.advanceTime(DAY_MS);

  expect(await requestPose(member)).toHaveProperty('pose');
});

test('refuses a pose to a member without photos', async () => {
  const member = await createMember(server, { photoStates: [] });

  expect(await requestPose(member)).toMatchObject({ code: 'verification_requires_photo' });
});

test('refuses a pose while a selfie is pending', async () => {
  const member = await createMember(server);
  await submitVerification(member);

  expect(await requestPose(member)).toMatchObject({ code: 'verification_exists' });
});

test("rejects a selfie for another member's pose", async () => {
  const { id } = await requestPose(await createMember(server));

  expect((await uploadSelfie(await createMember(server), id)).statusCode).toBe(404);
});

test('rejects a selfie that is not an image', async () => {
  const member = await createMember(server);
  const { id } = await requestPose(member);

  expect((await uploadSelfie(member, id, Buffer.from('text'))).json().code).toBe(
    'unsupported_image',
  );
});

test('a member cannot approve their own verification in the database', async () => {
  const member = await createMember(server);
  await requestPose(member);

  await expect(
    queryAsMember(
      server,
      member,
      "update verifications set state = 'approved', submitted_at = now()",
    ),
  ).rejects.toThrow('row-level security');
});

test('the case shows the pose', async () => {
  const { pose } = await submitVerification(await createMember(server));

  const { evidence } = await getFirstCase(await createModerator(server), 'verification');

  expect(evidence.pose).toBe(pose);
});

test('the case has a readable selfie', async () => {
  await submitVerification(await createMember(server));

  const { evidence } = await getFirstCase(await createModerator(server), 'verification');

  expect((await server.anonymous.get(evidence.selfie.url)).statusCode).toBe(200);
});

test('a photo added after the selfie is not compared', async () => {
  const member = await createMember(server);
  await submitVerification(member);
  await uploadPhoto(member);

  const { evidence } = await getFirstCase(await createModerator(server), 'verification');

  expect(evidence.comparedPhotos).toHaveLength(2);
});

test('approval verifies the member and adds 20 points', async () => {
  expect(await getCurrentUser(await createVerifiedMember())).toMatchObject({
    isVerified: true,
    trustScore: 70,
  });
});

test('refuses approval once every compared photo is deleted', async () => {
  const member = await createMember(server);
  const moderator = await createModerator(server);
  await submitVerification(member);
  await deletePhotos(member, await listPhotoIds(member));

  const response = await sendDecision(
    moderator,
    await getFirstCasePath(moderator, 'verification'),
    'approve',
  );

  expect(response.json().code).toBe('compared_photos_deleted');
});

test('the member reads why the selfie was rejected', async () => {
  const member = await createMember(server);

  await decideVerification(member, 'reject');

  expect(await getVerificationStatus(member)).toEqual({
    state: 'rejected',
    rejectionReason: DECISION_REASON,
  });
});

test('a member can try again after a rejection', async () => {
  const member = await createMember(server);
  await decideVerification(member, 'reject');

  await submitVerification(member);

  expect((await getVerificationStatus(member)).state).toBe('pending');
});

test.each(['approve', 'reject'] as const)('action %s deletes the selfie', async (action) => {
  const member = await createMember(server);
  await decideVerification(member, action);

  await server.runDueJobs();

  expect(await listSelfieKeys(member)).toEqual([]);
});

test('an upload retried after the decision stores no selfie', async () => {
  const member = await createMember(server);
  const { id } = await decideVerification(member, 'approve');
  await server.runDueJobs();

  expect((await uploadSelfie(member, id)).statusCode).toBe(204);
  expect(await listSelfieKeys(member)).toEqual([]);
});

test('verification holds while one compared photo remains', async () => {
  const member = await createVerifiedMember();

  await deletePhotos(member, (await listPhotoIds(member)).slice(1));

  expect((await getVerificationStatus(member)).state).toBe('approved');
});

test('verification and its points lapse when only newer photos remain', async () => {
  const member = await createVerifiedMember();
  const comparedPhotoIds = await listPhotoIds(member);
  await uploadPhoto(member);

  await deletePhotos(member, comparedPhotoIds);

  expect((await getVerificationStatus(member)).state).toBe('lapsed');
  expect(await getCurrentUser(member)).toMatchObject({ isVerified: false, trustScore: 50 });
});

test('verifying again after a lapse restores the points', async () => {
  const member = await createVerifiedMember();
  await deletePhotos(member, await listPhotoIds(member));
  await uploadPhoto(member);

  await decideVerification(member, 'approve');

  expect((await getCurrentUser(member)).trustScore).toBe(70);
});

test('the purge of a verified member leaves no trust adjustment', async () => {
  await deleteUserRow(server, await createVerifiedMember());

  expect(await server.database.selectFrom('trustAdjustments').selectAll().execute()).toEqual([]);
});
