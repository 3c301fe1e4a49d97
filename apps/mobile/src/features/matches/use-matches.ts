import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import { useChatClient } from '../chat/chat-context.ts';
import { mergeMatches, type MatchPage } from './merge-matches.ts';

export const MATCHES_QUERY_KEY = ['matches', 'list'];

/** The stored list holds the match's last message, so hiding its row is not enough. */
export function removeListedMatch(queryClient: QueryClient, matchId: string): void {
  const removeMatch = (page: MatchPage): MatchPage => ({
    ...page,
    items: page.items.filter(({ id }) => id !== matchId),
  });
  queryClient.setQueryData<InfiniteData<MatchPage>>(
    MATCHES_QUERY_KEY,
    (data) => data && { ...data, pages: data.pages.map(removeMatch) },
    // The default would mark the rest of the list as fresh.
    { updatedAt: 0 },
  );
}

export function useMatches(): UseInfiniteQueryResult<InfiniteData<Pick<MatchPage, 'items'>>> {
  const api = useApi();
  const chatClient = useChatClient();
  const conversationState = useStore(chatClient.conversationStore);
  return useInfiniteQuery({
    queryKey: MATCHES_QUERY_KEY,
    ...CURSOR_PAGINATION,
    async queryFn({ pageParam: cursor }): Promise<MatchPage> {
      const page = await readBody(api.GET('/v1/matches', { params: { query: { cursor } } }));
      if (cursor === undefined) {
        chatClient.prefetchConversations(page.items);
      }
      return page;
    },
    select: (data) => ({
      ...data,
      pages: [{ items: mergeMatches(data.pages, conversationState) }],
    }),
    meta: { isPersisted: true, invalidatedBy: ['match_ended'] },
  });
}
