import Feather from '@expo/vector-icons/Feather';

import { useTheme, type ColorRole } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFontAssets = Feather.font;

type Props = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
