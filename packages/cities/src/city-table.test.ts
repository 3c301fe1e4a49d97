import { findCityById, getCityById, listCities } from './index.ts';

const MAX_POSTGRESQL_INTEGER = 2 ** 31 - 1;

test('returns a city by its GeoNames id', () => {
  expect(getCityById(3448439)).toEqual({
    id: 3448439,
    name: 'São Paulo',
    regionName: 'São Paulo',
    countryCode: 'BR',
    countryName: 'Brazil',
    latitude: -23.547,
    longitude: -46.636,
    population: 12400232,
  });
});

test('finds every listed city by id', () => {
  expect(listCities().filter((city) => findCityById(city.id)?.name !== city.name)).toEqual([]);
});

test.each([0, -1, 3448439.5, MAX_POSTGRESQL_INTEGER, Number.NaN])(
  'finds no city for id %d',
  (id) => {
    expect(findCityById(id)).toBeUndefined();
  },
);

test('names the unknown id in the error', () => {
  expect(() => getCityById(1)).toThrow('No city has id 1');
});

test('lists cities by population descending', () => {
  const populations = listCities().map((city) => city.population);

  expect(populations).toEqual(populations.toSorted((left, right) => right - left));
});

test('has only ids that fit a PostgreSQL integer', () => {
  expect(listCities().every(({ id }) => id > 0 && id <= MAX_POSTGRESQL_INTEGER)).toBe(true);
});

test.each([
  ['a capital under 5,000 people', 'Vatican City'],
  ['an isolated town that GeoNames marks as a section', 'Wagga Wagga'],
])('lists %s', (_description, name) => {
  expect(listCities().map((city) => city.name)).toContain(name);
});

test('has no name with a comma, which search reads as a qualifier', () => {
  expect(listCities().filter((city) => city.name.includes(','))).toEqual([]);
});
