import type { ColorRole } from '@/theme';

/** Background and content colours that meet the contrast minimum together. */
export const TONES = {
  accent: { fill: 'accent', content: 'onFill' },
  success: { fill: 'correct', content: 'onFill' },
  primary: { fill: 'primary', content: 'onPrimary' },
  neutral: { fill: 'control', content: 'text' },
  info: { fill: 'accentTint', content: 'link' },
  correct: { fill: 'correctTint', content: 'correctText' },
  warning: { fill: 'warningTint', content: 'warningText' },
  error: { fill: 'errorTint', content: 'errorText' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export type Tone = keyof typeof TONES;
