import { appealInputSchema } from '@overlap/domain';
import { z } from 'zod';
import { runRequestTransaction } from '../../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../../http/route-types.ts';
import { activeSanctionsSchema } from './schemas.ts';
import { acknowledgeWarning, getActiveSanctions, submitAppeal } from './service.ts';

export function registerSanctionRoutes(app: App): void {
  app.get(
    '/v1/sanctions/active',
    { config: { access: 'account' }, schema: { response: { 200: activeSanctionsSchema } } },
    (request) => runRequestTransaction(request, getActiveSanctions),
  );

  app.put(
    '/v1/warnings/:warningId/acknowledgement',
    { schema: { params: z.object({ warningId: idSchema }), response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) =>
        acknowledgeWarning(context, request.params.warningId),
      ),
  );

  app.put(
    '/v1/bans/:banId/appeal',
    {
      config: { access: 'account' },
      schema: {
        params: z.object({ banId: idSchema }),
        body: appealInputSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        submitAppeal(context, request.params.banId, request.body.text),
      ),
  );
}
