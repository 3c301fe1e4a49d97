import type { App } from '../../http/route-types.ts';

export function registerConversationRoutes(_app: App): void {}
