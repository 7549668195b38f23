import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getUnit } from '@/catalog';
import { Button, GradientCard, Icon, ProgressRing, Row, Text } from '@/components/ui';
import { getUnitLabel } from '@/components/UnitIcon';
import { countLessonSteps, type LessonStatus } from '@/domain/unlocking';
import { radius, spacing } from '@/theme';

function describeLesson({ lesson, progress }: LessonStatus) {
  const unit = getUnit(lesson.topic);
  const stepCount = countLessonSteps(lesson);
  const finishedCount = Math.min(progress?.lastPage ?? 0, stepCount);
  return {
    caption: `${unit ? `${getUnitLabel(unit)} · ` : ''}Lesson ${lesson.order}`,
    title: lesson.title,
    summary: lesson.summary,
    action: progress ? 'Continue' : 'Start lesson',
    href: `/lessons/${lesson.id}`,
    ring: {
      fraction: finishedCount / stepCount,
      text: `${finishedCount}/${stepCount}`,
      label: `${finishedCount} of ${stepCount} pages done`,
    },
  };
}

const ALL_FINISHED = {
  caption: 'Course and Algorithm Path',
  title: 'Every lesson is complete',
  summary: 'Put it all to the test with a GESP paper.',
  action: 'Choose a paper',
  href: '/gesp',
  ring: {
    fraction: 1,
    label: 'All lessons done',
    children: <Icon name="award" size={22} color="onFill" />,
  },
};

/** `status` is the lesson to continue, or undefined when both tracks are finished. */
export function ContinueCard({ status }: { status: LessonStatus | undefined }) {
  const router = useRouter();
  const card = status ? describeLesson(status) : ALL_FINISHED;
  return (
    <GradientCard gradient="accent">
      <Row gap={spacing.md}>
        <View style={styles.text}>
          <Text variant="caption" color="onFill">
            {card.caption}
          </Text>
          <Text variant="heading" color="onFill">
            {card.title}
          </Text>
          <Text color="onFill" style={styles.summary}>
            {card.summary}
          </Text>
        </View>
        <ProgressRing
          size={56}
          color="onFill"
          textColor="onFill"
          trackColor="onFillMuted"
          {...card.ring}
        />
      </Row>
      <Button
        label={card.action}
        variant="white"
        trailingIcon="arrow-right"
        onPress={() => router.navigate(card.href)}
        style={styles.button}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  summary: { fontSize: 14, lineHeight: 19 },
  button: { minHeight: 46, borderRadius: radius.round },
});
