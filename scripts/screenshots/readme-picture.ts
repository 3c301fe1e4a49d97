import { join } from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_NAMES = [
  'onboarding-values-light',
  'discover-light',
  'profile-detail-light',
  'matches-light',
  'chat-dark',
  'dates-unanswered-dark',
];
const GAP_PIXELS = 24;
const BACKGROUND = '#DFD7D0';

export async function writeReadmePicture(screenshotDirectory: string): Promise<void> {
  const mask = Buffer.from(
    '<svg width="390" height="844"><rect width="390" height="844" rx="36"/></svg>',
  );
  const tiles = await Promise.all(
    SCREENSHOT_NAMES.map((name) =>
      sharp(join(screenshotDirectory, `${name}.png`))
        .resize(390)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
    ),
  );
  await sharp(tiles, { join: { across: tiles.length, shim: GAP_PIXELS, background: BACKGROUND } })
    .flatten({ background: BACKGROUND })
    .extend({
      top: GAP_PIXELS,
      bottom: GAP_PIXELS,
      left: GAP_PIXELS,
      right: GAP_PIXELS,
      background: BACKGROUND,
    })
    .toFile('docs/screens.png');
}
