import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import { SAVE_ERROR_MESSAGES } from './error-messages.ts';
import { addNoteToCache, JOURNAL_QUERIES, type JournalNote } from './note-cache.ts';
import { useNoteDraft, type NoteDraft } from './note-drafts.ts';

async function sendNote(api: ApiClient, draft: NoteDraft): Promise<JournalNote> {
  const { noteId, ...body } = draft;
  try {
    return await readBody(
      api.PUT('/v1/journal-notes/{noteId}', { params: { path: { noteId } }, body }),
    );
  } catch (error) {
    const isMatchPurged = draft.matchId !== null && hasErrorCode(error, 'not_found');
    if (!isMatchPurged) {
      throw error;
    }
    return sendNote(api, { ...draft, matchId: null });
  }
}

export function useSaveNote(noteId: string): UseMutationResult<JournalNote, Error, NoteDraft> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { discardDraft } = useNoteDraft(noteId);
  return useMutation({
    mutationFn: (draft) => sendNote(api, draft),
    onSuccess(note) {
      discardDraft();
      addNoteToCache(queryClient, note);
      void queryClient.invalidateQueries(JOURNAL_QUERIES);
    },
    meta: { errorMessages: SAVE_ERROR_MESSAGES },
  });
}
