import type { Clock } from '../src/clock.ts';

/** Runs at normal speed, at an adjustable offset from the system time. */
export interface TestClock extends Clock {
  advanceTime: (durationMs: number) => void;
  setTime: (time: Date) => void;
}

export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
