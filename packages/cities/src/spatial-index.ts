import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinates } from './city.ts';
import { computeDistanceKm } from './distance.ts';

export interface SpatialIndex<Point extends Coordinates> {
  points: readonly Point[];
  tree: KDBush;
}

interface Neighbor<Point> {
  point: Point;
  distanceKm: number;
}

const DOMINANT_CITY_RADIUS_KM = 30;
// `around` compares haversines, which round differently from kilometres at the boundary, and
// which decrease again once the radius exceeds half of the Earth's circumference.
const RADIUS_TOLERANCE_KM = 0.001;
const MAX_BOUNDED_RADIUS_KM = 20_000;

export function buildSpatialIndex<Point extends Coordinates>(
  points: readonly Point[],
): SpatialIndex<Point> {
  const tree = new KDBush(points.length);
  for (const point of points) {
    tree.add(point.longitude, point.latitude);
  }
  tree.finish();
  return { points, tree };
}

/** Returns the points whose `computeDistanceKm` is at most `maxDistanceKm`, nearest first. */
export function findNeighbors<Point extends Coordinates>(
  index: SpatialIndex<Point>,
  origin: Coordinates,
  maxDistanceKm: number,
): Neighbor<Point>[] {
  const radiusKm =
    maxDistanceKm > MAX_BOUNDED_RADIUS_KM ? Infinity : maxDistanceKm + RADIUS_TOLERANCE_KM;
  return around(index.tree, origin.longitude, origin.latitude, Infinity, radiusKm)
    .map((pointIndex) => getPoint(index, pointIndex))
    .map((point) => ({ point, distanceKm: computeDistanceKm(origin, point) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
}

export function findNearestPoint<Point extends Coordinates>(
  index: SpatialIndex<Point>,
  origin: Coordinates,
): Point {
  const [pointIndex = 0] = around(index.tree, origin.longitude, origin.latitude, 1);
  return getPoint(index, pointIndex);
}

/**
 * Returns the city within 30 km of `origin` that minimizes `distance / sqrt(population)`.
 * The nearest centroid fails in a large city, where it is often that of a suburb.
 */
export function findDominantCity<Point extends Coordinates & { population: number }>(
  index: SpatialIndex<Point>,
  origin: Coordinates,
): Point | undefined {
  let dominantCity: Point | undefined;
  let minWeightedDistance = Infinity;
  for (const { point, distanceKm } of findNeighbors(index, origin, DOMINANT_CITY_RADIUS_KM)) {
    // GeoNames records an unknown population as 0.
    const weightedDistance = distanceKm / Math.sqrt(Math.max(point.population, 1));
    if (weightedDistance < minWeightedDistance) {
      dominantCity = point;
      minWeightedDistance = weightedDistance;
    }
  }
  return dominantCity;
}

function getPoint<Point extends Coordinates>(
  index: SpatialIndex<Point>,
  pointIndex: number,
): Point {
  const point = index.points[pointIndex];
  if (point === undefined) {
    throw new RangeError(
      `pointIndex ${pointIndex} is out of range for ${index.points.length} points`,
    );
  }
  return point;
}
