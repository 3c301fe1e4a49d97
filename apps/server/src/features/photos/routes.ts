import { z } from 'zod';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { acceptImageUploads, IMAGE_MEDIA_TYPES, imageBodySchema } from './image-uploads.ts';
import { normalizeImage } from './normalize-image.ts';
import {
  ownPhotoListSchema,
  ownPhotoSchema,
  photoOrderSchema,
  uploadHeadersSchema,
} from './schemas.ts';
import { addPhoto, deleteOwnPhoto, listOwnPhotos, reorderPhotos } from './service.ts';

const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'photo_upload',
  maxRequestCount: 100,
  windowSeconds: 3600,
};

export function registerPhotoRoutes(app: App): void {
  app.register(async (scope: App) => {
    acceptImageUploads(scope);
    scope.post(
      '/v1/photos',
      {
        config: { rateLimit: UPLOAD_RATE_LIMIT },
        schema: {
          consumes: IMAGE_MEDIA_TYPES,
          headers: uploadHeadersSchema,
          body: imageBodySchema,
          response: { 200: ownPhotoSchema },
        },
      },
      async (request) => {
        // Inside the transaction, decoding would hold a database connection.
        const normalizedImage = await normalizeImage(request.body);
        return runRequestTransaction(request, (context) =>
          addPhoto(context, request.headers['idempotency-key'], normalizedImage),
        );
      },
    );
  });

  app.get('/v1/photos', { schema: { response: { 200: ownPhotoListSchema } } }, async (request) => ({
    photos: await runRequestTransaction(request, listOwnPhotos),
  }));

  app.put(
    '/v1/photos/order',
    { schema: { body: photoOrderSchema, response: NO_CONTENT_RESPONSE } },
    async (request) => {
      await runRequestTransaction(request, (context) =>
        reorderPhotos(context, request.body.photoIds),
      );
    },
  );

  app.delete(
    '/v1/photos/:photoId',
    { schema: { params: z.object({ photoId: idSchema }), response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => deleteOwnPhoto(context, request.params.photoId)),
  );
}
