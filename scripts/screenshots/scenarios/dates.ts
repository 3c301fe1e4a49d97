import { DAY_MS } from '@overlap/domain';
import { createMatch, type TestMember } from '../../../apps/server/test/factories.ts';
import { buildProposal } from '../../../apps/server/test/features/date-plans.ts';
import type { PreviewPage } from '../preview-page.ts';
import type { Scenario } from '../scenario.ts';

function buildLocalSlot(dayOffset: number, hour: number): string {
  return new Date(new Date(Date.now() + dayOffset * DAY_MS).setHours(hour, 30, 0, 0)).toISOString();
}

const PLANS = [
  {
    partner: { name: 'Maya', gender: 'woman' as const },
    title: 'Tea and a lake walk',
    place: 'Lakeside Park boathouse',
    slots: [buildLocalSlot(2, 18), buildLocalSlot(3, 11)],
    isAccepted: false,
  },
  {
    partner: { name: 'Jonas', gender: 'man' as const },
    title: 'Dumplings and a bookshop',
    place: 'Clement Street',
    slots: [buildLocalSlot(-1, 12)],
    isAccepted: true,
  },
  {
    partner: { name: 'Alexandria-Guadalupe', gender: 'woman' as const },
    title: 'The late opening at the museum, then hot chocolate',
    place: 'Main entrance, 50 Hagiwara Tea Garden Drive',
    pin: { latitude: 37.7715, longitude: -122.4687 },
    slots: [buildLocalSlot(5, 19)],
    isAccepted: true,
  },
];

async function insertPlans(
  { server, createDemoMember }: Scenario,
  member: TestMember,
): Promise<void> {
  server.clock.advanceTime(-3 * DAY_MS);
  for (const { partner: partnerOverrides, isAccepted, ...proposal } of PLANS) {
    const partner = await createDemoMember(partnerOverrides);
    const matchId = await createMatch(server, member, partner);
    const response = await partner.post(
      `/v1/matches/${matchId}/date-plans`,
      buildProposal(server, proposal),
    );
    if (isAccepted) {
      await member.post(`/v1/date-plans/${response.json().id}/accept`, {
        revision: 0,
        slotIndex: 0,
      });
    }
  }
  server.clock.advanceTime(3 * DAY_MS);
}

async function addSlot(app: PreviewPage, slot: string): Promise<void> {
  await app.press('Add a time');
  await app.typeText('Picker value', slot);
  await app.press('Use this value');
}

export async function captureScreens(scenario: Scenario): Promise<void> {
  const member = await scenario.createDemoMember();
  const app = await scenario.openApp(member);
  await app.press('Dates');
  await app.capture('dates-empty', 'No dates yet');

  await insertPlans(scenario, member);
  await app.page.reload();
  await app.press(/^Dates/);
  await app.capture('dates-unanswered', 'Did you meet Jonas?');
  await app.page.getByText('Cancel date').scrollIntoViewIfNeeded();
  await app.capture('dates-upcoming', 'Date confirmed');
  await app.press('New times');
  await addSlot(app, buildLocalSlot(6, 17));
  await app.capture('date-counter', 'Maya suggested');
  await app.press('Close');

  await app.press('Message Maya');
  await app.capture('date-card', 'Maya suggests a date');
  await app.press('Plan a date');
  await app.capture('date-planner', 'Ideas for you two');
  await app.page.getByRole('radio').last().click();
  await app.press('Suggest this date');
  await app.capture('date-planner-error', 'Suggest at least one time.');
  await app.press('Add a map pin');
  await app.press('Map');
  await app.capture('date-planner-pin', "Tap where you'll meet");
}
