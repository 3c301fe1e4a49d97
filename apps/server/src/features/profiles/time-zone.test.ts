import { createMember } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test.each([
  ['America/Argentina/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Port-au-Prince', 'America/Port-au-Prince'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
  [' europe/lisbon ', 'Europe/Lisbon'],
])('stores timeZone "%s" as %s, also before onboarding', async (timeZone, expectedTimeZone) => {
  const member = await createMember(server, { onboardingStep: 0 });

  await member.put('/v1/me/time-zone', { timeZone });

  expect((await member.get('/v1/me')).json().timeZone).toBe(expectedTimeZone);
});

test.each(['Europe/Atlantis', '+01:00', '2027-01-01T00:00Z', ''])(
  'rejects timeZone "%s"',
  async (timeZone) => {
    const member = await createMember(server);

    expect((await member.put('/v1/me/time-zone', { timeZone })).statusCode).toBe(400);
  },
);
