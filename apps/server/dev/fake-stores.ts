import type { Clock } from '../src/clock.ts';
import type { Providers } from '../src/dependencies.ts';

export function createFakeStores(_clock: Clock): Providers['stores'] {
  return {};
}
