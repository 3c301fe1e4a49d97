import type { DatePlanPin } from '@overlap/domain';

/** Opens on any phone, in the Google Maps app or in a browser. */
export function buildGoogleMapsUrl({ latitude, longitude }: DatePlanPin): string {
  return `https://www.google.com/maps/search/?api=1&query=${latitude}%2C${longitude}`;
}

export function buildAppleMapsUrl({ latitude, longitude }: DatePlanPin, label: string): string {
  return `https://maps.apple.com/?ll=${latitude},${longitude}&q=${encodeURIComponent(label)}`;
}
