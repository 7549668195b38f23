import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { createTypography, DEFAULT_FONT_SIZE, type Typography } from './typography';

export type ColorScheme = 'light' | 'dark';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  fontSize: number;
  typography: Typography;
};

function createTheme(scheme: ColorScheme, fontSize: number): Theme {
  const colors = scheme === 'dark' ? darkColors : lightColors;
  return { scheme, colors, fontSize, typography: createTypography(fontSize) };
}

const ThemeContext = createContext(createTheme('light', DEFAULT_FONT_SIZE));

export function useTheme(): Theme {
  return use(ThemeContext);
}

type Props = { scheme?: ColorScheme; fontSize?: number; children: ReactNode };

/** Overrides the given parts of the enclosing theme for `children`. */
export function ThemeProvider({ scheme, fontSize, children }: Props) {
  const parent = useTheme();
  const theme = useMemo(
    () => createTheme(scheme ?? parent.scheme, fontSize ?? parent.fontSize),
    [scheme, fontSize, parent]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns a hook for a style sheet that is built once per theme and shared by all its callers. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles
) {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? (StyleSheet.create(buildStyles(theme)) as Styles);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
