import { DAY_MS, HOUR_MS, MINUTE_MS } from '@overlap/domain';
import { queryAsMember, type TestMember } from '../../../test/factories.ts';
import { createConfirmedDate, createFinishedDate } from '../../../test/features/date-plans.ts';
import { listNotifications, notifyMember } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

async function countPrompts(member: TestMember) {
  const notifications = await listNotifications(member);
  return notifications.filter(({ type }) => type === 'did_you_meet').length;
}

async function listTrustScores() {
  const users = await server.database.selectFrom('users').select('trustScore').execute();
  return users.map(({ trustScore }) => trustScore);
}

function getStoredPlan() {
  return server.database.selectFrom('datePlans').selectAll().executeTakeFirstOrThrow();
}

test('both members are prompted 2 hours after the slot', async () => {
  const { member, partner } = await createConfirmedDate(server);
  server.clock.advanceTime(DAY_MS + 2 * HOUR_MS);

  await server.runDueJobs();

  expect([await countPrompts(member), await countPrompts(partner)]).toEqual([1, 1]);
});

test('the delay is elapsed time when daylight saving time starts during the date', async () => {
  server.clock.setTime(new Date('2040-03-10T00:00:00Z'));
  const { member } = await createConfirmedDate(server, { slots: ['2040-03-11T01:30:00-08:00'] });
  server.clock.setTime(new Date('2040-03-11T04:29:00-07:00'));
  await server.runDueJobs();
  const earlyPromptCount = await countPrompts(member);

  server.clock.advanceTime(MINUTE_MS);
  await server.runDueJobs();

  expect([earlyPromptCount, await countPrompts(member)]).toEqual([0, 1]);
});

test('a cancelled date prompts nobody', async () => {
  const { member, path } = await createConfirmedDate(server);
  await member.post(`${path}/cancel`);
  server.clock.advanceTime(2 * DAY_MS);

  await server.runDueJobs();

  expect(await countPrompts(member)).toBe(0);
});

test('a late job prompts only the member who has not answered', async () => {
  const { member, partner, path } = await createFinishedDate(server);
  server.clock.advanceTime(3 * DAY_MS);
  await member.put(`${path}/meeting-answer`, { hasMet: false });

  await server.runDueJobs();

  expect([await countPrompts(member), await countPrompts(partner)]).toEqual([0, 1]);
});

test('jobs that run after the deadline resolve the plan without a prompt', async () => {
  const { member } = await createFinishedDate(server);
  server.clock.advanceTime(20 * DAY_MS);

  await server.runDueJobs();

  expect([(await getStoredPlan()).state, await countPrompts(member)]).toEqual(['not_met', 0]);
});

test('refuses an answer before the prompt opens', async () => {
  const { member, path } = await createConfirmedDate(server);

  const response = await member.put(`${path}/meeting-answer`, { hasMet: true });

  expect(response.json().code).toBe('meeting_prompt_not_open');
});

test('simultaneous and repeated yes answers add trust exactly once', async () => {
  const { member, partner, path } = await createFinishedDate(server);

  await Promise.all(
    [member, partner, member, partner].map((client) =>
      client.put(`${path}/meeting-answer`, { hasMet: true }),
    ),
  );

  expect(await listTrustScores()).toEqual([55, 55]);
});

test('a mutual yes remains met after the deadline', async () => {
  const { member, partner, path } = await createFinishedDate(server);
  await member.put(`${path}/meeting-answer`, { hasMet: true });
  await partner.put(`${path}/meeting-answer`, { hasMet: true });
  server.clock.advanceTime(7 * DAY_MS);

  await server.runDueJobs();

  expect((await member.get(path)).json().state).toBe('met');
});

test('a lone yes resolves as not met after 7 days, without trust', async () => {
  const { member, path } = await createFinishedDate(server);
  await member.put(`${path}/meeting-answer`, { hasMet: true });
  server.clock.advanceTime(7 * DAY_MS);

  await server.runDueJobs();

  expect((await getStoredPlan()).state).toBe('not_met');
  expect(await listTrustScores()).toEqual([50, 50]);
});

test.each([true, false])('a lone answer of %s advances no sequence', async (hasMet) => {
  const { member, path } = await createFinishedDate(server);
  const sequenceQuery = server.database.selectFrom('matches').select('lastSequence');
  const initialSequences = await sequenceQuery.execute();

  await member.put(`${path}/meeting-answer`, { hasMet });

  expect(await sequenceQuery.execute()).toEqual(initialSequences);
});

test('a lone answer sends the partner no signal', async () => {
  const { member, partner, path } = await createFinishedDate(server);
  const socket = await connectSocket(server.url, partner.token);

  await member.put(`${path}/meeting-answer`, { hasMet: false });

  // Signals are ordered, so any from the answer would precede this one.
  await notifyMember(server, partner);
  await socket.waitForMessage('notifications_changed');
  expect(socket.messages).toEqual([{ type: 'ready' }, { type: 'notifications_changed' }]);
});

test("a yes after the partner's no appears to be waiting", async () => {
  const { member, partner, path } = await createFinishedDate(server);
  await partner.put(`${path}/meeting-answer`, { hasMet: false });

  const response = await member.put(`${path}/meeting-answer`, { hasMet: true });

  expect(response.json()).toMatchObject({ state: 'confirmed', isMeetingPromptOpen: true });
});

test("a direct query cannot read the partner's no", async () => {
  const { member, partner, path } = await createFinishedDate(server);
  await partner.put(`${path}/meeting-answer`, { hasMet: false });

  expect(await queryAsMember(server, member, 'select * from meeting_answers')).toEqual([]);
});
