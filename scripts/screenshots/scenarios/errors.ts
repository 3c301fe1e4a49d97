import type { Scenario } from '../scenario.ts';

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const app = await openApp(await createDemoMember());
  await app.press('You');
  await app.page.route('**/v1/trust{,/*}', (route) => route.abort());
  await app.press('Trust score');
  await app.capture('load-error', "This didn't load");

  // A profile without a birthdate makes the You tab throw while it renders.
  await app.page.route('**/v1/me/profile', (route) =>
    route.fulfill({ json: { basics: {}, goals: {} } }),
  );
  await app.page.reload();
  await app.press('You');
  await app.capture('crash', 'Restart');

  const warnedApp = await openApp(await createDemoMember({ status: 'warned' }));
  await warnedApp.capture('warning-missing', 'No warning to read');
}
