import { createSearchKey } from './search-key.ts';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface City extends Coordinates {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** The first-level administrative division, or '' where there is none. */
  regionName: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: string;
  population: number;
}

export const CITY_DATA_CREDIT =
  'City data adapted from GeoNames (geonames.org), licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0).';

/** Returns "Portland, Oregon, United States", omitting empty and repeated parts: "Singapore". */
export function formatCityLabel(city: Pick<City, 'name' | 'regionName' | 'countryName'>): string {
  const parts = [city.name, city.regionName, city.countryName].filter((part) => part !== '');
  const keys = parts.map(createSearchKey);
  return parts.filter((part, index) => keys.indexOf(createSearchKey(part)) === index).join(', ');
}
