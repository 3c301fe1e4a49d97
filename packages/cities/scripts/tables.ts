import {
  FIELD_SEPARATOR,
  INTEGER_RADIX,
  listRowOffsets,
  ROW_SEPARATOR,
} from '../src/text-table.ts';
import { computeKeyWeights } from './names.ts';
import { describeCountry, describeRegion, findRegionCode } from './regions.ts';
import type { SourceCity } from './sections.ts';

type Field = string | number | undefined;

interface IndexedTable<Key> {
  text: string;
  rowOffsets: Map<Key, number | undefined>;
}

interface Tables {
  countryTable: string;
  regionTable: string;
  cityTable: string;
  nameTablesByInitial: Map<string, string>;
}

// Three decimals locate a centroid to about 100 m.
const COORDINATE_DIGIT_COUNT = 3;
// The separators, and the characters that are special in a template literal.
const RESERVED_CHARACTER = /[\n|`$\\]/;

function formatField(field: Field): string {
  if (field === undefined || RESERVED_CHARACTER.test(String(field))) {
    throw new Error(`field ${field} is undefined or contains a reserved character`);
  }
  return typeof field === 'number' ? field.toString(INTEGER_RADIX) : field;
}

function formatTable(rows: Field[][]): string {
  const lines = rows.map((fields) => fields.map(formatField).join(FIELD_SEPARATOR));
  return ROW_SEPARATOR + lines.join(ROW_SEPARATOR) + ROW_SEPARATOR;
}

function buildIndexedTable<Key>(keys: Key[], buildRow: (key: Key) => Field[]): IndexedTable<Key> {
  const distinctKeys = [...new Set(keys)];
  const text = formatTable(distinctKeys.map(buildRow));
  const offsets = listRowOffsets(text);
  return { text, rowOffsets: new Map(distinctKeys.map((key, index) => [key, offsets[index]])) };
}

/** Percent-encodes `name`: Hermes stores an ASCII string in half the bytes of any other. */
function encodeCityName(name: string): string {
  return encodeURI(name).replaceAll('%20', ' ');
}

function buildNameTables(cityTable: IndexedTable<SourceCity>): Map<string, string> {
  const entries = [...cityTable.rowOffsets]
    .flatMap(([city, cityOffset]) =>
      [...computeKeyWeights(city)].map(([key, weight]) => ({ key, cityOffset, weight })),
    )
    .sort((left, right) => right.weight - left.weight);
  const tables = new Map<string, string>();
  for (const [initial, group] of Map.groupBy(entries, ({ key }) => key.charAt(0))) {
    tables.set(
      initial,
      formatTable(group.map(({ key, cityOffset, weight }) => [key, cityOffset, weight])),
    );
  }
  return tables;
}

/** Builds the text tables. A row refers to a row of another table by its character offset. */
export function buildTables(cities: SourceCity[]): Tables {
  const countryTable = buildIndexedTable(cities.map((city) => city.countryCode).sort(), (code) => {
    const { name, searchKeys } = describeCountry(code);
    return [code, name, ...searchKeys];
  });
  const regionTable = buildIndexedTable(cities.map(findRegionCode).sort(), (code) => {
    const { name, countryCode, searchKeys } = describeRegion(code);
    return [name, countryTable.rowOffsets.get(countryCode), ...searchKeys];
  });
  const citiesInIdOrder = cities.toSorted((left, right) => left.id - right.id);
  const cityTable = buildIndexedTable(citiesInIdOrder, (city) => [
    city.id,
    regionTable.rowOffsets.get(findRegionCode(city)),
    encodeCityName(city.name),
    city.latitude.toFixed(COORDINATE_DIGIT_COUNT),
    city.longitude.toFixed(COORDINATE_DIGIT_COUNT),
    city.population,
  ]);
  return {
    countryTable: countryTable.text,
    regionTable: regionTable.text,
    cityTable: cityTable.text,
    nameTablesByInitial: buildNameTables(cityTable),
  };
}
