import { DEFAULT_ADVANCED_FILTERS, DEFAULT_NOTIFICATION_PREFERENCES } from '@overlap/domain';
import { SMALL_JPEG } from '../factories.ts';
import { buildProposal, buildSlot } from '../features/date-plans.ts';
import { GAME_MOVES, GAME_SETUPS } from '../features/games.ts';
import { DECISION_REASON } from '../features/moderation.ts';
import { CHAPTER_ANSWERS } from '../features/profiles.ts';
import type { TestServer } from '../test-server.ts';
import type { AccessFixture } from './access-fixture.ts';

export const UNUSED_ID = '00000000-0000-4000-8000-000000000001';
const JPEG_HEADERS = { 'content-type': 'image/jpeg' };

export interface RouteInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: object | string;
}

/** Returns the value of each path parameter, by name. */
export function buildPathParams(fixture: AccessFixture): Record<string, string> {
  return {
    adId: fixture.adId,
    banId: fixture.banId,
    caseId: fixture.reportId,
    caseKind: 'report',
    contactId: fixture.contactId,
    datePlanId: fixture.proposalId,
    gameId: fixture.gameId,
    idempotencyKey: UNUSED_ID,
    matchId: fixture.matchId,
    noteId: fixture.noteId,
    photoId: fixture.pendingPhotoId,
    sessionId: fixture.sessionId,
    userId: fixture.member.id,
    verificationId: fixture.verificationId,
    warningId: fixture.warningId,
  };
}

function buildAccountInputs({ member, credentials }: AccessFixture): Record<string, RouteInput> {
  const identifier = { identifier: member.identifier, regionCode: 'PT' };
  const codeInput = { ...identifier, code: credentials.signInCode };
  return {
    'POST /v1/auth/codes': { body: identifier },
    'POST /v1/auth/sessions': { body: { ...codeInput, deviceName: 'Tablet' } },
    'POST /v1/me/identifiers': { body: codeInput },
    'POST /v1/hidden-contacts': { body: { ...identifier, label: 'Colleague' } },
    'POST /delete-account': { body: identifier },
    'POST /delete-account/confirmation': { body: { ...codeInput, confirmation: 'on' } },
    'GET /v1/exports/:sessionId': { query: credentials.exportQuery },
    'POST /v1/billing/purchases': {
      body: { storePlatform: 'ios', purchaseToken: credentials.purchaseToken },
    },
    'POST /v1/billing/notifications/app-store': { body: { signedPayload: 'a.b.c' } },
    'POST /v1/billing/notifications/google-play': { body: { message: { data: 'e30=' } } },
  };
}

function buildProfileInputs(fixture: AccessFixture): Record<string, RouteInput> {
  const { member, pendingPhotoId, credentials } = fixture;
  const photoIds = fixture.photoIds.toReversed();
  return {
    'GET /v1/files/*': {
      params: { '*': `users/${member.id}/photos/${pendingPhotoId}.jpg` },
      query: credentials.photoQuery,
    },
    'POST /v1/photos': {
      headers: { ...JPEG_HEADERS, 'idempotency-key': UNUSED_ID },
      body: SMALL_JPEG,
    },
    'PUT /v1/photos/order': { body: { photoIds } },
    'PUT /v1/me/profile/basics': { body: CHAPTER_ANSWERS.basics },
    'PUT /v1/me/profile/photos': { body: { photoIds } },
    'PUT /v1/me/profile/about': { body: CHAPTER_ANSWERS.about },
    'PUT /v1/me/profile/lifestyle': { body: CHAPTER_ANSWERS.lifestyle },
    'PUT /v1/me/profile/values': { body: CHAPTER_ANSWERS.values },
    'PUT /v1/me/profile/goals': { body: CHAPTER_ANSWERS.goals },
    'PATCH /v1/me/visibility': { body: { isDiscoverable: false, isIncognito: true } },
    'PUT /v1/me/time-zone': { body: { timeZone: 'Europe/Lisbon' } },
  };
}

function buildDiscoveryInputs({ member }: AccessFixture): Record<string, RouteInput> {
  const comment = { subject: 'prompt', promptId: 'rainy_day', text: 'Which film?' };
  const advanced = { ...DEFAULT_ADVANCED_FILTERS, values: ['honesty'] };
  return {
    'PUT /v1/discovery/filters': {
      body: { minAge: 20, maxAge: 50, maxDistanceKm: 40, goals: ['marriage'], advanced },
    },
    'PUT /v1/swipes/:userId': { body: { kind: 'like', comment, isWarningConfirmed: true } },
    'POST /v1/blocks': { body: { userId: member.id, name: 'Neighbour' } },
    'PUT /v1/ads/:adId/impressions/:idempotencyKey': { body: { isTapped: true } },
    'PUT /v1/ads/:adId/report': { body: { reason: 'misleading' } },
  };
}

function buildMatchInputs(server: TestServer, fixture: AccessFixture): Record<string, RouteInput> {
  const { matchId, datePlanId, pastDatePlanId, credentials } = fixture;
  const submission = { clientId: UNUSED_ID, isWarningConfirmed: true };
  const pin = { latitude: 38.71, longitude: -9.14 };
  return {
    'POST /v1/matches/changes': { body: { cursors: [{ matchId, sequence: 0 }] } },
    'GET /v1/matches/:matchId/messages': { query: { cursor: '1000' } },
    'POST /v1/matches/:matchId/messages': { body: { ...submission, body: 'Good morning' } },
    'PUT /v1/matches/:matchId/read-marker': { body: { sequence: 1000 } },
    'POST /v1/matches/:matchId/games': { body: { ...submission, setup: GAME_SETUPS.two_truths } },
    'POST /v1/matches/:matchId/games/:gameId/moves': {
      body: { move: GAME_MOVES.roulette, isWarningConfirmed: true },
    },
    'PUT /v1/journal-notes/:noteId': { body: { matchId, title: 'Ideas', body: 'A picnic.' } },
    'GET /v1/date-plans': { query: { section: 'unanswered' } },
    'POST /v1/matches/:matchId/date-plans': { body: buildProposal(server, { ...submission, pin }) },
    'POST /v1/date-plans/:datePlanId/accept': { body: { revision: 0, slotIndex: 0 } },
    'POST /v1/date-plans/:datePlanId/counter': {
      body: { revision: 0, slots: [buildSlot(server, 3)] },
    },
    'POST /v1/date-plans/:datePlanId/decline': { body: { revision: 0 } },
    'POST /v1/date-plans/:datePlanId/cancel': { params: { datePlanId } },
    'PUT /v1/date-plans/:datePlanId/meeting-answer': {
      params: { datePlanId: pastDatePlanId },
      body: { hasMet: true },
    },
    'GET /v1/date-plans/:datePlanId/event.ics': {
      params: { datePlanId },
      query: credentials.calendarQuery,
    },
  };
}

function buildModerationInputs({ member, messageId }: AccessFixture): Record<string, RouteInput> {
  return {
    'POST /v1/reports': {
      body: { clientId: UNUSED_ID, targetId: member.id, messageId, reason: 'scam', note: 'Odd.' },
    },
    'PUT /v1/bans/:banId/appeal': { body: { text: 'Please look again.' } },
    'PUT /v1/verifications/:verificationId/selfie': { headers: JPEG_HEADERS, body: SMALL_JPEG },
    'PUT /v1/moderation/cases/:caseKind/:caseId/decision': {
      body: { action: 'warn', reason: DECISION_REASON },
    },
  };
}

function buildDeviceInputs({ notificationId }: AccessFixture): Record<string, RouteInput> {
  return {
    'PUT /v1/notifications/read-marker': { body: { newestId: notificationId } },
    'PATCH /v1/notifications/preferences': { body: DEFAULT_NOTIFICATION_PREFERENCES },
    'PUT /v1/notifications/push-token': { body: { platform: 'ios', token: 'device-token' } },
    'POST /v1/telemetry/events': { body: { name: 'onboarding_chapter_done', chapterNumber: 1 } },
    'PUT /v1/telemetry/crash-reports/:reportId': {
      params: { reportId: UNUSED_ID },
      body: {
        platform: 'android',
        appVersion: '1.2.0',
        isFatal: false,
        errorName: 'RangeError',
        stackFrames: ['sortCards@index.android.bundle:1:920'],
      },
    },
  };
}

/** Returns a valid input for each route that needs more than `buildPathParams`, by route name. */
export function buildRouteInputs(server: TestServer, fixture: AccessFixture) {
  return {
    ...buildAccountInputs(fixture),
    ...buildProfileInputs(fixture),
    ...buildDiscoveryInputs(fixture),
    ...buildMatchInputs(server, fixture),
    ...buildModerationInputs(fixture),
    ...buildDeviceInputs(fixture),
  };
}
