import type { MessageCategory } from '../categories.ts';
import type { Tokens } from '../normalization/tokenize.ts';
import { isEnglish, type Vocabulary } from '../normalization/vocabulary.ts';
import { containsIdentityHostility, GROUP_MENTION } from './ambiguous/identity-sentiment.ts';
import { RUDE_REMARK } from './ambiguous/rude-remarks.ts';
import { SEXUAL_REMARK } from './ambiguous/sexual-remarks.ts';
import { VEILED_THREAT } from './ambiguous/veiled-threats.ts';
import { VIOLENT_REMARK } from './ambiguous/violent-remarks.ts';
import { IDENTITY_ATTACK } from './identity-attacks.ts';
import { INSULT } from './insults.ts';
import { MONEY_REQUEST, PAYMENT_HINT } from './money-requests.ts';
import { DISCLOSURE_HINT, OUTING_OR_BLACKMAIL } from './outing-and-blackmail.ts';
import { containsMatch, matchAny, type Pattern } from './pattern.ts';
import { SEXUAL_PRESSURE } from './sexual-pressure.ts';
import { maskTeasing } from './teasing.ts';
import { THREAT } from './threats.ts';
import { containsAbusiveWord } from './word-list.ts';

const CONDUCT_RULES: { category: MessageCategory; pattern: Pattern }[] = [
  { category: 'threat', pattern: THREAT },
  { category: 'sexual_pressure', pattern: SEXUAL_PRESSURE },
  { category: 'outing_or_blackmail', pattern: OUTING_OR_BLACKMAIL },
  { category: 'money_request', pattern: MONEY_REQUEST },
];

const AMBIGUOUS_REMARK = matchAny(
  VEILED_THREAT,
  VIOLENT_REMARK,
  RUDE_REMARK,
  SEXUAL_REMARK,
  DISCLOSURE_HINT,
  PAYMENT_HINT,
);

const ANY_RULE = matchAny(
  INSULT,
  IDENTITY_ATTACK,
  ...CONDUCT_RULES.map(({ pattern }) => pattern),
  AMBIGUOUS_REMARK,
  GROUP_MENTION,
);

function containsInsult(tokens: Tokens): boolean {
  return containsAbusiveWord(tokens) || containsMatch(tokens, INSULT);
}

/** Returns "statistical" if `tokens` match only an ambiguous rule or a teasing insult. */
export function findRuleCategories(
  text: string,
  tokens: Tokens,
  vocabulary: Vocabulary,
): MessageCategory[] {
  // Most messages match nothing, which one pass establishes.
  if (!containsMatch(tokens, ANY_RULE) && !containsAbusiveWord(tokens)) {
    return [];
  }
  const categories = CONDUCT_RULES.filter(({ pattern }) => containsMatch(tokens, pattern)).map(
    ({ category }) => category,
  );
  const hasInsult = containsInsult(tokens);
  const hasSeriousInsult = hasInsult && containsInsult(maskTeasing(text, tokens));
  if (hasSeriousInsult || containsMatch(tokens, IDENTITY_ATTACK)) {
    return ['abusive_language', ...categories];
  }
  if (categories.length > 0) {
    return categories;
  }
  const isAmbiguous = containsMatch(tokens, AMBIGUOUS_REMARK) || containsIdentityHostility(tokens);
  return hasInsult || (isAmbiguous && isEnglish(tokens, vocabulary)) ? ['statistical'] : [];
}
