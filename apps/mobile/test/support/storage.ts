import type { Phone } from '../harness/phone.tsx';

/** Returns every value of the phone's encrypted store as one string. */
export function readStorage(phone: Phone) {
  return [...phone.services.storage.values.values()].join('\n');
}
