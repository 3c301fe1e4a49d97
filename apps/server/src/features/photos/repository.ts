import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { acquireAdvisoryLock } from '../../database/locks.ts';
import type { Photos, PhotoState } from '../../database/schema.generated.ts';

export interface PhotoRow {
  id: string;
  idempotencyKey: string;
  position: number;
  state: PhotoState;
}

export function listPhotos(transaction: Transaction, userId: string): Promise<PhotoRow[]> {
  return transaction
    .selectFrom('photos')
    .select(['id', 'idempotencyKey', 'position', 'state'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
}

export async function listPhotosForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<PhotoRow[]> {
  // Row locks would not cover the rows that concurrent uploads are about to insert.
  await acquireAdvisoryLock(transaction, `photos:${userId}`);
  return listPhotos(transaction, userId);
}

export function insertPhoto(
  transaction: Transaction,
  photo: Insertable<Photos>,
): Promise<PhotoRow> {
  return transaction.insertInto('photos').values(photo).returningAll().executeTakeFirstOrThrow();
}

/** Sets each photo's position to its index in `photoIds`. */
export async function updatePhotoPositions(
  transaction: Transaction,
  photoIds: string[],
): Promise<void> {
  await sql`
    update photos set position = array_position(${photoIds}::uuid[], id) - 1
    where id = any (${photoIds})
  `.execute(transaction);
}

/** Returns the owner's user id, or undefined if the photo does not exist. */
export async function updatePhotoState(
  transaction: Transaction,
  photoId: string,
  state: PhotoState,
): Promise<string | undefined> {
  const row = await transaction
    .updateTable('photos')
    .set({ state })
    .where('id', '=', photoId)
    .returning('userId')
    .executeTakeFirst();
  return row?.userId;
}

/** Returns the owner's user id, or undefined if the photo does not exist. */
export async function deletePhotoRow(
  transaction: Transaction,
  photoId: string,
): Promise<string | undefined> {
  const row = await transaction
    .deleteFrom('photos')
    .where('id', '=', photoId)
    .returning('userId')
    .executeTakeFirst();
  return row?.userId;
}
