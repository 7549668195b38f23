import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Lesson } from '@/catalog/types';
import { playResultHaptic } from '@/components/ui';
import { useSaveGradedAnswer, type GradedAnswer } from '@/database/gradedAnswers';
import { useFinishQuiz, useSaveLastPage } from '@/database/lessonProgress';
import { computeScore, gradeAnswer, PASS_SCORE } from '@/domain/grading';

import { getLessonSteps, getStartStepIndex, type QuestionStep } from '../lessonSteps';
import { createPlayerStore } from '../playerStore';

export function useLessonPlayer(
  lesson: Lesson,
  answers: Map<string, GradedAnswer>,
  requestedStepIndex: number
) {
  const steps = useMemo(() => getLessonSteps(lesson), [lesson]);
  const [store] = useState(() =>
    createPlayerStore(getStartStepIndex(lesson, answers, requestedStepIndex))
  );
  const state = useStore(store);
  const saveLastPage = useSaveLastPage();
  const saveAnswer = useSaveGradedAnswer();
  const finishQuiz = useFinishQuiz();

  function openStep(stepIndex: number) {
    state.openStep(stepIndex);
    saveLastPage.mutate({ lessonId: lesson.id, lastPage: stepIndex });
  }

  function checkAnswer({ item, source }: QuestionStep, answer: string) {
    const isCorrect = gradeAnswer(item, answer);
    saveAnswer.mutate(
      { itemId: item.id, source, sourceId: lesson.id, answer, isCorrect },
      { onSuccess: () => playResultHaptic(isCorrect) }
    );
  }

  function submitQuiz() {
    const results = steps.flatMap(step =>
      step.kind === 'question' && step.source === 'quiz'
        ? { ...step.item, isCorrect: answers.get(step.item.id)?.isCorrect ?? false }
        : []
    );
    const score = computeScore(results);
    const correctCount = results.filter(result => result.isCorrect).length;
    finishQuiz.mutate(
      { lesson, score },
      {
        onSuccess() {
          playResultHaptic(score >= PASS_SCORE);
          state.showResult({ score, correctCount });
        },
      }
    );
  }

  const isLastStep = state.stepIndex === steps.length - 1;
  return {
    ...state,
    steps,
    isLastStep,
    isSaving: saveAnswer.isPending,
    isFinishing: finishQuiz.isPending,
    openStep,
    checkAnswer,
    advance: isLastStep ? submitQuiz : () => openStep(state.stepIndex + 1),
  };
}

export type LessonPlayerState = ReturnType<typeof useLessonPlayer>;
