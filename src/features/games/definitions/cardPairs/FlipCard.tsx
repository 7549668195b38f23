import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Gradient, Touchable } from '@/components/ui';
import { createStyles, radius } from '@/theme';

import { BoardText, CHARACTER_WIDTH, ResultMark } from '../../components/boardParts';
import { useAnimatedNumber } from '../../components/motion';
import type { Card } from './rules';

export type CardState = 'faceDown' | 'faceUp' | 'missed' | 'matched';

const LABEL_SUFFIXES = { faceUp: '', missed: ', no match', matched: ', matched' };

const TEXT_INSET = 10;

/** The largest size, up to a cap, at which the longest word of the card fits one line. */
function getFontSize({ text, isValue }: Card, cardSize: number): number {
  const wordLength = Math.max(...text.split(' ').map(word => word.length));
  const fittingSize = (cardSize - TEXT_INSET) / (CHARACTER_WIDTH * wordLength);
  return Math.floor(Math.min(fittingSize, cardSize * (isValue ? 0.38 : 0.21)));
}

type Props = {
  card: Card;
  cardNumber: number;
  state: CardState;
  size: number;
  onPress: () => void;
};

export function FlipCard({ card, cardNumber, state, size, onPress }: Props) {
  const styles = useStyles();
  const turn = useAnimatedNumber(state === 'faceDown' ? 0 : 1);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: Math.abs(Math.cos(Math.PI * turn.get())) },
      { scaleY: 1 + 0.08 * Math.sin(Math.PI * turn.get()) },
    ],
  }));
  const faceStyle = useAnimatedStyle(() => ({ opacity: turn.get() > 0.5 ? 1 : 0 }));

  return (
    <Touchable
      label={`Card ${cardNumber}: ${state === 'faceDown' ? 'face down' : card.text + LABEL_SUFFIXES[state]}`}
      disabled={state === 'matched'}
      onPress={onPress}
    >
      <Animated.View aria-hidden style={[{ width: size, height: size }, flipStyle]}>
        <Gradient gradient="slate" style={styles.side}>
          <View style={styles.backBorder} />
          <BoardText size={size * 0.24} color="onFill">
            {'{++}'}
          </BoardText>
        </Gradient>
        <Animated.View
          style={[styles.side, styles.face, state === 'matched' && styles.matched, faceStyle]}
        >
          <BoardText size={getFontSize(card, size)} color={card.isValue ? 'purpleText' : 'text'}>
            {card.text}
          </BoardText>
        </Animated.View>
      </Animated.View>
      {(state === 'matched' || state === 'missed') && (
        <ResultMark isCorrect={state === 'matched'} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  side: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  backBorder: {
    position: 'absolute',
    inset: 5,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colors.onFillMuted,
  },
  face: { paddingHorizontal: 3, backgroundColor: colors.controlSelected },
  matched: { backgroundColor: colors.correctTint },
}));
