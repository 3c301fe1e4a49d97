import { DAY_MS, SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { getSessionId, signInDevice } from '../../../test/features/accounts.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

async function signInTwoDevices() {
  const phone = await createMember(server);
  const tablet = await signInDevice(server, phone.identifier, 'iPad Air');
  return { phone, tablet, tabletPath: `/v1/auth/sessions/${await getSessionId(tablet)}` };
}

test("lists the member's own devices, newest first", async () => {
  const { phone } = await signInTwoDevices();
  await createMember(server);

  const { items } = (await phone.get('/v1/auth/sessions')).json();

  expect(items).toMatchObject([{ deviceName: 'iPad Air' }, { deviceName: 'Test phone' }]);
});

test('marks the session of the request as current', async () => {
  const { phone } = await signInTwoDevices();

  const { items } = (await phone.get('/v1/auth/sessions')).json();

  expect(items).toMatchObject([{ isCurrent: false }, { isCurrent: true }]);
});

test('omits an expired session', async () => {
  const { identifier } = await createMember(server);
  server.clock.advanceTime(90 * DAY_MS);

  const tablet = await signInDevice(server, identifier);

  expect((await tablet.get('/v1/auth/sessions')).json().items).toHaveLength(1);
});

test('remote sign-out revokes only that session', async () => {
  const { phone, tablet, tabletPath } = await signInTwoDevices();

  await phone.delete(tabletPath);

  expect((await tablet.get('/v1/me')).statusCode).toBe(401);
  expect((await phone.get('/v1/me')).statusCode).toBe(200);
});

test("remote sign-out closes that device's socket", async () => {
  const { phone, tablet, tabletPath } = await signInTwoDevices();
  const socket = await connectSocket(server.url, tablet.token);

  await phone.delete(tabletPath);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a retried remote sign-out succeeds', async () => {
  const { phone, tabletPath } = await signInTwoDevices();
  await phone.delete(tabletPath);

  expect((await phone.delete(tabletPath)).statusCode).toBe(204);
});

test("a member cannot sign out another member's device", async () => {
  const { tablet, tabletPath } = await signInTwoDevices();
  const otherMember = await createMember(server);

  await otherMember.delete(tabletPath);

  expect((await tablet.get('/v1/me')).statusCode).toBe(200);
});
