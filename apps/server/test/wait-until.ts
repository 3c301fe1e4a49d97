import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is still false after timeoutMs ${timeoutMs}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
