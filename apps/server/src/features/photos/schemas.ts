import { MAX_PHOTO_COUNT } from '@overlap/domain';
import { z } from 'zod';
import { idSchema } from '../../http/route-types.ts';
import { photoSchema } from './photo-files.ts';

export const ownPhotoSchema = photoSchema
  .extend({ state: z.enum(['pending', 'approved']) })
  .meta({ id: 'OwnPhoto' });
export type OwnPhoto = z.infer<typeof ownPhotoSchema>;

/** Not paginated: a member has at most `MAX_PHOTO_COUNT` photos. */
export const ownPhotoListSchema = z.object({ photos: z.array(ownPhotoSchema) });

export const uploadHeadersSchema = z.looseObject({
  'idempotency-key': z.string().regex(/^[ -~]{1,200}$/, 'expected 1 to 200 ASCII characters'),
});

export const photoOrderSchema = z.object({ photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT) });
