import { createSearchKey, splitSearchWords } from './search-key.ts';

export type MatchMode = 'exact' | 'prefix';

/** One way to read a query: a city name, followed by qualifiers (a region, a country or both). */
export interface QueryInterpretation {
  nameKey: string;
  nameMode: MatchMode;
  qualifierKeys: string[];
  qualifierMode: MatchMode;
}

const MATCH_MODES: MatchMode[] = ['exact', 'prefix'];
const COMMA_PATTERN = /[,，、،]/;

function interpretAsName(nameKey: string): QueryInterpretation[] {
  return MATCH_MODES.map((nameMode) => ({
    nameKey,
    nameMode,
    qualifierKeys: [],
    qualifierMode: 'exact',
  }));
}

function interpretAsQualifiedName(
  nameKey: string,
  nameMode: MatchMode,
  qualifierKeys: string[],
): QueryInterpretation[] {
  return MATCH_MODES.map((qualifierMode) => ({ nameKey, nameMode, qualifierKeys, qualifierMode }));
}

// The name must be exact here: as a prefix, "san cl" would rank Santiago, CL above San Clemente.
function interpretWordBoundaries(words: string[]): QueryInterpretation[] {
  const interpretations: QueryInterpretation[] = [];
  for (let nameWordCount = 1; nameWordCount < words.length; nameWordCount += 1) {
    const nameKey = words.slice(0, nameWordCount).join('');
    const qualifierKey = words.slice(nameWordCount).join('');
    interpretations.push(...interpretAsQualifiedName(nameKey, 'exact', [qualifierKey]));
  }
  return interpretations;
}

export function interpretQuery(query: string): QueryInterpretation[] {
  const [nameKey, ...qualifierKeys] = query
    .split(COMMA_PATTERN)
    .map(createSearchKey)
    .filter((key) => key !== '');
  if (nameKey === undefined) {
    return [];
  }
  const qualifiedInterpretations =
    qualifierKeys.length === 0
      ? interpretWordBoundaries(splitSearchWords(query))
      : MATCH_MODES.flatMap((mode) => interpretAsQualifiedName(nameKey, mode, qualifierKeys));
  return [...interpretAsName(createSearchKey(query)), ...qualifiedInterpretations];
}

/** Tests whether `qualifierKey` is one of `regionKeys` or a concatenation of them ("illinoisus"). */
export function matchesQualifier(
  qualifierKey: string,
  regionKeys: string[],
  mode: MatchMode,
): boolean {
  return regionKeys.some((regionKey) => {
    if (qualifierKey.length <= regionKey.length) {
      return mode === 'exact' ? regionKey === qualifierKey : regionKey.startsWith(qualifierKey);
    }
    if (!qualifierKey.startsWith(regionKey)) {
      return false;
    }
    const remainingKeys = regionKeys.filter((key) => key !== regionKey);
    return matchesQualifier(qualifierKey.slice(regionKey.length), remainingKeys, mode);
  });
}
