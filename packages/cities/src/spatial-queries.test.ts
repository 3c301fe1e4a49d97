import * as fc from 'fast-check';
import { cityArbitrary, PROPERTY_OPTIONS } from '../test/arbitraries.ts';
import {
  computeDistanceKm,
  findCitiesWithinDistance,
  findCityByCoordinates,
  listCities,
} from './index.ts';
import { buildSpatialIndex, findDominantCity, findNearestPoint } from './spatial-index.ts';

const PARIS_ID = 2988507;

test.each([
  ['the Eiffel Tower', 'Paris', 48.8584, 2.2945],
  ['Sacré-Cœur', 'Paris', 48.8867, 2.3431],
  ['the Old Port', 'Marseille', 43.2951, 5.374],
  ['Times Square', 'New York City', 40.758, -73.9855],
  ['Prospect Park', 'New York City', 40.6602, -73.969],
  ['Flushing Meadows', 'New York City', 40.7466, -73.8448],
  ['Big Ben', 'London', 51.5007, -0.1246],
  ['Wembley Stadium', 'London', 51.556, -0.2796],
  ['Shibuya Crossing', 'Tokyo', 35.6595, 139.7005],
  ['Sensō-ji', 'Tokyo', 35.7148, 139.7967],
  ['the Brandenburg Gate', 'Berlin', 52.5163, 13.3777],
  ['the Sydney Opera House', 'Sydney', -33.8568, 151.2153],
  ['the Bernabéu', 'Madrid', 40.4531, -3.6883],
  ['the Sagrada Família', 'Barcelona', 41.4036, 2.1744],
  ['the Colosseum', 'Rome', 41.8902, 12.4922],
  ['Piazza San Marco', 'Venice', 45.4342, 12.3385],
  ['Łazienki Park', 'Warsaw', 52.215, 21.0355],
  ['Schönbrunn', 'Vienna', 48.1845, 16.3122],
  ['the Atomium', 'Brussels', 50.8949, 4.3415],
  ['Red Square', 'Moscow', 55.7539, 37.6208],
  ['Taksim Square', 'Istanbul', 41.037, 28.985],
  ['the Burj Khalifa', 'Dubai', 25.1972, 55.2744],
  ['the Gateway of India', 'Mumbai', 18.922, 72.8347],
  ['Mong Kok', 'Hong Kong', 22.3193, 114.1694],
  ['Gangnam Station', 'Seoul', 37.4979, 127.0276],
  ['the Bund', 'Shanghai', 31.24, 121.49],
  ['Chapultepec', 'Mexico City', 19.4204, -99.1819],
  ['Copacabana', 'Rio de Janeiro', -22.9711, -43.1822],
  ['the CN Tower', 'Toronto', 43.6426, -79.3871],
  ['the Hollywood Bowl', 'Los Angeles', 34.1122, -118.3391],
  ['downtown Oakland', 'Oakland', 37.8044, -122.2712],
  ['Harvard Square', 'Cambridge', 42.3736, -71.119],
])('resolves %s to %s', (_landmark, name, latitude, longitude) => {
  expect(findCityByCoordinates(latitude, longitude)).toMatchObject({ name });
});

test.each([
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 0],
  ['the South Pacific', -48.88, -123.39],
  ['longitude 180', 65, 180],
  ['longitude -180', 65, -180],
])('resolves %s to the nearest city', (_location, latitude, longitude) => {
  const origin = { latitude, longitude };
  const distanceKm = computeDistanceKm(origin, findCityByCoordinates(latitude, longitude));

  expect(listCities().filter((city) => computeDistanceKm(origin, city) < distanceKm)).toEqual([]);
});

test('resolves coordinates across the antimeridian', () => {
  expect(findCityByCoordinates(-16.5, -179.99)).toMatchObject({ name: 'Labasa' });
});

test.each([90.1, -90.1, Number.NaN, Infinity])('rejects latitude %d', (latitude) => {
  expect(() => findCityByCoordinates(latitude, 0)).toThrow('latitude must be a number from -90');
});

test.each([180.1, -180.1, Number.NaN])('rejects longitude %d', (longitude) => {
  expect(() => findCityByCoordinates(0, longitude)).toThrow('longitude must be a number from -180');
});

test('includes the city itself at distance 0', () => {
  expect(findCitiesWithinDistance(PARIS_ID, 0)).toEqual([{ cityId: PARIS_ID, distanceKm: 0 }]);
});

test('includes a city at exactly maxDistanceKm', () => {
  for (const neighbor of findCitiesWithinDistance(PARIS_ID, 15)) {
    expect(findCitiesWithinDistance(PARIS_ID, neighbor.distanceKm)).toContainEqual(neighbor);
  }
});

test('includes every city when maxDistanceKm exceeds half of the circumference', () => {
  expect(findCitiesWithinDistance(PARIS_ID, 40_000)).toHaveLength(listCities().length);
});

test.each([-1, Number.NaN])('rejects maxDistanceKm %d', (maxDistanceKm) => {
  expect(() => findCitiesWithinDistance(PARIS_ID, maxDistanceKm)).toThrow(RangeError);
});

test('returns exactly the cities and distances of a brute-force scan', async () => {
  await fc.assert(
    fc.property(cityArbitrary, fc.nat({ max: 500 }), (origin, maxDistanceKm) => {
      const expected = listCities()
        .map((city) => ({ cityId: city.id, distanceKm: computeDistanceKm(origin, city) }))
        .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
        .sort((left, right) => left.cityId - right.cityId);

      const actual = findCitiesWithinDistance(origin.id, maxDistanceKm);

      expect(actual.sort((left, right) => left.cityId - right.cityId)).toEqual(expected);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

test('a lookup in a latitude band equals a lookup among all cities', () => {
  const index = buildSpatialIndex(listCities());
  const origins = listCities()
    .filter(({ latitude }, cityIndex) => cityIndex % 100 === 0 || Math.abs(latitude) < 1)
    .map(({ latitude, longitude }) => ({ latitude: latitude + 0.2, longitude }));

  const cities = origins.map((origin) => findCityByCoordinates(origin.latitude, origin.longitude));

  expect(cities).toEqual(
    origins.map((origin) => findDominantCity(index, origin) ?? findNearestPoint(index, origin)),
  );
});
