import { DAY_MS, HOUR_MS } from '@overlap/domain';
import { getChanges, getMatch } from '../../../test/features/chat.ts';
import { createConfirmedDate, createProposedDate } from '../../../test/features/date-plans.ts';
import { endMatches } from '../../../test/features/matches.ts';
import { actionReport, decideFirstCase } from '../../../test/features/moderation.ts';
import { listNotifications, registerDevice } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

function listDatePlanStates() {
  return server.database.selectFrom('datePlans').select('state').execute();
}

test('the end of a match cancels its upcoming date', async () => {
  const { member } = await createConfirmedDate(server);

  await endMatches(server, member);
  await server.runDueJobs();

  expect(await listDatePlanStates()).toEqual([{ state: 'cancelled' }]);
});

test('the cancellation names the time and nothing about the match', async () => {
  const { member, partner, datePlan } = await createConfirmedDate(server);

  await endMatches(server, member);
  await server.runDueJobs();

  expect(await listNotifications(partner)).toMatchObject([
    { type: 'date_cancelled', slot: datePlan.chosenSlot, matchId: null, partnerName: null },
  ]);
});

test('the cancellation is the only push after the match ends', async () => {
  const { member, partner } = await createConfirmedDate(server);
  await registerDevice(partner);

  await endMatches(server, member);
  server.clock.advanceTime(2 * DAY_MS);
  await server.runDueJobs();

  expect(server.pushSender.pushes.map(({ data }) => data)).toEqual([{ type: 'date_cancelled' }]);
});

test("a member's own cancellation remains listed after the match ends", async () => {
  const { member, partner, path } = await createConfirmedDate(server);
  await member.post(`${path}/cancel`);

  await endMatches(server, member);

  expect(await listNotifications(partner)).toMatchObject([{ type: 'date_cancelled' }]);
});

test('an open proposal is cancelled without a notification', async () => {
  const { member, partner } = await createProposedDate(server);

  await endMatches(server, member);
  await server.runDueJobs();

  expect(await listDatePlanStates()).toEqual([{ state: 'cancelled' }]);
  expect(await listNotifications(partner)).toEqual([]);
});

test('ending the match during the date notifies nobody', async () => {
  const { member, partner } = await createConfirmedDate(server);
  server.clock.advanceTime(DAY_MS + HOUR_MS);

  await endMatches(server, member);
  await server.runDueJobs();

  expect(await listNotifications(partner)).toEqual([]);
});

test('a proposal of an ended match cannot be accepted', async () => {
  const { member, partner, path } = await createProposedDate(server);
  await endMatches(server, member);

  const response = await partner.post(`${path}/accept`, { revision: 0, slotIndex: 0 });

  expect(response.statusCode).toBe(404);
});

test('a phone that was offline during a reversed ban receives the cancellation', async () => {
  const { member, partner, matchId } = await createConfirmedDate(server);
  const { lastSequence } = await getMatch(partner, matchId);
  const { moderator } = await actionReport(server, member, 'ban');
  await server.runDueJobs();
  await decideFirstCase(moderator, 'ban', 'reverse_ban');

  const { changes } = await getChanges(partner, matchId, lastSequence);

  expect(changes).toMatchObject([{ messages: [{ datePlan: { state: 'cancelled' } }] }]);
});
