import { Resvg } from '@resvg/resvg-js';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import type { Colors } from '../../../src/theme/colors';
import { CACHE_DIRECTORY } from '../paths';
import { FONT_FAMILIES, FONT_PATHS } from './fonts';
import { resolveSvg } from './resolveSvg';
import { DIAGRAM_WIDTH } from './validateDiagram';

const PIXEL_RATIO = 3;
const PNG_OPTIONS = { palette: true, quality: 60, effort: 2, dither: 0, compressionLevel: 9 };

/** Returns a transparent PNG of the diagram. */
export function rasteriseDiagram(source: string, colors: Colors, pixelRatio: number): Buffer {
  const renderer = new Resvg(resolveSvg(source, colors), {
    fitTo: { mode: 'width', value: DIAGRAM_WIDTH * pixelRatio },
    font: {
      loadSystemFonts: false,
      fontFiles: FONT_PATHS,
      defaultFontFamily: FONT_FAMILIES.sans,
    },
  });
  return renderer.render().asPng();
}

/** Returns the palette PNG that the app bundles. Results are cached on disk. */
export async function renderDiagram(source: string, colors: Colors): Promise<Buffer> {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([resolveSvg(source, colors), FONT_PATHS, PIXEL_RATIO, PNG_OPTIONS]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.png`);
  if (existsSync(cachePath)) return readFile(cachePath);

  const png = await sharp(rasteriseDiagram(source, colors, PIXEL_RATIO))
    .png(PNG_OPTIONS)
    .toBuffer();
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, png);
  await rename(temporaryPath, cachePath);
  return png;
}
