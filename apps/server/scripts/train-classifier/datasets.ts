import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

export const DATASET_NAMES = ['convabuse', 'chitchat', 'davidson', 'edos'] as const;

const PLACEHOLDER = /\[(?:USER|URL|PHONE|EMAIL)\]|<span class='emoji-bytes'[^>]*><\/span>/g;

const exampleSchema = z.object({
  text: z.string().transform((text) => text.replaceAll(PLACEHOLDER, ' ')),
  label: z.literal([0, 1]),
  split: z.enum(['train', 'validation', 'test']),
});

export type DatasetName = (typeof DATASET_NAMES)[number];
export type Example = z.infer<typeof exampleSchema>;

export function readExamples(
  dataDirectory: string,
  datasetName: DatasetName,
  split: Example['split'],
): Example[] {
  return readFileSync(join(dataDirectory, `${datasetName}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => exampleSchema.parse(JSON.parse(line)))
    .filter((example) => example.split === split);
}
