import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Message } from '../chat/index.ts';
import type { ChangeCursor } from './schemas.ts';

interface LatestMessageOptions {
  orderColumn: 'sequence' | 'changeSequence';
  /** Applies to each match. */
  limit: number;
  beforeSequence?: number;
}

/** Lists the latest messages of each match, newest first. */
export async function listLatestMessages(
  transaction: Transaction,
  matchIds: string[],
  { orderColumn, limit, beforeSequence }: LatestMessageOptions,
): Promise<Message[]> {
  if (matchIds.length === 0) {
    return [];
  }
  const upperBound = beforeSequence === undefined ? sql`` : sql`and sequence < ${beforeSequence}`;
  const { rows } = await sql<Message>`
    select latest.* from unnest(${matchIds}::uuid[]) as requested (match_id), lateral (
      select * from messages where match_id = requested.match_id ${upperBound}
      order by ${sql.ref(orderColumn)} desc limit ${limit}
    ) as latest
    order by ${sql.ref(orderColumn)} desc
  `.execute(transaction);
  return rows;
}

/** Lists the first `limit` messages of each match that changed after its cursor. */
export async function listChangedMessages(
  transaction: Transaction,
  cursors: ChangeCursor[],
  limit: number,
): Promise<Message[]> {
  if (cursors.length === 0) {
    return [];
  }
  const matchIds = cursors.map(({ matchId }) => matchId);
  const sequences = cursors.map(({ sequence }) => sequence);
  const { rows } = await sql<Message>`
    select changed.*
    from unnest(${matchIds}::uuid[], ${sequences}::integer[]) as cursors (match_id, sequence),
      lateral (
        select * from messages
        where match_id = cursors.match_id and change_sequence > cursors.sequence
        order by change_sequence limit ${limit}
      ) as changed
    order by changed.sequence desc
  `.execute(transaction);
  return rows;
}
