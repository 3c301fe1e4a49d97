import { renderDemoPortrait } from '../../../apps/server/dev/demo-profiles/index.ts';
import { createModerator, decideFirstCase } from '../../../apps/server/test/features/moderation.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember({ seed: 1, gender: 'woman' });
  const deniedApp = await openApp(member, { 'permission/camera': 'denied' });
  await deniedApp.press('You');
  await deniedApp.press('Trust score');
  await deniedApp.capture('trust-new', 'How to raise it');
  await deniedApp.press('Get verified');
  await deniedApp.capture('verification', 'Take a live selfie');
  await deniedApp.press('Open camera');
  await deniedApp.capture('verification-camera-denied', 'Open Settings');

  const app = await openApp(member);
  await app.press('You');
  await app.press('Verification');
  await app.press('Open camera');
  await app.chooseFiles('Take selfie', [await renderDemoPortrait(1, 'woman', 28, 4)]);
  await app.capture('verification-selfie', 'Send for review');
  await app.press('Send for review');
  await app.capture('verification-pending', 'Your selfie is in review');
  await decideFirstCase(await createModerator(server), 'verification', 'approve');
  await app.capture('verification-approved', 'Your tick stays');
  await app.press('Done');
  await app.press('Trust score');
  await app.capture('trust-history', 'You got verified');
}
