import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Gradient, Touchable } from '@/components/ui';
import { createStyles, gradients, radius, spacing } from '@/theme';

import { BoardText, ResultMark } from '../../components/boardParts';
import { useAnimatedNumber } from '../../components/motion';

const LID_ANGLE = 14;
const LID_LIFT = 12;

/** A value as a coin. Without `value`, it shows a question mark. */
export function ValueCoin({ value, size }: { value?: number; size: number }) {
  const styles = useStyles();
  return (
    <Gradient gradient="amber" style={[styles.coin, { width: size, height: size }]}>
      <BoardText size={size * 0.55} color="onIncorrect">
        {value ?? '?'}
      </BoardText>
    </Gradient>
  );
}

export const COIN_RATIO = 0.68;

type Props = {
  name: string;
  size: number;
  value?: number;
  isOpen: boolean;
  isSelected: boolean;
  isConfirmed: boolean;
  onPress?: () => void;
};

export function VariableBox({
  name,
  size,
  value,
  isOpen,
  isSelected,
  isConfirmed,
  onPress,
}: Props) {
  const styles = useStyles();
  const openness = useAnimatedNumber(isOpen ? 1 : 0);
  const lidStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -LID_LIFT * openness.get() },
      { rotate: `${-LID_ANGLE * openness.get()}deg` },
    ],
  }));
  return (
    <Touchable
      label={`Box ${name}: ${value ?? 'closed'}${isConfirmed ? ', right' : ''}`}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.variable, { width: size }]}
    >
      <View>
        <View style={[styles.box, { width: size, height: size }, isSelected && styles.selected]}>
          {value === undefined ? (
            <BoardText size={size * 0.4} color="secondaryText">
              ?
            </BoardText>
          ) : (
            <ValueCoin value={value} size={size * COIN_RATIO} />
          )}
        </View>
        <Animated.View style={[styles.lid, lidStyle]} />
        {isConfirmed && <ResultMark isCorrect />}
      </View>
      <View style={styles.nameTag}>
        <BoardText size={18} color="onFill">
          {name}
        </BoardText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  coin: {
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
  variable: { alignItems: 'center', gap: spacing.sm },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 4, borderColor: colors.accent },
  lid: {
    position: 'absolute',
    top: -8,
    left: -2,
    right: -2,
    height: 10,
    borderRadius: 4,
    backgroundColor: gradients.slate[0],
  },
  nameTag: {
    minWidth: 34,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: gradients.slate[0],
  },
}));
