import { readFileSync, writeFileSync } from 'node:fs';
import { Command } from 'commander';
import { extractFeatures } from '../../src/features/text-classification/model/features.ts';
import { scoreTokens } from '../../src/features/text-classification/model/model.ts';
import {
  createVocabulary,
  type Vocabulary,
} from '../../src/features/text-classification/normalization/vocabulary.ts';
import { prepareTokens } from '../../src/features/text-classification/prepare-tokens.ts';
import { findRuleCategories } from '../../src/features/text-classification/rules/find-rule-categories.ts';
import { DATASET_NAMES, type DatasetName, type Example, readExamples } from './datasets.ts';
import { fitWeights, quantizeWeights, type TrainingSample } from './logistic-regression.ts';
import { listWordsByFrequency } from './word-frequencies.ts';

const OUTPUT_URL = new URL(
  '../../src/features/text-classification/model/model.generated.json',
  import.meta.url,
);

// ConvAbuse is small but the closest to chat. Davidson labels casual swearing as offensive.
const SAMPLE_WEIGHTS: Record<DatasetName, number> = {
  convabuse: 4,
  chitchat: 1,
  davidson: 0.3,
  edos: 0.15,
};
// With a higher abusive weight, the neutral words of those few sentences would predict abuse.
const MODEL_LABELLED_SAMPLE_WEIGHTS = { benign: 5, abusive: 1.5 };

// Below the target of 0.25%, to leave a margin for sampling error.
const VALIDATION_FALSE_POSITIVE_RATE = 0.0017;

function readModelLabelledExamples(fileName: string, label: 0 | 1): Example[] {
  return readFileSync(new URL(`model-labelled/${fileName}`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((text) => ({ text, label, split: 'train' }));
}

function buildSamples(
  examples: readonly Example[],
  sampleWeight: number,
  vocabulary: Vocabulary,
): TrainingSample[] {
  return examples.map(({ text, label }) => ({
    features: extractFeatures(prepareTokens(text, vocabulary), vocabulary),
    label,
    sampleWeight,
  }));
}

/** Returns the lowest threshold at which rules and model together meet the false positive rate. */
function selectThreshold(
  benignExamples: readonly Example[],
  weights: Int8Array,
  vocabulary: Vocabulary,
): number {
  const scores = benignExamples
    .map(({ text }) => ({ text, tokens: prepareTokens(text, vocabulary) }))
    .filter(({ text, tokens }) => findRuleCategories(text, tokens, vocabulary).length === 0)
    .map(({ tokens }) => scoreTokens(tokens, weights, vocabulary))
    .sort((left, right) => right - left);
  const maxFlagCount = Math.floor(benignExamples.length * VALIDATION_FALSE_POSITIVE_RATE);
  const ruleFlagCount = benignExamples.length - scores.length;
  const threshold = scores[maxFlagCount - ruleFlagCount];
  if (threshold === undefined) {
    throw new Error(`ruleFlagCount ${ruleFlagCount} exceeds maxFlagCount ${maxFlagCount}`);
  }
  return threshold;
}

function trainClassifier(dataDirectory: string): void {
  const datasets = [
    ...DATASET_NAMES.map((name) => ({
      examples: readExamples(dataDirectory, name, 'train'),
      sampleWeight: SAMPLE_WEIGHTS[name],
    })),
    {
      examples: readModelLabelledExamples('benign.txt', 0),
      sampleWeight: MODEL_LABELLED_SAMPLE_WEIGHTS.benign,
    },
    {
      examples: readModelLabelledExamples('abusive.txt', 1),
      sampleWeight: MODEL_LABELLED_SAMPLE_WEIGHTS.abusive,
    },
  ];
  const wordsByFrequency = listWordsByFrequency(datasets.flatMap(({ examples }) => examples));
  const vocabulary = createVocabulary(wordsByFrequency);
  const samples = datasets.flatMap(({ examples, sampleWeight }) =>
    buildSamples(examples, sampleWeight, vocabulary),
  );
  const weights = quantizeWeights(fitWeights(samples));
  const threshold = selectThreshold(
    readExamples(dataDirectory, 'chitchat', 'validation'),
    weights,
    vocabulary,
  );

  const parameters = {
    threshold,
    weights: Buffer.from(weights.buffer).toString('base64'),
    wordsByFrequency: wordsByFrequency.join(' '),
  };
  writeFileSync(OUTPUT_URL, `${JSON.stringify(parameters, null, 2)}\n`);
  console.log(`Trained on ${samples.length} examples; threshold ${threshold.toFixed(2)}.`);
}

new Command('train-classifier')
  .argument('<data-directory>', 'directory of the labelled JSONL files')
  .action(trainClassifier)
  .parse();
