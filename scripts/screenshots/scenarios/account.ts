import type { Scenario } from '../scenario.ts';

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const app = await openApp(await createDemoMember({ isPremium: true }));
  await app.press('You');
  await app.press('Settings');
  await app.press('Delete my account and data');
  await app.capture('delete-account', 'Hidden at once');
  await app.press('Delete my account');
  await app.capture('delete-confirmation', 'Delete your account?');
  await app.press('Cancel');
  await app.press('Download my data');
  await app.capture('export-data', 'Opens in your browser');
}
