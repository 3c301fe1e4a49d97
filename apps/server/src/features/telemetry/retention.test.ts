import { DAY_MS } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { sendCrashReport, sendEvent } from '../../../test/features/telemetry.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { telemetryJobHandlers } from './jobs.ts';

const server = await setUpTestServer();

test.each([
  ['crashReports', 1, 29],
  ['crashReports', 0, 31],
  ['analyticsEvents', 1, 179],
  ['analyticsEvents', 0, 181],
] as const)('%s keeps %d rows after %d days', async (table, expectedRowCount, dayCount) => {
  await sendCrashReport(server);
  await sendEvent(await createMember(server), { name: 'match_created' });
  server.clock.advanceTime(dayCount * DAY_MS);

  await Promise.all(telemetryJobHandlers.map((handler) => handler.run(server.dependencies, {})));

  const rows = await server.database.selectFrom(table).selectAll().execute();
  expect(rows).toHaveLength(expectedRowCount);
});
