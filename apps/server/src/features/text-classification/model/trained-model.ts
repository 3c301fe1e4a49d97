import { createVocabulary, type Vocabulary } from '../normalization/vocabulary.ts';
import parameters from './model.generated.json' with { type: 'json' };
import type { Model } from './model.ts';

export const TRAINED_VOCABULARY: Vocabulary = createVocabulary(
  parameters.wordsByFrequency.split(' '),
);

export const TRAINED_MODEL: Model = {
  weights: new Int8Array(Buffer.from(parameters.weights, 'base64')),
  threshold: parameters.threshold,
};
