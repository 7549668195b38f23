import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useTrackStatuses } from '@/database/lessonProgress';
import { useStreakDays } from '@/database/studyDays';
import { formatCount } from '@/domain/formatting';
import { countCompletedLessons } from '@/domain/unlocking';
import { radius, spacing, useTheme } from '@/theme';

import {
  HeaderBar,
  Icon,
  IconButton,
  Mark,
  Row,
  Text,
  TONES,
  Touchable,
  type IconName,
  type Tone,
} from './ui';

type CounterProps = { icon: IconName; tone: Tone; text: string; label: string };

function Counter({ icon, tone, text, label }: CounterProps) {
  const router = useRouter();
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <Touchable
      label={label}
      accessibilityHint="Opens Progress"
      hitSlop={6}
      onPress={() => router.navigate('/progress')}
      style={[styles.counter, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={17} color={content} />
      <Text variant="label" color={content} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Touchable>
  );
}

/** The header of a tab: the mark, the completed-lesson and streak counters, and Settings. */
export function TabHeader() {
  const router = useRouter();
  const streakDays = useStreakDays();
  const { data: tracks } = useTrackStatuses();
  const completedCount = tracks && countCompletedLessons(Object.values(tracks).flat());

  return (
    <HeaderBar>
      <Mark />
      {completedCount !== undefined && streakDays !== undefined && (
        <Row>
          <Counter
            icon="check-circle"
            tone="info"
            text={String(completedCount)}
            label={`${formatCount(completedCount, 'lesson')} completed`}
          />
          <Counter
            icon="zap"
            tone="warning"
            text={formatCount(streakDays, 'day')}
            label={`Streak: ${formatCount(streakDays, 'day')}`}
          />
        </Row>
      )}
      <IconButton
        icon="settings"
        label="Settings"
        fill="barControl"
        onPress={() => router.navigate('/settings')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  counter: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
});
