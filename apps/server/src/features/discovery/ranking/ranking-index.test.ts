import { sql, type KyselyPlugin } from 'kysely';
import {
  createMember,
  createMembers,
  getCityId,
  type TestMember,
} from '../../../../test/factories.ts';
import {
  createViewerPair,
  listCardIds,
  waitForBlockedQuery,
} from '../../../../test/features/discovery.ts';
import { createHttpClient } from '../../../../test/http-client.ts';
import { createRecordingLogger } from '../../../../test/recording-logger.ts';
import { setUpTestServer, startTestServer, type TestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import type { Database } from '../../../database/database.ts';
import { createLogger } from '../../../logger.ts';
import { startRankingIndex } from './ranking-index.ts';

const server = await setUpTestServer();

async function runWithSecondServer(
  operation: (secondServer: TestServer) => Promise<void>,
  logger = createLogger('error'),
) {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, logger });
  await operation(secondServer).finally(secondServer.close);
}

function disableDiscovery(database: Database, member: TestMember) {
  return database
    .updateTable('profiles')
    .set({ isDiscoverable: false })
    .where('userId', '=', member.id)
    .execute();
}

test('a change through one server shows in the next request to another', async () => {
  const { viewer, other } = await createViewerPair(server);

  await runWithSecondServer(async (secondServer) => {
    const secondViewer = { ...viewer, ...createHttpClient(secondServer.app, viewer.token) };
    const initialIds = await listCardIds(secondViewer);

    await other.patch('/v1/me/visibility', { isIncognito: true });

    expect([initialIds, await listCardIds(secondViewer)]).toEqual([[other.id], []]);
  });
});

test('applies a transaction that commits after a later one', async () => {
  const { viewer, other } = await createViewerPair(server);
  const earlierTransaction = await server.database.startTransaction().execute();
  await disableDiscovery(earlierTransaction, other);
  const laterMember = await createMember(server);
  await listCardIds(viewer);

  await earlierTransaction.commit().execute();

  expect(await listCardIds(viewer)).toEqual([laterMember.id]);
});

test('concurrent requests each see the write that preceded them', async () => {
  const viewer = await createMember(server);
  const others = await createMembers(server, 20);

  const staleCardIds = await Promise.all(
    others.map(async (other) => {
      await other.patch('/v1/me/visibility', { isDiscoverable: false });
      return (await listCardIds(viewer)).filter((id) => id === other.id);
    }),
  );

  expect(staleCardIds.flat()).toEqual([]);
});

test("overlapping transactions on two of a member's tables both take effect", async () => {
  const { viewer, other } = await createViewerPair(server);
  const firstTransaction = await server.database.startTransaction().execute();
  await disableDiscovery(firstTransaction, other);
  // Runs the deferred trigger, which holds the change row's lock until commit.
  await sql`set constraints all immediate`.execute(firstTransaction);
  const secondWrite = server.database.updateTable('users').set({ isVerified: true }).execute();
  await waitForBlockedQuery(server);

  await firstTransaction.commit().execute();
  await secondWrite;

  expect(await listCardIds(viewer)).toEqual([]);
});

test('deleting a user erases the copy of their attributes', async () => {
  await createMember(server);

  await server.database.deleteFrom('users').execute();

  const copies = server.database.selectFrom('memberChanges').where('attributes', 'is not', null);
  expect(await copies.selectAll().execute()).toEqual([]);
});

test('a caller does not share a refresh that read its changes earlier', async () => {
  const queryCompletion = Promise.withResolvers<void>();
  const resultRelease = Promise.withResolvers<void>();
  const delayingPlugin: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCompletion.resolve();
      await resultRelease.promise;
      return result;
    },
  };
  const database = server.database.withPlugin(delayingPlugin);
  const rankingIndex = startRankingIndex({ ...server.dependencies, database });
  await queryCompletion.promise;
  const cityId = getCityId('Lisbon');
  await createMember(server, { cityId, gender: 'man' });

  const store = rankingIndex.synchronizeStore();
  resultRelease.resolve();

  expect((await store).findPartition(cityId, 'man')?.rowCount).toBe(1);
});

test('is not ready while the initial load fails, and retries until it succeeds', async () => {
  await createMember(server);
  await sql`alter table member_changes rename to renamed_changes`.execute(server.database);
  const { logger, logLines } = createRecordingLogger('warn');

  await runWithSecondServer(async ({ anonymous }) => {
    await waitUntil(() => logLines.length > 0);
    const initialResponse = await anonymous.get('/readyz');

    await sql`alter table renamed_changes rename to member_changes`.execute(server.database);

    expect(initialResponse.statusCode).toBe(503);
    await waitUntil(async () => (await anonymous.get('/readyz')).statusCode === 200);
  }, logger);
});
