import type { Scenario } from '../scenario.ts';

export async function captureScreens({ openApp }: Scenario): Promise<void> {
  const app = await openApp();
  await app.capture('welcome', 'Continue with email');
  await app.press('Continue with email');
  await app.typeText('Email', 'maya@example.com');
  await app.capture('sign-in-email', "What's your email?");
  await app.press('Send code');
  await app.typeText('Code', '123');
  await app.press('Continue');
  await app.capture('sign-in-code', 'Enter the 6-digit code.');
}
