import { sql } from 'kysely';
import { createRowReader, type RowReader } from './export-reader.ts';

interface MatchScope {
  userId: string;
  matchId: string;
  isActive: boolean;
}

// `endReason` would disclose a block, or the other member's ban or deletion.
const readMatches = createRowReader(['partnerId'], (transaction, { userId }) =>
  transaction
    .selectFrom('matchMembers')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['id', 'totalScore', 'axisScores', 'createdAt'])
    .select(sql<boolean>`ended_at is null`.as('isActive'))
    .where('userId', '=', userId),
);

const readSentMessages = createRowReader(
  ['sequence'],
  (transaction, { userId, matchId }: MatchScope) =>
    transaction
      .selectFrom('messages')
      .select(['id', 'matchId', 'kind', 'body', 'isFlagged', 'createdAt'])
      .where('matchId', '=', matchId)
      .where('senderId', '=', userId),
);

const readGameMoves = createRowReader(['id'], (transaction, { userId, matchId }: MatchScope) =>
  transaction
    .selectFrom('gameSessions')
    .select([
      'id',
      'matchId',
      'kind',
      // The prompt of Two Truths holds the starter's statements and the index of the lie.
      sql`case when kind <> 'two_truths' or starter_id = ${userId} then prompt end`.as('prompt'),
      sql`answers -> ${userId}::text`.as('answer'),
    ])
    .where('matchId', '=', matchId),
);

const readDatePlans = createRowReader(
  ['datePlans.id'],
  (transaction, { userId, matchId, isActive }: MatchScope) =>
    transaction
      .selectFrom('datePlans')
      .innerJoin('messages', 'messages.id', 'datePlans.id')
      .select(['datePlans.id', 'datePlans.matchId', 'state', 'slots', 'chosenSlot'])
      .select(['title', 'place', 'latitude', 'longitude'])
      .where('datePlans.matchId', '=', matchId)
      // A blocked member must not recover a place that the other member proposed.
      .$if(!isActive, (query) => query.where('senderId', '=', userId)),
);

/** The indexes of these tables start with the match, so one query over all matches would sort. */
function repeatForEachMatch(readMatchRows: RowReader<MatchScope>): RowReader {
  return async function* readRows(dependencies, owner) {
    for await (const { id: matchId, isActive } of readMatches(dependencies, owner)) {
      yield* readMatchRows(dependencies, { userId: owner.userId, matchId, isActive });
    }
  };
}

/** The member's side of the tables that two members share. */
export const MATCH_TABLE_READERS: Record<string, RowReader> = {
  matches: readMatches,
  messages: repeatForEachMatch(readSentMessages),
  gameSessions: repeatForEachMatch(readGameMoves),
  datePlans: repeatForEachMatch(readDatePlans),
};
