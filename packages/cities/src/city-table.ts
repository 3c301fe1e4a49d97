import type { City } from './city.ts';
import { CITY_TABLE } from './data/cities.generated.js';
import { createLazyGetter } from './lazy-getter.ts';
import { readRegion, type Region } from './region-table.ts';
import {
  findContainingRowOffset,
  findNextRowOffset,
  listRowOffsets,
  listRowOffsetsByPrefix,
  parseInteger,
  readRow,
} from './text-table.ts';

const citiesById = new Map<number, City>();

export function readCity(rowOffset: number): City {
  const [id, regionOffset, encodedName = '', latitude, longitude, population] = readRow(
    CITY_TABLE,
    rowOffset,
  );
  const region = readRegion(parseInteger(regionOffset));
  return {
    id: parseInteger(id),
    name: decodeURIComponent(encodedName),
    regionName: region.name,
    countryCode: region.countryCode,
    countryName: region.countryName,
    latitude: Number(latitude),
    longitude: Number(longitude),
    population: parseInteger(population),
  };
}

export function readCityRegion(rowOffset: number): Region {
  const [, regionOffset] = readRow(CITY_TABLE, rowOffset);
  return readRegion(parseInteger(regionOffset));
}

/** Binary search over the characters of CITY_TABLE, whose rows are sorted by id. */
function findRowOffset(id: number): number | undefined {
  let startOffset = 1;
  let endOffset = CITY_TABLE.length;
  while (startOffset < endOffset) {
    const middleOffset = Math.floor((startOffset + endOffset) / 2);
    const rowOffset = findContainingRowOffset(CITY_TABLE, middleOffset);
    const rowId = parseInteger(readRow(CITY_TABLE, rowOffset)[0]);
    if (rowId === id) {
      return rowOffset;
    }
    if (rowId < id) {
      startOffset = findNextRowOffset(CITY_TABLE, rowOffset);
    } else {
      endOffset = rowOffset;
    }
  }
  return undefined;
}

export function findCityById(id: number): City | undefined {
  const cachedCity = citiesById.get(id);
  if (cachedCity !== undefined) {
    return cachedCity;
  }
  const rowOffset = findRowOffset(id);
  if (rowOffset === undefined) {
    return undefined;
  }
  const city = readCity(rowOffset);
  citiesById.set(id, city);
  return city;
}

export function getCityById(id: number): City {
  const city = findCityById(id);
  if (city === undefined) {
    throw new RangeError(`No city has id ${id}`);
  }
  return city;
}

/** Returns the cities within one degree of the integer `centerLatitude`, without parsing the rest. */
export function listCitiesInLatitudeBand(centerLatitude: number): City[] {
  // For 48, these are "47." and "48.". For 0, they are "-0." and "0.".
  const prefixes = [-0.5, 0.5].map((offset) => String(centerLatitude + offset).slice(0, -1));
  // A prefix also matches longitudes.
  const rowOffsets = prefixes.flatMap((prefix) => listRowOffsetsByPrefix(CITY_TABLE, prefix));
  return [...new Set(rowOffsets)]
    .map(readCity)
    .filter(({ latitude }) => Math.abs(latitude - centerLatitude) < 1);
}

/** Returns every city, by population descending. The first call parses the whole table. */
export const listCities = createLazyGetter((): readonly City[] =>
  listRowOffsets(CITY_TABLE)
    .map(readCity)
    .sort((left, right) => right.population - left.population || left.id - right.id),
);
