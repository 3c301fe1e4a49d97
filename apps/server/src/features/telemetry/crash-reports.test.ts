import { randomUUID } from 'node:crypto';
import { sendCrashReport } from '../../../test/features/telemetry.ts';
import { runAdminCommand } from '../../../test/run-admin-command.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer({ isRateLimited: true });

async function listCrashes() {
  return (await runAdminCommand(server, 'list-crashes')).text;
}

test('list-crashes prints the most frequent crash first, with its frames', async () => {
  await sendCrashReport(server);
  await sendCrashReport(server, { isFatal: false });
  await sendCrashReport(server, { errorName: 'RangeError', stackFrames: [] });

  expect((await listCrashes()).split('\n')).toEqual([
    'TypeError on ios 1.0.0',
    expect.stringContaining('reports: 2, fatal: 1'),
    '  renderCard@main.jsbundle:1:48213',
    '',
    'RangeError on ios 1.0.0',
    expect.stringContaining('reports: 1, fatal: 1'),
  ]);
});

test('a repeated report counts once', async () => {
  const reportId = randomUUID();

  await sendCrashReport(server, {}, reportId);
  await sendCrashReport(server, {}, reportId);

  expect(await listCrashes()).toContain('reports: 1,');
});

test('an error message is not stored', async () => {
  await sendCrashReport(server, { message: 'Meet me at eight' });

  const row = await server.database
    .selectFrom('crashReports')
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain('eight');
});

test.each([
  { errorName: '\u001b[2JError' },
  { errorName: 'Error\n' },
  { appVersion: '1.0\u009b2J' },
  { stackFrames: ['render\u202e@main.jsbundle:1:2'] },
  { stackFrames: ['Meet me at eight'] },
])("the report fields %j never reach the operator's terminal", async (overrides) => {
  const response = await sendCrashReport(server, overrides);

  expect(response.statusCode).toBe(400);
  expect(await listCrashes()).toContain('No crash was reported');
});

test('a body over 8 KB is refused', async () => {
  expect((await sendCrashReport(server, { padding: 'a'.repeat(8192) })).statusCode).toBe(413);
});

test('the 61st report in an hour from one address is refused', async () => {
  await Promise.all(Array.from({ length: 60 }, () => sendCrashReport(server)));

  expect((await sendCrashReport(server)).statusCode).toBe(429);
});

test('the 1,001st report in an hour from all addresses is refused', async () => {
  await sendCrashReport(server);
  await server.database
    .updateTable('rateLimits')
    .set({ points: 1000 })
    .where('key', 'like', '%crash_report_total%')
    .execute();

  expect((await sendCrashReport(server)).statusCode).toBe(429);
});
