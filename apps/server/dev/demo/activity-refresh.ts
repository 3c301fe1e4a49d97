import { DAY_MS } from '@overlap/domain';
import type { Dependencies } from '../../src/dependencies.ts';
import type { App } from '../../src/http/route-types.ts';
import { selectDemoMemberIds } from './identifiers.ts';
import { registerPeriodicTask } from './periodic-task.ts';

async function refreshActivity({ database, clock }: Dependencies): Promise<void> {
  await database
    .updateTable('users')
    .set({ lastActiveAt: clock.getCurrentTime() })
    .where('id', 'in', selectDemoMemberIds(database))
    .execute();
}

/** Without it, Discover would hide every demo member 90 days after the seed. */
export function registerActivityRefresh(app: App): void {
  app.addHook('onReady', () => refreshActivity(app.dependencies));
  registerPeriodicTask(app, DAY_MS, () => refreshActivity(app.dependencies));
}
