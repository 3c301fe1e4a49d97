// The acceptance tests fork this file: the server cannot load in React Native's Jest environment.
import { startWorker } from '../src/jobs/worker.ts';
import {
  createMatch,
  createMember,
  getCityId,
  queryAsMember,
  SMALL_JPEG,
  type MemberAccount,
  type MemberOverrides,
} from './factories.ts';
import { resetTestServer, startTestServer } from './test-server.ts';
import { waitUntil } from './wait-until.ts';

const server = await startTestServer({ settings: JSON.parse(process.argv[2] ?? '{}') });
const worker = await startWorker(server.dependencies);

async function runDueJobs() {
  await server.runDueJobs();
  await waitUntil(async () => {
    const { rowCount } = await server.dependencies.pool.query(
      'select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0)',
    );
    return rowCount === 0;
  });
}

const commands = {
  getUrl: () => server.url,
  getJpeg: () => [...SMALL_JPEG],
  getCityId,
  getSignInCode: server.codeSender.getCode,
  listPushes: () => server.pushSender.pushes,
  advanceTime: server.clock.advanceTime,
  runDueJobs,
  async createMember(overrides?: MemberOverrides): Promise<MemberAccount> {
    const { id, name, identifier, token } = await createMember(server, overrides);
    return { id, name, identifier, token };
  },
  createMatch: (member: MemberAccount, partner: MemberAccount) =>
    createMatch(server, member, partner),
  query: async (statement: string, parameters?: unknown[]) =>
    (await server.dependencies.pool.query(statement, parameters)).rows,
  queryAsMember: (member: MemberAccount, statement: string) =>
    queryAsMember(server, member, statement),
  async reset() {
    // Requests of the unmounted app may still be running.
    await waitUntil(async () => {
      const { rowCount } = await server.dependencies.pool.query(
        `select from pg_stat_activity
         where datname = current_database() and usename = user and state <> 'idle' and pid <> pg_backend_pid()`,
      );
      return rowCount === 0;
    });
    await resetTestServer(server);
  },
};

export type ServerCommands = typeof commands;

process.on(
  'message',
  ({
    callId,
    name,
    parameters,
  }: {
    callId: number;
    name: keyof ServerCommands;
    parameters: unknown[];
  }) => {
    Promise.try(() => Reflect.apply(commands[name], undefined, parameters)).then(
      (result) => process.send?.({ callId, result }),
      (error: Error) => process.send?.({ callId, errorMessage: error.message }),
    );
  },
);
process.once('disconnect', () => void worker.stop().then(server.close));
process.send?.('ready');
