import { StyleSheet, View } from 'react-native';

import { getUnits } from '@/catalog';
import type { TrackId } from '@/catalog/types';
import { Card, ProgressBar, Row, Text } from '@/components/ui';
import { UnitIcon } from '@/components/UnitIcon';
import { countCompletedLessons, type LessonStatus } from '@/domain/unlocking';
import { spacing } from '@/theme';

export function TrackProgress({
  trackId,
  statuses,
}: {
  trackId: TrackId;
  statuses: LessonStatus[];
}) {
  return (
    <Card>
      {getUnits(trackId).map(unit => {
        const unitStatuses = statuses.filter(status => status.lesson.topic === unit.id);
        const completedCount = countCompletedLessons(unitStatuses);
        return (
          <Row key={unit.id} gap={spacing.md}>
            <UnitIcon unit={unit} size={32} />
            <View style={styles.details}>
              <Row isSpread>
                <Text variant="label" style={styles.title}>
                  {unit.title}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {completedCount} of {unitStatuses.length}
                </Text>
              </Row>
              <ProgressBar label={unit.title} fraction={completedCount / unitStatuses.length} />
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  title: { flexShrink: 1 },
});
