import type { App } from '../../http/route-types.ts';

export function registerLegalRoutes(_app: App): void {}
