import { useRouter } from 'expo-router';

import type { LessonSummary } from '@/catalog/types';
import { Button, EmptyState, Header, Screen, ScrollBody, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { findCurrentLesson, type LessonStatus } from '@/domain/unlocking';

type Props = {
  lesson: LessonSummary;
  /** The lessons before it in the track. */
  earlierStatuses: LessonStatus[];
};

export function LockedLesson({ lesson, earlierStatuses }: Props) {
  const router = useRouter();
  const previous = earlierStatuses[earlierStatuses.length - 1];
  const current = findCurrentLesson(earlierStatuses) ?? previous;
  const remainingCount = earlierStatuses.filter(status => status.state !== 'completed').length;
  const currentHref = `/lessons/${current.lesson.id}`;

  return (
    <Screen>
      <Header title={lesson.title} />
      <ScrollBody>
        <EmptyState
          icon="lock"
          gradient="blue"
          title="This lesson is still locked"
          message={`It opens when you pass “${previous.lesson.title}”.`}
        >
          <Button
            label={`Go to “${current.lesson.title}”`}
            onPress={() => router.replace(currentHref)}
          />
          <Button
            label="I know this"
            icon="fast-forward"
            variant="secondary"
            onPress={() => router.replace(`${currentHref}?start=quiz`)}
          />
          <Text variant="caption" color="secondaryText" isCentered>
            Already know it? Pass {formatCount(remainingCount, 'short quiz', 'short quizzes')} to
            get here.
          </Text>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
