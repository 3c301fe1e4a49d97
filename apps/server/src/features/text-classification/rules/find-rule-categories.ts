import type { MessageCategory } from '../categories.ts';
import type { Tokens } from '../normalization/tokenize.ts';
import { IDENTITY_ATTACK } from './identity-attacks.ts';
import { INSULT } from './insults.ts';
import { MONEY_REQUEST } from './money-requests.ts';
import { OUTING_OR_BLACKMAIL } from './outing-and-blackmail.ts';
import { containsMatch, matchAny, type Pattern } from './pattern.ts';
import { SEXUAL_PRESSURE } from './sexual-pressure.ts';
import { THREAT } from './threats.ts';
import { containsAbusiveWord } from './word-list.ts';

const ABUSIVE_LANGUAGE = matchAny(INSULT, IDENTITY_ATTACK);

const CONDUCT_RULES: { category: MessageCategory; pattern: Pattern }[] = [
  { category: 'threat', pattern: THREAT },
  { category: 'sexual_pressure', pattern: SEXUAL_PRESSURE },
  { category: 'outing_or_blackmail', pattern: OUTING_OR_BLACKMAIL },
  { category: 'money_request', pattern: MONEY_REQUEST },
];

export function findRuleCategories(tokens: Tokens): MessageCategory[] {
  const categories = CONDUCT_RULES.filter(({ pattern }) => containsMatch(tokens, pattern)).map(
    ({ category }) => category,
  );
  const isAbusive = containsAbusiveWord(tokens) || containsMatch(tokens, ABUSIVE_LANGUAGE);
  return isAbusive ? ['abusive_language', ...categories] : categories;
}
