import { setTimeout } from 'node:timers/promises';
import type { App } from '../../src/http/route-types.ts';

/** Waits `intervalMs` before each run of `task`, until `app` closes. Runs never overlap. */
export function registerPeriodicTask(
  app: App,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  const closeController = new AbortController();
  const { signal } = closeController;

  async function runUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(intervalMs, undefined, { signal });
        await task();
      } catch (error) {
        if (!signal.aborted) {
          app.log.warn({ error }, 'demo task failed');
        }
      }
    }
  }

  app.addHook('onReady', async () => void runUntilClosed());
  app.addHook('preClose', async () => closeController.abort());
}
