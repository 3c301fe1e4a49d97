import type { ConversationState } from '../chat/delivery/conversation-cache.ts';
import { compareByLatestActivity, type MatchSummary } from '../chat/delivery/conversation.ts';

export interface MatchPage {
  items: MatchSummary[];
  nextCursor: string | null;
}

/** Overlays the loaded `pages` with what the chat client has synchronized since they loaded. */
export function mergeMatches(
  pages: MatchPage[],
  { conversations, endedMatchIds }: ConversationState,
): MatchSummary[] {
  const listedMatches = pages.flatMap((page) => page.items);
  const pageBoundary = pages.at(-1)?.nextCursor ? listedMatches.at(-1) : undefined;
  const matchesById = new Map(listedMatches.map((match) => [match.id, match]));

  for (const { match } of Object.values(conversations)) {
    const listedMatch = matchesById.get(match.id);
    const isOnLoadedPage = !pageBoundary || compareByLatestActivity(match, pageBoundary) <= 0;
    if (listedMatch ? match.lastSequence >= listedMatch.lastSequence : isOnLoadedPage) {
      // The photo URL of a stored conversation may have expired.
      matchesById.set(match.id, { ...match, partner: listedMatch?.partner ?? match.partner });
    }
  }
  endedMatchIds.forEach((matchId) => matchesById.delete(matchId));
  return [...matchesById.values()].sort(compareByLatestActivity);
}
