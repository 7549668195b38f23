import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';

export const FONT_FAMILIES = { sans: 'Open Sauce One', mono: 'JetBrains Mono NL' };

export const FONT_PATHS = [
  'OpenSauceOne-Regular.ttf',
  'OpenSauceOne-Bold.ttf',
  'JetBrainsMonoNL-Regular.ttf',
  'JetBrainsMonoNL-Bold.ttf',
].map(name => path.join(PROJECT_DIRECTORY, 'assets/fonts', name));

let fonts: Font[] | undefined;

/** The renderer falls back from one font to another, so a glyph in any of them is enough. */
export function hasGlyph(codePoint: number): boolean {
  fonts ??= FONT_PATHS.map(fontPath => create(readFileSync(fontPath)) as Font);
  return fonts.some(font => font.hasGlyphForCodePoint(codePoint));
}
