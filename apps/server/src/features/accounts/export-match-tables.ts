import { sql } from 'kysely';
import { createRowReader, type RowReader } from './export-reader.ts';

export const MATCH_GROUP_SIZE = 50;

interface MatchScope {
  userId: string;
  matchIds: string[];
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
  ['matchId', 'sequence'],
  (transaction, { userId, matchIds }: MatchScope) =>
    transaction
      .selectFrom('messages')
      .select(['id', 'matchId', 'kind', 'body', 'isFlagged', 'createdAt'])
      .where('matchId', '=', sql<string>`any (${matchIds})`)
      .where('senderId', '=', userId),
);

const readGameMoves = createRowReader(
  ['matchId', 'id'],
  (transaction, { userId, matchIds }: MatchScope) =>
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
      .where('matchId', '=', sql<string>`any (${matchIds})`),
);

const readDatePlans = createRowReader(
  ['datePlans.matchId', 'datePlans.id'],
  (transaction, { userId, matchIds }: MatchScope) =>
    transaction
      .selectFrom('datePlans')
      .innerJoin('messages', 'messages.id', 'datePlans.id')
      .innerJoin('matches', 'matches.id', 'datePlans.matchId')
      .select(['datePlans.id', 'datePlans.matchId', 'state', 'slots', 'chosenSlot'])
      .select(['title', 'place', 'latitude', 'longitude'])
      .where('datePlans.matchId', '=', sql<string>`any (${matchIds})`)
      // A blocked member must not recover a place that the other member proposed.
      .where((expression) => expression('endedAt', 'is', null).or('senderId', '=', userId)),
);

/** The indexes of these tables start with the match, so one query over all matches would sort. */
function repeatForEachMatchGroup(readMatchRows: RowReader<MatchScope>): RowReader {
  return async function* readRows(dependencies, owner) {
    const allMatchIds: string[] = [];
    for await (const { id } of readMatches(dependencies, owner)) {
      allMatchIds.push(id);
    }
    for (let index = 0; index < allMatchIds.length; index += MATCH_GROUP_SIZE) {
      const matchIds = allMatchIds.slice(index, index + MATCH_GROUP_SIZE);
      yield* readMatchRows(dependencies, { userId: owner.userId, matchIds });
    }
  };
}

/** The member's side of the tables that two members share. */
export const MATCH_TABLE_READERS: Record<string, RowReader> = {
  matches: readMatches,
  messages: repeatForEachMatchGroup(readSentMessages),
  gameSessions: repeatForEachMatchGroup(readGameMoves),
  datePlans: repeatForEachMatchGroup(readDatePlans),
};
