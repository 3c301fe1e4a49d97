import type { App } from '../../http/route-types.ts';
import { registerCurrentUserRoutes } from './current-user-routes.ts';

export function registerProfileRoutes(app: App): void {
  registerCurrentUserRoutes(app);
}
