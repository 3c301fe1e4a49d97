import { INTEREST_CATEGORY_LABELS } from './categories.ts';
import { INTERESTS, type Interest } from './interests.ts';
import { listSpellings, normalizePhrase } from './words.ts';

interface SearchEntry {
  interest: Interest;
  name: string;
  spellings: string[];
  categoryLabel: string;
}

type Matcher = (entry: SearchEntry, query: string) => boolean;

/** From the best kind of match to the worst. */
const MATCHERS: readonly Matcher[] = [
  (entry, query) => entry.spellings.includes(query),
  (entry, query) => entry.name.startsWith(query),
  (entry, query) => hasWordPrefix(entry.name, query),
  (entry, query) => entry.spellings.some((spelling) => hasWordPrefix(spelling, query)),
  (entry, query) => hasWordPrefix(entry.categoryLabel, query),
];

// Built on first use: at import it would delay every launch of the app.
let searchEntries: SearchEntry[] | undefined;

function createSearchEntry(interest: Interest): SearchEntry {
  return {
    interest,
    name: normalizePhrase(interest.name),
    spellings: [interest.name, ...interest.synonyms].flatMap(listSpellings),
    categoryLabel: normalizePhrase(INTEREST_CATEGORY_LABELS[interest.category]),
  };
}

function hasWordPrefix(phrase: string, prefix: string): boolean {
  return phrase.startsWith(prefix) || phrase.includes(` ${prefix}`);
}

/** Searches names, synonyms and categories, best match first. A blank `query` matches all. */
export function searchInterests(query: string): Interest[] {
  searchEntries ??= INTERESTS.map(createSearchEntry);
  const normalizedQuery = normalizePhrase(query)
    .replace(/ ?[,.?]/g, '')
    .trim();
  const matches = new Set<Interest>();
  for (const isMatch of MATCHERS) {
    for (const entry of searchEntries) {
      if (isMatch(entry, normalizedQuery)) {
        matches.add(entry.interest);
      }
    }
  }
  return [...matches];
}
