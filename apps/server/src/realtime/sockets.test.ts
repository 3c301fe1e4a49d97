import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createMember } from '../../test/factories.ts';
import { setUpTestServer, startTestServer } from '../../test/test-server.ts';
import { connectSocket, openSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { runSystemTransaction } from '../database/transaction.ts';

const ABNORMAL_CLOSURE_CODE = 1006;

const server = await setUpTestServer();

function publishAccountChange(userId: string, dependencies = server.dependencies) {
  return runSystemTransaction(dependencies, async (context) =>
    context.queueSignal(userId, { type: 'account_changed' }),
  );
}

test('closes a socket that sends an unknown token', async () => {
  const socket = await openSocket(server.url, 'unknown');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test("closes a banned member's socket", async () => {
  const member = await createMember(server, { status: 'banned' });

  const socket = await openSocket(server.url, member.token);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('answers a ping', async () => {
  const { socket, waitForMessage } = await connectSocket(
    server.url,
    (await createMember(server)).token,
  );

  socket.send(JSON.stringify({ type: 'ping' }));

  expect(await waitForMessage('pong')).toEqual({ type: 'pong' });
});

test('delivers a signal only to its member', async () => {
  const member = await createMember(server);
  const otherMember = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  server.dependencies.signalBus.publish([
    { userId: otherMember.id, signal: { type: 'notifications_changed' } },
    { userId: member.id, signal: { type: 'account_changed' } },
  ]);
  await socket.waitForMessage('account_changed');

  expect(socket.messages).toEqual([{ type: 'ready' }, { type: 'account_changed' }]);
});

test('discards the signals of a rolled-back transaction', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  const failingTransaction = runSystemTransaction(server.dependencies, (context) => {
    context.queueSignal(member.id, { type: 'notifications_changed' });
    throw new Error('rollback');
  });
  await expect(failingTransaction).rejects.toThrow('rollback');
  await publishAccountChange(member.id);
  await socket.waitForMessage('account_changed');

  expect(socket.messages).not.toContainEqual({ type: 'notifications_changed' });
});

test('delivers a signal that another server published', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });

  await publishAccountChange(member.id, otherServer.dependencies);
  await otherServer.close();

  expect(await socket.waitForMessage('account_changed')).toEqual({ type: 'account_changed' });
});

test('makes clients reconnect when the LISTEN connection is lost', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  await server.dependencies.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'
  `);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.retryLater);
  await waitUntil(server.dependencies.signalBus.isListening);
});

test('closes a socket whose session is revoked between its lookup and its registration', async () => {
  const member = await createMember(server);
  const registeredSocket = await connectSocket(server.url, member.token);
  // The rate limit is counted between those two steps.
  jest.spyOn(server.dependencies.rateLimiter, 'countRequest').mockImplementationOnce(async () => {
    await member.delete('/v1/auth/sessions/current');
    await registeredSocket.waitForClose();
  });

  const socket = await openSocket(server.url, member.token);

  const outcome = await Promise.race([socket.waitForClose(), socket.waitForMessage('ready')]);
  expect(outcome).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('drops a socket whose client stops reading', async () => {
  const member = await createMember(server);
  const { socket, waitForClose } = await connectSocket(server.url, member.token);
  const serverSocket = [...server.app.websocketServer.clients].at(-1);
  const signal = { type: 'typing', matchId: randomUUID() } as const;

  socket.pause();
  await waitUntil(() => {
    server.dependencies.signalBus.publish(Array(200).fill({ userId: member.id, signal }));
    return serverSocket?.readyState === socket.CLOSED;
  }, 100_000);
  socket.resume();

  expect(await waitForClose()).toBe(ABNORMAL_CLOSURE_CODE);
});
