import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Lesson } from '@/catalog/types';
import { GradedQuestion } from '@/components/items/GradedQuestion';
import { useRevealScroll } from '@/components/items/useRevealScroll';
import { Button, Footer, IconButton, ScrollBody, Staged, SwipeView } from '@/components/ui';
import type { GradedAnswer } from '@/database/gradedAnswers';
import { useProgramStates, useSkipProgram } from '@/database/programProgress';
import { spacing } from '@/theme';

import type { LessonPlayerState } from '../hooks/useLessonPlayer';
import { AnimationLinks } from './AnimationLinks';
import { LessonIntroduction } from './LessonIntroduction';
import { ProgramStep } from './ProgramStep';
import { ProgressDots } from './ProgressDots';
import { ReadingStep } from './ReadingStep';

type Props = {
  lesson: Lesson;
  player: LessonPlayerState;
  answers: Map<string, GradedAnswer>;
  shuffleSeed: string | undefined;
  onSkipToQuiz: () => void;
};

function getAdvanceLabel(lesson: Lesson, { steps, stepIndex, isLastStep }: LessonPlayerState) {
  if (isLastStep) return 'See my score';
  if (stepIndex === lesson.pageCount - 1) return 'Start the quiz';
  return steps[stepIndex].kind === 'reading' ? 'Next' : 'Continue';
}

/** The current step of the Lesson Player with its footer. */
export function StepView({ lesson, player, answers, shuffleSeed, onSkipToQuiz }: Props) {
  const router = useRouter();
  const { data: programStates } = useProgramStates();
  const skipProgram = useSkipProgram();
  const { scrollProps, scrollOnNextGrowth } = useRevealScroll();

  const { stepIndex, steps } = player;
  const step = steps[stepIndex];
  const isSolved = step.kind === 'program' && programStates?.get(step.item.id) === 'solved';
  const needsProgram = step.kind === 'program' && !isSolved;
  const needsAnswer = step.kind === 'question' && !answers.has(step.item.id);
  const pendingAnswer = step.kind === 'question' ? (player.pendingAnswers[step.item.id] ?? '') : '';
  const openPrevious = stepIndex > 0 ? () => player.openStep(stepIndex - 1) : undefined;
  const showsAnimations = step.kind === 'reading' && step.page.kind !== 'explain';

  // One button throughout, so that a double tap on Check cannot also skip the explanation.
  function getMainAction() {
    if (needsProgram) {
      return { label: 'Write it', onPress: () => router.navigate(`/solve/${step.item.id}`) };
    }
    if (needsAnswer) {
      const checkAnswer = () => {
        scrollOnNextGrowth();
        player.checkAnswer(step, pendingAnswer);
      };
      const isDisabled = pendingAnswer.trim() === '' || player.isSaving;
      return { label: 'Check', onPress: checkAnswer, isDisabled };
    }
    const label = getAdvanceLabel(lesson, player);
    return { label, onPress: player.advance, trailingIcon: 'arrow-right' } as const;
  }

  return (
    <>
      <SwipeView
        onPrevious={openPrevious}
        onNext={needsAnswer || needsProgram ? undefined : player.advance}
      >
        <ScrollBody key={stepIndex} {...scrollProps}>
          <ProgressDots stepIndex={stepIndex} stepCount={steps.length} />
          <Staged style={styles.step}>
            {step.kind === 'reading' && <ReadingStep lessonId={lesson.id} page={step.page} />}
            {step.kind === 'program' && <ProgramStep item={step.item} isSolved={isSolved} />}
            {step.kind === 'question' && (
              <GradedQuestion
                item={step.item}
                tag={step.source === 'quiz' ? 'Quiz' : 'Exercise'}
                caption={
                  step.source === 'quiz'
                    ? `${stepIndex - lesson.pageCount + 1} of ${lesson.quizItemIds.length}`
                    : undefined
                }
                shuffleSeed={step.source === 'quiz' ? shuffleSeed : undefined}
                pendingAnswer={pendingAnswer}
                onChange={answer => player.setPendingAnswer(step.item.id, answer)}
                graded={answers.get(step.item.id)}
              />
            )}
            {showsAnimations && <AnimationLinks animationIds={lesson.animationIds} />}
            {stepIndex === 0 && <LessonIntroduction lesson={lesson} onSkipToQuiz={onSkipToQuiz} />}
          </Staged>
        </ScrollBody>
      </SwipeView>
      <Footer>
        {openPrevious && (
          <IconButton
            icon="arrow-left"
            label="Previous page"
            fill="barControl"
            onPress={openPrevious}
          />
        )}
        {needsProgram && (
          <Button
            label="Skip"
            variant="bar"
            onPress={() => skipProgram.mutate(step.item.id, { onSuccess: player.advance })}
          />
        )}
        <Button isFlexible {...getMainAction()} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.md } });
