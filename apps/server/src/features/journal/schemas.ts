import { journalNoteInputSchema } from '@overlap/domain';
import { z } from 'zod';
import { idSchema } from '../../http/route-types.ts';

export const journalNoteRequestSchema = journalNoteInputSchema.safeExtend({
  /** Applies only when the note is created. Null saves a draft whose match has been purged. */
  matchId: idSchema.nullable(),
});
export type JournalNoteRequest = z.infer<typeof journalNoteRequestSchema>;

export const journalNoteSchema = z
  .object({
    id: z.uuid(),
    /** Null once the other member is purged. */
    matchId: z.uuid().nullable(),
    /** For an ended match, the name at its end. Null when `matchId` is. */
    partnerName: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'JournalNote' });
export type JournalNote = z.infer<typeof journalNoteSchema>;
