import { fonts } from '@/theme';

import { getFittingFontSize, type BoxShape, type LineShape, type Point } from '../scene/shapes';
import type { Palette } from './palette';

/** From the vertical centre of a digit to its baseline, relative to the font size. */
export const BASELINE_OFFSET_RATIO = 0.36;

export const BOLD_TEXT_PROPS = { fontFamily: fonts.codeBold, textAnchor: 'middle' } as const;

/** The props of a box's rectangle and text, except for their position and size. */
export function getBoxProps(box: BoxShape, palette: Palette) {
  const { fill, content, outline } = palette[box.tone];
  const shortSide = Math.min(box.width, box.height);
  const maxFontSize = box.isTextAbove ? 13 : Math.min(22, 5 + shortSide * 0.36, box.height * 0.85);
  const fontSize = Math.min(maxFontSize, getFittingFontSize(box.text, box.width));
  const textCentre = box.isTextAbove ? -8 : box.height / 2;
  return {
    rectProps: {
      rx: box.isRound ? shortSide / 2 : Math.min(8, box.width * 0.24, box.height * 0.3),
      fill,
      stroke: outline ?? fill,
      strokeWidth: outline ? 1.25 : 0,
    },
    textProps: {
      ...BOLD_TEXT_PROPS,
      fontSize,
      fill: box.isTextAbove ? palette.plain.ink : content,
    },
    /** From the top of the box to the baseline of its text. */
    textOffset: textCentre + fontSize * BASELINE_OFFSET_RATIO,
  };
}

const ARROWHEAD_LENGTH = 5.5;
const ARROWHEAD_ANGLE = 0.6;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function getLinePath({ from, to, arcHeight = 0, hasArrowhead }: LineShape): string {
  const control = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 - 2 * arcHeight };
  const shaft = `M${formatPoint(from)} Q${formatPoint(control)} ${formatPoint(to)}`;
  if (!hasArrowhead) return shaft;

  const direction = Math.atan2(to.y - control.y, to.x - control.x);
  const [left, right] = [direction - ARROWHEAD_ANGLE, direction + ARROWHEAD_ANGLE].map(angle => ({
    x: to.x - ARROWHEAD_LENGTH * Math.cos(angle),
    y: to.y - ARROWHEAD_LENGTH * Math.sin(angle),
  }));
  return `${shaft} M${formatPoint(left)} L${formatPoint(to)} L${formatPoint(right)}`;
}
