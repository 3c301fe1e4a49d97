import { DAY_MS, SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { authJobHandlers } from './jobs.ts';

const server = await setUpTestServer();

test('rejects a request without a token', async () => {
  const response = await server.anonymous.get('/v1/me');

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthenticated']);
});

test('a session expires after 90 idle days', async () => {
  const member = await createMember(server);
  server.clock.advanceTime(90 * DAY_MS);

  expect((await member.get('/v1/me')).statusCode).toBe(401);
});

test('a request restarts the idle timeout', async () => {
  const member = await createMember(server);
  server.clock.advanceTime(89 * DAY_MS);
  await member.get('/v1/me');
  server.clock.advanceTime(89 * DAY_MS);

  expect((await member.get('/v1/me')).statusCode).toBe(200);
});

test('sign-out revokes the token', async () => {
  const member = await createMember(server);

  await member.delete('/v1/auth/sessions/current');

  expect((await member.get('/v1/me')).statusCode).toBe(401);
});

test("sign-out closes the session's socket", async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  await member.delete('/v1/auth/sessions/current');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('the recurring job deletes only expired sessions', async () => {
  await createMember(server);
  server.clock.advanceTime(90 * DAY_MS);
  const activeMember = await createMember(server);

  await Promise.all(authJobHandlers.map((handler) => handler.run(server.dependencies, {})));
  await server.runDueJobs();

  const sessions = await server.database.selectFrom('sessions').select('userId').execute();
  expect(sessions).toEqual([{ userId: activeMember.id }]);
});
