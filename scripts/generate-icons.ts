import sharp from 'sharp';

// The two radar shapes of the welcome screen, centred on the origin.
const SHAPES = [
  '0,-54 87.5,-20.4 49.4,76 -28.2,46.8 -55.2,-9.9',
  '0,-84 53.3,-9.3 30.6,50.1 -50.5,77.6 -85.6,-19.8',
];
const LIGHT_COLORS = ['#1D6F68', '#B4304F'];
const DARK_COLORS = ['#6FD3C7', '#FF8FA6'];
const MONOCHROME_COLORS = ['#FFFFFF', '#FFFFFF'];

interface IconSpecification {
  name: string;
  pixelSize: number;
  /** Half the side of the view box. A larger value leaves a wider margin. */
  extent: number;
  colors: string[];
  background?: string;
}

const ICONS: IconSpecification[] = [
  { name: 'icon', pixelSize: 1024, extent: 128, colors: LIGHT_COLORS, background: '#FBF7F2' },
  { name: 'adaptive-icon', pixelSize: 1024, extent: 184, colors: LIGHT_COLORS },
  { name: 'monochrome-icon', pixelSize: 1024, extent: 184, colors: MONOCHROME_COLORS },
  { name: 'notification-icon', pixelSize: 96, extent: 100, colors: MONOCHROME_COLORS },
  { name: 'splash-light', pixelSize: 640, extent: 110, colors: LIGHT_COLORS },
  { name: 'splash-dark', pixelSize: 640, extent: 110, colors: DARK_COLORS },
];

for (const { name, pixelSize, extent, colors, background } of ICONS) {
  const polygons = SHAPES.map(
    (points, index) =>
      `<polygon points="${points}" fill="${colors[index]}" stroke="${colors[index]}"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}"
      fill-opacity="0.3" stroke-width="9" stroke-linejoin="round">${polygons.join('')}</svg>`;
  // The App Store rejects an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`apps/mobile/assets/${name}.png`);
}
