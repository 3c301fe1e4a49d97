import type { SwipeKind } from '@overlap/domain';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import type { ApiSchemas } from '../../api/api-client.ts';

// Recent swipes hide their cards at once, and also from a response that predates the swipe.

export interface RecentSwipe {
  profile: ApiSchemas['MemberProfile'];
  kind: SwipeKind;
}

const SWIPE_HISTORY_KEY = ['swipe-history'];
const MAX_HISTORY_LENGTH = 100;
const EMPTY_HISTORY: RecentSwipe[] = [];

/** Newest first. */
export function getSwipeHistory(queryClient: QueryClient): RecentSwipe[] {
  return queryClient.getQueryData(SWIPE_HISTORY_KEY) ?? EMPTY_HISTORY;
}

export function useSwipeHistory(): RecentSwipe[] {
  const { data } = useQuery<RecentSwipe[]>({
    queryKey: SWIPE_HISTORY_KEY,
    queryFn: skipToken,
    // The default compares by index, so each swipe would copy every earlier profile.
    structuralSharing: false,
  });
  return data ?? EMPTY_HISTORY;
}

function listOtherSwipes(queryClient: QueryClient, userId: string): RecentSwipe[] {
  return getSwipeHistory(queryClient).filter(({ profile }) => profile.id !== userId);
}

/** A swipe that is already in the history keeps its position. */
export function addSwipe(queryClient: QueryClient, { profile, kind }: RecentSwipe): void {
  const earlierSwipe = getSwipeHistory(queryClient).find(
    (swipe) => swipe.profile.id === profile.id,
  );
  if (earlierSwipe?.kind === kind) {
    return;
  }
  const history = [{ profile, kind }, ...listOtherSwipes(queryClient, profile.id)];
  queryClient.setQueryData(SWIPE_HISTORY_KEY, history.slice(0, MAX_HISTORY_LENGTH));
}

export function removeSwipe(queryClient: QueryClient, userId: string): void {
  queryClient.setQueryData(SWIPE_HISTORY_KEY, listOtherSwipes(queryClient, userId));
}

export function excludeSwiped<Card extends { id: string }>(
  cards: Card[],
  history: RecentSwipe[],
): Card[] {
  return cards.filter((card) => !history.some(({ profile }) => profile.id === card.id));
}
