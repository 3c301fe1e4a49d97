import { randomUUID } from 'node:crypto';
import type { CaseDecision, CaseKind } from '@overlap/domain';
import { fetchFirstCaseId } from '../../src/features/moderation/use-queues.ts';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

/** Launches a moderator's phone on the Moderation tab. */
export async function launchConsole(server: AcceptanceServer) {
  const phone = await launchApp(server, await server.createMember({ role: 'moderator' }));
  await phone.press(/^Moderation/);
  return phone;
}

export async function sendReportByApi(server: AcceptanceServer, target: { id: string }) {
  await server.createApiClient(await server.createMember()).POST('/v1/reports', {
    body: { clientId: randomUUID(), targetId: target.id, reason: 'harassment', note: '' },
  });
}

export async function decideFirstCase(
  server: AcceptanceServer,
  caseKind: CaseKind,
  decision: CaseDecision,
) {
  const api = server.createApiClient(await server.createMember({ role: 'moderator' }));
  const caseId = await fetchFirstCaseId(api, caseKind);
  if (!caseId) {
    throw new Error(`the queue of caseKind ${caseKind} is empty`);
  }
  await api.PUT('/v1/moderation/cases/{caseKind}/{caseId}/decision', {
    params: { path: { caseKind, caseId } },
    body: decision,
  });
}
