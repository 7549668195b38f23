import type { Theme } from '@/theme';

/** The advance width of every JetBrains Mono glyph, in ems. */
const CHARACTER_WIDTH_RATIO = 0.6;

export function getCharacterWidth({ typography }: Theme): number {
  return typography.code.fontSize * CHARACTER_WIDTH_RATIO;
}
