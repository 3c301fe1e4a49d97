import type { App } from '../../http/route-types.ts';

export function registerAccountRoutes(_app: App): void {}
