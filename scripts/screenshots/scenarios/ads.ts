import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { addAd } from '../../../apps/server/test/features/ads.ts';
import type { Scenario } from '../scenario.ts';

const AD_IMAGE_SVG = `<svg width="1080" height="1080" viewBox="0 0 100 100">
  <path d="M0 0h100v100H0z" fill="#F3D9C4"/>
  <circle cx="72" cy="28" r="11" fill="#E88D5A"/>
  <path d="M0 78l32-42l24 30l14-16l30 32v18H0z" fill="#3F7F73"/>
</svg>`;

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  server.dependencies.settings.adFrequency = 1;
  await using imageDirectory = await mkdtempDisposable(join(tmpdir(), 'overlap-ad-'));
  const image = join(imageDirectory.path, 'ad.png');
  await sharp(Buffer.from(AD_IMAGE_SVG)).toFile(image);
  await addAd(server);
  await addAd(server, {
    title: 'Guided sunrise hikes',
    body: 'Small groups, every weekend.',
    link: 'https://hikes.example.com',
    image,
  });
  await Promise.all(Array.from({ length: 3 }, () => createDemoMember()));
  const app = await openApp(await createDemoMember());

  for (const adNumber of [1, 2]) {
    // An ad that has not loaded is skipped.
    await app.page.waitForLoadState('networkidle');
    await app.press('Pass');
    await app.capture(`sponsored-card-${adNumber}`, 'Sponsored');
    await app.press('Continue');
  }
}
