import { randomInt } from 'node:crypto';
import { addDuration, DAY_MS, MINUTE_MS, SECOND_MS, VERIFICATION_POSES } from '@overlap/domain';
import { ApiError, NotFoundError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { getUserDirectoryKey } from '../../photos/index.ts';
import { getUser, listPhotoIds, lockMemberModeration } from '../member-repository.ts';
import {
  getVerification,
  insertVerification,
  listRecentVerifications,
  updateVerification,
  type Verification,
} from './repository.ts';
import { poseSchema, type PoseChallenge, type VerificationStatus } from './schemas.ts';

const POSE_LIFETIME_MS = 10 * MINUTE_MS;
// Without a limit, an impostor could draw poses until one matches a picture that they have.
const MAX_DAILY_POSE_COUNT = 3;

export function getSelfieFileKey({ userId, id }: Verification): string {
  return `${getUserDirectoryKey(userId)}/selfies/${id}.jpg`;
}

export async function getVerificationStatus({
  transaction,
  userId,
}: RequestContext): Promise<VerificationStatus> {
  const [latestVerification] = await listRecentVerifications(transaction, userId, 1);
  if (latestVerification && latestVerification.state !== 'awaiting_selfie') {
    return { state: latestVerification.state, rejectionReason: latestVerification.rejectionReason };
  }
  const { isVerified } = await getUser(transaction, userId);
  return { state: isVerified ? 'approved' : 'unverified', rejectionReason: null };
}

function getPoseExpiry(verification: Verification): Date {
  return addDuration(verification.createdAt, POSE_LIFETIME_MS);
}

function buildPoseChallenge(verification: Verification): PoseChallenge {
  const { id, pose } = verification;
  return { id, pose: poseSchema.parse(pose), expiresAt: getPoseExpiry(verification) };
}

function assertBelowDailyLimit(recentVerifications: Verification[], currentTime: Date): void {
  const oldestVerification = recentVerifications[MAX_DAILY_POSE_COUNT - 1];
  const retryAfterMs = oldestVerification
    ? oldestVerification.createdAt.getTime() + DAY_MS - currentTime.getTime()
    : 0;
  if (retryAfterMs > 0) {
    throw new ApiError(
      429,
      'pose_limit_reached',
      `poseCount is at its daily limit ${MAX_DAILY_POSE_COUNT}`,
      { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) },
    );
  }
}

async function getRequiredPhotoIds({ transaction, userId }: RequestContext): Promise<string[]> {
  const photoIds = await listPhotoIds(transaction, userId);
  if (photoIds.length === 0) {
    throw new ApiError(409, 'verification_requires_photo', `userId ${userId} has no photo`);
  }
  return photoIds;
}

/** Returns the member's unexpired pose, or draws a new one. */
export async function issuePoseChallenge(context: RequestContext): Promise<PoseChallenge> {
  const { transaction, userId, currentTime } = context;
  await lockMemberModeration(transaction, userId);
  const { state } = await getVerificationStatus(context);
  if (state === 'pending' || state === 'approved') {
    throw new ApiError(409, 'verification_exists', `the verification has state ${state}`);
  }
  await getRequiredPhotoIds(context);

  const recentVerifications = await listRecentVerifications(
    transaction,
    userId,
    MAX_DAILY_POSE_COUNT,
  );
  const [latestVerification] = recentVerifications;
  if (
    latestVerification?.state === 'awaiting_selfie' &&
    currentTime < getPoseExpiry(latestVerification)
  ) {
    return buildPoseChallenge(latestVerification);
  }
  assertBelowDailyLimit(recentVerifications, currentTime);
  const pose = poseSchema.parse(VERIFICATION_POSES[randomInt(VERIFICATION_POSES.length)]);
  return buildPoseChallenge(
    await insertVerification(transaction, { userId, pose, createdAt: currentTime }),
  );
}

/** Queues the selfie for review. A retry succeeds and keeps the first selfie. */
export async function submitSelfie(
  context: RequestContext,
  verificationId: string,
  normalizedImage: Uint8Array,
): Promise<void> {
  const { transaction, userId, currentTime } = context;
  await lockMemberModeration(transaction, userId);
  const verification = await getVerification(transaction, verificationId);
  if (verification.userId !== userId) {
    throw new NotFoundError('verificationId', verificationId);
  }
  if (verification.state !== 'awaiting_selfie') {
    return;
  }
  if (currentTime >= getPoseExpiry(verification)) {
    throw new ApiError(409, 'pose_expired', `the pose of verificationId ${verificationId} expired`);
  }
  await updateVerification(transaction, verificationId, {
    state: 'pending',
    comparedPhotoIds: await getRequiredPhotoIds(context),
    submittedAt: currentTime,
  });
  await context.providers.fileStorage.writeFile(getSelfieFileKey(verification), normalizedImage);
}
