import { randomUUID } from 'node:crypto';
import { runSystemTransaction } from '../../src/database/transaction.ts';
import { sendNotification } from '../../src/features/notifications/index.ts';
import type { Notification } from '../../src/features/notifications/schemas.ts';
import type { HttpClient } from '../http-client.ts';
import type { TestServer } from '../test-server.ts';

/** Registers a push token for the client's session, and returns it. */
export async function registerDevice(
  client: HttpClient,
  token: string = randomUUID(),
): Promise<string> {
  await client.put('/v1/notifications/push-token', { platform: 'ios', token });
  return token;
}

/** Returns the first page of the member's in-app notifications, newest first. */
export async function listNotifications(client: HttpClient): Promise<Notification[]> {
  return (await client.get('/v1/notifications')).json().items;
}

/** Sends a notification as a job would. Its pushes follow when the due jobs run. */
export function notifyMember(
  server: TestServer,
  member: { id: string },
  overrides: Partial<Parameters<typeof sendNotification>[1]> = {},
): Promise<void> {
  return runSystemTransaction(server.dependencies, (context) =>
    sendNotification(context, {
      userId: member.id,
      type: 'photo_rejected',
      sourceId: randomUUID(),
      ...overrides,
    }),
  );
}

export function listStoredNotifications(server: TestServer, member: { id: string }) {
  return server.database
    .selectFrom('notifications')
    .select(['type', 'reason'])
    .where('userId', '=', member.id)
    .orderBy('createdAt')
    .execute();
}
