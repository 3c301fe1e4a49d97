import { MAX_PHOTO_COUNT } from '@overlap/domain';
import type { TransactionContext } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { deleteFileJob } from './jobs.ts';
import { buildPhoto, getPhotoFileKey } from './photo-files.ts';
import {
  deletePhotoRow,
  insertPhoto,
  listPhotos,
  listPhotosForUpdate,
  updatePhotoPositions,
  type PhotoRow,
} from './repository.ts';
import type { OwnPhoto } from './schemas.ts';

function buildOwnPhoto(context: RequestContext, { id, state }: PhotoRow): OwnPhoto {
  return { ...buildPhoto(context, context.userId, id), state };
}

export async function listOwnPhotos(context: RequestContext): Promise<OwnPhoto[]> {
  const photos = await listPhotos(context.transaction, context.userId);
  return photos.map((photo) => buildOwnPhoto(context, photo));
}

/** Appends a pending photo. A repeated `idempotencyKey` returns the existing one. */
export async function addPhoto(
  context: RequestContext,
  idempotencyKey: string,
  normalizedImage: Uint8Array,
): Promise<OwnPhoto> {
  const { transaction, userId, providers } = context;
  const photos = await listPhotosForUpdate(transaction, userId);
  const existingPhoto = photos.find((photo) => photo.idempotencyKey === idempotencyKey);
  if (existingPhoto) {
    return buildOwnPhoto(context, existingPhoto);
  }
  if (photos.length >= MAX_PHOTO_COUNT) {
    throw new ApiError(409, 'photo_limit_reached', `photoCount is at its limit ${MAX_PHOTO_COUNT}`);
  }

  const photo = await insertPhoto(transaction, {
    userId,
    idempotencyKey,
    position: (photos.at(-1)?.position ?? -1) + 1,
    createdAt: context.currentTime,
  });
  await providers.fileStorage.writeFile(getPhotoFileKey(userId, photo.id), normalizedImage);
  return buildOwnPhoto(context, photo);
}

/**
 * Moves `photoIds` to the front, in that order, and returns the ids of all the member's photos.
 * Unknown ids are ignored: a moderator or another device may have just changed the list.
 */
export async function reorderPhotos(
  { transaction, userId }: RequestContext,
  photoIds: string[],
): Promise<string[]> {
  const photos = await listPhotosForUpdate(transaction, userId);
  const ownIds = photos.map((photo) => photo.id);
  const orderedIds = [...new Set([...photoIds, ...ownIds])].filter((id) => ownIds.includes(id));
  await updatePhotoPositions(transaction, orderedIds);
  return orderedIds;
}

/** Deletes the row and the file. Returns the owner's user id, or undefined without such a photo. */
export async function deletePhoto(
  context: TransactionContext,
  photoId: string,
): Promise<string | undefined> {
  const ownerId = await deletePhotoRow(context.transaction, photoId);
  if (ownerId) {
    const fileKey = getPhotoFileKey(ownerId, photoId);
    await enqueueJob(context.transaction, deleteFileJob, { fileKey });
    context.queueSignal(ownerId, { type: 'account_changed' });
  }
  return ownerId;
}

/** Succeeds if the member has no such photo, so that a retry does too. */
export async function deleteOwnPhoto(context: RequestContext, photoId: string): Promise<void> {
  const photos = await listPhotosForUpdate(context.transaction, context.userId);
  if (photos.some((photo) => photo.id === photoId)) {
    await deletePhoto(context, photoId);
  }
}
