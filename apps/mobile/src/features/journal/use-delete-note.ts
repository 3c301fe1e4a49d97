import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { JOURNAL_QUERIES, removeNoteFromCache } from './note-cache.ts';
import { useNoteDraft } from './note-drafts.ts';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this note?',
  message: "You won't be able to get it back.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Asks first, and resolves to whether the note was deleted. */
export function useDeleteNote(noteId: string): UseMutationResult<boolean, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const { discardDraft } = useNoteDraft(noteId);
  return useMutation({
    async mutationFn() {
      if (!(await dialogs.requestConfirmation(DELETE_CONFIRMATION))) {
        return false;
      }
      await api.DELETE('/v1/journal-notes/{noteId}', { params: { path: { noteId } } });
      discardDraft();
      removeNoteFromCache(queryClient, noteId);
      void queryClient.invalidateQueries(JOURNAL_QUERIES);
      return true;
    },
  });
}
