import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { decodeAttributes, type AttributeTuple } from './attribute-tuple.ts';
import type { MemberAttributes } from './member-attributes.ts';

interface MemberKeys {
  /** The `pg_snapshot` of the statement that read `userKeys`. */
  snapshot: string;
  userKeys: number[];
}

function getKeysWithSnapshot(
  database: Database,
  keyQuery: RawBuilder<unknown>,
): Promise<MemberKeys> {
  return database
    .selectNoFrom([
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      sql<number[]>`to_json(array(${keyQuery}))`.as('userKeys'),
    ])
    .executeTakeFirstOrThrow();
}

/** Ordered by city, so that consecutive writes go to the same partitions. */
export function listAllKeys(database: Database): Promise<MemberKeys> {
  const keyQuery = sql`
    select user_key from users join profile_preferences on user_id = id order by city_id
  `;
  return database.transaction().execute(async (transaction) => {
    // The duration grows with the member count, so a timeout would fail every retry.
    await sql`set local statement_timeout = 0`.execute(transaction);
    return getKeysWithSnapshot(transaction, keyQuery);
  });
}

/**
 * Lists the members changed by transactions that `snapshot` could not see: later ones, and those
 * then in progress. A "greater than the last id" cursor would miss the latter.
 */
export function listChangedKeys(database: Database, snapshot: string): Promise<MemberKeys> {
  // The upper bound skips the ids in a dump from a cluster whose counter was higher.
  const keyQuery = sql`
    select user_key from member_changes
    where transaction_id >= pg_snapshot_xmax(${snapshot})
      and transaction_id < pg_snapshot_xmax(pg_current_snapshot())
    union all
    select user_key from member_changes
    where transaction_id = any (array(select pg_snapshot_xip(${snapshot})))
  `;
  return getKeysWithSnapshot(database, keyQuery);
}

/** Omits the members who are deleted or not onboarded. */
export async function listMemberAttributes(
  database: Database,
  userKeys: number[],
): Promise<MemberAttributes[]> {
  // One JSON value for the batch avoids the driver's cost for each row.
  const tuples = sql<AttributeTuple[]>`to_json(array(
    select attributes from member_changes
    where user_key = any (${userKeys}) and attributes is not null
  ))`;
  const row = await database.selectNoFrom(tuples.as('tuples')).executeTakeFirstOrThrow();
  return row.tuples.map(decodeAttributes);
}
