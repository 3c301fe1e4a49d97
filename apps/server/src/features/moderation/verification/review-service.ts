import { isAdverseDecision, type CaseDecision } from '@overlap/domain';
import type { Transaction } from '../../../database/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import { createFileUrl } from '../../../http/file-routes.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { sendNotification } from '../../notifications/index.ts';
import { buildPhoto, deleteFileJob } from '../../photos/index.ts';
import { adjustTrust } from '../../trust/index.ts';
import type { CaseEvidence } from '../evidence-schemas.ts';
import { listPhotoIds, markUserVerified } from '../member-repository.ts';
import { getVerification, updateVerification, type Verification } from './repository.ts';
import { poseSchema } from './schemas.ts';
import { getSelfieFileKey } from './service.ts';

async function listRemainingPhotoIds(
  transaction: Transaction,
  { userId, comparedPhotoIds }: Verification,
): Promise<string[]> {
  const photoIds = await listPhotoIds(transaction, userId);
  return photoIds.filter((photoId) => comparedPhotoIds.includes(photoId));
}

export async function getVerificationEvidence(
  context: RequestContext,
  verificationId: string,
): Promise<CaseEvidence> {
  const verification = await getVerification(context.transaction, verificationId);
  const photoIds = await listRemainingPhotoIds(context.transaction, verification);
  return {
    kind: 'verification',
    pose: poseSchema.parse(verification.pose),
    selfie: { id: verificationId, url: createFileUrl(context, getSelfieFileKey(verification)) },
    comparedPhotos: photoIds.map((photoId) => buildPhoto(context, verification.userId, photoId)),
  };
}

async function approveVerification(
  context: RequestContext,
  verification: Verification,
): Promise<void> {
  const { userId, id: sourceId } = verification;
  // This locks the user's row before the check, as the trigger that lapses a verification does.
  await markUserVerified(context.transaction, userId);
  const photoIds = await listRemainingPhotoIds(context.transaction, verification);
  if (photoIds.length === 0) {
    throw new ApiError(
      409,
      'compared_photos_deleted',
      `every compared photo of verificationId ${sourceId} is deleted`,
    );
  }
  await updateVerification(context.transaction, sourceId, { state: 'approved' });
  await adjustTrust(context, { userId, reason: 'verified', sourceId });
  await sendNotification(context, { userId, type: 'verification_approved', sourceId });
}

async function rejectVerification(
  context: RequestContext,
  { userId, id }: Verification,
  reason: string,
): Promise<void> {
  await updateVerification(context.transaction, id, { state: 'rejected', rejectionReason: reason });
  await sendNotification(context, { userId, type: 'verification_rejected', sourceId: id, reason });
  context.queueSignal(userId, { type: 'account_changed' });
}

export async function decideVerification(
  context: RequestContext,
  verificationId: string,
  decision: CaseDecision,
): Promise<void> {
  const verification = await getVerification(context.transaction, verificationId);
  if (isAdverseDecision(decision)) {
    await rejectVerification(context, verification, decision.reason);
  } else {
    await approveVerification(context, verification);
  }
  await enqueueJob(context.transaction, deleteFileJob, { fileKey: getSelfieFileKey(verification) });
}
