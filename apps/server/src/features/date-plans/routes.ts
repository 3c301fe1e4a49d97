import type { App } from '../../http/route-types.ts';

export function registerDatePlanRoutes(_app: App): void {}
