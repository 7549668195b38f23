import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Lesson } from '@/catalog/types';
import {
  Button,
  Footer,
  GradientIcon,
  Header,
  ListRow,
  RowGroup,
  ScoreSummary,
  Screen,
  ScrollBody,
  Staged,
  useGoBack,
} from '@/components/ui';
import { useStreakDays } from '@/database/studyDays';
import { formatCount } from '@/domain/formatting';
import { PASS_SCORE } from '@/domain/grading';
import type { LessonStatus } from '@/domain/unlocking';
import { spacing } from '@/theme';

import type { QuizResult } from '../playerStore';

type Props = {
  lesson: Lesson;
  result: QuizResult;
  bestScore: number;
  next: LessonStatus | undefined;
  /** Whether the learner chose "I know this", and so is offered the next quiz first. */
  hasSkippedToQuiz: boolean;
  onRetake: () => void;
  onReread: () => void;
};

function getTitle(score: number): string {
  if (score === 100) return 'Perfect score!';
  return score >= PASS_SCORE ? 'Lesson complete!' : 'Keep going';
}

export function ScoreView({ lesson, result, bestScore, next, hasSkippedToQuiz, ...props }: Props) {
  const router = useRouter();
  const goBack = useGoBack();
  const streakDays = useStreakDays() ?? 0;
  const isPassed = result.score >= PASS_SCORE;
  const countText = `${result.correctCount} of ${lesson.quizItemIds.length} right`;
  const wrongCount = lesson.quizItemIds.length - result.correctCount;

  return (
    <Screen>
      <Header title={lesson.title} dismissal="close" />
      <ScrollBody>
        <ScoreSummary
          score={result.score}
          scoreText={`${result.score}%`}
          title={getTitle(result.score)}
          subtitle={isPassed ? countText : `${countText}. A score of ${PASS_SCORE}% passes.`}
        />
        <Staged stage={2} style={styles.details}>
          <RowGroup>
            <ListRow
              leading={<GradientIcon icon="star" gradient="blue" size={36} />}
              title={`Best score ${bestScore}%`}
            />
            <ListRow
              leading={<GradientIcon icon="zap" gradient="amber" size={36} />}
              title={`Streak: ${formatCount(streakDays, 'day')}`}
            />
            {isPassed && next && (
              <ListRow
                leading={<GradientIcon icon="unlock" gradient="green" size={36} />}
                title={next.lesson.title}
                subtitle="Your next lesson"
              />
            )}
            {wrongCount > 0 && (
              <ListRow
                leading={<GradientIcon icon="bookmark" gradient="red" size={36} />}
                title={`${formatCount(wrongCount, 'question')} to review`}
                subtitle="In your Mistake Book"
                onPress={() => router.dismissTo('/mistakes')}
              />
            )}
          </RowGroup>
        </Staged>
      </ScrollBody>
      <Footer isColumn>
        {!isPassed && <Button label="Read the lesson again" onPress={props.onReread} />}
        {isPassed && !next && <Button label="Done" onPress={goBack} />}
        {isPassed && next && hasSkippedToQuiz && (
          <Button
            label="Next quiz"
            trailingIcon="fast-forward"
            onPress={() => router.replace(`/lessons/${next.lesson.id}?start=quiz`)}
          />
        )}
        {isPassed && next && (
          <Button
            label="Next lesson"
            variant={hasSkippedToQuiz ? 'bar' : 'primary'}
            trailingIcon="arrow-right"
            onPress={() => router.replace(`/lessons/${next.lesson.id}`)}
          />
        )}
        <Button label="Retake the quiz" variant="bar" onPress={props.onRetake} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.md } });
