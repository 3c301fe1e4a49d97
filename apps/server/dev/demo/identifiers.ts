import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../src/database/database.ts';
import type { DB } from '../../src/database/schema.generated.ts';

type UserIdQuery = SelectQueryBuilder<DB, 'identifiers', { userId: string }>;

/** A person signs in to a demo account. It never acts by itself. */
export const DEMO_ACCOUNT_IDENTIFIERS = {
  member: 'member@example.com',
  premium: 'premium@example.com',
  moderator: 'moderator@example.com',
};

/** Marks a demo profile, which acts by itself. No real address has this reserved domain. */
export const DEMO_PROFILE_SUFFIX = '@demo.invalid';

export function selectDemoProfileIds(database: Database): UserIdQuery {
  return database
    .selectFrom('identifiers')
    .select('userId')
    .where('value', 'like', `%${DEMO_PROFILE_SUFFIX}`);
}

/** Selects both the demo profiles and the demo accounts. */
export function selectDemoMemberIds(database: Database): UserIdQuery {
  return database
    .selectFrom('identifiers')
    .select('userId')
    .where('value', 'in', Object.values(DEMO_ACCOUNT_IDENTIFIERS))
    .union(selectDemoProfileIds(database));
}
