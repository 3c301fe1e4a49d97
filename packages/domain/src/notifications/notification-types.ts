import { z } from 'zod';

export const NOTIFICATION_TYPES = [
  'new_match',
  'new_message',
  'date_proposed',
  'date_confirmed',
  'date_updated',
  'date_cancelled',
  'did_you_meet',
  'photo_rejected',
  'verification_approved',
  'verification_rejected',
  'report_reviewed',
  'account_updated',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** What a push carries besides its text. It selects the screen that a tap opens. */
export const pushDataSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  matchId: z.uuid().optional(),
});
