import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StudyDay } from '@/components/StudyDay';
import { Text, TouchableCard } from '@/components/ui';
import { useStudyDates } from '@/database/studyDays';
import { formatCount, WEEKDAY_INITIALS } from '@/domain/formatting';
import { toLocalDate } from '@/domain/streak';
import { useCurrentTime } from '@/services/useCurrentTime';
import { spacing } from '@/theme';

export function WeekCard() {
  const router = useRouter();
  const now = useCurrentTime();
  const dates = WEEKDAY_INITIALS.map((_, index) =>
    toLocalDate(addDays(startOfISOWeek(now), index))
  );
  const { data: studyDates = [] } = useStudyDates(dates[0], dates[dates.length - 1]);

  return (
    <TouchableCard
      label={`${formatCount(studyDates.length, 'study day')} this week`}
      accessibilityHint="Opens Progress"
      onPress={() => router.navigate('/progress')}
      style={styles.card}
    >
      {dates.map((date, index) => (
        <View key={date} style={styles.day}>
          <StudyDay isStudied={studyDates.includes(date)} isToday={date === toLocalDate(now)} />
          <Text variant="caption" color="secondaryText">
            {WEEKDAY_INITIALS[index]}
          </Text>
        </View>
      ))}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.md,
  },
  day: { alignItems: 'center', gap: spacing.xs },
});
