import {
  buildSlot,
  createConfirmedDate,
  createProposedDate,
} from '../../../test/features/date-plans.ts';
import { listNotifications } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

test('acceptance confirms the selected slot', async () => {
  const { member, partner, datePlan, path } = await createProposedDate(server);

  await partner.post(`${path}/accept`, { revision: 0, slotIndex: 1 });

  expect((await member.get(path)).json()).toMatchObject({
    state: 'confirmed',
    chosenSlot: datePlan.slots[1],
  });
});

test("acceptance signals the proposer's socket", async () => {
  const { member, partner, matchId, path } = await createProposedDate(server);
  const socket = await connectSocket(server.url, member.token);

  await partner.post(`${path}/accept`, { revision: 0, slotIndex: 0 });

  expect(await socket.waitForMessage('match_changed')).toEqual({ type: 'match_changed', matchId });
});

test('rejects acceptance by the proposer', async () => {
  const { member, path } = await createProposedDate(server);

  const response = await member.post(`${path}/accept`, { revision: 0, slotIndex: 0 });

  expect([response.statusCode, response.json().code]).toEqual([409, 'date_plan_not_recipient']);
});

test('a counter replaces the slots and swaps the roles', async () => {
  const { member, partner, path } = await createProposedDate(server);
  const slots = [buildSlot(server, 5)];

  await partner.post(`${path}/counter`, { revision: 0, slots });

  expect((await member.get(path)).json()).toMatchObject({
    state: 'countered',
    slots,
    revision: 1,
    isProposer: false,
  });
});

test('each counter notifies its recipient', async () => {
  const { member, partner, path } = await createProposedDate(server);

  await partner.post(`${path}/counter`, { revision: 0, slots: [buildSlot(server, 5)] });
  await member.post(`${path}/counter`, { revision: 1, slots: [buildSlot(server, 6)] });

  expect(await listNotifications(partner)).toHaveLength(2);
});

test.each(['accept', 'decline'])('%s refuses slots that were replaced', async (action) => {
  const { member, partner, path } = await createProposedDate(server);
  await partner.post(`${path}/counter`, { revision: 0, slots: [buildSlot(server, 5)] });
  await member.post(`${path}/counter`, { revision: 1, slots: [buildSlot(server, 6)] });

  const response = await partner.post(`${path}/${action}`, { revision: 0, slotIndex: 0 });

  expect(response.json().code).toBe('date_plan_revision_mismatch');
});

test.each([
  ['accept', 'date_confirmed'],
  ['counter', 'date_proposed'],
  ['decline', 'date_updated'],
])('%s notifies the proposer with %s', async (action, type) => {
  const { member, partner, matchId, path } = await createProposedDate(server);
  const reply = { revision: 0, slotIndex: 0, slots: [buildSlot(server, 5)] };

  await partner.post(`${path}/${action}`, reply);

  expect(await listNotifications(member)).toMatchObject([{ type, matchId }]);
});

test.each(['accept', 'counter', 'decline'])('a retried %s changes nothing', async (action) => {
  const { partner, path } = await createProposedDate(server);
  const reply = { revision: 0, slotIndex: 0, slots: [buildSlot(server, 5)] };
  const response = await partner.post(`${path}/${action}`, reply);

  const retryResponse = await partner.post(`${path}/${action}`, reply);

  expect(retryResponse.json()).toEqual(response.json());
  expect(await server.database.selectFrom('matches').select('lastSequence').execute()).toEqual([
    { lastSequence: 2 },
  ]);
});

test('of a simultaneous accept and decline, exactly one takes effect', async () => {
  const { member, partner, path } = await createProposedDate(server);

  const responses = await Promise.all([
    partner.post(`${path}/accept`, { revision: 0, slotIndex: 0 }),
    partner.post(`${path}/decline`, { revision: 0 }),
  ]);

  const storedPlan = (await partner.get(path)).json();
  expect(responses.map((response) => response.json())).toEqual(
    expect.arrayContaining([storedPlan, expect.objectContaining({ code: 'date_plan_not_open' })]),
  );
  expect(await listNotifications(member)).toHaveLength(1);
});

test('the proposer withdraws an open proposal', async () => {
  const { member, partner, path } = await createProposedDate(server);

  await member.post(`${path}/cancel`);

  expect((await partner.get(path)).json().state).toBe('cancelled');
});

test('cancelling a confirmed date notifies the partner of its slot', async () => {
  const { member, partner, datePlan, path } = await createConfirmedDate(server);

  await member.post(`${path}/cancel`);

  const [notification] = await listNotifications(partner);
  expect(notification).toMatchObject({ type: 'date_cancelled', slot: datePlan.chosenSlot });
});
