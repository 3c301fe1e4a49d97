import { MINUTE_MS } from '@overlap/domain';
import { createFakeStorage } from '../../../test/harness/fake-storage.ts';
import { createCrashReporter } from './crash-reporter.ts';

function createUnreachableReporter() {
  const fetch = jest.fn((_request: Request) => Promise.reject(new TypeError('fetch failed')));
  const reporter = createCrashReporter({
    device: { platform: 'ios', appVersion: '1.0.0' },
    network: { apiUrl: 'https://api.example.com', fetch },
    random: { createUuid: () => 'report-id' },
    storage: createFakeStorage(),
  });
  return { reporter, fetch };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test("a report omits the error's message", async () => {
  const { reporter, fetch } = createUnreachableReporter();

  reporter.reportError(new Error('Meet me at eight'), false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await fetch.mock.lastCall?.[0].text()).not.toContain('Meet me');
});

test('a report that cannot be sent is not retried', async () => {
  const { reporter, fetch } = createUnreachableReporter();

  reporter.reportError(new Error('failure'), false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a stored fatal crash is attempted at one start only', async () => {
  const { reporter, fetch } = createUnreachableReporter();
  await reporter.startReporting();
  reporter.reportError(new Error('failure'), true);

  await reporter.startReporting();
  await reporter.startReporting();

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a repeating error sends at most 10 reports', async () => {
  const { reporter, fetch } = createUnreachableReporter();

  for (let errorIndex = 0; errorIndex < 50; errorIndex++) {
    reporter.reportError(new Error('failure'), false);
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(fetch).toHaveBeenCalledTimes(10);
});
