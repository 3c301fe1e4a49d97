import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiSchemas } from '../../api/api-client.ts';

export type JournalNote = ApiSchemas['JournalNote'];
export type NotePages = InfiniteData<
  { items: JournalNote[]; nextCursor: string | null },
  string | undefined
>;

export const JOURNAL_QUERIES = { queryKey: ['journal-notes'] };

/** The key of one match's list, or of the list of all notes without `matchId`. */
export function getNotesQueryKey(matchId?: string): QueryKey {
  return [...JOURNAL_QUERIES.queryKey, matchId ?? 'all'];
}

/** Lists the latest cached version of each note, newest note first. */
export function listCachedNotes(queryClient: QueryClient): JournalNote[] {
  const notes = queryClient
    .getQueriesData<NotePages>(JOURNAL_QUERIES)
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return [...notesById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function mapPageItems(
  data: NotePages,
  mapItems: (items: JournalNote[], pageIndex: number) => JournalNote[],
): NotePages {
  const pages = data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) }));
  return { ...data, pages };
}

function upsertNote(data: NotePages, note: JournalNote): NotePages {
  const isListed = data.pages.some(({ items }) => items.some(({ id }) => id === note.id));
  return isListed
    ? mapPageItems(data, (items) => items.map((item) => (item.id === note.id ? note : item)))
    : mapPageItems(data, (items, pageIndex) => (pageIndex === 0 ? [note, ...items] : items));
}

// Invalidation refetches only the mounted lists, so the others would be outdated when read offline.

export function addNoteToCache(queryClient: QueryClient, note: JournalNote): void {
  const queryKeys = [getNotesQueryKey(), ...(note.matchId ? [getNotesQueryKey(note.matchId)] : [])];
  for (const queryKey of queryKeys) {
    queryClient.setQueryData<NotePages>(queryKey, (data) => data && upsertNote(data, note));
  }
}

export function removeNoteFromCache(queryClient: QueryClient, noteId: string): void {
  queryClient.setQueriesData<NotePages>(
    JOURNAL_QUERIES,
    (data) => data && mapPageItems(data, (items) => items.filter(({ id }) => id !== noteId)),
  );
}
