import { randomInt, randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import { createMember, type MatchedPair, type TestMember } from './factories.ts';
import {
  addIdentifier,
  advanceDays,
  getSessionId,
  requestCode,
  signInDevice,
} from './features/accounts.ts';
import { addAd } from './features/ads.ts';
import { FLAGGED_MESSAGE, sendText } from './features/chat.ts';
import { buildProposal, buildSlot, sendProposal } from './features/date-plans.ts';
import { buildPromptComment, saveFilters, sendSwipe } from './features/discovery.ts';
import { createGame, GAME_MOVES, GAME_SETUPS, sendGameMove } from './features/games.ts';
import { saveJournalNote } from './features/journal.ts';
import {
  createModerator,
  decideFirstCase,
  getActiveSanctions,
  listCaseIds,
  sendReport,
  submitVerification,
} from './features/moderation.ts';
import { registerDevice } from './features/notifications.ts';
import { listPhotoIds, uploadPhoto } from './features/photos.ts';
import { CHAPTER_ANSWERS, sendChapter } from './features/profiles.ts';
import { sendEvent } from './features/telemetry.ts';
import { requireSuccess } from './http-client.ts';
import type { TestServer } from './test-server.ts';

export const MEMBER_COMMENT = 'Where do you walk?';
export const MEMBER_MESSAGE = 'Shall we try the night market?';
export const PARTNER_MESSAGE = 'Only if there are dumplings.';
export const PARTNER_NOTE = 'Remember to bring an umbrella.';
export const PARTNER_REPORT_NOTE = 'That message upset me.';

export type MemberHistory = Awaited<ReturnType<typeof createMemberHistory>>;

async function getResponseId(request: Promise<LightMyRequestResponse>): Promise<string> {
  return (await requireSuccess(request)).json().id;
}

async function onboardMember(server: TestServer, moderator: TestMember): Promise<TestMember> {
  const session = await signInDevice(server, `${randomUUID()}@example.com`, 'Pixel 11');
  const member = { ...session, name: 'Marisol' };
  await requireSuccess(sendChapter(member, 'basics', { name: member.name }));
  await requireSuccess(uploadPhoto(member));
  await requireSuccess(uploadPhoto(member));
  await requireSuccess(
    member.put('/v1/me/profile/photos', { photoIds: await listPhotoIds(member) }),
  );
  for (const chapter of ['about', 'lifestyle', 'values', 'goals'] as const) {
    await requireSuccess(sendChapter(member, chapter));
  }
  await decideFirstCase(moderator, 'photo', 'approve');
  await decideFirstCase(moderator, 'photo', 'approve');
  return member;
}

function createEligibleMember(server: TestServer, name: string) {
  return createMember(server, { name, gender: 'man', cityId: CHAPTER_ANSWERS.goals.cityId });
}

async function exerciseSettings(server: TestServer, member: TestMember) {
  const phoneNumber = `+1415${randomInt(2_000_000, 10_000_000)}`;
  await requireSuccess(addIdentifier(server, member, phoneNumber));
  await requestCode(server, member.identifier);
  await requireSuccess(member.patch('/v1/notifications/preferences', { isPreviewEnabled: true }));
  await requireSuccess(saveFilters(member, {}));
  await requireSuccess(sendEvent(member, { name: 'match_created' }));
  const contact = { identifier: 'cousin@example.com', label: 'Cousin' };
  return {
    phoneNumber,
    sessionId: await getSessionId(member),
    pushToken: await registerDevice(member),
    contactId: await getResponseId(member.post('/v1/hidden-contacts', contact)),
  };
}

async function createMutualMatch(member: TestMember, partner: TestMember): Promise<MatchedPair> {
  const comment = buildPromptComment(MEMBER_COMMENT);
  await requireSuccess(sendSwipe(member, partner, 'like', { comment }));
  const response = await requireSuccess(sendSwipe(partner, member, 'like'));
  return { member, partner, matchId: response.json().matchId };
}

async function exerciseChat({ member, partner, matchId }: MatchedPair) {
  const messageId = await getResponseId(sendText(member, matchId, MEMBER_MESSAGE));
  await requireSuccess(sendText(partner, matchId, PARTNER_MESSAGE));
  await requireSuccess(sendText(member, matchId, FLAGGED_MESSAGE, { isWarningConfirmed: true }));
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);
  await requireSuccess(sendGameMove(partner, game, GAME_MOVES.roulette));
  await requireSuccess(saveJournalNote(partner, matchId, { body: PARTNER_NOTE }));
  return {
    messageId,
    gameId: game.id,
    noteId: await getResponseId(saveJournalNote(member, matchId)),
  };
}

async function confirmDate(server: TestServer, pair: MatchedPair, dayOffset: number) {
  const proposal = buildProposal(server, { slots: [buildSlot(server, dayOffset)] });
  const id = await getResponseId(sendProposal(pair.member, pair.matchId, proposal));
  await requireSuccess(
    pair.partner.post(`/v1/date-plans/${id}/accept`, { revision: 0, slotIndex: 0 }),
  );
  return id;
}

async function exerciseDates(server: TestServer, pair: MatchedPair) {
  const pastDatePlanId = await confirmDate(server, pair, 1);
  await advanceDays(server, 2);
  const answerPath = `/v1/date-plans/${pastDatePlanId}/meeting-answer`;
  await requireSuccess(pair.member.put(answerPath, { hasMet: true }));
  await requireSuccess(pair.partner.put(answerPath, { hasMet: false }));
  // The jobs of this date are still queued when the member is purged.
  return { pastDatePlanId, datePlanId: await confirmDate(server, pair, 60) };
}

async function exerciseBilling(server: TestServer, member: TestMember) {
  const adId = await addAd(server);
  await requireSuccess(
    member.put(`/v1/ads/${adId}/impressions/${randomUUID()}`, { isTapped: true }),
  );
  await requireSuccess(member.put(`/v1/ads/${adId}/report`, { reason: 'irrelevant' }));
  const purchaseToken = `fake:${member.id}:premium_quarterly:1`;
  await requireSuccess(
    member.post('/v1/billing/purchases', { storePlatform: 'ios', purchaseToken }),
  );
  await requireSuccess(member.post('/v1/billing/boosts'));
  return { adId, purchaseToken };
}

/** The member is banned on the partner's report, and wins the appeal. */
async function exerciseAppeal({ member, partner }: MatchedPair, moderator: TestMember) {
  await requireSuccess(sendReport(partner, member, { note: PARTNER_REPORT_NOTE }));
  const [reportId = ''] = await listCaseIds(moderator, 'report');
  await decideFirstCase(moderator, 'report', 'ban');
  const banId: string = (await getActiveSanctions(member)).ban.id;
  await requireSuccess(member.put(`/v1/bans/${banId}/appeal`, { text: 'I am sorry for that.' }));
  await decideFirstCase(moderator, 'appeal', 'reverse_ban');
  return { reportId, banId };
}

async function createBlockedMember(server: TestServer, member: TestMember, moderator: TestMember) {
  const blockedMember = await createEligibleMember(server, 'Caspian');
  await requireSuccess(sendReport(member, blockedMember));
  await decideFirstCase(moderator, 'report', 'warn');
  await requireSuccess(
    member.post('/v1/blocks', { userId: blockedMember.id, name: blockedMember.name }),
  );
  const warningId: string = (await getActiveSanctions(blockedMember)).warning.id;
  return { blockedMember, warningId };
}

/**
 * Creates an active premium member who has used every feature through HTTP, and advances the clock
 * by two days. `partner` is their match, `liker` has liked them without an answer, and
 * `blockedMember` has the warning `warningId` from their report. No report is left open.
 */
export async function createMemberHistory(server: TestServer) {
  const moderator = await createModerator(server);
  const member = await onboardMember(server, moderator);
  const settingIds = await exerciseSettings(server, member);
  const liker = await createEligibleMember(server, 'Leopold');
  await requireSuccess(sendSwipe(liker, member, 'like'));
  const pair = await createMutualMatch(member, await createEligibleMember(server, 'Benedict'));
  const history = {
    ...pair,
    ...settingIds,
    moderator,
    liker,
    photoIds: await listPhotoIds(member),
    ...(await exerciseChat(pair)),
    ...(await exerciseAppeal(pair, moderator)),
    ...(await exerciseDates(server, pair)),
    ...(await createBlockedMember(server, member, moderator)),
    ...(await exerciseBilling(server, member)),
    verificationId: (await submitVerification(member)).id,
  };
  await server.runDueJobs();
  return history;
}
