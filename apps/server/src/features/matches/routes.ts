import type { App } from '../../http/route-types.ts';

export function registerMatchRoutes(_app: App): void {}
