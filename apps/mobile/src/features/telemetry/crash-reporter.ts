import { crashReportSchema, summarizeError } from '@overlap/domain';
import { z } from 'zod';
import type { Services } from '../../platform/services.ts';
import type { KeyValueStore } from '../../platform/storage.ts';
import { createTelemetryClient } from './telemetry-client.ts';

const FATAL_CRASH_KEY = 'fatal-crash';
// An error in a timer or an animation can repeat many times a second.
const MAX_NON_FATAL_REPORT_COUNT = 10;

const crashSchema = z.object({ reportId: z.string(), report: crashReportSchema });
type Crash = z.infer<typeof crashSchema>;

interface CrashReporter {
  /** Sends the fatal crash of the previous launch, and prepares to store the next one. */
  startReporting: () => Promise<void>;
  reportError: (error: unknown, isFatal: boolean) => void;
}

/** A report that cannot be sent is dropped. */
export function createCrashReporter({ device, network, random, storage }: Services): CrashReporter {
  const client = createTelemetryClient(network);
  let store: KeyValueStore | undefined;
  let nonFatalReportCount = 0;

  async function sendCrash({ reportId, report }: Crash): Promise<void> {
    await client.PUT('/v1/telemetry/crash-reports/{reportId}', {
      params: { path: { reportId } },
      body: report,
    });
  }

  async function sendStoredCrash(): Promise<void> {
    store = await storage.openEncryptedStore();
    const json = store.getString(FATAL_CRASH_KEY);
    if (json !== undefined) {
      store.remove(FATAL_CRASH_KEY);
      await sendCrash(crashSchema.parse(JSON.parse(json)));
    }
  }

  return {
    startReporting: () => sendStoredCrash().catch(() => {}),

    reportError(error, isFatal) {
      const { platform, appVersion } = device;
      const report = { platform, appVersion, isFatal, ...summarizeError(error) };
      const crash = { reportId: random.createUuid(), report };
      if (isFatal) {
        // The process ends before a request could leave, and the store writes synchronously.
        store?.set(FATAL_CRASH_KEY, JSON.stringify(crash));
      } else if (nonFatalReportCount < MAX_NON_FATAL_REPORT_COUNT) {
        nonFatalReportCount += 1;
        sendCrash(crash).catch(() => {});
      }
    },
  };
}
