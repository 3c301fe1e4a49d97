import { isUtf8 } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  APP_NAME,
  MAX_PURGE_DELAY_DAY_COUNT,
  MIN_AGE,
  PURGE_DELAY_DAY_COUNT,
} from '@overlap/domain';
import MarkdownIt from 'markdown-it';
import type { Settings } from '../../dependencies.ts';

/** Each is served at `/<name>` from the file `<name>.md`. */
export const DOCUMENTS = [
  { name: 'support', title: 'Support' },
  { name: 'terms', title: 'Terms' },
  { name: 'privacy', title: 'Privacy Policy' },
  { name: 'child-safety', title: 'Child safety' },
];

const FILE_NAMES = DOCUMENTS.map(({ name }) => `${name}.md`);
const BUNDLED_DIRECTORY = fileURLToPath(new URL('documents', import.meta.url));
const PLACEHOLDER_PATTERN = /\{\{\s*(\w+)\s*\}\}/g;
const ASCII_PUNCTUATION_PATTERN = /[!-/:-@[-`{-~]/g;

const markdown = new MarkdownIt({ linkify: true });

export function getPlaceholderValues(settings: Settings): Record<string, string> {
  return {
    appName: APP_NAME,
    operatorName: settings.operatorName,
    supportEmail: settings.supportEmail,
    minAge: String(MIN_AGE),
    purgeDayCount: String(PURGE_DELAY_DAY_COUNT),
    maxPurgeDayCount: String(MAX_PURGE_DELAY_DAY_COUNT),
  };
}

function resolveDocumentPath(fileName: string, operatorDirectory: string | undefined): string {
  if (operatorDirectory === undefined) {
    return join(BUNDLED_DIRECTORY, fileName);
  }
  const operatorFileNames = readdirSync(operatorDirectory).filter((name) => !name.startsWith('.'));
  // Ignoring a misnamed file would publish the bundled text in place of the operator's.
  const unknownName = operatorFileNames.find((name) => !FILE_NAMES.includes(name));
  if (unknownName) {
    throw new Error(
      `legalDocumentDirectory ${operatorDirectory} holds ${unknownName}, expected only ${FILE_NAMES.join(', ')}`,
    );
  }
  return join(
    operatorFileNames.includes(fileName) ? operatorDirectory : BUNDLED_DIRECTORY,
    fileName,
  );
}

function readDocumentSource(filePath: string): string {
  const content = readFileSync(filePath);
  const source = new TextDecoder().decode(content);
  if (!isUtf8(content) || source.trim() === '') {
    throw new Error(`filePath ${filePath} must hold Markdown text in UTF-8`);
  }
  // Pasted text has no-break spaces, which Markdown does not accept after `#` or `-`.
  return source.replace(/\p{Zs}/gu, ' ');
}

/** Renders the operator's document, or the bundled one, as HTML. Throws for an invalid file. */
export function renderDocument(name: string, settings: Settings): string {
  const filePath = resolveDocumentPath(`${name}.md`, settings.legalDocumentDirectory);
  const values = new Map(Object.entries(getPlaceholderValues(settings)));
  const source = readDocumentSource(filePath).replace(
    PLACEHOLDER_PATTERN,
    (_match, key: string) => {
      const value = values.get(key);
      if (value === undefined) {
        throw new Error(
          `filePath ${filePath} has placeholder ${key}, expected one of ${[...values.keys()].join(', ')}`,
        );
      }
      // CommonMark reads any backslash-escaped punctuation as text.
      return value.replace(ASCII_PUNCTUATION_PATTERN, '\\$&');
    },
  );
  return markdown.render(source);
}
