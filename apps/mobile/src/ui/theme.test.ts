import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './theme.ts';

const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'primary', 'accent'];
const SURFACE_COLORS: ColorName[] = [
  'background',
  'surface',
  'primaryContainer',
  'accentContainer',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface] as const)),
  ['onPrimary', 'primary'] as const,
];

function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string) {
  const ratio = (computeLuminance(firstColor) + 0.05) / (computeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
  expect(computeContrast(LIGHT_COLORS[text], LIGHT_COLORS[surface])).toBeGreaterThanOrEqual(4.5);
  expect(computeContrast(DARK_COLORS[text], DARK_COLORS[surface])).toBeGreaterThanOrEqual(4.5);
});
