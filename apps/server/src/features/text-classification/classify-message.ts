import type { MessageCategory } from './categories.ts';
import { isFlaggedByModel } from './model/model.ts';
import { TRAINED_MODEL, TRAINED_VOCABULARY } from './model/trained-model.ts';
import { prepareTokens } from './prepare-tokens.ts';
import { findRuleCategories } from './rules/find-rule-categories.ts';

interface MessageClassification {
  flagged: boolean;
  categories: MessageCategory[];
}

/** The category "statistical" never occurs together with another one. */
export function classifyMessage(text: string): MessageClassification {
  const tokens = prepareTokens(text, TRAINED_VOCABULARY);
  const categories = findRuleCategories(text, tokens, TRAINED_VOCABULARY);
  if (categories.length === 0 && isFlaggedByModel(tokens, TRAINED_MODEL, TRAINED_VOCABULARY)) {
    categories.push('statistical');
  }
  return { flagged: categories.length > 0, categories };
}
