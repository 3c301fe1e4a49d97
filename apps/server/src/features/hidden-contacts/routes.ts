import { hiddenContactInputSchema } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { deleteHiddenContact, listHiddenContacts } from './repository.ts';
import { hiddenContactSchema } from './schemas.ts';
import { addHiddenContact } from './service.ts';

const HIDDEN_CONTACT_RATE_LIMIT: RateLimit = {
  name: 'hidden_contact',
  maxRequestCount: 120,
  windowSeconds: 60,
};

export function registerHiddenContactRoutes(app: App): void {
  app.get(
    '/v1/hidden-contacts',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(hiddenContactSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, ({ transaction, userId }) =>
        listHiddenContacts(transaction, userId, request.query),
      ),
  );

  app.post(
    '/v1/hidden-contacts',
    {
      config: { rateLimit: HIDDEN_CONTACT_RATE_LIMIT },
      schema: { body: hiddenContactInputSchema, response: { 200: hiddenContactSchema } },
    },
    (request) =>
      runRequestTransaction(request, (context) => addHiddenContact(context, request.body)),
  );

  app.delete(
    '/v1/hidden-contacts/:contactId',
    {
      config: { rateLimit: HIDDEN_CONTACT_RATE_LIMIT },
      schema: { params: z.object({ contactId: idSchema }), response: NO_CONTENT_RESPONSE },
    },
    (request) =>
      runRequestTransaction(request, ({ transaction, userId }) =>
        deleteHiddenContact(transaction, userId, request.params.contactId),
      ),
  );
}
