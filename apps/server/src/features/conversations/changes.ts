import type { RequestContext } from '../../http/request-context.ts';
import type { Message } from '../chat/index.ts';
import { countUnreadChanges, listMatchRowsById } from './match-repository.ts';
import { listChangedMessages, listLatestMessages } from './message-repository.ts';
import type { ChangeCursor, Changes, MatchChange, MatchSummary, MessageView } from './schemas.ts';
import { listIds, loadMatchSummaries, loadMessageViews } from './views.ts';

/** The most messages of one match in a response. */
export const MAX_CHANGED_MESSAGE_COUNT = 50;

type CursorSequences = Map<string, number | null>;

/** Each change takes one sequence number, so the difference bounds the size of a delta. */
function getChangeType(match: MatchSummary, sequences: CursorSequences): MatchChange['type'] {
  const sequence = sequences.get(match.id) ?? null;
  // A cursor is ahead of its match after the database was restored from a backup.
  if (sequence === null || sequence > match.lastSequence) {
    return 'snapshot';
  }
  return match.lastSequence - sequence > MAX_CHANGED_MESSAGE_COUNT ? 'snapshot' : 'delta';
}

async function loadViewsByMatchId(
  context: RequestContext,
  messages: Message[],
): Promise<Map<string, MessageView[]>> {
  return Map.groupBy(await loadMessageViews(context, messages), ({ matchId }) => matchId);
}

async function loadDeltas(
  context: RequestContext,
  matches: MatchSummary[],
  sequences: CursorSequences,
): Promise<MatchChange[]> {
  const messages = await listChangedMessages(
    context.transaction,
    matches.map(({ id }) => ({ matchId: id, sequence: sequences.get(id) ?? null })),
    MAX_CHANGED_MESSAGE_COUNT,
  );
  const viewsByMatchId = await loadViewsByMatchId(context, messages);
  return matches.map((match) => ({
    type: 'delta',
    match,
    messages: viewsByMatchId.get(match.id) ?? [],
  }));
}

async function loadSnapshots(
  context: RequestContext,
  matches: MatchSummary[],
): Promise<MatchChange[]> {
  const messages = await listLatestMessages(context.transaction, listIds(matches), {
    orderColumn: 'sequence',
    limit: MAX_CHANGED_MESSAGE_COUNT + 1,
  });
  const viewsByMatchId = await loadViewsByMatchId(context, messages);
  return matches.map((match) => {
    const latestViews = viewsByMatchId.get(match.id) ?? [];
    return {
      type: 'snapshot',
      match,
      messages: latestViews.slice(0, MAX_CHANGED_MESSAGE_COUNT),
      hasOlderMessages: latestViews.length > MAX_CHANGED_MESSAGE_COUNT,
    };
  });
}

export async function listChanges(
  context: RequestContext,
  cursors: ChangeCursor[],
): Promise<Changes> {
  const sequences = new Map(cursors.map(({ matchId, sequence }) => [matchId, sequence]));
  const matchIds = [...sequences.keys()];
  // Matches are read before messages: a concurrent change is then repeated, never skipped.
  const rows = await listMatchRowsById(context, matchIds);
  const changedRows = rows.filter(({ id, lastSequence }) => lastSequence !== sequences.get(id));
  const { delta: deltaMatches = [], snapshot: snapshotMatches = [] } = Object.groupBy(
    await loadMatchSummaries(context, changedRows),
    (match) => getChangeType(match, sequences),
  );
  const activeMatchIds = new Set(listIds(rows));
  return {
    changes: [
      ...(await loadDeltas(context, deltaMatches, sequences)),
      ...(await loadSnapshots(context, snapshotMatches)),
    ],
    endedMatchIds: matchIds.filter((matchId) => !activeMatchIds.has(matchId)),
    unreadCount: await countUnreadChanges(context),
  };
}
