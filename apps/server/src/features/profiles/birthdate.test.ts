import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createMember } from '../../../test/factories.ts';
import { CHAPTER_ANSWERS, sendChapter } from '../../../test/features/profiles.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();
const ROUND_TRIP_SCRIPT_PATH = fileURLToPath(
  new URL('../../../test/features/birthdate-round-trip.ts', import.meta.url),
);

test('accepts an 18th birthday that has begun only in the time zone of the member', async () => {
  server.clock.setTime(new Date('2030-05-09T20:00:00Z'));
  const member = await createMember(server, { timeZone: 'Pacific/Auckland' });

  const response = await sendChapter(member, 'basics', { birthdate: '2012-05-10' });

  expect(response.statusCode).toBe(200);
});

test('rejects an 18th birthday that has begun in UTC but not for the member', async () => {
  server.clock.setTime(new Date('2030-05-10T02:00:00Z'));
  const member = await createMember(server, { timeZone: 'America/Los_Angeles' });

  const response = await sendChapter(member, 'basics', { birthdate: '2012-05-10' });

  expect([response.statusCode, response.json().code]).toEqual([422, 'under_age']);
});

test('rejects a birthdate in year 0', async () => {
  const member = await createMember(server);

  const response = await sendChapter(member, 'basics', { birthdate: '0000-01-01' });

  expect([response.statusCode, response.json().code]).toEqual([422, 'implausible_birthdate']);
});

// Jest copies `process.env`, so only a child process can have another time zone.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a server in time zone %s returns the birthdate that it received',
  async (timeZone) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [ROUND_TRIP_SCRIPT_PATH, server.databaseUrl],
      { env: { ...process.env, TZ: timeZone } },
    );

    expect(stdout).toBe(CHAPTER_ANSWERS.basics.birthdate);
  },
);
