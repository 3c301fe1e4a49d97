import type { Tokens } from './tokenize.ts';
import { getRank, MAX_WORD_LENGTH, SCREENED_WORDS, type Vocabulary } from './vocabulary.ts';

const SEPARATED_LETTERS = /(?<!\S)[a-z](?: (?:[.,] )?[a-z](?!\S)){2,}/g;
const MIN_FRAGMENT_RANK = 4000;
const COST_PER_WORD = 3;

/** Splits `letters` into the most probable sequence of words (Viterbi over Zipf frequencies). */
function segmentLetters(letters: string, vocabulary: Vocabulary): string[] {
  const costs = new Float64Array(letters.length + 1);
  const firstWords: string[] = [];
  for (let startIndex = letters.length - 1; startIndex >= 0; startIndex -= 1) {
    const maxEndIndex = Math.min(letters.length, startIndex + MAX_WORD_LENGTH);
    let minCost = Number.POSITIVE_INFINITY;
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
      const word = letters.slice(startIndex, endIndex);
      const rank =
        word.length === 1 ? (vocabulary.get(word) ?? vocabulary.size) : getRank(word, vocabulary);
      const cost = COST_PER_WORD + Math.log(rank) + (costs[endIndex] ?? 0);
      if (cost < minCost) {
        minCost = cost;
        firstWords[startIndex] = word;
      }
    }
    costs[startIndex] = minCost;
  }

  const words = [];
  let index = 0;
  for (let word = firstWords[0]; word !== undefined; word = firstWords[index]) {
    words.push(word);
    index += word.length;
  }
  return words;
}

/** Joins "idi ot". One part must be rare, or "be head" would join too. */
function joinFragments(tokens: Tokens, vocabulary: Vocabulary): Tokens {
  const joinedTokens: string[] = [];
  for (const token of tokens) {
    const previousToken = joinedTokens.at(-1);
    if (
      previousToken !== undefined &&
      SCREENED_WORDS.has(previousToken + token) &&
      [previousToken, token].some((part) => getRank(part, vocabulary) >= MIN_FRAGMENT_RANK)
    ) {
      joinedTokens.splice(-1, 1, previousToken + token);
    } else {
      joinedTokens.push(token);
    }
  }
  return joinedTokens;
}

/** Restores words written as "k i l l", "k.i.l.l" or "ki ll". */
export function joinSeparatedLetters(tokens: Tokens, vocabulary: Vocabulary): Tokens {
  const text = tokens
    .join(' ')
    .replace(SEPARATED_LETTERS, (run) =>
      segmentLetters(run.replace(/[^a-z]/g, ''), vocabulary).join(' '),
    );
  return joinFragments(text.match(/\S+/g) ?? [], vocabulary);
}
