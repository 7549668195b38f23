import { darkColors, gradients } from '../../../src/theme/colors';

export const palette = {
  stage: darkColors.codeBackground,
  panel: darkColors.card,
  tile: darkColors.control,
  line: gradients.slate[1],
  text: darkColors.text,
  muted: darkColors.secondaryText,
  dark: darkColors.onIncorrect,
  blue: darkColors.accent,
  green: darkColors.correct,
  amber: darkColors.incorrect,
  red: gradients.red[0],
  purple: gradients.purple[0],
  teal: gradients.teal[0],
  blueText: darkColors.link,
  greenText: darkColors.correctText,
  amberText: darkColors.warningText,
  redText: darkColors.errorText,
  purpleText: darkColors.purpleText,
};

export const mixColors = (from: string, to: string, progress: number) =>
  `color-mix(in srgb, ${from}, ${to} ${(progress * 100).toFixed(1)}%)`;
