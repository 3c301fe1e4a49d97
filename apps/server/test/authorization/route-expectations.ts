/**
 * Each caller's request names the resources of the fixture's `member`. For `blocked` and `banned`,
 * the conversation is their own former one with that member. `authorized` shows that the request
 * is otherwise valid.
 */
export const CALLER_KINDS = ['anonymous', 'unrelated', 'blocked', 'banned', 'authorized'] as const;
export type CallerKind = (typeof CALLER_KINDS)[number];

/** An outcome is `success`, the `code` of a JSON error, or the status code of any other error. */
type Expectation = Record<CallerKind, string>;

function repeatOutcome(outcome: string): Expectation {
  return {
    anonymous: outcome,
    unrelated: outcome,
    blocked: outcome,
    banned: outcome,
    authorized: outcome,
  };
}

const PUBLIC = repeatOutcome('success');
const SIGNED_URL = { ...repeatOutcome('invalid_signature'), authorized: 'success' };
/** Only a store can sign a notification. */
const STORE_NOTIFICATION = repeatOutcome('store_verification_failed');
/** Acts on the caller's own data, and ignores an id that belongs to someone else. */
const ACCOUNT = { ...PUBLIC, anonymous: 'unauthenticated' };
const MEMBER = { ...ACCOUNT, banned: 'account_banned' };
const ELIGIBLE_MEMBER = { ...MEMBER, blocked: 'not_found' };
const CURRENT_OR_FORMER_MATCH = { ...MEMBER, unrelated: 'not_found' };
/** The resource belongs to the caller, or to their active match. */
const OWNER = { ...MEMBER, unrelated: 'not_found', blocked: 'not_found' };
const MODERATOR = { ...MEMBER, unrelated: 'forbidden', blocked: 'forbidden' };

/** A new route needs an entry here and, if it takes a body or a query, one in route-inputs.ts. */
export const ROUTE_EXPECTATIONS: Record<string, Expectation> = {
  'GET /child-safety': PUBLIC,
  'GET /delete-account': PUBLIC,
  'POST /delete-account': PUBLIC,
  'POST /delete-account/confirmation': { ...repeatOutcome('401'), authorized: 'success' },
  'GET /fonts/heading.woff2': PUBLIC,
  'GET /healthz': PUBLIC,
  'GET /openapi.json': PUBLIC,
  'GET /privacy': PUBLIC,
  'GET /readyz': PUBLIC,
  'GET /support': PUBLIC,
  'GET /terms': PUBLIC,
  'PUT /v1/ads/:adId/impressions/:idempotencyKey': MEMBER,
  'PUT /v1/ads/:adId/report': MEMBER,
  'GET /v1/ads/next': MEMBER,
  'POST /v1/auth/codes': PUBLIC,
  'GET /v1/auth/sessions': MEMBER,
  'POST /v1/auth/sessions': { ...repeatOutcome('invalid_code'), authorized: 'success' },
  'DELETE /v1/auth/sessions/:sessionId': MEMBER,
  'DELETE /v1/auth/sessions/current': ACCOUNT,
  'PUT /v1/bans/:banId/appeal': { ...OWNER, banned: 'not_found' },
  'POST /v1/billing/boosts': MEMBER,
  'POST /v1/billing/notifications/app-store': STORE_NOTIFICATION,
  'POST /v1/billing/notifications/google-play': STORE_NOTIFICATION,
  'POST /v1/billing/purchases': {
    ...MEMBER,
    unrelated: 'store_verification_failed',
    blocked: 'store_verification_failed',
  },
  'GET /v1/billing/status': MEMBER,
  'GET /v1/blocks': MEMBER,
  'POST /v1/blocks': MEMBER,
  'DELETE /v1/blocks/:userId': MEMBER,
  'GET /v1/config': PUBLIC,
  'GET /v1/date-plans': MEMBER,
  'GET /v1/date-plans/:datePlanId': OWNER,
  'POST /v1/date-plans/:datePlanId/accept': OWNER,
  'GET /v1/date-plans/:datePlanId/calendar-link': OWNER,
  'POST /v1/date-plans/:datePlanId/cancel': OWNER,
  'POST /v1/date-plans/:datePlanId/counter': OWNER,
  'POST /v1/date-plans/:datePlanId/decline': OWNER,
  'GET /v1/date-plans/:datePlanId/event.ics': SIGNED_URL,
  'PUT /v1/date-plans/:datePlanId/meeting-answer': OWNER,
  'GET /v1/date-plans/unanswered-count': MEMBER,
  'GET /v1/discovery/cards': MEMBER,
  'GET /v1/discovery/filters': MEMBER,
  'PUT /v1/discovery/filters': MEMBER,
  'GET /v1/exports/:sessionId': SIGNED_URL,
  'GET /v1/files/*': SIGNED_URL,
  'GET /v1/former-matches': MEMBER,
  'GET /v1/hidden-contacts': MEMBER,
  'POST /v1/hidden-contacts': MEMBER,
  'DELETE /v1/hidden-contacts/:contactId': MEMBER,
  'GET /v1/journal-notes': MEMBER,
  'DELETE /v1/journal-notes/:noteId': MEMBER,
  'PUT /v1/journal-notes/:noteId': CURRENT_OR_FORMER_MATCH,
  'GET /v1/likes/received': MEMBER,
  'GET /v1/matches': MEMBER,
  'DELETE /v1/matches/:matchId': CURRENT_OR_FORMER_MATCH,
  'GET /v1/matches/:matchId': OWNER,
  'POST /v1/matches/:matchId/date-plans': OWNER,
  'POST /v1/matches/:matchId/games': OWNER,
  'POST /v1/matches/:matchId/games/:gameId/moves': OWNER,
  'GET /v1/matches/:matchId/games/prompt-usage': OWNER,
  'GET /v1/matches/:matchId/journal-notes': CURRENT_OR_FORMER_MATCH,
  'GET /v1/matches/:matchId/messages': OWNER,
  'POST /v1/matches/:matchId/messages': OWNER,
  'PUT /v1/matches/:matchId/read-marker': OWNER,
  'POST /v1/matches/:matchId/typing': OWNER,
  'POST /v1/matches/changes': MEMBER,
  'GET /v1/matches/unread-count': MEMBER,
  'DELETE /v1/me': ACCOUNT,
  'GET /v1/me': ACCOUNT,
  'POST /v1/me/export-link': ACCOUNT,
  'GET /v1/me/identifiers': MEMBER,
  'POST /v1/me/identifiers': { ...MEMBER, unrelated: 'invalid_code', blocked: 'invalid_code' },
  'GET /v1/me/profile': MEMBER,
  'PUT /v1/me/profile/about': MEMBER,
  'PUT /v1/me/profile/basics': MEMBER,
  'PUT /v1/me/profile/goals': MEMBER,
  'PUT /v1/me/profile/lifestyle': MEMBER,
  'PUT /v1/me/profile/photos': MEMBER,
  'PUT /v1/me/profile/values': MEMBER,
  'PUT /v1/me/time-zone': MEMBER,
  'PATCH /v1/me/visibility': MEMBER,
  'GET /v1/members/:userId': ELIGIBLE_MEMBER,
  'GET /v1/moderation/audit-log': MODERATOR,
  'GET /v1/moderation/cases/:caseKind': MODERATOR,
  'GET /v1/moderation/cases/:caseKind/:caseId': MODERATOR,
  'PUT /v1/moderation/cases/:caseKind/:caseId/decision': MODERATOR,
  'GET /v1/moderation/queues': MODERATOR,
  'GET /v1/notifications': MEMBER,
  'GET /v1/notifications/preferences': MEMBER,
  'PATCH /v1/notifications/preferences': MEMBER,
  'PUT /v1/notifications/push-token': MEMBER,
  'PUT /v1/notifications/read-marker': MEMBER,
  'GET /v1/notifications/unread-count': MEMBER,
  'DELETE /v1/passes/:userId': MEMBER,
  'GET /v1/photos': MEMBER,
  'POST /v1/photos': MEMBER,
  'DELETE /v1/photos/:photoId': MEMBER,
  'PUT /v1/photos/order': MEMBER,
  'POST /v1/reports': MEMBER,
  'GET /v1/sanctions/active': ACCOUNT,
  // Without an upgrade. The socket itself authenticates by its first message.
  'GET /v1/socket': repeatOutcome('invalid_request'),
  'PUT /v1/swipes/:userId': ELIGIBLE_MEMBER,
  'PUT /v1/telemetry/crash-reports/:reportId': PUBLIC,
  'POST /v1/telemetry/events': MEMBER,
  'GET /v1/trust': MEMBER,
  'GET /v1/trust/adjustments': MEMBER,
  'POST /v1/verifications': MEMBER,
  'PUT /v1/verifications/:verificationId/selfie': OWNER,
  'GET /v1/verifications/current': MEMBER,
  'PUT /v1/warnings/:warningId/acknowledgement': MEMBER,
};
