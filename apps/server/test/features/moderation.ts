import { randomUUID } from 'node:crypto';
import type { CaseKind, ModerationAction } from '@overlap/domain';
import { createMember, SMALL_JPEG, type TestMember } from '../factories.ts';
import { requireSuccess, type HttpClient } from '../http-client.ts';
import type { TestServer } from '../test-server.ts';

export const DECISION_REASON = 'This breaks our community rules.';

export function createModerator(server: TestServer): Promise<TestMember> {
  return createMember(server, { name: 'Morgan', role: 'moderator' });
}

export async function getActiveSanctions(member: HttpClient) {
  return (await member.get('/v1/sanctions/active')).json();
}

export function sendReport(reporter: HttpClient, target: { id: string }, overrides: object = {}) {
  const report = { clientId: randomUUID(), targetId: target.id, reason: 'harassment' };
  return reporter.post('/v1/reports', { ...report, ...overrides });
}

export async function listCaseIds(moderator: HttpClient, caseKind: CaseKind): Promise<string[]> {
  const response = await moderator.get(`/v1/moderation/cases/${caseKind}`);
  return response.json<{ items: { id: string }[] }>().items.map(({ id }) => id);
}

export async function getFirstCasePath(moderator: HttpClient, caseKind: CaseKind): Promise<string> {
  const [caseId] = await listCaseIds(moderator, caseKind);
  if (!caseId) {
    throw new Error(`the queue of caseKind ${caseKind} is empty`);
  }
  return `/v1/moderation/cases/${caseKind}/${caseId}`;
}

export async function getFirstCase(moderator: HttpClient, caseKind: CaseKind) {
  return (await moderator.get(await getFirstCasePath(moderator, caseKind))).json();
}

export function sendDecision(moderator: HttpClient, casePath: string, action: ModerationAction) {
  return moderator.put(`${casePath}/decision`, { action, reason: DECISION_REASON });
}

export async function decideFirstCase(
  moderator: HttpClient,
  caseKind: CaseKind,
  action: ModerationAction,
) {
  const casePath = await getFirstCasePath(moderator, caseKind);
  const response = await requireSuccess(sendDecision(moderator, casePath, action));
  return response.json<{ sanctionKind: string | null; nextCaseId: string | null }>();
}

/** Reports `target` as a new member, and actions the report as a new moderator. */
export async function actionReport(
  server: TestServer,
  target: { id: string },
  action: 'warn' | 'ban',
) {
  const reporter = await createMember(server);
  const moderator = await createModerator(server);
  await sendReport(reporter, target);
  await decideFirstCase(moderator, 'report', action);
  return { reporter, moderator };
}

export async function requestPose(member: HttpClient) {
  return (await member.post('/v1/verifications')).json<{ id: string; pose: string }>();
}

export function uploadSelfie(
  member: HttpClient,
  verificationId: string,
  content: Buffer = SMALL_JPEG,
) {
  return member.put(`/v1/verifications/${verificationId}/selfie`, content, {
    'content-type': 'image/jpeg',
  });
}

export async function submitVerification(member: HttpClient) {
  const challenge = await requestPose(member);
  await uploadSelfie(member, challenge.id);
  return challenge;
}

export function listFlaggedTexts(server: TestServer) {
  return server.database.selectFrom('flaggedTexts').selectAll().execute();
}
