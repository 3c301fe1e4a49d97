import { z } from 'zod';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { getRequestSession, runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { createSignedUrl, signedUrlQuerySchema } from '../../http/signed-url.ts';
import { requestDeletion } from './deletion-service.ts';
import { createExportStream, getExportOwner } from './export-service.ts';

export const EXPORT_LINK_RATE_LIMIT: RateLimit = {
  name: 'export_link',
  maxRequestCount: 5,
  windowSeconds: 3600,
};
// A browser can request one link several times: for a preview, and from its download manager.
export const EXPORT_DOWNLOAD_RATE_LIMIT: RateLimit = {
  name: 'export_download',
  maxRequestCount: 15,
  windowSeconds: 3600,
};

export function registerAccountRoutes(app: App): void {
  const { dependencies } = app;

  app.delete(
    '/v1/me',
    { config: { access: 'account' }, schema: { response: NO_CONTENT_RESPONSE } },
    (request) =>
      runSystemTransaction(dependencies, (context) =>
        requestDeletion(context, getRequestSession(request).userId),
      ),
  );

  app.post(
    '/v1/me/export-link',
    {
      config: { access: 'account', rateLimit: EXPORT_LINK_RATE_LIMIT },
      schema: { response: { 200: z.object({ url: z.string() }) } },
    },
    (request) =>
      // The link names the session instead of the member, so that sign-out revokes it.
      runRequestTransaction(request, async (context) => ({
        url: createSignedUrl(context, `/v1/exports/${context.sessionId}`),
      })),
  );

  app.get(
    '/v1/exports/:sessionId',
    {
      config: { access: 'signed_url' },
      // Fastify answers HEAD by reading the whole stream.
      exposeHeadRoute: false,
      schema: { params: z.object({ sessionId: idSchema }), querystring: signedUrlQuerySchema },
    },
    async ({ params }, reply) => {
      const owner = await getExportOwner(dependencies, params.sessionId);
      await dependencies.rateLimiter.countRequest(EXPORT_DOWNLOAD_RATE_LIMIT, owner.userId);
      // The file name omits the app's name, since others may see the phone's downloads.
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="my-data.json"')
        .send(createExportStream(dependencies, owner));
    },
  );
}
