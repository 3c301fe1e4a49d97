import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { excludeSwiped, getSwipeHistory } from './swipe-history.ts';

export type DiscoveryCards = ApiSchemas['DiscoveryCards'];

/** The prefix of every query that depends on who is eligible and how they score. */
export const DISCOVERY_QUERY_KEY = ['discovery'];
export const CARDS_QUERY_KEY = [...DISCOVERY_QUERY_KEY, 'cards'];

export function getCachedCards(queryClient: QueryClient): DiscoveryCards | undefined {
  return queryClient.getQueryData(CARDS_QUERY_KEY);
}

export function updateCachedCards(
  queryClient: QueryClient,
  getChanges: (data: DiscoveryCards) => Partial<DiscoveryCards>,
): void {
  queryClient.setQueryData<DiscoveryCards>(
    CARDS_QUERY_KEY,
    (data) => data && { ...data, ...getChanges(data) },
  );
}

export function useCards(): UseQueryResult<DiscoveryCards> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: CARDS_QUERY_KEY,
    async queryFn() {
      const data = await readBody(api.GET('/v1/discovery/cards'));
      // The displayed card stays first, or a refetch could replace it just before a tap on Like.
      const [displayedCard] = excludeSwiped(
        getCachedCards(queryClient)?.cards ?? [],
        getSwipeHistory(queryClient),
      );
      const getRank = ({ id }: { id: string }): number => (id === displayedCard?.id ? 0 : 1);
      data.cards.sort((left, right) => getRank(left) - getRank(right));
      return data;
    },
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}
