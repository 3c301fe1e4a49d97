import sharp from 'sharp';

const COLUMN_COUNT = 6;
const GAP_PIXELS = 16;

/** Writes `screenshots` side by side, each `screenWidth` pixels wide. */
export async function writeContactSheet(
  screenshots: Buffer[],
  screenWidth: number,
  outputPath: string,
): Promise<void> {
  const tiles = await Promise.all(
    screenshots.map((png) => sharp(png).resize(screenWidth).toBuffer()),
  );
  const across = Math.min(COLUMN_COUNT, tiles.length);
  await sharp(tiles, { join: { across, shim: GAP_PIXELS, background: '#8c8088' } })
    .png()
    .toFile(outputPath);
}
