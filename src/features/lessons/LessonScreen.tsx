import { useLocalSearchParams } from 'expo-router';

import { getLesson } from '@/catalog';
import type { Lesson } from '@/catalog/types';
import { PremiumGate } from '@/components/PremiumGate';
import { NotFoundScreen, PendingScreen } from '@/components/ui';
import { useGradedAnswers } from '@/database/gradedAnswers';
import { useTrackStatuses } from '@/database/lessonProgress';

import { LessonPlayer } from './components/LessonPlayer';
import { LockedLesson } from './components/LockedLesson';

function LessonContent({ lesson, startsAtQuiz }: { lesson: Lesson; startsAtQuiz: boolean }) {
  const tracks = useTrackStatuses();
  const answers = useGradedAnswers(lesson.id);
  if (!tracks.data || !answers.data) {
    return <PendingScreen title={lesson.title} queries={[tracks, answers]} />;
  }

  const statuses = tracks.data[lesson.trackId];
  const index = statuses.findIndex(status => status.lesson.id === lesson.id);
  if (statuses[index].state === 'locked') {
    return <LockedLesson lesson={lesson} earlierStatuses={statuses.slice(0, index)} />;
  }
  return (
    <LessonPlayer
      lesson={lesson}
      progress={statuses[index].progress}
      answers={answers.data}
      next={statuses[index + 1]}
      startsAtQuiz={startsAtQuiz}
    />
  );
}

export function LessonScreen() {
  const { lessonId, start } = useLocalSearchParams<{ lessonId: string; start?: string }>();
  const lesson = getLesson(lessonId);
  if (!lesson) return <NotFoundScreen />;

  const startsAtQuiz = start === 'quiz';
  const href = `/lessons/${lesson.id}${startsAtQuiz ? '?start=quiz' : ''}`;
  return (
    <PremiumGate isPremium={lesson.premium} href={href}>
      <LessonContent key={href} lesson={lesson} startsAtQuiz={startsAtQuiz} />
    </PremiumGate>
  );
}
