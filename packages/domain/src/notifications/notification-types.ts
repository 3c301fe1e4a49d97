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
