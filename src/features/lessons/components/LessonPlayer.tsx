import { useState } from 'react';

import type { Lesson } from '@/catalog/types';
import { Header, LoadingState, ProgressRing, Screen } from '@/components/ui';
import type { GradedAnswer } from '@/database/gradedAnswers';
import type { LessonProgress, LessonStatus } from '@/domain/unlocking';

import { useLessonPlayer } from '../hooks/useLessonPlayer';
import { ScoreView } from './ScoreView';
import { StepView } from './StepView';

type Props = {
  lesson: Lesson;
  progress: LessonProgress | undefined;
  answers: Map<string, GradedAnswer>;
  next: LessonStatus | undefined;
  startsAtQuiz: boolean;
};

export function LessonPlayer({ lesson, progress, answers, next, startsAtQuiz }: Props) {
  const quizStepIndex = lesson.pageCount;
  const requestedStepIndex = Math.max(progress?.lastPage ?? 0, startsAtQuiz ? quizStepIndex : 0);
  const player = useLessonPlayer(lesson, answers, requestedStepIndex);
  const [hasSkippedToQuiz, setHasSkippedToQuiz] = useState(startsAtQuiz);

  if (player.result) {
    return (
      <ScoreView
        lesson={lesson}
        result={player.result}
        bestScore={progress?.bestScore ?? player.result.score}
        next={next}
        hasSkippedToQuiz={hasSkippedToQuiz}
        onRetake={() => player.openStep(quizStepIndex)}
        onReread={() => {
          setHasSkippedToQuiz(false);
          player.openStep(0);
        }}
      />
    );
  }

  const fraction = player.stepIndex / player.steps.length;
  const percentage = `${Math.round(fraction * 100)}%`;
  return (
    <Screen>
      <Header title={lesson.title} dismissal="close">
        <ProgressRing
          fraction={fraction}
          text={percentage}
          label={`${percentage} of the lesson done`}
          color={player.stepIndex >= quizStepIndex ? 'progress' : 'incorrect'}
        />
      </Header>
      {player.isFinishing ? (
        <LoadingState />
      ) : (
        <StepView
          lesson={lesson}
          player={player}
          answers={answers}
          shuffleSeed={progress?.retakeCount ? String(progress.retakeCount) : undefined}
          onSkipToQuiz={() => {
            setHasSkippedToQuiz(true);
            player.openStep(quizStepIndex);
          }}
        />
      )}
    </Screen>
  );
}
