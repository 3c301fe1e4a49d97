import type { App } from '../../http/route-types.ts';

export function registerDiscoveryRoutes(_app: App): void {}
