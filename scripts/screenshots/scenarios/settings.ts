import type { Scenario } from '../scenario.ts';

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const app = await openApp(await createDemoMember({ isVerified: true, trustScore: 75 }));
  await app.press('You');
  await app.capture('you', 'Trust score');
  await app.press('Settings');
  await app.capture('settings', 'Blocked people');
  await app.press('Sign out');
  await app.capture('sign-out', 'Sign out?');
}
