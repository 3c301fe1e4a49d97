import type { App } from '../../http/route-types.ts';
import { registerConsoleRoutes } from './console/routes.ts';
import { registerReportRoutes } from './reports/routes.ts';
import { registerSanctionRoutes } from './sanctions/routes.ts';
import { registerVerificationRoutes } from './verification/routes.ts';

export function registerModerationRoutes(app: App): void {
  registerConsoleRoutes(app);
  registerReportRoutes(app);
  registerSanctionRoutes(app);
  registerVerificationRoutes(app);
}
