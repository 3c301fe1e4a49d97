import type { App } from '../../http/route-types.ts';

export function registerGameRoutes(_app: App): void {}
