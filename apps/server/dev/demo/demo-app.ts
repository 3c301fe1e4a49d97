import { createApp } from '../../src/app.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { App } from '../../src/http/route-types.ts';
import { registerActivityRefresh } from './activity-refresh.ts';
import { registerNearbyProfiles } from './nearby-profiles.ts';
import { createPortraitStorage } from './portrait-storage.ts';
import { registerResponder } from './responder.ts';
import { seedDatabaseOnce } from './seed/seed-database.ts';

/** Seeds the database if necessary, then creates the real app with the demo profiles' behaviour. */
export async function createDemoApp(
  dependencies: Dependencies,
  replyDelayMs: number,
): Promise<App> {
  await seedDatabaseOnce(dependencies);
  const app = await createApp({
    ...dependencies,
    providers: { ...dependencies.providers, fileStorage: createPortraitStorage(dependencies) },
  });
  registerActivityRefresh(app);
  registerNearbyProfiles(app);
  registerResponder(app, replyDelayMs);
  return app;
}
