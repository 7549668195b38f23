import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/ui';
import { darkColors, durationMs, radius } from '@/theme';

import { BoardText } from '../../components/boardParts';
import { useAnimatedNumber } from '../../components/motion';
import { SIGNAL_COLORS } from './drawings';

export const SWITCH_HEIGHT = 86;

const KNOB_SIZE = 30;
const KNOB_TRAVEL = 26;
const TRACK_PADDING = 3;

type Props = {
  name: string;
  isOn: boolean;
  isHinted: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

/** An upright switch. The knob shows 1 at the top and 0 at the bottom. */
export function Switch({ name, isOn, isHinted, isDisabled, onPress }: Props) {
  const offset = useAnimatedNumber(isOn ? 0 : KNOB_TRAVEL, durationMs.short);
  const knobStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Touchable
      role="switch"
      label={`Switch ${name}`}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.switch, isHinted && styles.hinted]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.knob, knobStyle]}>
          <BoardText size={17} color="onIncorrect">
            {isOn ? 1 : 0}
          </BoardText>
        </Animated.View>
      </View>
      <BoardText size={14} color="onFill">
        {name}
      </BoardText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { flex: 1, height: SWITCH_HEIGHT, alignItems: 'center', justifyContent: 'space-between' },
  hinted: { borderRadius: radius.control, backgroundColor: darkColors.accent },
  track: {
    height: KNOB_SIZE + KNOB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: darkColors.mutedStroke,
  },
  trackOn: { backgroundColor: SIGNAL_COLORS.on },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: darkColors.onFill,
  },
});
