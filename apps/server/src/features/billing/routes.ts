import type { App } from '../../http/route-types.ts';

export function registerBillingRoutes(_app: App): void {}
