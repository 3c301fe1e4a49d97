import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeStores } from '../dev/fake-stores.ts';
import { DEVELOPMENT_SETTINGS } from '../dev/settings.ts';
import { createApp } from '../src/app.ts';
import type { Database } from '../src/database/database.ts';
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
  type Providers,
  type Settings,
} from '../src/dependencies.ts';
import type { App } from '../src/http/route-types.ts';
import { createLogger } from '../src/logger.ts';
import { createDiskFileStorage } from '../src/providers/file-storage/disk-file-storage.ts';
import {
  createFakeCodeSender,
  createFakePushSender,
  type FakeCodeSender,
  type FakePushSender,
} from './fake-senders.ts';
import { createHttpClient, type HttpClient } from './http-client.ts';
import { runDueJobs } from './run-due-jobs.ts';
import { createTestClock, type TestClock } from './test-clock.ts';
import { createTestDatabase, dropTestDatabase } from './test-database.ts';

export interface TestServerOptions {
  settings?: Partial<Settings>;
  providers?: Partial<Providers>;
  logger?: Dependencies['logger'];
  isRateLimited?: boolean;
  /** Shares another test server's database, as a second process would. */
  databaseUrl?: string;
}

export interface TestServer {
  app: App;
  url: string;
  databaseUrl: string;
  dependencies: Dependencies;
  /** Connects as the owner, so no row-level policy applies. */
  database: Database;
  clock: TestClock;
  codeSender: FakeCodeSender;
  pushSender: FakePushSender;
  anonymous: HttpClient;
  runDueJobs: () => Promise<void>;
  close: () => Promise<void>;
}

/** Starts the real app on loopback, with its own database and file directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const fileDirectory = await mkdtemp(join(tmpdir(), 'overlap-files-'));
  const clock = createTestClock();
  const codeSender = createFakeCodeSender();
  const pushSender = createFakePushSender();
  const dependencies: Dependencies = {
    ...createDependencies({
      // Test files run in parallel, so a query can wait far longer than in production.
      poolConfig: {
        connectionString: databaseUrl,
        max: 10,
        connectionTimeoutMillis: 60_000,
        statement_timeout: 60_000,
      },
      logger: options.logger ?? createLogger('error'),
      settings: { ...DEVELOPMENT_SETTINGS, ...options.settings },
      providers: {
        codeSenders: { email: codeSender, phone: codeSender },
        fileStorage: createDiskFileStorage(fileDirectory),
        pushSenders: { ios: pushSender, android: pushSender },
        stores: createFakeStores(clock),
        ...options.providers,
      },
    }),
    clock,
    ...(!options.isRateLimited && { rateLimiter: { countRequest: async () => {} } }),
  };
  const app = await createApp(dependencies);

  return {
    app,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl,
    dependencies,
    database: dependencies.database,
    clock,
    codeSender,
    pushSender,
    anonymous: createHttpClient(app),
    runDueJobs: () => runDueJobs(dependencies),
    async close() {
      await app.close();
      await closeDependencies(dependencies);
      await rm(fileDirectory, { recursive: true, force: true });
      if (!options.databaseUrl) {
        await dropTestDatabase(databaseUrl);
      }
    },
  };
}

/** Deletes every row and pending job, and resets the clock and the recorded pushes. */
export async function resetTestServer({
  dependencies,
  clock,
  pushSender,
}: TestServer): Promise<void> {
  // Deleting `users` first cascades. It also leaves the change rows that the ranking index reads.
  await dependencies.pool.query(`
    do $$
    declare
      table_name name;
    begin
      delete from users;
      for table_name in
        select tablename from pg_tables
        where schemaname = 'public' and tablename !~ '^(kysely_|member_changes$)'
      loop
        execute format('delete from %I', table_name);
      end loop;
      perform graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
    end $$
  `);
  clock.setTime(new Date());
  pushSender.pushes = [];
  pushSender.queuedResults = [];
}

/** Starts a server for one Jest file, and resets it after each test. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => resetTestServer(server));
  afterAll(server.close);
  return server;
}
