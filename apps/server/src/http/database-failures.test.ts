import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { createMember } from '../../test/factories.ts';
import { createHttpClient } from '../../test/http-client.ts';
import { listenOnLoopback } from '../../test/loopback/listen-on-loopback.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { waitUntil } from '../../test/wait-until.ts';
import type { PoolConfig } from 'pg';
import { createApp } from '../app.ts';
import { connectClient } from '../database/connect-client.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { createLogger } from '../logger.ts';

const server = await setUpTestServer();

function forwardToDatabase(socket: Socket) {
  const { hostname, port } = new URL(server.databaseUrl);
  pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
}

/** Starts a second app that reaches the database through a TCP proxy. */
async function startProxiedApp(poolConfig: PoolConfig = {}) {
  const proxy = await listenOnLoopback(createServer(forwardToDatabase));
  const { href } = Object.assign(new URL(server.databaseUrl), { host: proxy.host });
  const dependencies = createDependencies({
    ...server.dependencies,
    logger: createLogger('silent'),
    poolConfig: { connectionString: href, ...poolConfig },
  });
  const app = await createApp(dependencies);
  const client = createHttpClient(app, (await createMember(server)).token);
  await waitUntil(async () => (await client.get('/readyz')).statusCode === 200);
  return {
    ...client,
    pool: dependencies.pool,
    disconnectDatabase: proxy.close,
    async [Symbol.asyncDispose]() {
      await app.close();
      await closeDependencies(dependencies);
      await proxy.close();
    },
  };
}

/** Blocks `GET /v1/me` inside its transaction. */
async function lockProfiles() {
  const client = await connectClient(server.databaseUrl);
  await client.query('begin; lock table profiles');
  return {
    async hasWaitingQuery() {
      const { rowCount } = await client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
      );
      return rowCount !== 0;
    },
    [Symbol.asyncDispose]: () => client.end(),
  };
}

function expectUnavailable(response: { statusCode: number; json: () => unknown }) {
  expect(response.statusCode).toBe(503);
  expect(response.json()).toMatchObject({ code: 'service_unavailable' });
}

test('answers 503 while the database is unreachable', async () => {
  await using app = await startProxiedApp();

  await app.disconnectDatabase();
  await waitUntil(() => app.pool.totalCount === 0);

  expectUnavailable(await app.get('/v1/me'));
});

test('is alive but not ready while the database is unreachable', async () => {
  await using app = await startProxiedApp();

  await app.disconnectDatabase();

  expect((await app.get('/readyz')).statusCode).toBe(503);
  expect((await app.get('/healthz')).statusCode).toBe(200);
});

test('answers 503 when the connection is lost inside a transaction', async () => {
  await using app = await startProxiedApp();
  await using lock = await lockProfiles();
  const response = Promise.resolve(app.get('/v1/me'));
  await waitUntil(() => lock.hasWaitingQuery());

  await app.disconnectDatabase();

  expectUnavailable(await response);
});

test('answers 503 when a statement exceeds its timeout', async () => {
  await using app = await startProxiedApp({ statement_timeout: 1000 });
  await using lock = await lockProfiles();

  expectUnavailable(await app.get('/v1/me'));
  expect(await lock.hasWaitingQuery()).toBe(false);
});

test('answers 503 when no connection of the pool becomes free', async () => {
  // The signal listener holds the other connection.
  await using app = await startProxiedApp({ max: 2, connectionTimeoutMillis: 3000 });
  const client = await app.pool.connect();

  const response = await app.get('/v1/me');
  client.release();

  expectUnavailable(response);
});
