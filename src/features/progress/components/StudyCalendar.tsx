import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StudyDay } from '@/components/StudyDay';
import { Card, IconButton, Row, Text } from '@/components/ui';
import { useStudyDates } from '@/database/studyDays';
import { formatCount, WEEKDAY_INITIALS } from '@/domain/formatting';
import { toLocalDate } from '@/domain/streak';
import { useCurrentTime } from '@/services/useCurrentTime';
import { spacing } from '@/theme';

/** The weeks that `month` touches, each from Monday to Sunday. */
function getWeeks(month: Date): Date[][] {
  const firstDay = startOfISOWeek(month);
  return Array.from({ length: getWeeksInMonth(month, { weekStartsOn: 1 }) }, (_, weekIndex) =>
    WEEKDAY_INITIALS.map((_initial, dayIndex) => addDays(firstDay, weekIndex * 7 + dayIndex))
  );
}

export function StudyCalendar() {
  const now = useCurrentTime();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = startOfMonth(addMonths(now, monthOffset));
  const { data: studyDates = [] } = useStudyDates(
    toLocalDate(month),
    toLocalDate(endOfMonth(month))
  );
  const studiedDayNumbers = studyDates.map(date => Number(date.slice(-2)));

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View style={styles.cell}>
          <Text variant="label">{format(month, 'MMMM yyyy')}</Text>
          <Text variant="caption" color="secondaryText">
            {formatCount(studyDates.length, 'study day')}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Days studied: ${studiedDayNumbers.join(', ') || 'none'}`}
        style={styles.weeks}
      >
        <Row gap={0}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <Text
              key={index}
              variant="caption"
              color="secondaryText"
              isCentered
              style={styles.cell}
            >
              {initial}
            </Text>
          ))}
        </Row>
        {getWeeks(month).map((week, weekIndex) => (
          <Row key={weekIndex} gap={0}>
            {week.map(day => (
              <View key={day.getTime()} style={styles.cell}>
                {day.getMonth() === month.getMonth() && (
                  <StudyDay
                    isStudied={studiedDayNumbers.includes(day.getDate())}
                    isToday={toLocalDate(day) === toLocalDate(now)}
                  >
                    <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
                      {day.getDate()}
                    </Text>
                  </StudyDay>
                )}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
  weeks: { gap: 6 },
  cell: { flex: 1, alignItems: 'center' },
});
