import { formatCityLabel } from './index.ts';

test('labels a city with its region and country', () => {
  const city = { name: 'Portland', regionName: 'Oregon', countryName: 'United States' };

  expect(formatCityLabel(city)).toBe('Portland, Oregon, United States');
});

test('omits an empty region', () => {
  const city = { name: 'Oranjestad', regionName: '', countryName: 'Aruba' };

  expect(formatCityLabel(city)).toBe('Oranjestad, Aruba');
});

test('omits a region that repeats the name', () => {
  const city = { name: 'Zürich', regionName: 'Zurich', countryName: 'Switzerland' };

  expect(formatCityLabel(city)).toBe('Zürich, Switzerland');
});
