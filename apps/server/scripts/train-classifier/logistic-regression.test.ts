import { fitWeights, quantizeWeights, type TrainingSample } from './logistic-regression.ts';

const SAMPLES: TrainingSample[] = [
  { features: new Map([[0, 1]]), label: 0, sampleWeight: 1 },
  { features: new Map([[1, 1]]), label: 1, sampleWeight: 1 },
];

test('gives each feature the sign of its label', () => {
  expect(Array.from(fitWeights(SAMPLES).slice(0, 2), Math.sign)).toEqual([-1, 1]);
});

test('fits identical weights on every run', () => {
  expect(fitWeights(SAMPLES).slice(0, 2)).toEqual(fitWeights(SAMPLES).slice(0, 2));
});

test('scales the largest magnitude to 127', () => {
  expect(Array.from(quantizeWeights(Float64Array.of(-4, 1, 0)))).toEqual([-127, 32, 0]);
});
