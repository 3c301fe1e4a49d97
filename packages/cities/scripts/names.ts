import { splitSearchWords } from '../src/search-key.ts';
import { COMMON_CITY_NAMES, WORD_VARIANTS } from './abbreviations.ts';
import type { SourceCity } from './sections.ts';
import { CAPITAL_FEATURE_CODE, type Settlement } from './settlements.ts';

// Alternate names include obscure ones. At full weight, "New Orange" would rank New York City
// above New Orleans for "new or".
const ALTERNATE_NAME_FACTOR = 0.02;
const PARTIAL_NAME_FACTOR = 0.01;
const SECTION_NAME_FACTOR = 0.1;
const MIN_MAJOR_CITY_POPULATION = 50_000;

const AIRPORT_CODE = /^[A-Z]{3}$/;
// GeoNames writes its automatic romanizations ("nywywrk") in lower case.
const AUTOMATIC_ROMANIZATION = /^[a-z]/;
// One non-ASCII character would make Hermes store a whole Latin name table as UTF-16.
const MIXED_SCRIPT_KEY = /^[a-z0-9].*[^a-z0-9]/;
const NAME_PART_SEPARATOR = /[/(,]/;

/** Returns the distinct search keys of `names`, with variants such as "St" for "Saint". */
export function listSearchKeys(names: string[]): string[] {
  const keys = names.flatMap((name) => {
    let prefixes = [''];
    for (const word of splitSearchWords(name)) {
      const spellings = [word, ...(WORD_VARIANTS.get(word) ?? [])];
      prefixes = prefixes.flatMap((prefix) => spellings.map((spelling) => prefix + spelling));
    }
    return prefixes;
  });
  return [...new Set(keys)].filter((key) => key !== '');
}

function isMajorCity(city: Settlement): boolean {
  return city.population >= MIN_MAJOR_CITY_POPULATION || city.featureCode === CAPITAL_FEATURE_CODE;
}

function listAlternateNames(city: Settlement): string[] {
  if (!isMajorCity(city)) {
    return [];
  }
  return city.alternateNames.filter(
    (name) => !AIRPORT_CODE.test(name) && !AUTOMATIC_ROMANIZATION.test(name),
  );
}

/** Returns "Biel" and "Bienne" for "Biel/Bienne" and, for a major city, "hague" for "The Hague". */
function listPartialNames(city: Settlement): string[] {
  const words = isMajorCity(city) ? splitSearchWords(city.name) : [];
  const suffixes = words.map((_word, wordIndex) => words.slice(wordIndex).join(' '));
  return [...city.name.split(NAME_PART_SEPARATOR), ...suffixes];
}

/** Returns the ranking weight of each search key that finds `city`. */
export function computeKeyWeights(city: SourceCity): Map<string, number> {
  const nameGroups = [
    {
      names: [city.name, city.asciiName, ...(COMMON_CITY_NAMES[city.id] ?? [])],
      weight: city.population,
    },
    { names: listAlternateNames(city), weight: city.population * ALTERNATE_NAME_FACTOR },
    { names: listPartialNames(city), weight: city.population * PARTIAL_NAME_FACTOR },
    ...city.sections.map((section) => ({
      names: [section.name, section.name.replace(/^(The|City of) /, '')],
      weight: section.population * SECTION_NAME_FACTOR,
    })),
  ];
  const weights = new Map<string, number>();
  for (const { names, weight } of nameGroups) {
    for (const key of listSearchKeys(names)) {
      if (!MIXED_SCRIPT_KEY.test(key)) {
        weights.set(key, Math.max(Math.round(weight), weights.get(key) ?? 1));
      }
    }
  }
  return weights;
}
