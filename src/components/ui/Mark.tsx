import { fonts, type ColorRole } from '@/theme';

import { Text } from './Text';

type Props = { size?: number; color?: ColorRole; plusColor?: ColorRole };

/** The app's mark, `{++}`. */
export function Mark({ size = 21, color = 'text', plusColor = 'accent' }: Props) {
  const style = {
    fontFamily: fonts.codeBold,
    fontSize: size,
    lineHeight: size * 1.35,
    letterSpacing: size * -0.08,
  };
  return (
    <Text role="img" aria-label="Loopling" color={color} allowFontScaling={false} style={style}>
      {'{'}
      <Text color={plusColor} allowFontScaling={false} style={style}>
        ++
      </Text>
      {'}'}
    </Text>
  );
}
