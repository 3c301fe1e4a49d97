import { z } from 'zod';
import { createFileUrl } from '../../http/file-routes.ts';
import type { RequestContext } from '../../http/request-context.ts';

export const photoSchema = z.object({ id: z.uuid(), url: z.string() }).meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

/** Every file of a member is under this key, which the purge deletes. */
export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}

export function getPhotoFileKey(userId: string, photoId: string): string {
  return `${getUserDirectoryKey(userId)}/photos/${photoId}.jpg`;
}

export function buildPhoto(context: RequestContext, ownerId: string, photoId: string): Photo {
  return { id: photoId, url: createFileUrl(context, getPhotoFileKey(ownerId, photoId)) };
}
