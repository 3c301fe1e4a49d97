import type { App } from '../../http/route-types.ts';

export function registerJournalRoutes(_app: App): void {}
