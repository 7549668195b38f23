import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Gradient } from '@/components/ui';
import { radius } from '@/theme';

import type { GameDefinition } from '../types';

type Props = { game: GameDefinition; height: number; style?: StyleProp<ViewStyle> };

export function GameArtwork({ game, height, style }: Props) {
  return (
    <Gradient aria-hidden gradient={game.gradient} style={[styles.frame, style]}>
      <Svg width="100%" height={height} viewBox="0 0 160 100">
        <game.Artwork />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
