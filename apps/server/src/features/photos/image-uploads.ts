import { errorCodes, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';

const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

export const IMAGE_MEDIA_TYPES = ['image/jpeg', 'image/png'];

/** The body schema of a route in a scope that accepts image uploads. */
export const imageBodySchema = z
  .instanceof(Buffer, { error: 'expected the bytes of an image' })
  .meta({ type: 'string', format: 'binary' });

/**
 * Makes every route of `scope` receive its body as a Buffer, whatever content type is declared.
 * Call it inside `app.register`, which keeps the JSON parser and body limit of other routes.
 */
export function acceptImageUploads(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_IMAGE_BYTES },
    (_request, content, done) => done(null, content),
  );
  scope.setErrorHandler((error) => {
    if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
      throw new ApiError(413, 'image_too_large', `the image exceeds ${MAX_IMAGE_BYTES} bytes`);
    }
    throw error;
  });
}
