import { SECOND_MS, SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import { z } from 'zod';
import { NotFoundError } from './api-error.ts';
import type { RequestContext } from './request-context.ts';
import type { App } from './route-types.ts';
import { createSignedUrl, signedUrlQuerySchema } from './signed-url.ts';

/** Creates a signed URL of the JPEG file stored under `fileKey`. */
export function createFileUrl(context: RequestContext, fileKey: string): string {
  return createSignedUrl(context, `/v1/files/${fileKey}`);
}

export function registerFileRoutes(app: App): void {
  app.get(
    '/v1/files/*',
    {
      config: { access: 'signed_url' },
      helmet: { crossOriginResourcePolicy: { policy: 'cross-origin' } },
      schema: { params: z.object({ '*': z.string() }), querystring: signedUrlQuerySchema },
    },
    async (request, reply) => {
      const fileKey = request.params['*'];
      const content = await app.dependencies.providers.fileStorage.readFile(fileKey);
      if (!content) {
        throw new NotFoundError('fileKey', fileKey);
      }
      return reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${SIGNED_URL_LIFETIME_MS / SECOND_MS}`)
        .send(content);
    },
  );
}
