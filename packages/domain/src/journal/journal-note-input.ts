import { z } from 'zod';
import { createTextSchema } from '../text/user-text.ts';

export const MAX_JOURNAL_TITLE_LENGTH = 100;
export const MAX_JOURNAL_BODY_LENGTH = 5000;
/** For one member, over all of their matches. */
export const MAX_JOURNAL_NOTE_COUNT = 5000;

export const journalNoteInputSchema = z
  .object({
    title: createTextSchema({ maxLength: MAX_JOURNAL_TITLE_LENGTH }),
    body: createTextSchema({ maxLength: MAX_JOURNAL_BODY_LENGTH, isMultiline: true }),
  })
  .refine(({ title, body }) => title !== '' || body !== '', {
    path: ['body'],
    error: 'Write something first.',
  });
export type JournalNoteInput = z.infer<typeof journalNoteInputSchema>;
