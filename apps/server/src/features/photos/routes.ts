import type { App } from '../../http/route-types.ts';

export function registerPhotoRoutes(_app: App): void {}
