import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import {
  FEATURE_COUNT,
  type FeatureVector,
} from '../../src/features/text-classification/model/features.ts';
import { computeDotProduct } from '../../src/features/text-classification/model/model.ts';

export interface TrainingSample {
  features: FeatureVector;
  label: 0 | 1;
  sampleWeight: number;
}

const SEED = 1;
const EPOCH_COUNT = 8;
const LEARNING_RATE = 0.15;
const L2_PENALTY = 0.002;
const INITIAL_SQUARED_GRADIENT = 0.5;
const MAX_INT8 = 127;

/** Fits with AdaGrad. The bias is not returned, because the decision threshold replaces it. */
export function fitWeights(samples: readonly TrainingSample[]): Float64Array {
  const generator = xoroshiro128plus(SEED);
  const biasIndex = FEATURE_COUNT;
  const weights = new Float64Array(FEATURE_COUNT + 1);
  const squaredGradients = new Float64Array(FEATURE_COUNT + 1).fill(INITIAL_SQUARED_GRADIENT);

  function updateWeight(index: number, lossGradient: number): void {
    const weight = weights[index] ?? 0;
    const gradient = lossGradient + L2_PENALTY * weight;
    const squaredGradient = (squaredGradients[index] ?? 0) + gradient ** 2;
    squaredGradients[index] = squaredGradient;
    weights[index] = weight - (LEARNING_RATE * gradient) / Math.sqrt(squaredGradient);
  }

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const shuffledSamples = samples
      .map((sample) => ({ ...sample, sortKey: uniformFloat64(generator) }))
      .sort((left, right) => left.sortKey - right.sortKey);
    for (const { features, label, sampleWeight } of shuffledSamples) {
      const logit = computeDotProduct(features, weights) + (weights[biasIndex] ?? 0);
      const error = sampleWeight * (1 / (1 + Math.exp(-logit)) - label);
      updateWeight(biasIndex, error);
      for (const [index, value] of features) {
        updateWeight(index, error * value);
      }
    }
  }
  return weights.slice(0, FEATURE_COUNT);
}

export function quantizeWeights(weights: Float64Array): Int8Array {
  const maxMagnitude = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  return Int8Array.from(weights, (weight) => Math.round((weight / maxMagnitude) * MAX_INT8));
}
