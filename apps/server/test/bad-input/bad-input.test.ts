import { SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createAccessFixture } from '../authorization/access-fixture.ts';
import { discardCommits } from '../authorization/discard-commits.ts';
import { UNUSED_ID } from '../authorization/route-inputs.ts';
import { setUpServerWithRoutes, type Route } from '../authorization/route-list.ts';
import { buildRouteRequest, getAuthorizedCaller } from '../authorization/route-requests.ts';
import { GAME_SETUPS } from '../features/games.ts';
import { startLoopbackAppStore } from '../stores/loopback-app-store.ts';
import { startLoopbackGooglePlay } from '../stores/loopback-google-play.ts';
import { EXPIRES_AT } from '../stores/subscription-records.ts';
import { connectSocket } from '../test-socket.ts';
import { listMishandledRequests } from './bad-requests.ts';

const { server, routes } = await setUpServerWithRoutes();
const fixture = await createAccessFixture(server);
const { paths: openApiPaths } = (await server.anonymous.get('/openapi.json')).json();
discardCommits();

// The fixture buys from the fake store. Bad input must reach the production adapters instead.
const appStore = await startLoopbackAppStore();
const googlePlay = await startLoopbackGooglePlay();
server.dependencies.providers.stores = { ios: appStore.store, android: googlePlay.store };
afterAll(() => Promise.all([appStore.close(), googlePlay.close()]));

const STORES = [
  { storeName: 'app-store', storePlatform: 'ios', loopback: appStore },
  { storeName: 'google-play', storePlatform: 'android', loopback: googlePlay },
];

function isPaginated({ name }: Route) {
  const [method = '', path = ''] = name.replace(/:(\w+)/g, '{$1}').split(' ');
  const parameters: { name: string }[] =
    openApiPaths[path]?.[method.toLowerCase()].parameters ?? [];
  return parameters.some((parameter) => parameter.name === 'cursor');
}

function buildValidRequest(route: Route) {
  const request = buildRouteRequest(server, fixture, route, getAuthorizedCaller(fixture, route));
  const pageQuery = isPaginated(route) && { cursor: `1700000000000_${UNUSED_ID}`, limit: '10' };
  return { ...request, query: { ...pageQuery, ...request.query } };
}

/** Builds the request of a member route with other valid values in `fields`. */
function buildAlternativeRequest(name: string, fields: object) {
  const request = buildValidRequest({ name, access: 'member' });
  return { ...request, body: Object.assign({}, request.body, fields) };
}

test.each(routes)('$name handles bad input', async (route) => {
  expect(await listMishandledRequests(server, buildValidRequest(route))).toEqual([]);
});

test.each([GAME_SETUPS.this_or_that, GAME_SETUPS.roulette, GAME_SETUPS.emoji_story])(
  'the setup of $kind handles bad input',
  async (setup) => {
    const request = buildAlternativeRequest('POST /v1/matches/:matchId/games', { setup });

    expect(await listMishandledRequests(server, request)).toEqual([]);
  },
);

test('a comment on a photo handles bad input', async () => {
  const comment = { subject: 'photo', photoId: fixture.photoIds[0], text: 'Where is this?' };
  const request = buildAlternativeRequest('PUT /v1/swipes/:userId', { comment });

  expect(await listMishandledRequests(server, request)).toEqual([]);
});

test('a phone number handles bad input', async () => {
  const request = buildAlternativeRequest('POST /v1/hidden-contacts', { identifier: '912345678' });

  expect(await listMishandledRequests(server, request)).toEqual([]);
});

test.each(STORES)(
  'a purchase from $storeName handles bad input',
  async ({ storePlatform, loopback }) => {
    const { purchaseToken } = await loopback.createPurchase({ expiresAt: EXPIRES_AT });
    const request = buildAlternativeRequest('POST /v1/billing/purchases', {
      storePlatform,
      purchaseToken,
    });

    expect(await listMishandledRequests(server, request)).toEqual([]);
  },
);

test.each(STORES)(
  'a signed $storeName notification handles bad input',
  async ({ storeName, loopback }) => {
    const { subscriptionId } = await loopback.createPurchase({ expiresAt: EXPIRES_AT });
    const notification = await loopback.buildNotification(subscriptionId);
    const request = { routeName: `POST /v1/billing/notifications/${storeName}`, ...notification };

    expect(await listMishandledRequests(server, request)).toEqual([]);
  },
);

test.each([
  { description: 'truncated', data: '{"type":' },
  { description: 'binary', data: Buffer.from([0xff, 0]) },
])('a $description socket message closes the socket', async ({ data }) => {
  const { socket, waitForClose } = await connectSocket(server.url, fixture.member.token);

  socket.send(data);

  expect(await waitForClose()).toBe(SOCKET_CLOSE_CODES.retryLater);
});

test("headers past the HTTP parser's limit get the error shape", async () => {
  const headers = { authorization: 'a'.repeat(20_000) };

  const response = await fetch(`${server.url}/v1/me`, { headers });

  expect(response.status).toBe(431);
  expect(await response.json()).toEqual({ code: 'invalid_request', message: expect.any(String) });
});
