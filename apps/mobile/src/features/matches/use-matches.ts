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

const queryKey = ['matches', 'list'];

type MatchPages = InfiniteData<MatchPage>;

function updatePages(queryClient: QueryClient, update: (data: MatchPages) => MatchPages): void {
  // Without `updatedAt`, this would mark the rest of the list as fresh.
  queryClient.setQueryData<MatchPages>(queryKey, (data) => data && update(data), { updatedAt: 0 });
}

/** The stored list holds the match's last message, so hiding its row is not enough. */
export function removeListedMatch(queryClient: QueryClient, matchId: string): void {
  const removeMatch = (page: MatchPage): MatchPage => ({
    ...page,
    items: page.items.filter(({ id }) => id !== matchId),
  });
  updatePages(queryClient, (data) => ({ ...data, pages: data.pages.map(removeMatch) }));
}

/** For start-up. Otherwise, every page that was ever loaded would be stored and refetched forever. */
export function discardLaterMatchPages(queryClient: QueryClient): void {
  updatePages(queryClient, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

export function useMatches(): UseInfiniteQueryResult<InfiniteData<Pick<MatchPage, 'items'>>> {
  const api = useApi();
  const chatClient = useChatClient();
  const conversationState = useStore(chatClient.conversationStore);
  return useInfiniteQuery({
    queryKey,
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
