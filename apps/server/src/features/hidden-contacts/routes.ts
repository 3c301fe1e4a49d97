import type { App } from '../../http/route-types.ts';

export function registerHiddenContactRoutes(_app: App): void {}
