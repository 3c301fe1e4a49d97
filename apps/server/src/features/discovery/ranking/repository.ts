import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { MemberAttributes } from './member-attributes.ts';

export interface MemberKeys {
  /** The `pg_snapshot` of the statement that read `userKeys`. */
  snapshot: string;
  userKeys: number[];
}

const CURRENT_SNAPSHOT = sql<string>`pg_current_snapshot()`.as('snapshot');

export function listAllKeys(database: Database): Promise<MemberKeys> {
  const userKeys = sql<number[]>`to_json(array(select user_key from member_changes))`;
  return database
    .selectNoFrom([CURRENT_SNAPSHOT, userKeys.as('userKeys')])
    .executeTakeFirstOrThrow();
}

/**
 * Lists the members changed by transactions that `snapshot` could not see: later ones, and those
 * then in progress. A "greater than the last id" cursor would miss the latter.
 */
export function listChangedKeys(database: Database, snapshot: string): Promise<MemberKeys> {
  // The upper bound skips the ids in a dump from a cluster whose counter was higher.
  const userKeys = sql<number[]>`to_json(array(
    select user_key from member_changes
    where transaction_id >= pg_snapshot_xmax(${snapshot})
      and transaction_id < pg_snapshot_xmax(pg_current_snapshot())
    union all
    select user_key from member_changes
    where transaction_id = any (array(select pg_snapshot_xip(${snapshot})))
  ))`;
  return database
    .selectNoFrom([CURRENT_SNAPSHOT, userKeys.as('userKeys')])
    .executeTakeFirstOrThrow();
}

/** Omits the members who are deleted or not onboarded. */
export async function listMemberAttributes(
  database: Database,
  userKeys: number[],
): Promise<MemberAttributes[]> {
  // One JSON value for the batch parses about twice as fast as one for each row.
  const members = sql<MemberAttributes[]>`to_json(array(
    select attributes from member_changes
    where user_key = any (${userKeys}) and attributes is not null
  ))`;
  const row = await database.selectNoFrom(members.as('members')).executeTakeFirstOrThrow();
  return row.members;
}
