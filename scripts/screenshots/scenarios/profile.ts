import { renderDemoPortrait } from '../../../apps/server/dev/demo-profiles/index.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const member = await createDemoMember({
    seed: 4,
    name: 'Maria-Alexandra Konstantina',
    gender: 'woman',
    isVerified: true,
    photoStates: ['approved', 'approved', 'pending'],
  });
  const app = await openApp(member);
  await app.press('You');
  await app.press('Edit profile');
  await app.capture('edit-profile', 'Goals and location');
  await app.press('Photos');
  await app.capture('edit-photos', 'In review');
  await app.page.context().setOffline(true);
  await app.press('Add photo 4');
  await app.chooseFiles('Choose from gallery', [await renderDemoPortrait(4, 'woman', 31, 3)]);
  await app.capture('edit-photos-failed-upload', 'Retry');
}
