import { createSearchKey } from '../src/search-key.ts';
import { buildSpatialIndex, findDominantCity, findNeighbors } from '../src/spatial-index.ts';
import { CAPITAL_FEATURE_CODE, type Settlement } from './settlements.ts';

export interface SourceCity extends Settlement {
  sections: Settlement[];
}

// GeoNames has a feature code for sections, but records many of them (Brooklyn, Islington,
// Mokotów) as ordinary settlements. Those are recognized by their administrative division.
const SECTION_FEATURE_CODE = 'PPLX';
const SEAT_FEATURE_CODES_BY_LEVEL = ['PPLA', 'PPLA2', 'PPLA3', 'PPLA4'];
const MAX_SECTION_DISTANCE_KM = 30;
const MAX_DUPLICATE_DISTANCE_KM = 5;
const MAX_MUNICIPAL_SECTION_DISTANCE_KM = 15;
const MIN_MUNICIPALITY_POPULATION = 100_000;

/** The administrative divisions that make up a city, by the city's GeoNames id. */
const CITY_DIVISIONS: Record<number, string[]> = {
  5128581: ['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085'], // New York City
  4140963: ['US.DC'], // Washington
  4560349: ['US.PA.101'], // Philadelphia
  5391959: ['US.CA.075'], // San Francisco
  2643743: ['GB.ENG.GLA'], // London
  3530597: ['MX.09'], // Mexico City
  3435910: ['AR.07'], // Buenos Aires
  524901: ['RU.48'], // Moscow
  498817: ['RU.66'], // Saint Petersburg
  745044: ['TR.34'], // Istanbul
  2761369: ['AT.09'], // Vienna
  3067696: ['CZ.52'], // Prague
  1609350: ['TH.40'], // Bangkok
  1835848: ['KR.11'], // Seoul
  1642911: ['ID.04'], // Jakarta
  1735161: ['MY.14'], // Kuala Lumpur
  292223: ['AE.03'], // Dubai
  2172517: ['AU.01'], // Canberra
  2800866: ['BE.BRU'], // Brussels
  1668341: ['TW.04.TPE'], // Taipei
  3936456: ['PE.15.1501'], // Lima
  3553478: ['CU.02'], // Havana
  2293538: ['CI.93'], // Abidjan
  1819729: ['HK'], // Hong Kong
  1880252: ['SG'], // Singapore
};

/** The administrative level at which GeoNames records a country's municipalities. */
const MUNICIPALITY_LEVELS: Record<string, number> = {
  AT: 3,
  BE: 4,
  BR: 2,
  CH: 3,
  DE: 4,
  DK: 2,
  ES: 3,
  FI: 3,
  FR: 4,
  IT: 3,
  JP: 2,
  PL: 3,
  RO: 2,
};

function formatDivisionPath(settlement: Settlement, level = 4): string {
  return [settlement.countryCode, ...settlement.divisionCodes.slice(0, level)].join('.');
}

function isInCityDivision(settlement: Settlement, city: Settlement): boolean {
  const divisions = CITY_DIVISIONS[city.id] ?? [];
  return divisions.some((division) => formatDivisionPath(settlement).startsWith(`${division}.`));
}

/** A seat of a municipality, or of a larger division, is never a section of a municipality. */
function isMunicipalSeat({ featureCode }: Settlement, municipalityLevel: number): boolean {
  return SEAT_FEATURE_CODES_BY_LEVEL.slice(0, municipalityLevel).includes(featureCode);
}

function isInMunicipality(settlement: Settlement, city: Settlement): boolean {
  const level = MUNICIPALITY_LEVELS[city.countryCode];
  return (
    level !== undefined &&
    !isMunicipalSeat(settlement, level) &&
    city.population >= MIN_MUNICIPALITY_POPULATION &&
    city.divisionCodes[level - 1] !== '' &&
    formatDivisionPath(settlement, level) === formatDivisionPath(city, level)
  );
}

function hasSameNameAndRegion(settlement: Settlement, city: Settlement): boolean {
  return (
    formatDivisionPath(settlement, 1) === formatDivisionPath(city, 1) &&
    createSearchKey(settlement.name) === createSearchKey(city.name)
  );
}

function isPartOfCity(settlement: Settlement, city: Settlement, distanceKm: number): boolean {
  if (settlement.featureCode === CAPITAL_FEATURE_CODE) {
    return false;
  }
  return (
    isInCityDivision(settlement, city) ||
    (distanceKm <= MAX_MUNICIPAL_SECTION_DISTANCE_KM && isInMunicipality(settlement, city)) ||
    (distanceKm <= MAX_DUPLICATE_DISTANCE_KM && hasSameNameAndRegion(settlement, city))
  );
}

function mergeUnmarkedSections(settlements: Settlement[]): SourceCity[] {
  const index = buildSpatialIndex(settlements);
  const citiesById = new Map<number, SourceCity>();
  for (const settlement of settlements) {
    const parent = findNeighbors(index, settlement, MAX_SECTION_DISTANCE_KM).find(
      ({ point, distanceKm }) =>
        citiesById.has(point.id) && isPartOfCity(settlement, point, distanceKm),
    );
    if (parent === undefined) {
      citiesById.set(settlement.id, { ...settlement, sections: [] });
    } else {
      citiesById.get(parent.point.id)?.sections.push(settlement);
    }
  }
  return [...citiesById.values()];
}

/**
 * Merges sections and duplicate records into their cities. `settlements` must be sorted by
 * population descending, so that a city precedes its sections.
 */
export function mergeSections(settlements: Settlement[]): SourceCity[] {
  const { marked = [], unmarked = [] } = Object.groupBy(settlements, ({ featureCode }) =>
    featureCode === SECTION_FEATURE_CODE ? 'marked' : 'unmarked',
  );
  const cities = mergeUnmarkedSections(unmarked);
  const index = buildSpatialIndex(cities);
  const isolatedTowns: SourceCity[] = [];
  for (const section of marked) {
    const city = findDominantCity(index, section);
    if (city === undefined) {
      // GeoNames marks some isolated towns, such as Wagga Wagga, as sections.
      isolatedTowns.push({ ...section, sections: [] });
    } else if (city.countryCode === section.countryCode) {
      city.sections.push(section);
    }
  }
  return [...cities, ...isolatedTowns];
}
