import type { TestMember } from '../factories.ts';
import { deleteUserRow } from '../features/accounts.ts';
import { sendSwipe } from '../features/discovery.ts';
import { createAccessFixture, createCandidate, createWrongCredentials } from './access-fixture.ts';
import { discardCommits } from './discard-commits.ts';
import { setUpServerWithRoutes } from './route-list.ts';
import { buildRouteRequest, sendRouteRequest } from './route-requests.ts';

/** These fields of a POST response describe the viewer's new photo, pose or hidden contact. */
const RANDOM_FIELD_PATTERN = /"(id|url|pose)":"[^"]*"/g;

const { server, routes } = await setUpServerWithRoutes();
const fixture = await createAccessFixture(server);
const credentials = await createWrongCredentials(fixture);
const { member } = fixture;

/** The viewer has liked the member, who has not liked them back. */
async function createLiker(isPremium: boolean) {
  const viewer = await createCandidate(server, { isPremium });
  await sendSwipe(viewer, member, 'like');
  return viewer;
}

/** The member has sent the viewer a Super Like, so incognito does not apply to them. */
async function createLikedViewer(isPremium: boolean) {
  const viewer = await createCandidate(server, { isPremium });
  await sendSwipe(member, viewer, 'super_like');
  return viewer;
}

async function createHiddenContact(isPremium: boolean) {
  const viewer = await createLikedViewer(isPremium);
  await member.post('/v1/hidden-contacts', { identifier: viewer.identifier });
  return viewer;
}

/** Calls every route with the ids of the member's resources. Returns the responses by route name. */
async function readAllResponses(viewer: TestMember) {
  const responses: Record<string, string> = {};
  for (const route of routes) {
    const request = buildRouteRequest(server, { ...fixture, credentials }, route, viewer);
    const { statusCode, body } = await sendRouteRequest(server, request);
    const stableBody = route.name.startsWith('POST')
      ? body.replace(RANDOM_FIELD_PATTERN, '')
      : body;
    responses[route.name] = `${statusCode} ${stableBody}`;
  }
  return responses;
}

const likedViewer = await createLikedViewer(true);
const excludedViewers = [
  { description: 'incognito, for a free liker', viewer: await createLiker(false) },
  { description: 'incognito, for a premium member', viewer: await createCandidate(server) },
  { description: 'hiding from a free contact', viewer: await createHiddenContact(false) },
  { description: 'hiding from a premium contact', viewer: await createHiddenContact(true) },
];
await member.patch('/v1/me/visibility', { isIncognito: true });

const currentTime = server.clock.getCurrentTime();
server.clock.getCurrentTime = () => currentTime;
discardCommits();

const responsesBeforePurge = new Map<TestMember, Record<string, string>>();
for (const viewer of [likedViewer, ...excludedViewers.map(({ viewer }) => viewer)]) {
  responsesBeforePurge.set(viewer, await readAllResponses(viewer));
}
// A statement outside a transaction is not discarded.
await deleteUserRow(server, member);

async function listChangedRouteNames(viewer: TestMember) {
  const responses = await readAllResponses(viewer);
  return Object.keys(responses).filter(
    (routeName) => responses[routeName] !== responsesBeforePurge.get(viewer)?.[routeName],
  );
}

test.each(excludedViewers)(
  'every route answers as if the member did not exist: $description',
  async ({ viewer }) => {
    expect(await listChangedRouteNames(viewer)).toEqual([]);
  },
);

test('the comparison detects a member whom the viewer may see', async () => {
  expect(await listChangedRouteNames(likedViewer)).toEqual([
    'GET /v1/discovery/cards',
    'GET /v1/members/:userId',
    'PUT /v1/swipes/:userId',
    'GET /v1/likes/received',
  ]);
});
