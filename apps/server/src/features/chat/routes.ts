import type { App } from '../../http/route-types.ts';

export function registerChatRoutes(_app: App): void {}
