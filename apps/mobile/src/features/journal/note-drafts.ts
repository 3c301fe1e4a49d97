import { useIsFocused } from '@react-navigation/native';
import { z } from 'zod';
import { useSession } from '../../session/session-context.ts';
import { useDraft, type Draft } from '../../storage/use-draft.ts';

const NAME_PREFIX = 'journal-note/';

const noteDraftSchema = z.object({
  noteId: z.string(),
  matchId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
});
export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function useNoteDraft(noteId: string): Draft<NoteDraft> {
  return useDraft(NAME_PREFIX + noteId, noteDraftSchema);
}

/** The drafts of `matchId`, or all drafts without it. */
export function useNoteDrafts(matchId?: string): NoteDraft[] {
  const { storage } = useSession();
  // The storage emits no change event. This renders the caller again when the editor closes.
  useIsFocused();
  return storage
    .listNames('unsent', NAME_PREFIX)
    .flatMap((name) => storage.readValue({ area: 'unsent', name, schema: noteDraftSchema }) ?? [])
    .filter((draft) => !matchId || draft.matchId === matchId);
}
