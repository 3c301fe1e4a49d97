import * as fc from 'fast-check';
import { cityArbitrary, PROPERTY_OPTIONS } from '../test/arbitraries.ts';
import { formatCityLabel, searchCities } from './index.ts';

test.each([
  ['  LONDON ', 'London'],
  ['sao paulo', 'São Paulo'],
  ['Sa\u0303o Paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['giessen', 'Gießen'],
  ['diyarbakir', 'Diyarbakır'],
  ['İSTANBUL', 'Istanbul'],
  ['Muenster', 'Münster'],
  ['ΑΘΗΝΑ', 'Athens'],
  ['Ｔｏｋｙｏ', 'Tokyo'],
])('ignores case and accents in %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

test.each([
  ['winston salem', 'Winston-Salem'],
  ['o’fallon', "O'Fallon"],
  ['xian', 'Xi’an'],
  ['newyork', 'New York City'],
  ['Paris,', 'Paris'],
])('ignores punctuation and spaces in %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

test.each([
  ['Saint Louis', 'St. Louis'],
  ['St Petersburg', 'Saint Petersburg'],
  ['St. Gallen', 'Sankt Gallen'],
  ['port st lu', 'Port Saint Lucie'],
  ['Ft. Worth', 'Fort Worth'],
  ['Mt Vernon', 'Mount Vernon'],
])('equates a word and its abbreviation in %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

test.each([
  ['München', 'Munich'],
  ['Wien', 'Vienna'],
  ['Roma', 'Rome'],
  ['Praha', 'Prague'],
  ['Warszawa', 'Warsaw'],
  ['Lisboa', 'Lisbon'],
  ['Venezia', 'Venice'],
  ['Firenze', 'Florence'],
  ['Napoli', 'Naples'],
  ['København', 'Copenhagen'],
  ['Den Haag', 'The Hague'],
  ['Москва', 'Moscow'],
  ['Київ', 'Kyiv'],
  ['東京', 'Tokyo'],
  ['北京', 'Beijing'],
  ['서울', 'Seoul'],
  ['القاهرة', 'Cairo'],
  ['मुंबई', 'Mumbai'],
  ['กรุงเทพ', 'Bangkok'],
])('finds the local name %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

test.each([
  ['Cologne', 'Köln'],
  ['Geneva', 'Genève'],
  ['Hanover', 'Hannover'],
  ['Seville', 'Sevilla'],
  ['Bombay', 'Mumbai'],
  ['Madras', 'Chennai'],
  ['Kiev', 'Kyiv'],
  ['Saigon', 'Ho Chi Minh City'],
  ['NYC', 'New York City'],
  ['L.A.', 'Los Angeles'],
])('finds the English, former or informal name %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

const QUALIFIED_QUERIES = [
  ['Portland, OR', 'Oregon'],
  ['Portland, ME', 'Maine'],
  ['Paris, Texas', 'Texas'],
  ['Paris, Tex', 'Texas'],
  ['London, UK', 'England'],
  ['London, ON', 'Ontario'],
  ['Newcastle, NSW', 'New South Wales'],
  ['Cambridge, USA', 'Massachusetts'],
  ['Córdoba, España', 'Andalusia'],
  ['Washington, D.C.', 'District of Columbia'],
  ['Sidi Senoussi, Algeria', 'Tlemcen'],
  ['Springfield, Illinois, US', 'Illinois'],
  ['Santa Fe, New Mexico, United States', 'New Mexico'],
];

test.each(QUALIFIED_QUERIES)('applies the qualifier in %j', (query, regionName) => {
  expect(searchCities(query)[0]).toMatchObject({ regionName });
});

test.each(QUALIFIED_QUERIES)('applies the qualifier in %j without commas', (query, regionName) => {
  expect(searchCities(query.replaceAll(',', ''))[0]).toMatchObject({ regionName });
});

test('excludes cities outside the qualifier', () => {
  expect(searchCities('Chicago, France')).toEqual([]);
});

test('ranks a postal abbreviation above the prefix of a region name', () => {
  expect(searchCities('Jackson, MI')[0]).toMatchObject({ regionName: 'Michigan' });
});

test('does not read an unfinished word as a country code', () => {
  expect(searchCities('san cl')[0]).toMatchObject({ name: 'San Clemente' });
});

test('ranks cities of the same name by population', () => {
  const populations = searchCities('Springfield', 5).map((city) => city.population);

  expect(populations).toEqual(populations.toSorted((left, right) => right - left));
});

test('ranks an exact name above the prefix of a somewhat larger city', () => {
  expect(searchCities('Bath')[0]).toMatchObject({ name: 'Bath', countryCode: 'GB' });
});

test('ranks the prefix of a much larger city above an exact name', () => {
  expect(searchCities('Bar')[0]).toMatchObject({ name: 'Barcelona' });
});

test('ranks a name above an obscure alternate name of a larger city', () => {
  expect(searchCities('new or')[0]).toMatchObject({ name: 'New Orleans' });
});

test('finds a major city by its last word', () => {
  expect(searchCities('janeiro')[0]).toMatchObject({ name: 'Rio de Janeiro' });
});

test.each([
  ['Brooklyn', 'New York City'],
  ['Manhattan', 'New York City'],
  ['Bronx', 'New York City'],
  ['Islington', 'London'],
  ['Kreuzberg', 'Berlin'],
])('returns the city that contains the section %j', (query, name) => {
  expect(searchCities(query)[0]).toMatchObject({ name });
});

test('returns 20 distinct cities by default', () => {
  expect(new Set(searchCities('s').map((city) => city.id)).size).toBe(20);
});

test('returns the same leading results for a smaller limit', () => {
  expect(searchCities('san', 5)).toEqual(searchCities('san', 500).slice(0, 5));
});

test.each(['', '  ', ',,', '🙂', '|\n', 'qqqqqq'])('returns nothing for %j', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('returns nothing for a query over 200 characters', () => {
  expect(searchCities('Paris'.padEnd(201))).toEqual([]);
});

test('finds any city by its label', async () => {
  await fc.assert(
    fc.property(cityArbitrary, (city) => {
      expect(searchCities(formatCityLabel(city))).toContainEqual(city);
    }),
    PROPERTY_OPTIONS,
  );
});
