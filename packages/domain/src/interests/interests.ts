import { INTEREST_CATEGORIES, type InterestCategory } from './categories.ts';
import { INTEREST_TERMS } from './vocabulary/index.ts';
import { parsePhraseList } from './words.ts';

export const MAX_INTEREST_COUNT = 12;

export interface Interest {
  id: string;
  /** The text of a chip: "Board games". */
  label: string;
  /** The text inside a sentence: "board games", "Italian food". */
  name: string;
  category: InterestCategory;
  /** Synonyms and inflections of `name`. */
  synonyms: readonly string[];
}

function parseInterest(id: string, category: InterestCategory, terms: string): Interest {
  const [name = id, ...synonyms] = parsePhraseList(terms);
  return { id, label: name.charAt(0).toUpperCase() + name.slice(1), name, category, synonyms };
}

export const INTERESTS: readonly Interest[] = INTEREST_CATEGORIES.flatMap((category) =>
  Object.entries(INTEREST_TERMS[category]).map(([id, terms]) => parseInterest(id, category, terms)),
);

const INTERESTS_BY_ID = new Map(INTERESTS.map((interest) => [interest.id, interest]));

export function isInterestId(id: string): boolean {
  return INTERESTS_BY_ID.has(id);
}

/** Returns `id` itself when it is unknown: an installed app can be older than the server. */
export function getInterestLabel(id: string): string {
  return INTERESTS_BY_ID.get(id)?.label ?? id;
}

/** Returns the interests with the given `ids`, in that order, omitting unknown ids. */
export function listKnownInterests(ids: readonly string[]): Interest[] {
  return ids.flatMap((id) => INTERESTS_BY_ID.get(id) ?? []);
}
