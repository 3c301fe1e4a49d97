import * as fc from 'fast-check';
import { cityArbitrary, PROPERTY_OPTIONS } from '../test/arbitraries.ts';
import { computeDistanceKm, getCityById, roundDistanceKm } from './index.ts';

const LONDON_ID = 2643743;
const PARIS_ID = 2988507;

test('computes 344 km from London to Paris', () => {
  expect(computeDistanceKm(getCityById(LONDON_ID), getCityById(PARIS_ID))).toBeCloseTo(344, 0);
});

test('computes the identical distance in both directions', async () => {
  await fc.assert(
    fc.property(cityArbitrary, cityArbitrary, (cityA, cityB) => {
      expect(computeDistanceKm(cityA, cityB)).toBe(computeDistanceKm(cityB, cityA));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, 0],
  [2.4, 0],
  [2.5, 5],
  [343.8, 345],
])('rounds %d km to %d km', (distanceKm, expected) => {
  expect(roundDistanceKm(distanceKm)).toBe(expected);
});
