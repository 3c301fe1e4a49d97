import { CASE_KINDS, DAY_MS, GAME_KINDS } from '@overlap/domain';
import { findUserByIdentifier } from '../../src/features/auth/index.ts';
import { createMember, getCityId, type MemberOverrides } from '../../test/factories.ts';
import { listStoredBodies, sendText } from '../../test/features/chat.ts';
import { buildProposal, sendProposal } from '../../test/features/date-plans.ts';
import { listCardIds, listCards, sendSwipe } from '../../test/features/discovery.ts';
import { createGame, GAME_SETUPS } from '../../test/features/games.ts';
import { startTestServer } from '../../test/test-server.ts';
import { connectSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { createApiClient } from './api-client.ts';
import { createDemoApp } from './demo-app.ts';
import { DEMO_ACCOUNT_IDENTIFIERS } from './identifiers.ts';
import { NEARBY_PROFILE_COUNT } from './nearby-profiles.ts';

const REPLY_DELAY_MS = 50;

const server = await startTestServer();
server.app = await startDemoApp();

afterEach(() => server.clock.setTime(new Date()));
afterAll(async () => {
  await server.app.close();
  await server.close();
});

function startDemoApp() {
  // The test server's own app already listens to the signal bus, and serves the sockets.
  const signalBus = { ...server.dependencies.signalBus, listen: async () => {} };
  return createDemoApp({ ...server.dependencies, signalBus }, REPLY_DELAY_MS);
}

async function restartDemoApp() {
  await server.app.close();
  server.app = await startDemoApp();
}

async function createSignedInClient(identifier: string) {
  const user = await findUserByIdentifier(server.database, { kind: 'email', value: identifier });
  return createApiClient(server.app, user?.id ?? '');
}

function createUnapprovedMember(overrides?: MemberOverrides) {
  return createMember(server, { photoStates: ['pending', 'pending'], ...overrides });
}

async function createDemoMatch() {
  const member = await createUnapprovedMember({ cityId: getCityId('Lisbon') });
  for (const card of await listCards(member)) {
    const { matchId } = (await sendSwipe(member, card, 'like')).json();
    if (matchId) {
      return { member, matchId };
    }
  }
  throw new Error('no demo profile liked the member back');
}

async function createAcceptedDate() {
  const { member, matchId } = await createDemoMatch();
  const response = await sendProposal(member, matchId, buildProposal(server));
  const path = `/v1/date-plans/${response.json().id}`;
  const getState = async () => (await member.get(path)).json().state;
  await waitUntil(async () => (await getState()) !== 'proposed');
  return { member, path, getState };
}

const ACCOUNT_LISTS = [DEMO_ACCOUNT_IDENTIFIERS.member, DEMO_ACCOUNT_IDENTIFIERS.premium].flatMap(
  (identifier) => [
    { identifier, path: '/v1/matches', expectedCount: 6 },
    { identifier, path: '/v1/date-plans?section=unanswered', expectedCount: 2 },
    { identifier, path: '/v1/date-plans?section=upcoming', expectedCount: 1 },
  ],
);

test.each(ACCOUNT_LISTS)(
  'seeds $path of $identifier',
  async ({ identifier, path, expectedCount }) => {
    const account = await createSignedInClient(identifier);

    expect(await account.get(path)).toHaveProperty('items.length', expectedCount);
  },
);

test.each(CASE_KINDS)('seeds the %s queue', async (caseKind) => {
  const moderator = await createSignedInClient(DEMO_ACCOUNT_IDENTIFIERS.moderator);

  const { items } = await moderator.get<{ items: unknown[] }>(`/v1/moderation/cases/${caseKind}`);

  expect(items.length).toBeGreaterThan(1);
});

test('renders a portrait whose file is missing', async () => {
  const [card] = await listCards(await createUnapprovedMember());

  const response = await server.app.inject(card?.photos[0]?.url ?? '');

  expect(response.headers['content-type']).toBe('image/jpeg');
});

test('adds profiles that fit narrow preferences in any city', async () => {
  const member = await createUnapprovedMember({
    cityId: getCityId('Nuuk'),
    gender: 'non_binary',
    seeking: ['man'],
    minAge: 70,
    maxAge: 70,
    maxDistanceKm: 5,
    goals: ['social_protection'],
    isSocialProtectionDiscoverable: true,
  });

  expect(await listCards(member)).toHaveLength(NEARBY_PROFILE_COUNT);
});

test('adds profiles in the city that a member moves to', async () => {
  const member = await createUnapprovedMember();
  await listCards(member);
  const { goals } = (await member.get('/v1/me/profile')).json();

  await member.put('/v1/me/profile/goals', { ...goals, cityId: getCityId('Osaka') });

  expect(await listCards(member)).toHaveLength(NEARBY_PROFILE_COUNT);
});

test('a dissimilar real member is among the first cards in the seeded city', async () => {
  const member = await createMember(server);
  const other = await createMember(server, { goals: ['casual'], interests: [] });
  await listCards(other);

  expect(await listCardIds(member)).toContain(other.id);
});

test('a demo match types, and then replies', async () => {
  const { member, matchId } = await createDemoMatch();
  const { socket, waitForMessage } = await connectSocket(server.url, member.token);

  await sendText(member, matchId, 'Hello');

  expect(await waitForMessage('typing')).toEqual({ type: 'typing', matchId });
  await waitUntil(async () => (await listStoredBodies(server, matchId)).at(-1) !== 'Hello');
  socket.close();
});

test.each(GAME_KINDS)('a demo match takes its turn in %s', async (kind) => {
  const { member, matchId } = await createDemoMatch();
  const getGame = async () => (await member.get(`/v1/matches/${matchId}`)).json().lastMessage.game;

  await createGame(member, matchId, GAME_SETUPS[kind]);

  await waitUntil(async () => (await getGame()).nextPlayer !== 'partner');
  expect((await getGame()).state).toBe(kind === 'emoji_story' ? 'open' : 'done');
});

test('a demo match accepts a date proposal', async () => {
  const { getState } = await createAcceptedDate();

  expect(await getState()).toBe('confirmed');
});

test('a demo match answers "Did you meet?" with yes', async () => {
  const { member, path, getState } = await createAcceptedDate();
  server.clock.advanceTime(2 * DAY_MS);

  await member.put(`${path}/meeting-answer`, { hasMet: true });

  await waitUntil(async () => (await getState()) !== 'confirmed');
  expect(await getState()).toBe('met');
});

test('a restart keeps the demo accounts', async () => {
  const { userId } = await createSignedInClient(DEMO_ACCOUNT_IDENTIFIERS.member);

  await restartDemoApp();

  expect(await createSignedInClient(DEMO_ACCOUNT_IDENTIFIERS.member)).toMatchObject({ userId });
});

test('demo profiles are still discoverable after 100 days', async () => {
  const member = await createUnapprovedMember({ cityId: getCityId('Quito') });
  await listCards(member);
  server.clock.advanceTime(100 * DAY_MS);

  await restartDemoApp();

  const client = await createSignedInClient(member.identifier);
  expect(await client.get('/v1/discovery/cards')).toHaveProperty(
    'cards.length',
    NEARBY_PROFILE_COUNT,
  );
});

test('a restart completes a seed that was interrupted before its last step', async () => {
  await server.database.deleteFrom('matches').execute();
  await server.database.deleteFrom('ads').execute();

  await restartDemoApp();

  const account = await createSignedInClient(DEMO_ACCOUNT_IDENTIFIERS.member);
  expect(await account.get('/v1/matches')).toHaveProperty('items.length', 6);
});
