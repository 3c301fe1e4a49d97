import type { App } from '../../http/route-types.ts';

export function registerModerationRoutes(_app: App): void {}
