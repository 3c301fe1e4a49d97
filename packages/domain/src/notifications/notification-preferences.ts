import { z } from 'zod';
import type { NotificationType } from './notification-types.ts';

export const notificationPreferencesSchema = z.object({
  isMatchPushEnabled: z.boolean(),
  isMessagePushEnabled: z.boolean(),
  isDatePushEnabled: z.boolean(),
  isAccountPushEnabled: z.boolean(),
  /** Whether a push may contain the match's name and the message text. */
  isPreviewEnabled: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  isMatchPushEnabled: true,
  isMessagePushEnabled: true,
  isDatePushEnabled: true,
  isAccountPushEnabled: true,
  isPreviewEnabled: false,
};

export function isPushEnabled(
  preferences: NotificationPreferences,
  type: NotificationType,
): boolean {
  switch (type) {
    case 'new_match':
      return preferences.isMatchPushEnabled;
    case 'new_message':
      return preferences.isMessagePushEnabled;
    case 'date_proposed':
    case 'date_confirmed':
    case 'date_updated':
    case 'did_you_meet':
      return preferences.isDatePushEnabled;
    // A member who misses a cancellation would go to the date alone.
    case 'date_cancelled':
      return true;
    case 'photo_rejected':
    case 'verification_approved':
    case 'verification_rejected':
    case 'report_reviewed':
    case 'account_updated':
      return preferences.isAccountPushEnabled;
  }
}
