export const lightColors = {
  background: '#FFFFFF',
  /** Header, tab bar and footer. */
  bar: '#F2F2F7',
  /** A round button on a bar. */
  barControl: '#E2E2E8',
  card: '#FFFFFF',
  cardBorder: '#E2E2E8',
  /** Option, chip and secondary button. */
  control: '#F0F0F3',
  /** The selected segment on a `control` track. */
  controlSelected: '#FFFFFF',
  border: '#E2E2E8',
  /** The outline of an empty star or slot. */
  mutedStroke: '#A9AEB5',
  text: '#1E1E1E',
  secondaryText: '#636F73',
  primary: '#1E1E1E',
  onPrimary: '#FFFFFF',
  selectedTab: '#333333',
  /** Text and icons on `accent`, `correct`, `danger`, `selectedTab` and gradients. */
  onFill: '#FFFFFF',
  onFillMuted: '#FFFFFF40',
  accent: '#0070F3',
  accentTint: '#E3ECFD',
  link: '#0062D6',
  /** Link text on an `onFill` background. */
  linkOnWhite: '#0062D6',
  correct: '#1D855F',
  correctTint: '#E3F5EE',
  correctText: '#17704F',
  progress: '#25A879',
  incorrect: '#F59E0B',
  onIncorrect: '#1E1E1E',
  warningTint: '#FEF1DC',
  warningText: '#9A5B00',
  danger: '#C42B3A',
  errorTint: '#FDECEE',
  errorText: '#C42B3A',
  purpleTint: '#F1E6FC',
  purpleText: '#7A22CC',
  scrim: '#00000080',
  shadow: '#000000',
  inlineCode: '#7676801F',
  codeBackground: '#FAFAFA',
  codeTitleBar: '#F5F5F7',
  codeLineNumber: '#6B7280',
  codeKeyword: '#0550AE',
  codeString: '#A31515',
  codeNumber: '#087A50',
  codeComment: '#008000',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  bar: '#1C1C1E',
  barControl: '#2E2E32',
  card: '#1C1C1E',
  cardBorder: '#1C1C1E',
  control: '#2A2D35',
  controlSelected: '#121212',
  border: '#3A3A3F',
  mutedStroke: '#6B6F78',
  text: '#FFFFFF',
  secondaryText: '#C2C2C2',
  primary: '#FFFFFF',
  onPrimary: '#1E1E1E',
  selectedTab: '#3A3A3F',
  onFill: '#FFFFFF',
  onFillMuted: '#FFFFFF40',
  accent: '#0070F3',
  accentTint: '#1B2A47',
  link: '#5AA9FF',
  linkOnWhite: '#0062D6',
  correct: '#1D855F',
  correctTint: '#0F2E23',
  correctText: '#5FD6A8',
  progress: '#25A879',
  incorrect: '#F59E0B',
  onIncorrect: '#1E1E1E',
  warningTint: '#3A2A0C',
  warningText: '#FFC107',
  danger: '#C42B3A',
  errorTint: '#35151A',
  errorText: '#FF7B86',
  purpleTint: '#2F1D45',
  purpleText: '#C9A0F5',
  scrim: '#000000B3',
  shadow: '#000000',
  inlineCode: '#76768040',
  codeBackground: '#121212',
  codeTitleBar: '#282A36',
  codeLineNumber: '#9096A0',
  codeKeyword: '#569CD6',
  codeString: '#CE9178',
  codeNumber: '#B5CEA8',
  codeComment: '#6A9955',
};

/** Start and end colours, drawn at 135°. The same in both colour schemes. */
export const gradients = {
  accent: ['#0070F3', '#4662F0'],
  blue: ['#4F6CF7', '#8A84E2'],
  purple: ['#8A2BE2', '#AE67DD'],
  green: ['#2E8B57', '#63AE7B'],
  orange: ['#FF7F50', '#FFA07A'],
  teal: ['#059B9F', '#43DFDF'],
  amber: ['#D9A400', '#F0CA40'],
  red: ['#DC3545', '#F2788A'],
  slate: ['#24272E', '#414A52'],
} as const;

export type GradientName = keyof typeof gradients;

export const windowDotColors = ['#FF5F56', '#FFBD2E', '#27C93F'] as const;
