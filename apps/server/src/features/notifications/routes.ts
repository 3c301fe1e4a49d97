import { notificationPreferencesSchema } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './notification-repository.ts';
import { getPreferences, updatePreferences } from './preference-repository.ts';
import { registerPushToken } from './push-repository.ts';
import { notificationSchema, pushTokenSchema } from './schemas.ts';

export function registerNotificationRoutes(app: App): void {
  app.get(
    '/v1/notifications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) => listNotifications(context, request.query)),
  );

  app.get(
    '/v1/notifications/unread-count',
    { schema: { response: { 200: z.object({ unreadCount: z.int() }) } } },
    (request) => runRequestTransaction(request, countUnreadNotifications),
  );

  app.put(
    '/v1/notifications/read-marker',
    { schema: { body: z.object({ newestId: idSchema }), response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, async (context) => {
        await markNotificationsRead(context, request.body.newestId);
        context.queueSignal(context.userId, { type: 'notifications_changed' });
      }),
  );

  app.get(
    '/v1/notifications/preferences',
    { schema: { response: { 200: notificationPreferencesSchema } } },
    (request) =>
      runRequestTransaction(request, ({ transaction, userId }) =>
        getPreferences(transaction, userId),
      ),
  );

  app.patch(
    '/v1/notifications/preferences',
    {
      schema: {
        body: notificationPreferencesSchema.partial(),
        response: { 200: notificationPreferencesSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, ({ transaction, userId }) =>
        updatePreferences(transaction, userId, request.body),
      ),
  );

  app.put(
    '/v1/notifications/push-token',
    { schema: { body: pushTokenSchema, response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => registerPushToken(context, request.body)),
  );
}
