import { formatDateSlot } from '../date-plans/index.ts';
import type { NotificationType } from './notification-types.ts';

interface NotificationSubject {
  type: NotificationType;
  /** Without it, the wording is neutral and can appear on a lock screen. */
  partnerName?: string | null;
  /** The ISO instant of a cancelled date. */
  slot?: string | null;
}

const NEUTRAL_TEXTS: Record<NotificationType, string> = {
  new_match: 'You have a new connection.',
  new_message: 'You have a new message.',
  date_proposed: 'A plan is waiting for your answer.',
  date_confirmed: 'One of your plans is confirmed.',
  date_updated: 'One of your plans has changed.',
  date_cancelled: 'One of your plans is off.',
  did_you_meet: 'Did your plan go ahead?',
  photo_rejected: "One of your photos wasn't approved.",
  verification_approved: "You're verified.",
  verification_rejected: "We couldn't verify you. You can try again.",
  report_reviewed: "We've reviewed your report. Thank you.",
  account_updated: "There's an update about your account.",
};

const NAMED_TEXTS: Partial<Record<NotificationType, (partnerName: string) => string>> = {
  new_match: (partnerName) => `You matched with ${partnerName}.`,
  new_message: (partnerName) => `${partnerName} sent you a message.`,
  date_proposed: (partnerName) => `${partnerName} suggested a time for a date.`,
  date_confirmed: (partnerName) => `${partnerName} said yes to your date.`,
  date_updated: (partnerName) => `Your date plan with ${partnerName} has changed.`,
  did_you_meet: (partnerName) => `Did you meet ${partnerName}?`,
};

/** Returns one sentence for a push or a list row. `timeZone` defaults to the device's. */
export function describeNotification(
  { type, partnerName, slot }: NotificationSubject,
  timeZone?: string,
): string {
  if (type === 'date_cancelled' && slot) {
    return `Your plan for ${formatDateSlot(slot, { timeZone })} is off.`;
  }
  const formatNamedText = NAMED_TEXTS[type];
  return partnerName && formatNamedText ? formatNamedText(partnerName) : NEUTRAL_TEXTS[type];
}
