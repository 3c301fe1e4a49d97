import type { Database } from '../../../src/database/database.ts';
import { runSystemTransaction } from '../../../src/database/transaction.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import { selectDemoMemberIds } from '../identifiers.ts';
import { seedAccountHistory } from './account-history.ts';
import { insertSeedMembers } from './members.ts';
import { seedModerationCases, verifyMember } from './moderation-cases.ts';
import { createSeedApp } from './seed-app.ts';

/** Inserted last, so that it marks a complete seed. An operator can retire an ad but not delete it. */
const DEMO_AD = {
  id: '0de30ad0-0000-4000-8000-000000000001',
  title: 'Pottery for two',
  body: 'An evening at the wheel, with clay, aprons and tea included.',
  linkUrl: 'https://example.com/pottery',
};

/** Each API request commits by itself, so an interrupted seed leaves members and bans behind. */
async function deleteDemoMembers(database: Database): Promise<void> {
  const memberIds = selectDemoMemberIds(database);
  const identifierHashes = database
    .selectFrom('identifiers')
    .select('identifierHash')
    .where('userId', 'in', memberIds);
  await database
    .deleteFrom('bannedIdentifiers')
    .where('identifierHash', 'in', identifierHashes)
    .execute();
  await database.deleteFrom('users').where('id', 'in', memberIds).execute();
}

async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await deleteDemoMembers(database);
  const { member, premium, moderator, localProfiles, distantProfiles } = await runSystemTransaction(
    dependencies,
    insertSeedMembers,
  );

  const seedApp = await createSeedApp(dependencies);
  try {
    await verifyMember(seedApp, moderator.id, premium);
    await seedAccountHistory(seedApp, member, localProfiles);
    await seedAccountHistory(seedApp, premium, localProfiles);
    await seedModerationCases(seedApp, moderator.id, distantProfiles);
  } finally {
    await seedApp.app.close();
  }

  await database
    .deleteFrom('sessions')
    .where('userId', 'in', selectDemoMemberIds(database))
    .execute();
  await database
    .insertInto('ads')
    .values({ ...DEMO_AD, createdAt: clock.getCurrentTime() })
    .execute();
}

export async function seedDatabaseOnce(dependencies: Dependencies): Promise<void> {
  const client = await dependencies.pool.connect();
  try {
    // A second server on this database would mistake a running seed for an interrupted one.
    await client.query("select pg_advisory_lock(hashtext('demo_seed'))");
    const { rowCount } = await client.query('select from ads where id = $1', [DEMO_AD.id]);
    if (rowCount === 0) {
      await seedDatabase(dependencies);
    }
  } finally {
    client.release(true);
  }
}
