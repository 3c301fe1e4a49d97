import type { App } from '../../http/route-types.ts';

export function registerNotificationRoutes(_app: App): void {}
