import { DAY_MS } from '@overlap/domain';
import { createMatch, createMatchedPair, createMember } from '../../../test/factories.ts';
import { createConfirmedDate } from '../../../test/features/date-plans.ts';
import { sendEvent } from '../../../test/features/telemetry.ts';
import { runAdminCommand } from '../../../test/run-admin-command.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('the funnel counts each member up to their furthest step', async () => {
  await createMember(server);
  await sendEvent(await createMember(server), {
    name: 'onboarding_chapter_done',
    chapterNumber: 2,
  });
  await sendEvent(await createMember(server), { name: 'match_created' });
  await sendEvent(await createMember(server), { name: 'date_met' });

  const { rows } = await runAdminCommand(server, 'show-funnel');

  expect(rows).toEqual([
    { step: 'signed up', members: 4, percent: 100 },
    { step: 'chapter 1: basics', members: 3, percent: 75 },
    { step: 'chapter 2: photos', members: 3, percent: 75 },
    { step: 'chapter 3: about', members: 2, percent: 50 },
    { step: 'chapter 4: lifestyle', members: 2, percent: 50 },
    { step: 'chapter 5: values', members: 2, percent: 50 },
    { step: 'chapter 6: goals', members: 2, percent: 50 },
    { step: 'matched', members: 2, percent: 50 },
    { step: 'met on a date', members: 1, percent: 25 },
  ]);
});

test('a match counts for both members', async () => {
  const { member } = await createMatchedPair(server);
  await sendEvent(member, { name: 'match_created' });

  const { rows } = await runAdminCommand(server, 'show-funnel');

  expect(rows).toContainEqual({ step: 'matched', members: 2, percent: 100 });
});

test('a met date counts for the partner of that date only', async () => {
  const { member } = await createConfirmedDate(server);
  await server.database.updateTable('datePlans').set({ state: 'met' }).execute();
  await createMatch(server, member, await createMember(server));
  await sendEvent(member, { name: 'date_met' });

  const { rows } = await runAdminCommand(server, 'show-funnel');

  expect(rows).toContainEqual({ step: 'met on a date', members: 2, percent: 66.7 });
});

test('the funnel excludes members who signed up before the period', async () => {
  await createMember(server);
  server.clock.advanceTime(8 * DAY_MS);

  const { text } = await runAdminCommand(server, 'show-funnel', '--days', '7');

  expect(text).toMatch(/^Sign-ups since .+: 0$/);
});

test.each(['0', '181', '1.5', 'week'])('show-funnel rejects --days %s', async (days) => {
  await expect(runAdminCommand(server, 'show-funnel', '--days', days)).rejects.toThrow(
    'from 1 to 180',
  );
});

test('a repeated event is stored once', async () => {
  const member = await createMember(server);

  await sendEvent(member, { name: 'match_created' });
  await sendEvent(member, { name: 'match_created' });

  expect(await server.database.selectFrom('analyticsEvents').selectAll().execute()).toHaveLength(1);
});

test.each([
  { name: 'message_sent' },
  { name: 'onboarding_chapter_done' },
  { name: 'onboarding_chapter_done', chapterNumber: 7 },
])('the event %j is rejected', async (event) => {
  expect((await sendEvent(await createMember(server), event)).statusCode).toBe(400);
});
