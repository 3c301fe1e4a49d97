import { distance } from 'geokdbush';
import type { Coordinates } from './city.ts';

const DISTANCE_STEP_KM = 5;

/** Returns the great-circle distance. Swapping the arguments gives the identical value. */
export function computeDistanceKm(pointA: Coordinates, pointB: Coordinates): number {
  return distance(pointA.longitude, pointA.latitude, pointB.longitude, pointB.latitude);
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
}
