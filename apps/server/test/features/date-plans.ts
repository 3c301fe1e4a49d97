import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, getMeetingPromptTime, type DatePlanView } from '@overlap/domain';
import type { ProposalRequest } from '../../src/features/date-plans/schemas.ts';
import { createMatchedPair, type MatchedPair } from '../factories.ts';
import type { HttpClient } from '../http-client.ts';
import type { TestServer } from '../test-server.ts';

/** `member` proposed `datePlan` to `partner`. `path` is the plan's API path. */
export interface DatePlanFixture extends MatchedPair {
  datePlan: DatePlanView;
  path: string;
}

export function buildSlot(server: Pick<TestServer, 'clock'>, dayOffset: number): string {
  return addDuration(server.clock.getCurrentTime(), dayOffset * DAY_MS).toISOString();
}

export function buildProposal(
  server: Pick<TestServer, 'clock'>,
  overrides: Partial<ProposalRequest> = {},
): ProposalRequest {
  return {
    clientId: randomUUID(),
    title: 'Tea and a lake walk',
    place: 'Lakeside Park boathouse',
    slots: [buildSlot(server, 1), buildSlot(server, 2)],
    isWarningConfirmed: false,
    ...overrides,
  };
}

export function sendProposal(proposer: HttpClient, matchId: string, proposal: ProposalRequest) {
  return proposer.post(`/v1/matches/${matchId}/date-plans`, proposal);
}

export async function createProposedDate(
  server: TestServer,
  overrides?: Partial<ProposalRequest>,
): Promise<DatePlanFixture> {
  const pair = await createMatchedPair(server);
  const response = await sendProposal(pair.member, pair.matchId, buildProposal(server, overrides));
  const datePlan = response.json<DatePlanView>();
  return { ...pair, datePlan, path: `/v1/date-plans/${datePlan.id}` };
}

/** The partner has accepted the first slot. */
export async function createConfirmedDate(
  server: TestServer,
  overrides?: Partial<ProposalRequest>,
): Promise<DatePlanFixture> {
  const fixture = await createProposedDate(server, overrides);
  await fixture.partner.post(`${fixture.path}/accept`, { revision: 0, slotIndex: 0 });
  return { ...fixture, datePlan: (await fixture.member.get(fixture.path)).json() };
}

/** Advances the clock to when "Did you meet?" opens, without running the due jobs. */
export async function createFinishedDate(server: TestServer): Promise<DatePlanFixture> {
  const slot = buildSlot(server, 1);
  const fixture = await createConfirmedDate(server, { slots: [slot] });
  server.clock.setTime(getMeetingPromptTime(new Date(slot)));
  return fixture;
}
