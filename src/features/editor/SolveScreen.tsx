import { Redirect, useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { getItem, getItemOwner, getLessonSummary } from '@/catalog';
import type { LessonSummary, ProgramItem } from '@/catalog/types';
import { Countdown } from '@/components/exam/Countdown';
import { useIsAttemptOpen } from '@/components/exam/useAttemptClock';
import { ProgramHints } from '@/components/items/ProgramHints';
import { PremiumGate } from '@/components/PremiumGate';
import { NotFoundScreen, PendingScreen } from '@/components/ui';
import { useAttempt, useSaveAttemptProgram } from '@/database/attempts';
import { getAttemptDraftKey, getExerciseDraftKey, getRetryDraftKey } from '@/database/drafts';
import { useTrackStatuses } from '@/database/lessonProgress';
import { useMistake } from '@/database/mistakes';
import {
  useProgramStates,
  useRecordProgramRetry,
  useRecordProgramSubmission,
} from '@/database/programProgress';
import { getAttemptAnswer, type Attempt } from '@/domain/attempts';

import { Solver } from './solving/Solver';

const SOLVED_NOTE = 'You solved it. Well done!';
const MISTAKE_NOTE = 'It’s in your Mistake Book. Change your program and submit again.';

function ExerciseSolver({ item, lesson }: { item: ProgramItem; lesson: LessonSummary }) {
  const tracks = useTrackStatuses();
  const states = useProgramStates();
  const { mutateAsync: recordSubmission } = useRecordProgramSubmission();
  if (!tracks.data || !states.data)
    return <PendingScreen title={item.title} queries={[tracks, states]} />;

  const status = tracks.data[lesson.trackId].find(candidate => candidate.lesson.id === lesson.id);
  if (status?.state === 'locked') return <Redirect href={`/lessons/${lesson.id}`} />;
  return (
    <Solver
      item={item}
      draftKey={getExerciseDraftKey(item.id)}
      notes={{ correct: SOLVED_NOTE, incorrect: MISTAKE_NOTE }}
      hints={<ProgramHints item={item} isSolved={states.data.get(item.id) === 'solved'} />}
      onSubmit={({ code, isCorrect }) =>
        recordSubmission({
          itemId: item.id,
          source: 'exercise',
          sourceId: lesson.id,
          answer: code,
          isCorrect,
        })
      }
    />
  );
}

function RetrySolver({ item }: { item: ProgramItem }) {
  const query = useMistake(item.id);
  const { mutateAsync: recordRetry } = useRecordProgramRetry();
  const [isRetried, setIsRetried] = useState(false);
  const mistake = query.data;
  if (mistake === undefined) return <PendingScreen title={item.title} queries={[query]} />;
  if (mistake === null) return <NotFoundScreen />;

  const isMastered = mistake.state === 'mastered';
  return (
    <Solver
      item={item}
      draftKey={getRetryDraftKey(item.id)}
      initialCode={mistake.lastAnswer}
      endsWhenCorrect
      notes={{
        correct: isMastered ? 'Mastered!' : 'Solve it once more in a new retry to master it.',
        incorrect: 'It stays in your Mistake Book. There are hints under the problem.',
      }}
      hints={isRetried && <ProgramHints item={item} />}
      onSubmit={async ({ code, isCorrect }) => {
        await recordRetry({ itemId: item.id, answer: code, isCorrect });
        setIsRetried(true);
      }}
    />
  );
}

function getAttemptNotes(attempt: Attempt, itemId: string) {
  if (attempt.mode === 'mock') {
    const note = 'Your program is saved. You can change it until the exam ends.';
    return { correct: note, incorrect: note };
  }
  if (getAttemptAnswer(attempt, itemId).isRevealed) {
    const note = 'You have seen the reference program, so your score stays the same.';
    return { correct: note, incorrect: note };
  }
  return { correct: SOLVED_NOTE, incorrect: MISTAKE_NOTE };
}

function OpenAttemptSolver({ item, attempt }: { item: ProgramItem; attempt: Attempt }) {
  const router = useRouter();
  const isOpen = useIsAttemptOpen(attempt);
  const { mutateAsync: saveProgram } = useSaveAttemptProgram();
  const attemptId = attempt.id;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) router.dismissTo(`/attempts/${attemptId}`);
    }, [isOpen, router, attemptId])
  );

  if (!isOpen) return <PendingScreen title={item.title} queries={[]} />;
  return (
    <Solver
      item={item}
      draftKey={getAttemptDraftKey(attemptId, item.id)}
      isMock={attempt.mode === 'mock'}
      notes={getAttemptNotes(attempt, item.id)}
      countdown={<Countdown attempt={attempt} />}
      onSubmit={({ code, verdicts }) => saveProgram({ attemptId, itemId: item.id, code, verdicts })}
    />
  );
}

function AttemptSolver({ item, attemptId }: { item: ProgramItem; attemptId: string }) {
  const query = useAttempt(attemptId);
  const attempt = query.data;
  if (attempt === undefined) return <PendingScreen title={item.title} queries={[query]} />;
  if (!attempt?.paper.itemIds.includes(item.id)) return <NotFoundScreen />;
  // A running mock can be finished after the subscription lapses.
  const isPremium = attempt.paper.premium && attempt.mode === 'practice';
  return (
    <PremiumGate isPremium={isPremium} href={`/attempts/${attemptId}`}>
      <OpenAttemptSolver item={item} attempt={attempt} />
    </PremiumGate>
  );
}

type Params = { itemId: string; retry?: string; attemptId?: string };

/** A programming item, as part of an attempt, as a retry of a mistake or as a lesson exercise. */
export function SolveScreen() {
  const { itemId, retry, attemptId } = useLocalSearchParams<Params>();
  const item = getItem(itemId);
  if (item?.type !== 'program') return <NotFoundScreen />;
  if (attemptId !== undefined) return <AttemptSolver item={item} attemptId={attemptId} />;
  if (retry === 'true') return <RetrySolver key={item.id} item={item} />;

  const lesson = getLessonSummary(getItemOwner(item.id)?.id ?? '');
  if (!lesson) return <NotFoundScreen />;
  return (
    <PremiumGate isPremium={lesson.premium} href={`/solve/${item.id}`}>
      <ExerciseSolver item={item} lesson={lesson} />
    </PremiumGate>
  );
}
