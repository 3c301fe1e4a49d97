import type { App } from '../../http/route-types.ts';

export function registerAdRoutes(_app: App): void {}
