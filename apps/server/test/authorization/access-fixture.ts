import { createMember, type MemberOverrides, type TestMember } from '../factories.ts';
import { buildWrongCode, createExportUrl, requestCode } from '../features/accounts.ts';
import { sendText } from '../features/chat.ts';
import { buildProposal, sendProposal } from '../features/date-plans.ts';
import { sendSwipe } from '../features/discovery.ts';
import { createGame, GAME_SETUPS } from '../features/games.ts';
import {
  actionReport,
  getActiveSanctions,
  listCaseIds,
  sendReport,
} from '../features/moderation.ts';
import { listNotifications } from '../features/notifications.ts';
import { uploadPhoto } from '../features/photos.ts';
import { CHAPTER_ANSWERS } from '../features/profiles.ts';
import { createMemberHistory, MEMBER_MESSAGE, type MemberHistory } from '../member-history.ts';
import type { TestServer } from '../test-server.ts';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** Creates a premium member who fits the preferences of the fixture's `member`. */
export function createCandidate(server: TestServer, overrides?: MemberOverrides) {
  const { cityId } = CHAPTER_ANSWERS.goals;
  return createMember(server, { gender: 'man', cityId, isPremium: true, ...overrides });
}

async function proposeDate(server: TestServer, proposer: TestMember, matchId: string) {
  const response = await sendProposal(proposer, matchId, buildProposal(server));
  return response.json<{ id: string }>().id;
}

/** Matches the pair. The game and the proposal await the reply of `responder`. */
async function createConversation(server: TestServer, starter: TestMember, responder: TestMember) {
  await sendSwipe(starter, responder, 'like');
  const { matchId } = (await sendSwipe(responder, starter, 'like')).json<{ matchId: string }>();
  return {
    matchId,
    messageId: (await sendText(starter, matchId, MEMBER_MESSAGE)).json<{ id: string }>().id,
    gameId: (await createGame(starter, matchId, GAME_SETUPS.roulette)).id,
    proposalId: await proposeDate(server, starter, matchId),
  };
}

async function createOtherCallers(server: TestServer, { member }: MemberHistory) {
  const blockedCaller = await createCandidate(server);
  const blockedConversation = await createConversation(server, member, blockedCaller);
  await member.post('/v1/blocks', { userId: blockedCaller.id });

  const bannedCaller = await createCandidate(server);
  const bannedConversation = await createConversation(server, member, bannedCaller);
  await actionReport(server, bannedCaller, 'ban');

  const unrelatedCaller = await createCandidate(server);
  return { blockedCaller, blockedConversation, bannedCaller, bannedConversation, unrelatedCaller };
}

async function createOpenCases(server: TestServer, { member, partner, moderator }: MemberHistory) {
  const appellant = await createMember(server);
  await actionReport(server, appellant, 'ban');
  const banId: string = (await getActiveSanctions(appellant)).ban.id;

  await sendReport(partner, member);
  const [reportId = ''] = await listCaseIds(moderator, 'report');
  return { appellant, banId, reportId };
}

function parseQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}

/**
 * Extends the member's history until every route has a resource to act on. `blockedCaller` and
 * `bannedCaller` are the member's former matches, and `appellant` has the ban `banId`.
 */
export async function createAccessFixture(server: TestServer) {
  const history = await createMemberHistory(server);
  const { member, partner, datePlanId } = history;
  const pendingPhoto = (await uploadPhoto(member)).json<{ id: string; url: string }>();
  const calendarLink = await member.get(`/v1/date-plans/${datePlanId}/calendar-link`);
  const fixture = {
    ...history,
    ...(await createConversation(server, partner, member)),
    ...(await createOtherCallers(server, history)),
    ...(await createOpenCases(server, history)),
    pendingPhotoId: pendingPhoto.id,
    notificationId: (await listNotifications(member))[0]?.id,
    /** The credentials of `member` other than the session token. */
    credentials: {
      signInCode: await requestCode(server, member.identifier),
      purchaseToken: history.purchaseToken,
      photoQuery: parseQuery(pendingPhoto.url),
      exportQuery: parseQuery(await createExportUrl(member)),
      calendarQuery: parseQuery(calendarLink.json().url),
    },
  };
  await server.runDueJobs();
  // Otherwise an idle session's next request would write its activity time.
  const lastUsedAt = server.clock.getCurrentTime();
  await server.database.updateTable('sessions').set({ lastUsedAt }).execute();
  return fixture;
}

/** Returns well-formed credentials that another member can obtain: the signature is genuine. */
export async function createWrongCredentials({
  credentials,
  unrelatedCaller,
}: AccessFixture): Promise<AccessFixture['credentials']> {
  const query = parseQuery(await createExportUrl(unrelatedCaller));
  return {
    signInCode: buildWrongCode(credentials.signInCode),
    purchaseToken: 'unknown',
    photoQuery: query,
    exportQuery: query,
    calendarQuery: query,
  };
}
