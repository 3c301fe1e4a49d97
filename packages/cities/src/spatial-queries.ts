import { getCityById, listCities, listCitiesInLatitudeBand } from './city-table.ts';
import type { City } from './city.ts';
import { createLazyGetter } from './lazy-getter.ts';
import {
  buildSpatialIndex,
  findDominantCity,
  findNearestPoint,
  findNeighbors,
  type SpatialIndex,
} from './spatial-index.ts';

const getCityIndex = createLazyGetter(() => buildSpatialIndex(listCities()));
const bandIndexesByLatitude = new Map<number, SpatialIndex<City>>();

/** Covers at least 55 km north and south of `latitude`. Indexing every city would stall a phone. */
function getBandIndex(latitude: number): SpatialIndex<City> {
  const centerLatitude = Math.round(latitude);
  let index = bandIndexesByLatitude.get(centerLatitude);
  if (index === undefined) {
    index = buildSpatialIndex(listCitiesInLatitudeBand(centerLatitude));
    bandIndexesByLatitude.set(centerLatitude, index);
  }
  return index;
}

function assertDegreesInRange(parameterName: string, degrees: number, maxDegrees: number): void {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > maxDegrees) {
    // The value is omitted: with swapped arguments it would be a real device coordinate.
    throw new RangeError(`${parameterName} must be a number from -${maxDegrees} to ${maxDegrees}`);
  }
}

export function findCityByCoordinates(latitude: number, longitude: number): City {
  assertDegreesInRange('latitude', latitude, 90);
  assertDegreesInRange('longitude', longitude, 180);
  const origin = { latitude, longitude };
  return (
    findDominantCity(getBandIndex(latitude), origin) ?? findNearestPoint(getCityIndex(), origin)
  );
}

/** Returns the cities at most `maxDistanceKm` from `cityId`, itself included, nearest first. */
export function findCitiesWithinDistance(
  cityId: number,
  maxDistanceKm: number,
): { cityId: number; distanceKm: number }[] {
  if (Number.isNaN(maxDistanceKm) || maxDistanceKm < 0) {
    throw new RangeError(`maxDistanceKm must be at least 0, received ${maxDistanceKm}`);
  }
  return findNeighbors(getCityIndex(), getCityById(cityId), maxDistanceKm).map(
    ({ point, distanceKm }) => ({ cityId: point.id, distanceKm }),
  );
}
