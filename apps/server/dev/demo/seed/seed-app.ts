import { addDuration } from '@overlap/domain';
import { createApp } from '../../../src/app.ts';
import type { Clock } from '../../../src/clock.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import type { App } from '../../../src/http/route-types.ts';

interface SeedClock extends Clock {
  /** Sets the clock to `durationMs` before the present. */
  setPastOffset: (durationMs: number) => void;
}

export interface SeedApp {
  app: App;
  clock: SeedClock;
}

/** Creates an app that can backdate its requests, without rate limits or socket signals. */
export async function createSeedApp(dependencies: Dependencies): Promise<SeedApp> {
  let offsetMs = 0;
  const clock: SeedClock = {
    getCurrentTime: () => addDuration(dependencies.clock.getCurrentTime(), offsetMs),
    setPastOffset(durationMs) {
      offsetMs = -durationMs;
    },
  };
  const app = await createApp({
    ...dependencies,
    clock,
    rateLimiter: { countRequest: async () => {} },
    signalBus: { ...dependencies.signalBus, listen: async () => {}, publish: () => {} },
  });
  return { app, clock };
}
