import type { Page, PageQuery } from '../../database/pagination.ts';
import { NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { getActiveMatch } from '../matches/index.ts';
import { listMatchRows, listMatchRowsById } from './match-repository.ts';
import { listLatestMessages } from './message-repository.ts';
import type { HistoryQuery, MatchSummary, MessageView } from './schemas.ts';
import { loadMatchSummaries, loadMessageViews } from './views.ts';

export async function listMatches(
  context: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<MatchSummary>> {
  const { items, nextCursor } = await listMatchRows(context, pageQuery);
  return { items: await loadMatchSummaries(context, items), nextCursor };
}

export async function getMatchSummary(
  context: RequestContext,
  matchId: string,
): Promise<MatchSummary> {
  const [summary] = await loadMatchSummaries(context, await listMatchRowsById(context, [matchId]));
  if (!summary) {
    throw new NotFoundError('matchId', matchId);
  }
  return summary;
}

/** Lists the history, newest first. */
export async function listMessages(
  context: RequestContext,
  matchId: string,
  { cursor, limit }: HistoryQuery,
): Promise<Page<MessageView>> {
  await getActiveMatch(context, matchId);
  const messages = await listLatestMessages(context.transaction, [matchId], {
    orderColumn: 'sequence',
    limit: limit + 1,
    beforeSequence: cursor,
  });
  const oldestMessage = messages.length > limit ? messages[limit - 1] : undefined;
  return {
    items: await loadMessageViews(context, messages.slice(0, limit)),
    nextCursor: oldestMessage ? String(oldestMessage.sequence) : null,
  };
}
