import { tokenizeText, type Token } from './tokenize-text.ts';
import { LEADING_CONTEXT_WORDS, TRAILING_CONTEXT_WORDS } from './word-senses.ts';
import { parsePhraseList } from './words.ts';

const LIST_STOP_WORDS = new Set(
  parsePhraseList('a, the, any, even, either, especially, doing, going, playing, watching, to'),
);

function splitTokens(tokens: readonly Token[], delimiterKind: Token['kind']): Token[][] {
  const groups: Token[][] = [];
  let group: Token[] = [];
  for (const token of tokens) {
    if (token.kind === delimiterKind) {
      groups.push(group);
      group = [];
    } else {
      group.push(token);
    }
  }
  return [...groups, group].filter(({ length }) => length > 0);
}

/** True for "playing golf", which continues a list; false for "golf is fun", a new clause. */
function isListContinuation(item: readonly Token[]): boolean {
  return item.every((token) => token.kind === 'interest' || LIST_STOP_WORDS.has(token.text));
}

function hasInterestContext(item: readonly Token[], tokenIndex: number): boolean {
  const previousToken = item[tokenIndex - 1];
  const nextToken = item[tokenIndex + 1];
  return (
    (!previousToken || LEADING_CONTEXT_WORDS.has(previousToken.text)) &&
    (!nextToken || TRAILING_CONTEXT_WORDS.has(nextToken.text))
  );
}

function isNegatedAfter(token: Token, isNegated: boolean): boolean {
  switch (token.kind) {
    case 'negation':
    case 'dislike':
      return true;
    case 'affirmation':
      return false;
    case 'exception':
      return !isNegated;
    default:
      return isNegated;
  }
}

function hasRejection(item: readonly Token[]): boolean {
  return item.some((token) => token.kind === 'rejection');
}

/** Removes "golf is boring", and both items of a clause that starts "golf and chess are boring". */
function removeRejectedItems(items: readonly Token[][]): Token[][] {
  const predicateIndex = items.findIndex((item) => !isListContinuation(item));
  const startIndex = hasRejection(items[predicateIndex] ?? []) ? predicateIndex : 0;
  return items.slice(startIndex).filter((item) => !hasRejection(item));
}

function extractClauseInterests(clause: readonly Token[]): string[] {
  const interestIds: string[] = [];
  let isNegated = false;
  for (const item of removeRejectedItems(splitTokens(clause, 'separator'))) {
    isNegated &&= isListContinuation(item);
    for (const [tokenIndex, token] of item.entries()) {
      isNegated = isNegatedAfter(token, isNegated);
      if (token.kind !== 'interest' || isNegated) {
        continue;
      }
      if (!token.isAmbiguous || hasInterestContext(item, tokenIndex)) {
        interestIds.push(token.interestId);
      }
    }
    // A negation that always reached the next item would drop both from "no drama, hiking, jazz".
    isNegated &&= item.some((token) => token.kind === 'interest' || token.kind === 'dislike');
  }
  return interestIds;
}

/** Returns the distinct interest ids that English `text` affirms, in order of appearance. */
export function extractInterests(text: string): string[] {
  const clauses = splitTokens(tokenizeText(text), 'terminator');
  return [...new Set(clauses.flatMap(extractClauseInterests))];
}
