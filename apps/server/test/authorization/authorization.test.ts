import type { LightMyRequestResponse } from 'fastify';
import { FLAGGED_MESSAGE } from '../features/chat.ts';
import { buildProposal } from '../features/date-plans.ts';
import { GAME_SETUPS } from '../features/games.ts';
import { CHAPTER_ANSWERS } from '../features/profiles.ts';
import {
  MEMBER_COMMENT,
  MEMBER_MESSAGE,
  PARTNER_MESSAGE,
  PARTNER_NOTE,
  PARTNER_REPORT_NOTE,
} from '../member-history.ts';
import { createAccessFixture, createWrongCredentials } from './access-fixture.ts';
import { CALLER_KINDS, ROUTE_EXPECTATIONS, type CallerKind } from './route-expectations.ts';
import { buildRouteInputs } from './route-inputs.ts';
import { setUpServerWithRoutes, type Route } from './route-list.ts';
import { buildRouteRequest, getAuthorizedCaller, sendRouteRequest } from './route-requests.ts';
import { recordRowChanges } from './row-changes.ts';

const { server, routes } = await setUpServerWithRoutes();
const fixture = await createAccessFixture(server);
const wrongCredentials = await createWrongCredentials(fixture);
const { initialRows, drainRowChanges } = await recordRowChanges(server);
const { member } = fixture;

const { authId } = await server.database
  .selectFrom('users')
  .select('authId')
  .where('id', '=', member.id)
  .executeTakeFirstOrThrow();
const [note] = (await member.get('/v1/journal-notes')).json().items;
const [hiddenContact] = (await member.get('/v1/hidden-contacts')).json().items;

const PRIVATE_TEXTS: string[] = [
  member.identifier,
  authId,
  note.body,
  hiddenContact.label,
  fixture.phoneNumber,
  fixture.pushToken,
  fixture.purchaseToken,
  fixture.sessionId,
  fixture.matchId,
  fixture.pendingPhotoId,
  fixture.verificationId,
  CHAPTER_ANSWERS.basics.birthdate,
  GAME_SETUPS.roulette.answer,
  buildProposal(server).place,
  FLAGGED_MESSAGE,
  MEMBER_COMMENT,
  MEMBER_MESSAGE,
  PARTNER_MESSAGE,
  PARTNER_NOTE,
  PARTNER_REPORT_NOTE,
];
const PROFILE_TEXTS = [CHAPTER_ANSWERS.about.bio, ...fixture.photoIds];

function buildCallerRequest(route: Route, callerKind: CallerKind) {
  const { caller, ...overrides } = {
    anonymous: { caller: undefined },
    unrelated: { caller: fixture.unrelatedCaller },
    blocked: { caller: fixture.blockedCaller, ...fixture.blockedConversation },
    banned: { caller: fixture.bannedCaller, ...fixture.bannedConversation },
    authorized: { caller: getAuthorizedCaller(fixture, route) },
  }[callerKind];
  const credentials = callerKind === 'authorized' ? fixture.credentials : wrongCredentials;
  return buildRouteRequest(server, { ...fixture, ...overrides, credentials }, route, caller);
}

function getOutcome(response: LightMyRequestResponse): string {
  if (response.statusCode < 300) {
    return 'success';
  }
  const isJson = String(response.headers['content-type']).startsWith('application/json');
  return isJson ? response.json().code : String(response.statusCode);
}

async function callRoute(route: Route, callerKind: CallerKind) {
  const request = buildCallerRequest(route, callerKind);
  const response = await sendRouteRequest(server, request);
  return {
    routeName: route.name,
    callerKind,
    requestText: JSON.stringify(request),
    responseText: response.body,
    outcome: getOutcome(response),
    ...drainRowChanges(),
  };
}

type Call = Awaited<ReturnType<typeof callRoute>>;

const calls: Call[] = [];
for (const route of routes) {
  for (const callerKind of CALLER_KINDS) {
    calls.push(await callRoute(route, callerKind));
  }
}

function listCalls(...callerKinds: CallerKind[]) {
  return calls.filter((call) => callerKinds.includes(call.callerKind));
}

/** Labels each result of `listValues` with its call, so that a failure names the route. */
function collectValues(selectedCalls: Call[], listValues: (call: Call) => string[]) {
  return selectedCalls.flatMap((call) =>
    listValues(call).map((value) => `${call.routeName} as ${call.callerKind}: ${value}`),
  );
}

/** Lists those of `texts` that are in the response, unless it only echoes the request. */
function listDisclosedTexts({ requestText, responseText }: Call, texts: string[]) {
  return texts.filter((text) => responseText.includes(text) && !requestText.includes(text));
}

test('every route has an expectation, and every expectation has a route', () => {
  expect(Object.keys(ROUTE_EXPECTATIONS).sort()).toEqual(routes.map(({ name }) => name).sort());
});

test('every input has a route', () => {
  const inputRouteNames = Object.keys(buildRouteInputs(server, fixture));

  expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining(inputRouteNames));
});

test.each(routes)('$name admits the expected callers', ({ name }) => {
  const outcomes = calls
    .filter(({ routeName }) => routeName === name)
    .map(({ callerKind, outcome }) => [callerKind, outcome]);

  expect(Object.fromEntries(outcomes)).toEqual(ROUTE_EXPECTATIONS[name]);
});

test('a refused request changes no row but the attempt count of a sign-in code', () => {
  const refusedCalls = calls.filter(({ outcome }) => outcome !== 'success');

  const changedRows = collectValues(refusedCalls, ({ oldRows, newRows }) =>
    [...oldRows, ...newRows].filter((row) => !row.startsWith('sign_in_codes')),
  );

  expect(changedRows).toEqual([]);
});

test("no other caller updates or deletes a row of the member's", () => {
  const ids = [member.id, fixture.matchId, fixture.banId, fixture.warningId];

  const changedRows = collectValues(
    listCalls('anonymous', 'unrelated', 'blocked', 'banned'),
    ({ oldRows }) => oldRows.filter((row) => ids.some((id) => row.includes(id))),
  );

  expect(changedRows).toEqual([]);
});

test("no other caller receives the member's private data", () => {
  const disclosedTexts = collectValues(
    listCalls('anonymous', 'unrelated', 'blocked', 'banned'),
    (call) => listDisclosedTexts(call, PRIVATE_TEXTS),
  );

  expect(disclosedTexts).toEqual([]);
});

test("no anonymous, blocked or banned caller receives the member's profile", () => {
  const disclosedTexts = collectValues(listCalls('anonymous', 'blocked', 'banned'), (call) =>
    listDisclosedTexts(call, PROFILE_TEXTS),
  );

  expect(disclosedTexts).toEqual([]);
});

test('the fixture stores every text that these tests search for', () => {
  const missingTexts = [...PRIVATE_TEXTS, ...PROFILE_TEXTS].filter(
    (text) => !initialRows.some((row) => row.includes(text)),
  );

  expect(missingTexts).toEqual([]);
});

test('the recorded changes include the write of an authorized request', () => {
  const deletion = listCalls('authorized').find(
    ({ routeName }) => routeName === 'DELETE /v1/journal-notes/:noteId',
  );

  expect(deletion?.oldRows).toEqual([expect.stringContaining(fixture.noteId)]);
});
