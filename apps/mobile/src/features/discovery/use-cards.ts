import { SECOND_MS } from '@overlap/domain';
import {
  replaceEqualDeep,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiClient, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus.ts';
import { useIsScreenVisible } from '../chat/use-is-screen-visible.ts';
import { excludeSwiped, getSwipeHistory } from './swipe-history.ts';

export type DiscoveryCards = ApiSchemas['DiscoveryCards'] & {
  /** False if the response was short, so that the server has no further cards. */
  canRefill: boolean;
};

const REFILL_CARD_COUNT = 12;
const POLL_INTERVAL_MS = 5 * SECOND_MS;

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

/** Removes a card that was swiped or is unavailable, and refills a short deck. */
export function removeCard(queryClient: QueryClient, userId: string): void {
  updateCachedCards(queryClient, ({ cards }) => ({
    cards: cards.filter(({ id }) => id !== userId),
  }));
  const data = getCachedCards(queryClient);
  if (data?.canRefill && data.cards.length <= REFILL_CARD_COUNT) {
    // Restarting the request at each swipe could starve it.
    void queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY }, { cancelRefetch: false });
  }
}

/** Lists the displayed card, after those whose swipe is unconfirmed and could still fail. */
function listPinnedIds(queryClient: QueryClient): string[] {
  const state = queryClient.getQueryState<DiscoveryCards>(CARDS_QUERY_KEY);
  // Cards restored from storage have no update time, and their order is outdated.
  const cards = state?.data && state.dataUpdatedAt > 0 ? state.data.cards : [];
  const [displayedCard] = excludeSwiped(cards, getSwipeHistory(queryClient));
  const pinnedCount = displayedCard ? cards.indexOf(displayedCard) + 1 : cards.length;
  return cards.slice(0, pinnedCount).map(({ id }) => id);
}

async function fetchCards(api: ApiClient, queryClient: QueryClient): Promise<DiscoveryCards> {
  const response = await readBody(api.GET('/v1/discovery/cards'));
  // Without pinning, a refetch could replace the displayed card just before a tap on Like.
  const pinnedIds = listPinnedIds(queryClient);
  const getRank = ({ id }: { id: string }): number =>
    pinnedIds.includes(id) ? pinnedIds.indexOf(id) : pinnedIds.length;
  response.cards.sort((left, right) => getRank(left) - getRank(right));
  const canRefill = response.cards.length > REFILL_CARD_COUNT;
  return replaceEqualDeep(getCachedCards(queryClient), { ...response, canRefill });
}

export function useCards(): UseQueryResult<DiscoveryCards> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const query = useQuery<DiscoveryCards>({
    queryKey: CARDS_QUERY_KEY,
    queryFn: () => fetchCards(api, queryClient),
    // No signal reports that a card's member has left or has blocked the viewer.
    refetchInterval: ({ state }) => (isVisible && state.data ? POLL_INTERVAL_MS : false),
    // The default compares by index, so removing the first card would copy all the others.
    structuralSharing: false,
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
  useRefetchOnFocus(query);
  return query;
}
