import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cleanup } from '@testing-library/react-native';
import type { Settings } from '../../../server/src/dependencies.ts';
import type { ServerCommands } from '../../../server/test/server-process.ts';
import { createApiClient } from '../../src/api/api-client.ts';
import { createConnectionStore } from '../../src/api/connection-store.ts';

const SERVER_PROCESS_PATH = join(__dirname, '../../../server/test/server-process.ts');

export type AcceptanceServer = ReturnType<typeof setUpServer>;

/** Runs the real server and its job worker for one test file, and resets it after each test. */
export function setUpServer(settings: Partial<Settings> = {}) {
  let child: ChildProcess;
  let callCount = 0;

  function bindCommand<Name extends keyof ServerCommands>(name: Name) {
    type Result = Awaited<ReturnType<ServerCommands[Name]>>;
    return (...parameters: Parameters<ServerCommands[Name]>) =>
      new Promise<Result>((resolve, reject) => {
        const callId = callCount++;
        const onMessage = (reply: { callId: number; result: Result; errorMessage?: string }) => {
          if (reply.callId !== callId) {
            return;
          }
          child.off('message', onMessage);
          if (reply.errorMessage === undefined) {
            resolve(reply.result);
          } else {
            reject(new Error(reply.errorMessage));
          }
        };
        child.on('message', onMessage).send({ callId, name, parameters });
      });
  }

  const server = {
    url: '',
    /** A real JPEG file. */
    jpeg: new Uint8Array(),
    /** How far the clocks of the server and of every phone are ahead of the system time. */
    clockOffsetMs: 0,
    createMember: bindCommand('createMember'),
    createMatch: bindCommand('createMatch'),
    getCityId: bindCommand('getCityId'),
    getSignInCode: bindCommand('getSignInCode'),
    listPushes: bindCommand('listPushes'),
    query: bindCommand('query'),
    queryAsMember: bindCommand('queryAsMember'),
    runDueJobs: bindCommand('runDueJobs'),
    async createMatchedPair() {
      const member = await server.createMember({ name: 'Ana' });
      const partner = await server.createMember({ name: 'Ben' });
      return { member, partner, matchId: await server.createMatch(member, partner) };
    },
    /** Moves every clock forward, and runs the jobs that become due. */
    async advanceTime(durationMs: number) {
      server.clockOffsetMs += durationMs;
      await bindCommand('advanceTime')(durationMs);
      await server.runDueJobs();
    },
    /** For steps that a test arranges or checks outside the screens. */
    createApiClient: ({ token }: { token: string }) =>
      createApiClient({
        network: { apiUrl: server.url, fetch },
        connectionStore: createConnectionStore(),
        token,
      }),
  };

  beforeAll(async () => {
    child = fork(SERVER_PROCESS_PATH, [JSON.stringify(settings)], {
      env: { ...process.env, NODE_COMPILE_CACHE: join(tmpdir(), 'node-compile-cache') },
      execArgv: [],
      serialization: 'advanced',
    }).setMaxListeners(0);
    await new Promise((resolve, reject) => {
      child.once('message', resolve);
      child.once('exit', (exitCode) =>
        reject(new Error(`the server exited with code ${exitCode}`)),
      );
    });
    server.url = await bindCommand('getUrl')();
    server.jpeg = Uint8Array.from(await bindCommand('getJpeg')());
  });
  afterEach(async () => {
    await cleanup();
    server.clockOffsetMs = 0;
    await bindCommand('reset')();
  });
  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
      await once(child, 'exit');
    }
  });
  return server;
}
