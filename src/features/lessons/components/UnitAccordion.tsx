import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '@/catalog/types';
import { Card, Icon, ProgressRing, Staged, Text, Touchable } from '@/components/ui';
import { getUnitLabel, UnitIcon } from '@/components/UnitIcon';
import { countCompletedLessons, findCurrentLesson, type LessonStatus } from '@/domain/unlocking';
import { spacing } from '@/theme';

import { LessonRow } from './LessonRow';

function UnitProgress({ statuses }: { statuses: LessonStatus[] }) {
  if (statuses.every(status => status.state === 'locked')) {
    return <Icon name="lock" size={16} color="secondaryText" />;
  }
  const completedCount = countCompletedLessons(statuses);
  const isComplete = completedCount === statuses.length;
  return (
    <ProgressRing
      fraction={completedCount / statuses.length}
      label={`${completedCount} of ${statuses.length} lessons completed`}
      text={isComplete ? undefined : `${completedCount}/${statuses.length}`}
      color={isComplete ? 'progress' : 'incorrect'}
    >
      {isComplete && <Icon name="check" size={16} color="progress" />}
    </ProgressRing>
  );
}

type Props = { unit: Unit; trackStatuses: LessonStatus[]; hasPremiumAccess: boolean };

export function UnitAccordion({ unit, trackStatuses, hasPremiumAccess }: Props) {
  const statuses = trackStatuses.filter(status => status.lesson.topic === unit.id);
  // Until the learner toggles it, a unit is open while it holds the current lesson.
  const [chosenIsOpen, setChosenIsOpen] = useState<boolean>();
  const isOpen = chosenIsOpen ?? findCurrentLesson(statuses) !== undefined;

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${getUnitLabel(unit)}: ${unit.title}, ${countCompletedLessons(statuses)} of ${statuses.length} done`}
        aria-expanded={isOpen}
        onPress={() => setChosenIsOpen(!isOpen)}
        style={styles.header}
      >
        <UnitIcon unit={unit} />
        <View style={styles.title}>
          <Text variant="caption" color="secondaryText">
            {getUnitLabel(unit)}
          </Text>
          <Text variant="subheading">{unit.title}</Text>
        </View>
        <UnitProgress statuses={statuses} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && (
        <Staged style={styles.lessons}>
          {statuses.map(status => (
            <LessonRow
              key={status.lesson.id}
              status={status}
              previous={trackStatuses[trackStatuses.indexOf(status) - 1]}
              needsPremium={status.lesson.premium && !hasPremiumAccess}
            />
          ))}
        </Staged>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  lessons: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
