import { tokenizeText } from '../../src/features/text-classification/normalization/tokenize.ts';
import type { Example } from './datasets.ts';

const MIN_EXAMPLE_COUNT = 3;

function isPlainWord(token: string): boolean {
  return /^[a-z]+$/.test(token) && !/(.)\1\1/.test(token);
}

/** Counts benign examples only, so that obfuscated insults do not become known words. */
export function listWordsByFrequency(examples: readonly Example[]): string[] {
  const exampleCounts = new Map<string, number>();
  for (const { text } of examples.filter(({ label }) => label === 0)) {
    for (const word of new Set(tokenizeText(text).filter(isPlainWord))) {
      exampleCounts.set(word, (exampleCounts.get(word) ?? 0) + 1);
    }
  }
  return [...exampleCounts]
    .filter(([, count]) => count >= MIN_EXAMPLE_COUNT)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([word]) => word);
}
