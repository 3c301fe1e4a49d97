import { z } from 'zod';

// PostgreSQL rejects NUL in text and an unpaired surrogate in jsonb.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export interface TextSchemaOptions {
  /** Maximum length in Unicode code points, after normalization. */
  maxLength: number;
  /** The message for empty text. Without it, empty text is valid. */
  requiredMessage?: string;
  /** Preserves line breaks. Otherwise each whitespace run becomes one space. */
  isMultiline?: boolean;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Converts `text` to NFC, trims it and normalizes its whitespace. */
export function normalizeText(text: string, isMultiline: boolean): string {
  const trimmedText = text.normalize('NFC').trim();
  return isMultiline
    ? trimmedText.replace(/\r\n?|[\v\f]/g, '\n')
    : trimmedText.replace(/\s+/g, ' ');
}

/** Creates the schema of a free-text field. Its messages are displayed to members. */
export function createTextSchema(options: TextSchemaOptions): z.ZodString {
  const { maxLength, requiredMessage, isMultiline = false } = options;
  return z
    .string()
    .overwrite((text) => normalizeText(text, isMultiline))
    .refine((text) => !requiredMessage || VISIBLE_CHARACTER_PATTERN.test(text), requiredMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Keep this to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    )
    .refine(
      (text) => !UNSUPPORTED_CHARACTER_PATTERN.test(text),
      "This has a character we can't save. Try typing it instead of pasting.",
    );
}
