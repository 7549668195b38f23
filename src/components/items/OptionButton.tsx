import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Markdown } from '@/components/markdown/Markdown';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { radius, spacing, useTheme, type ColorRole } from '@/theme';

import type { Option } from './options';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

type Appearance = { fill: ColorRole; content: ColorRole; icon?: IconName; labelSuffix?: string };

const APPEARANCES: Record<OptionState, Appearance> = {
  idle: { fill: 'control', content: 'text' },
  selected: { fill: 'accent', content: 'onFill', icon: 'disc' },
  correct: {
    fill: 'correct',
    content: 'onFill',
    icon: 'check-circle',
    labelSuffix: ', the right answer',
  },
  wrong: {
    fill: 'incorrect',
    content: 'onIncorrect',
    icon: 'alert-circle',
    labelSuffix: ', not right',
  },
};

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 55;
const ICON_SIZE = 20;

/** Code up to this length fits an option at this size, which is larger than a listing's default. */
const SHORT_CODE_LENGTH = 24;
const SHORT_CODE_FONT_SIZE = 15;

type Props = {
  letter: string;
  option: Option;
  state: OptionState;
  isChosen: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function OptionButton({ letter, option, state, isChosen, isDisabled, onPress }: Props) {
  const { colors, typography } = useTheme();
  const { fill, content, icon, labelSuffix = '' } = APPEARANCES[state];

  const offset = useSharedValue(0);
  useEffect(() => {
    if (state !== 'wrong') return;
    const steps = SHAKE_OFFSETS.map(value => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [state, offset]);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const spokenText = option.isCode ? option.text.trimEnd() : option.text.replace(/`|\*\*/g, '');
  const isShortCode = !spokenText.includes('\n') && spokenText.length <= SHORT_CODE_LENGTH;
  return (
    <Animated.View style={shakeStyle}>
      <Touchable
        role="radio"
        label={`${letter}: ${spokenText.trimEnd()}${labelSuffix}`}
        aria-checked={isChosen}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.option, { backgroundColor: colors[fill] }]}
      >
        <Text variant="label" color={content}>
          {letter}
        </Text>
        <View style={styles.text}>
          {option.isCode ? (
            <HorizontalScroll>
              <Text
                variant="code"
                color={content}
                style={
                  isShortCode && {
                    fontSize: Math.max(typography.code.fontSize, SHORT_CODE_FONT_SIZE),
                  }
                }
              >
                {spokenText}
              </Text>
            </HorizontalScroll>
          ) : (
            <Markdown color={content}>{option.text}</Markdown>
          )}
        </View>
        <View style={styles.icon}>{icon && <Icon name={icon} color={content} />}</View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  icon: { width: ICON_SIZE },
});
