import { COUNTRY_TABLE, REGION_TABLE } from './data/regions.generated.js';
import { parseInteger, readRow } from './text-table.ts';

export interface Region {
  name: string;
  countryCode: string;
  countryName: string;
  /** Search keys of the names and abbreviations of the region and of its country. */
  searchKeys: string[];
}

const regionsByRowOffset = new Map<number, Region>();

function parseRegion(rowOffset: number): Region {
  const [name = '', countryOffset, ...regionKeys] = readRow(REGION_TABLE, rowOffset);
  const [countryCode = '', countryName = '', ...countryKeys] = readRow(
    COUNTRY_TABLE,
    parseInteger(countryOffset),
  );
  return { name, countryCode, countryName, searchKeys: [...regionKeys, ...countryKeys] };
}

export function readRegion(rowOffset: number): Region {
  let region = regionsByRowOffset.get(rowOffset);
  if (region === undefined) {
    region = parseRegion(rowOffset);
    regionsByRowOffset.set(rowOffset, region);
  }
  return region;
}
