import type { App } from '../../http/route-types.ts';

export function registerTrustRoutes(_app: App): void {}
