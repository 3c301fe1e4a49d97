import { createMatchedPair, createMember, queryAsMember } from '../../../test/factories.ts';
import { FLAGGED_MESSAGE, listStoredMessages, sendText } from '../../../test/features/chat.ts';
import {
  buildProposal,
  buildSlot,
  createProposedDate,
  sendProposal,
} from '../../../test/features/date-plans.ts';
import { listNotifications } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('the partner reads the proposal with its pin', async () => {
  const pin = { latitude: 37.8044, longitude: -122.2581 };
  const { partner, datePlan, path } = await createProposedDate(server, { pin });

  const response = await partner.get(path);

  expect(response.json()).toEqual({ ...datePlan, state: 'proposed', pin, isProposer: false });
});

test('a proposal appends a date message to the chat', async () => {
  const { datePlan } = await createProposedDate(server);

  expect(await listStoredMessages(server)).toMatchObject([
    { id: datePlan.id, kind: 'date', isFlagged: false },
  ]);
});

test('a proposal notifies the partner', async () => {
  const { partner, matchId } = await createProposedDate(server);

  expect(await listNotifications(partner)).toMatchObject([{ type: 'date_proposed', matchId }]);
});

test('concurrent retries of a proposal return one plan', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const proposal = buildProposal(server);

  const [response, retryResponse] = await Promise.all([
    sendProposal(member, matchId, proposal),
    sendProposal(member, matchId, proposal),
  ]);

  expect(retryResponse.json()).toEqual(response.json());
  expect(await listStoredMessages(server)).toHaveLength(1);
});

test('a proposal with the clientId of a text message is refused', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const proposal = buildProposal(server);
  await sendText(member, matchId, 'Hello', { clientId: proposal.clientId });

  const response = await sendProposal(member, matchId, proposal);

  expect([response.statusCode, response.json().code]).toEqual([409, 'client_id_conflict']);
});

test.each([
  [-1, 'date_slot_in_past'],
  [400, 'date_slot_too_far_ahead'],
])('a slot at day offset %i is refused with %s and stores nothing', async (dayOffset, code) => {
  const { member, matchId } = await createMatchedPair(server);
  const proposal = buildProposal(server, { slots: [buildSlot(server, dayOffset)] });

  const response = await sendProposal(member, matchId, proposal);

  expect(response.json().code).toBe(code);
  expect(await listStoredMessages(server)).toEqual([]);
});

test('flagged text requires the confirmation of the warning', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const proposal = buildProposal(server, { title: FLAGGED_MESSAGE });

  const response = await sendProposal(member, matchId, proposal);

  expect(response.json().code).toBe('warning_confirmation_required');
});

test('a confirmed warning stores the message as flagged', async () => {
  await createProposedDate(server, { title: FLAGGED_MESSAGE, isWarningConfirmed: true });

  expect(await listStoredMessages(server)).toMatchObject([{ isFlagged: true }]);
});

test('slots in different time zones are stored as instants', async () => {
  server.clock.setTime(new Date('2040-06-01T00:00:00Z'));

  const { partner, path } = await createProposedDate(server, {
    slots: ['2040-06-02T19:00:00-07:00', '2040-06-02T19:00:00+05:45'],
  });

  expect((await partner.get(path)).json().slots).toEqual([
    '2040-06-03T02:00:00.000Z',
    '2040-06-02T13:15:00.000Z',
  ]);
});

test('the hour that daylight saving time repeats gives two distinct slots', async () => {
  server.clock.setTime(new Date('2040-11-01T00:00:00Z'));

  const { partner, path } = await createProposedDate(server, {
    slots: ['2040-11-04T01:30:00-07:00', '2040-11-04T01:30:00-08:00'],
  });

  expect((await partner.get(path)).json().slots).toEqual([
    '2040-11-04T08:30:00.000Z',
    '2040-11-04T09:30:00.000Z',
  ]);
});

test('a non-participant cannot propose in the match', async () => {
  const { matchId } = await createMatchedPair(server);
  const nonParticipant = await createMember(server);

  const response = await sendProposal(nonParticipant, matchId, buildProposal(server));

  expect(response.statusCode).toBe(404);
});

test('a non-participant cannot read the plan', async () => {
  const { path } = await createProposedDate(server);
  const nonParticipant = await createMember(server);

  expect((await nonParticipant.get(path)).statusCode).toBe(404);
  expect(await queryAsMember(server, nonParticipant, 'select id from date_plans')).toEqual([]);
});
