import type { Scenario } from '../scenario.ts';

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const member = await createDemoMember();
  await Promise.all(Array.from({ length: 4 }, () => createDemoMember()));
  const app = await openApp(member);

  await app.press('You');
  await app.press(/^Premium/);
  await app.capture('premium-offer', 'Subscribe');

  await app.page.reload();
  await app.press('Super Like');
  await app.press('Pass');
  await app.press('Super Like');
  await app.capture('paywall', 'Subscribe');

  await app.page.route('**/v1/billing/purchases', (route) => route.abort());
  await app.press('Subscribe');
  await app.capture('paywall-retry', "We couldn't confirm your purchase");
  await app.page.unroute('**/v1/billing/purchases');
  await app.press('Try again');

  await app.press('Welcome to Premium.');
  await app.press('Boost');
  await app.press('Start boost');
  await app.capture('boost', /^29:\d\d$/);
  await app.press('You');
  await app.press(/^Premium/);
  await app.capture('premium-status', 'You have Premium');
}
