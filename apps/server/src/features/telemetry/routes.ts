import type { App } from '../../http/route-types.ts';

export function registerTelemetryRoutes(_app: App): void {}
