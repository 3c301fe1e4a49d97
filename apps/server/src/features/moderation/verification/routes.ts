import { z } from 'zod';
import type { RateLimit } from '../../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../../http/route-types.ts';
import {
  acceptImageUploads,
  IMAGE_MEDIA_TYPES,
  imageBodySchema,
  normalizeImage,
} from '../../photos/index.ts';
import { poseChallengeSchema, verificationStatusSchema } from './schemas.ts';
import { getVerificationStatus, issuePoseChallenge, submitSelfie } from './service.ts';

const SELFIE_RATE_LIMIT: RateLimit = { name: 'selfie', maxRequestCount: 30, windowSeconds: 3600 };

export function registerVerificationRoutes(app: App): void {
  app.get(
    '/v1/verifications/current',
    { schema: { response: { 200: verificationStatusSchema } } },
    (request) => runRequestTransaction(request, getVerificationStatus),
  );

  app.post('/v1/verifications', { schema: { response: { 200: poseChallengeSchema } } }, (request) =>
    runRequestTransaction(request, issuePoseChallenge),
  );

  app.register(async (scope: App) => {
    acceptImageUploads(scope);
    scope.put(
      '/v1/verifications/:verificationId/selfie',
      {
        config: { rateLimit: SELFIE_RATE_LIMIT },
        schema: {
          consumes: IMAGE_MEDIA_TYPES,
          params: z.object({ verificationId: idSchema }),
          body: imageBodySchema,
          response: NO_CONTENT_RESPONSE,
        },
      },
      async (request) => {
        const normalizedImage = await normalizeImage(request.body);
        await runRequestTransaction(request, (context) =>
          submitSelfie(context, request.params.verificationId, normalizedImage),
        );
      },
    );
  });
}
