import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import {
  getNotesQueryKey,
  listCachedNotes,
  type JournalNote,
  type NotePages,
} from './note-cache.ts';

/** Makes a note that one list loaded readable offline in a list that was never opened. */
function buildInitialPages(queryClient: QueryClient, matchId?: string): NotePages | undefined {
  const items = listCachedNotes(queryClient).filter((note) => !matchId || note.matchId === matchId);
  return items.length > 0
    ? { pages: [{ items, nextCursor: null }], pageParams: [undefined] }
    : undefined;
}

/** The notes of `matchId`, or all notes without it. */
export function useNotes(
  matchId?: string,
): UseInfiniteQueryResult<InfiniteData<{ items: JournalNote[] }>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: getNotesQueryKey(matchId),
    queryFn: ({ pageParam: cursor }) =>
      readBody(
        matchId
          ? api.GET('/v1/matches/{matchId}/journal-notes', {
              params: { path: { matchId }, query: { cursor } },
            })
          : api.GET('/v1/journal-notes', { params: { query: { cursor } } }),
      ),
    ...CURSOR_PAGINATION,
    initialData: () => buildInitialPages(queryClient, matchId),
    initialDataUpdatedAt: 0,
    meta: { isPersisted: true },
  });
}
