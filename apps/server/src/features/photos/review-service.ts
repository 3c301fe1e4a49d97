import type { TransactionContext } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { sendNotification } from '../notifications/index.ts';
import { updatePhotoState } from './repository.ts';
import { deletePhoto } from './service.ts';

/** Requires the moderator or system role. */
export async function approvePhoto(context: TransactionContext, photoId: string): Promise<void> {
  const ownerId = await updatePhotoState(context.transaction, photoId, 'approved');
  if (!ownerId) {
    throw new NotFoundError('photoId', photoId);
  }
  context.queueSignal(ownerId, { type: 'account_changed' });
}

/** Requires the moderator or system role. */
export async function rejectPhoto(
  context: TransactionContext,
  photoId: string,
  reason: string,
): Promise<void> {
  const ownerId = await deletePhoto(context, photoId);
  if (!ownerId) {
    throw new NotFoundError('photoId', photoId);
  }
  await sendNotification(context, {
    userId: ownerId,
    type: 'photo_rejected',
    sourceId: photoId,
    reason,
  });
}
