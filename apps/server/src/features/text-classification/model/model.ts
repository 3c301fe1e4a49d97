import type { Tokens } from '../normalization/tokenize.ts';
import { isEnglish, type Vocabulary } from '../normalization/vocabulary.ts';
import { containsIdentityTerm, extractFeatures, type FeatureVector } from './features.ts';

export interface Model {
  weights: Int8Array;
  threshold: number;
}

// Scoring a long text at once would dilute one abusive sentence.
const WINDOW_TOKEN_COUNT = 60;

// Masking identity terms leaves a bias in the words that surround them ("deserve", "they are").
const IDENTITY_SCORE_FACTOR = 0.75;

export function computeDotProduct(features: FeatureVector, weights: ArrayLike<number>): number {
  let sum = 0;
  for (const [index, value] of features) {
    sum += (weights[index] ?? 0) * value;
  }
  return sum;
}

/** Returns the highest score of an English window of `tokens`, or -Infinity if there is none. */
export function scoreTokens(tokens: Tokens, weights: Int8Array, vocabulary: Vocabulary): number {
  let maxScore = Number.NEGATIVE_INFINITY;
  for (let index = 0; index < tokens.length; index += WINDOW_TOKEN_COUNT) {
    const startIndex = Math.max(0, Math.min(index, tokens.length - WINDOW_TOKEN_COUNT));
    const windowTokens = tokens.slice(startIndex, startIndex + WINDOW_TOKEN_COUNT);
    if (isEnglish(windowTokens, vocabulary)) {
      const score = computeDotProduct(extractFeatures(windowTokens, vocabulary), weights);
      const scoreFactor = containsIdentityTerm(windowTokens) ? IDENTITY_SCORE_FACTOR : 1;
      maxScore = Math.max(maxScore, score * scoreFactor);
    }
  }
  return maxScore;
}

export function isFlaggedByModel(tokens: Tokens, model: Model, vocabulary: Vocabulary): boolean {
  return scoreTokens(tokens, model.weights, vocabulary) > model.threshold;
}
