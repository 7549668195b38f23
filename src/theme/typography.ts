import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android cannot select a weight within a loaded font. */
export const fonts = {
  regular: 'OpenSauceOne-Regular',
  semibold: 'OpenSauceOne-SemiBold',
  bold: 'OpenSauceOne-Bold',
  code: 'JetBrainsMonoNL-Regular',
  codeBold: 'JetBrainsMonoNL-Bold',
} as const;

export const DEFAULT_FONT_SIZE = 16;

/** Code is set smaller than prose, so that 40 columns fit a phone at the default size. */
const CODE_SIZE_RATIO = 0.82;

function createTextStyle(fontFamily: string, fontSize: number, lineHeightRatio = 1.35) {
  const lineHeight = Math.round(fontSize * lineHeightRatio);
  return { fontFamily, fontSize, lineHeight } satisfies TextStyle;
}

/** `reading`, `readingStrong` and `code` follow `fontSize`, the learner's setting. */
export function createTypography(fontSize: number) {
  return {
    display: createTextStyle(fonts.bold, 40, 1.2),
    title: createTextStyle(fonts.bold, 24, 1.25),
    heading: createTextStyle(fonts.bold, 20, 1.3),
    subheading: createTextStyle(fonts.semibold, 17),
    body: createTextStyle(fonts.regular, 16),
    label: createTextStyle(fonts.semibold, 15),
    caption: createTextStyle(fonts.regular, 13),
    captionStrong: createTextStyle(fonts.semibold, 13),
    reading: createTextStyle(fonts.regular, fontSize, 1.5),
    readingStrong: createTextStyle(fonts.semibold, fontSize + 1, 1.4),
    code: createTextStyle(fonts.code, Math.max(11, Math.round(fontSize * CODE_SIZE_RATIO)), 1.6),
  };
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
