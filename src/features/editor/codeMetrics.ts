import { PixelRatio } from 'react-native';

import type { Theme } from '@/theme';

/** The advance width of every JetBrains Mono glyph, in ems. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** In pixels. Keeps a floating-point error from rounding a whole pixel count up to the next. */
const ROUNDING_MARGIN = 0.001;

/** In points. Android rounds the font size up to whole pixels. */
export function getCharacterWidth({ typography }: Theme): number {
  const pixelRatio = PixelRatio.get();
  return (Math.ceil(typography.code.fontSize * pixelRatio) / pixelRatio) * CHARACTER_WIDTH_RATIO;
}

/**
 * The code's line height in points, adjusted to whole pixels. Android rounds each line of a
 * `TextInput` up to whole pixels, so a fraction would move the caret off its line as lines add up.
 */
export function getLineHeight({ typography }: Theme): number {
  const pixelRatio = PixelRatio.get();
  const pixelCount = typography.code.lineHeight * pixelRatio;
  if (Number.isInteger(pixelCount)) return typography.code.lineHeight;
  return (Math.round(pixelCount) - ROUNDING_MARGIN) / pixelRatio;
}

/** The style that the transparent input and the coloured lines share, so that they align. */
export function getCodeTextStyle(theme: Theme) {
  return { ...theme.typography.code, lineHeight: getLineHeight(theme), includeFontPadding: false };
}
