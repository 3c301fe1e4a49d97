import { CHAPTER_SCHEMAS, PROFILE_CHAPTERS } from '@overlap/domain';
import { z } from 'zod';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { registerCurrentUserRoutes } from './current-user-routes.ts';
import { getOwnProfile } from './repository.ts';
import { ownProfileSchema, visibilityChangeSchema } from './schemas.ts';
import { changeVisibility, saveChapter } from './service.ts';
import { timeZoneNameSchema, updateTimeZone } from './time-zone.ts';

const CHAPTER_SAVE_RATE_LIMIT: RateLimit = {
  name: 'chapter_save',
  maxRequestCount: 200,
  windowSeconds: 3600,
};

export function registerProfileRoutes(app: App): void {
  registerCurrentUserRoutes(app);

  app.get('/v1/me/profile', { schema: { response: { 200: ownProfileSchema } } }, (request) =>
    runRequestTransaction(request, ({ transaction, userId }) => getOwnProfile(transaction, userId)),
  );

  for (const chapter of PROFILE_CHAPTERS) {
    app.put(
      `/v1/me/profile/${chapter}`,
      {
        config: { rateLimit: CHAPTER_SAVE_RATE_LIMIT },
        schema: { body: CHAPTER_SCHEMAS[chapter], response: { 200: ownProfileSchema } },
      },
      (request) =>
        runRequestTransaction(request, (context) => saveChapter(context, chapter, request.body)),
    );
  }

  app.patch(
    '/v1/me/visibility',
    { schema: { body: visibilityChangeSchema, response: { 200: ownProfileSchema } } },
    (request) =>
      runRequestTransaction(request, (context) => changeVisibility(context, request.body)),
  );

  app.put(
    '/v1/me/time-zone',
    { schema: { body: z.object({ timeZone: timeZoneNameSchema }), response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => updateTimeZone(context, request.body.timeZone)),
  );
}
