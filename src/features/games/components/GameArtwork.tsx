import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Gradient } from '@/components/ui';
import { radius } from '@/theme';

import type { GameDefinition } from '../types';

/** Leaves most of a short screen to the content below the artwork. */
const MAX_HEIGHT_FRACTION = 0.2;

type Props = { game: GameDefinition; height: number; style?: StyleProp<ViewStyle> };

export function GameArtwork({ game, height, style }: Props) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Gradient aria-hidden gradient={game.gradient} style={[styles.frame, style]}>
      <Svg width="100%" height={Math.min(height, maxHeight)} viewBox="0 0 160 100">
        <game.Artwork />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
