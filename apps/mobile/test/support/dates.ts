import { randomUUID } from 'node:crypto';
import { DAY_MS, type DatePlanProposal } from '@overlap/domain';
import { readBody } from '../../src/api/api-client.ts';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { openChat } from './chat.ts';

type MatchedPair = Awaited<ReturnType<AcceptanceServer['createMatchedPair']>>;

export const DATE_TITLE = 'Tea and a lake walk';
export const DATE_PLACE = 'Lakeside Park boathouse';

/** Noon UTC, `dayOffset` days from today. */
export function buildSlot(dayOffset: number) {
  const slot = new Date(Date.now() + dayOffset * DAY_MS);
  slot.setUTCHours(12, 0, 0, 0);
  return slot.toISOString();
}

/** `member` proposes to `partner` through the API. */
export function proposeDateByApi(
  server: AcceptanceServer,
  { member, matchId }: MatchedPair,
  overrides: Partial<DatePlanProposal> = {},
) {
  const proposal = { title: DATE_TITLE, place: DATE_PLACE, slots: [buildSlot(2)], ...overrides };
  return readBody(
    server.createApiClient(member).POST('/v1/matches/{matchId}/date-plans', {
      params: { path: { matchId } },
      body: { ...proposal, clientId: randomUUID(), isWarningConfirmed: false },
    }),
  );
}

/** Creates a matched pair whose date is confirmed for `slot`, in about 2 days. */
export async function createConfirmedDate(
  server: AcceptanceServer,
  overrides?: Pick<DatePlanProposal, 'pin'>,
) {
  const pair = await server.createMatchedPair();
  const slot = buildSlot(2);
  const { id: datePlanId } = await proposeDateByApi(server, pair, { ...overrides, slots: [slot] });
  await server.createApiClient(pair.partner).POST('/v1/date-plans/{datePlanId}/accept', {
    params: { path: { datePlanId } },
    body: { revision: 0, slotIndex: 0 },
  });
  return { ...pair, slot };
}

export async function launchDatesTab(...parameters: Parameters<typeof launchApp>) {
  const phone = await launchApp(...parameters);
  await phone.press(/^Dates/);
  return phone;
}

export async function openPlanner(phone: Phone) {
  await openChat(phone, 'Ben');
  await phone.press('Plan a date');
}

export async function addSlot(phone: Phone, slot: string) {
  await phone.press('Add a time');
  await phone.pickDate(slot);
}
