import type { MessageCategory } from './categories.ts';
import { expandContractions } from './normalization/contractions.ts';
import { tokenizeText } from './normalization/tokenize.ts';
import { findRuleCategories } from './rules/find-rule-categories.ts';

interface MessageClassification {
  flagged: boolean;
  categories: MessageCategory[];
}

export function classifyMessage(text: string): MessageClassification {
  const categories = findRuleCategories(expandContractions(tokenizeText(text)));
  return { flagged: categories.length > 0, categories };
}
