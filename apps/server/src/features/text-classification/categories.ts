export const MESSAGE_CATEGORIES = [
  'abusive_language',
  'threat',
  'sexual_pressure',
  'outing_or_blackmail',
  'money_request',
  'statistical',
] as const;

export type MessageCategory = (typeof MESSAGE_CATEGORIES)[number];

/** Returns whether the flag is uncertain, and therefore costs no trust until it is confirmed. */
export function isStatisticalOnly(categories: readonly MessageCategory[]): boolean {
  return categories.length > 0 && categories.every((category) => category === 'statistical');
}

export function isUrgent(categories: readonly MessageCategory[]): boolean {
  return categories.includes('threat') || categories.includes('outing_or_blackmail');
}
