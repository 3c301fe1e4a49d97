interface Point {
  x: number;
  y: number;
}

const AXIS_COUNT = 5;

/** The point at `distance` from the origin along an axis. Axis 0 points up; the rest are clockwise. */
export function getAxisPoint(axisIndex: number, distance: number): Point {
  const angle = (2 * Math.PI * axisIndex) / AXIS_COUNT;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Formats one distance for each axis as the `points` of an SVG polygon. */
export function formatPolygonPoints(distances: readonly number[]): string {
  return distances
    .map((distance, axisIndex) => getAxisPoint(axisIndex, distance))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

export function formatRingPoints(radius: number): string {
  return formatPolygonPoints(Array.from({ length: AXIS_COUNT }, () => radius));
}
