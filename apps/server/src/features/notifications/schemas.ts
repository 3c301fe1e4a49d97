import { DEVICE_PLATFORMS, NOTIFICATION_TYPES } from '@overlap/domain';
import { z } from 'zod';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(NOTIFICATION_TYPES),
    matchId: z.uuid().nullable(),
    partnerName: z.string().nullable(),
    /** The time of a cancelled date. */
    slot: z.date().nullable(),
    reason: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const pushTokenSchema = z.object({
  platform: z.enum(DEVICE_PLATFORMS),
  // An APNs token becomes part of a URL path, so it must not contain a slash or a dot.
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'token is malformed'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
