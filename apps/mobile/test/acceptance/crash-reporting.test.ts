import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';
import { sendSwipeByApi } from '../support/discovery.ts';

const server = setUpServer();
afterEach(() => jest.restoreAllMocks());

function expectCrashReports(expectedRows: { error_name: string; is_fatal: boolean }[]) {
  return waitFor(async () =>
    expect(await server.query('select error_name, is_fatal from crash_reports')).toEqual(
      expectedRows,
    ),
  );
}

test('a render error is reported, and the app restarts on request', async () => {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices(server);
  jest.spyOn(services.storage, 'readSecret').mockRejectedValueOnce(new RangeError('failure'));

  const phone = await launchApp(server, undefined, services);
  await phone.press('Restart');

  expect(await phone.findByText('Continue with email')).toBeOnTheScreen();
  await expectCrashReports([{ error_name: 'RangeError', is_fatal: false }]);
});

test('a fatal error on a signed-out phone is reported at the next start', async () => {
  const phone = await launchApp(server);
  await phone.findByText('Continue with email');

  phone.services.emitUncaughtError(new TypeError('failure'), true);
  await phone.restartApp();

  await expectCrashReports([{ error_name: 'TypeError', is_fatal: true }]);
});

test('a match sends the match_created event', async () => {
  const [member, liker] = [await server.createMember(), await server.createMember()];
  await sendSwipeByApi(server, liker, member, 'like');
  const phone = await launchApp(server, member);

  await phone.press('Like');

  await waitFor(async () =>
    expect(await server.query('select name from analytics_events')).toEqual([
      { name: 'match_created' },
    ]),
  );
});
