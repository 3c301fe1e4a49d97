import { createAvatar, type Style } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import type { Gender } from '@overlap/domain';
import sharp from 'sharp';
import { getNameGroup } from '../content/name-groups.ts';
import { SeededRandom } from '../seeded-random.ts';
import { generateAppearance } from './appearance.ts';

const EXPRESSIONS = ['smile', 'calm', 'cute'] as const;
const BACKGROUND_COLORS = [
  'f4c9b6',
  'cde3dc',
  'e2d4ee',
  'f6e3b0',
  'cfe0f2',
  'f6d3da',
  'dde7c4',
  'efe0cf',
];
const CLOTHING_COLORS = [
  '8fa7df',
  'e78276',
  'f2bb55',
  '5fa8a0',
  'b5485d',
  '7d9b68',
  '9b7fc0',
  'fbf7f0',
  '4f6d9a',
];

/** Open Peeps (Pablo Stanley, CC0) draws a full torso, which its square `viewBox` crops. */
const PORTRAIT_STYLE: Style<openPeeps.Options> = {
  ...openPeeps,
  create: (props) => {
    const result = openPeeps.create(props);
    return {
      ...result,
      attributes: { ...result.attributes, viewBox: '10 -100 760 950', width: '720', height: '900' },
    };
  },
};

/** Returns a single-element array, because DiceBear picks at random from a longer one. */
function getPhotoOption<Value>(values: readonly Value[], photoIndex: number): Value[] {
  const index = photoIndex % values.length;
  return values.slice(index, index + 1);
}

/** Renders a 720×900 JPEG. `photoIndex` varies the expression, direction, clothing and background. */
export function renderDemoPortrait(
  seed: number,
  gender: Gender,
  age: number,
  photoIndex: number,
): Promise<Buffer> {
  const random = new SeededRandom(seed);
  const { min, max } = getNameGroup(seed).skinToneRange;
  const appearance = generateAppearance(random, random.generateInteger(min, max), gender, age);
  const clothingColors = random.sampleItems(CLOTHING_COLORS, CLOTHING_COLORS.length);
  const backgroundColors = random.sampleItems(BACKGROUND_COLORS, BACKGROUND_COLORS.length);
  const svg = createAvatar(PORTRAIT_STYLE, {
    ...appearance,
    face: getPhotoOption(EXPRESSIONS, photoIndex),
    clothingColor: getPhotoOption(clothingColors, photoIndex),
    backgroundColor: getPhotoOption(backgroundColors, photoIndex),
    flip: photoIndex % 2 === 1,
    clip: false,
  }).toString();
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
