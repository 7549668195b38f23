import { gradients, type Colors } from '@/theme';

import type { ShapeTone } from '../scene/shapes';

type ToneColors = {
  fill: string;
  /** Text on `fill`. */
  content: string;
  /** Lines, markers and labels on the canvas itself. */
  ink: string;
  outline?: string;
};

export type Palette = Record<ShapeTone, ToneColors>;

export function createScenePalette(colors: Colors): Palette {
  const { purpleText, link, errorText, border } = colors;
  return {
    plain: { fill: colors.control, content: colors.text, ink: colors.text },
    primary: { fill: gradients.accent[1], content: colors.onFill, ink: link },
    active: { fill: colors.incorrect, content: colors.onIncorrect, ink: colors.warningText },
    source: { fill: colors.purpleTint, content: purpleText, ink: purpleText, outline: purpleText },
    pending: { fill: colors.accentTint, content: link, ink: link, outline: link },
    visited: { fill: colors.correctTint, content: colors.correctText, ink: colors.progress },
    done: { fill: colors.correct, content: colors.onFill, ink: colors.correctText },
    rejected: { fill: colors.errorTint, content: errorText, ink: errorText },
    muted: {
      fill: colors.codeBackground,
      content: colors.secondaryText,
      ink: colors.secondaryText,
    },
    empty: { fill: 'none', content: colors.secondaryText, ink: border, outline: border },
    wall: { fill: colors.codeLineNumber, content: colors.card, ink: colors.codeLineNumber },
  };
}

/** Shades of white, for a scene drawn on a gradient that starts with `backgroundColor`. */
export function createPreviewPalette(
  { onFill, onFillMuted, scrim }: Colors,
  backgroundColor: string
) {
  const solid = { fill: onFill, content: backgroundColor, ink: onFill };
  const translucent = { fill: onFillMuted, content: onFill, ink: onFill };
  const outlined = { ...translucent, outline: onFill };
  const faint = { fill: 'none', content: onFill, ink: onFillMuted, outline: onFillMuted };
  return {
    plain: translucent,
    primary: outlined,
    active: solid,
    source: outlined,
    pending: outlined,
    visited: translucent,
    done: solid,
    rejected: faint,
    muted: faint,
    empty: faint,
    wall: { fill: scrim, content: onFill, ink: scrim },
  } satisfies Palette;
}
