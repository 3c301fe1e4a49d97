import type { PermissionControl } from './permission.ts';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Coarse and foreground only. The coordinates must never leave the phone. */
export interface Location extends PermissionControl {
  /** Rejects if location services are off or no position arrives in time. */
  getCoordinates: () => Promise<Coordinates>;
}

/** The map fills its parent. */
export interface PinMapProps {
  initialCenter: Coordinates;
  pin?: Coordinates;
  onPinChange: (pin: Coordinates) => void;
}
