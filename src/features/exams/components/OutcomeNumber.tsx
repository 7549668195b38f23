import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import type { Outcome } from '@/domain/attemptScoring';
import { createStyles, radius, useTheme, type ColorRole } from '@/theme';

type Appearance = { fill: ColorRole; content: ColorRole; icon?: IconName };

export const OUTCOME_APPEARANCES: Record<Outcome, Appearance> = {
  unanswered: { fill: 'border', content: 'text' },
  answered: { fill: 'accent', content: 'onFill', icon: 'edit-2' },
  revealed: { fill: 'purpleTint', content: 'purpleText', icon: 'eye' },
  correct: { fill: 'correct', content: 'onFill', icon: 'check' },
  wrong: { fill: 'incorrect', content: 'onIncorrect', icon: 'x' },
};

type Props = { outcome: Outcome; number?: number };

/** A circle in the outcome's colour, around a question number or else the outcome's icon. */
export function OutcomeNumber({ outcome, number }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content, icon } = OUTCOME_APPEARANCES[outcome];
  const hasNumber = number !== undefined;
  return (
    <View style={[styles.circle, hasNumber && styles.large, { backgroundColor: colors[fill] }]}>
      {hasNumber && (
        <Text variant="captionStrong" color={content} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      )}
      {!hasNumber && icon && <Icon name={icon} size={11} color={content} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  circle: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: 32, height: 32 },
}));
