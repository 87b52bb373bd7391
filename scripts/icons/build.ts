import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PROJECT_ROOT } from '../content/files';
import { MARK_GRID_SIZE, MARK_LAYERS } from '../../src/theme/brandMark';
import { brandColors, palettes } from '../../src/theme/tokens';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/icons');

type Icon = Readonly<{
  name: string;
  pixelSize: number;
  /** The width of the mark's grid as a fraction of the image width. */
  markScale: number;
  /** Transparent when omitted. */
  background?: string;
  /** Replaces the color of every layer. */
  tint?: string;
}>;

/** Keeps the mark inside Android's safe zone, a 66 dp circle on a 108 dp canvas. */
const ADAPTIVE_ICON = { pixelSize: 1024, markScale: 0.52 };

const ICONS: readonly Icon[] = [
  { name: 'icon', pixelSize: 1024, markScale: 0.8, background: palettes.light.surface },
  { name: 'icon-dark', pixelSize: 1024, markScale: 0.8 },
  { name: 'adaptive-foreground', ...ADAPTIVE_ICON },
  { name: 'adaptive-monochrome', ...ADAPTIVE_ICON, tint: brandColors.onBrand },
  { name: 'notification', pixelSize: 96, markScale: 1, tint: brandColors.onBrand },
  { name: 'splash', pixelSize: 1024, markScale: 1 },
];

function renderIcon({ pixelSize, markScale, background, tint }: Icon): Buffer {
  const viewSize = MARK_GRID_SIZE / markScale;
  const origin = (MARK_GRID_SIZE - viewSize) / 2;
  const viewBox = `${origin} ${origin} ${viewSize} ${viewSize}`;
  const paths = MARK_LAYERS.map(
    (layer) => `<path d="${layer.path}" fill="${tint ?? layer.color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths.join('')}</svg>`;
  const renderer = new Resvg(svg, { background, fitTo: { mode: 'width', value: pixelSize } });
  return renderer.render().asPng();
}

for (const icon of ICONS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`), renderIcon(icon));
}
