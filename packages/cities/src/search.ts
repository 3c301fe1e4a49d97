import { readCity, readCityRegion } from './city-table.ts';
import type { City } from './city.ts';
import { NAME_TABLES_BY_INITIAL } from './data/names.generated.js';
import {
  interpretQuery,
  matchesQualifier,
  type MatchMode,
  type QueryInterpretation,
} from './search-query.ts';
import { FIELD_SEPARATOR, parseInteger, readRow, ROW_SEPARATOR } from './text-table.ts';

const MAX_QUERY_LENGTH = 200;
const NAME_FACTORS: Record<MatchMode, number> = { exact: 10, prefix: 1 };
// "Jackson, MI" means Michigan, although the Jackson in Mississippi is larger.
const QUALIFIER_FACTORS: Record<MatchMode, number> = { exact: 1, prefix: 0.01 };

function satisfiesQualifiers(cityOffset: number, interpretation: QueryInterpretation): boolean {
  return interpretation.qualifierKeys.every((qualifierKey) =>
    matchesQualifier(
      qualifierKey,
      readCityRegion(cityOffset).searchKeys,
      interpretation.qualifierMode,
    ),
  );
}

/** Returns the scores of the best `limit` cities for `interpretation`, by city row offset. */
function scoreCities(interpretation: QueryInterpretation, limit: number): Map<number, number> {
  const { nameKey, nameMode, qualifierMode } = interpretation;
  const table = NAME_TABLES_BY_INITIAL[nameKey.charAt(0)] ?? '';
  const pattern = ROW_SEPARATOR + nameKey + (nameMode === 'exact' ? FIELD_SEPARATOR : '');
  const factor = NAME_FACTORS[nameMode] * QUALIFIER_FACTORS[qualifierMode];

  // Rows are sorted by weight descending, so the first matches are the best.
  const scores = new Map<number, number>();
  let matchOffset = table.indexOf(pattern);
  while (matchOffset !== -1 && scores.size < limit) {
    const [, cityOffsetField, weight] = readRow(table, matchOffset + 1);
    const cityOffset = parseInteger(cityOffsetField);
    if (!scores.has(cityOffset) && satisfiesQualifiers(cityOffset, interpretation)) {
      scores.set(cityOffset, parseInteger(weight) * factor);
    }
    matchOffset = table.indexOf(pattern, matchOffset + 1);
  }
  return scores;
}

/**
 * Returns at most `limit` cities, best first. `query` is a name or its prefix, optionally followed
 * by a region and a country. A blank query, or one over 200 characters, matches nothing.
 */
export function searchCities(query: string, limit = 20): City[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const bestScores = new Map<number, number>();
  for (const interpretation of interpretQuery(query)) {
    for (const [cityOffset, score] of scoreCities(interpretation, limit)) {
      bestScores.set(cityOffset, Math.max(score, bestScores.get(cityOffset) ?? 0));
    }
  }
  return [...bestScores]
    .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
    .slice(0, limit)
    .map(([cityOffset]) => readCity(cityOffset));
}
