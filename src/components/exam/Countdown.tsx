import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { WARNING_SECONDS, type AttemptTiming } from '@/domain/examTiming';
import { formatClockTime } from '@/domain/formatting';
import { fonts, radius, spacing, useTheme } from '@/theme';

import { useRemainingSeconds } from './useAttemptClock';

function RemainingTime({ attempt }: { attempt: AttemptTiming }) {
  const { colors } = useTheme();
  const remainingSeconds = useRemainingSeconds(attempt);
  const isWarning = remainingSeconds <= WARNING_SECONDS;
  const color = isWarning ? 'onFill' : 'onPrimary';
  const time = formatClockTime(remainingSeconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Time left ${time}`}
      gap={6}
      style={[styles.pill, { backgroundColor: isWarning ? colors.danger : colors.primary }]}
    >
      <Icon name={isWarning ? 'alert-triangle' : 'clock'} size={15} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

/** The time left in a mock exam. Renders nothing for practice. */
export function Countdown({ attempt }: { attempt: AttemptTiming }) {
  return attempt.mode === 'mock' ? <RemainingTime attempt={attempt} /> : null;
}

const styles = StyleSheet.create({
  pill: { minHeight: 32, paddingHorizontal: spacing.md, borderRadius: radius.round },
  time: { fontFamily: fonts.codeBold },
});
