import sharp from 'sharp';
import { renderDemoPortrait } from './render-demo-portrait.ts';

test('renders a 720×900 JPEG', async () => {
  const portrait = await renderDemoPortrait(1, 'woman', 31, 0);

  expect(await sharp(portrait).metadata()).toMatchObject({
    format: 'jpeg',
    width: 720,
    height: 900,
  });
});

test('returns equal bytes for equal arguments', async () => {
  const firstPortrait = await renderDemoPortrait(2, 'man', 60, 1);
  const secondPortrait = await renderDemoPortrait(2, 'man', 60, 1);

  expect(firstPortrait.equals(secondPortrait)).toBe(true);
});

test('renders a distinct image for each photoIndex', async () => {
  const portraits = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((photoIndex) => renderDemoPortrait(3, 'non_binary', 24, photoIndex)),
  );

  expect(new Set(portraits.map((portrait) => portrait.toString('base64'))).size).toBe(6);
});
