import { useRouter } from 'expo-router';

import { LessonStateIcon } from '@/components/LessonStateIcon';
import { ListRow, PremiumBadge } from '@/components/ui';
import { countLessonSteps, type LessonStatus } from '@/domain/unlocking';

function getSubtitle({ lesson, state, progress }: LessonStatus, previous?: LessonStatus): string {
  if (state === 'completed') return `Best score ${progress?.bestScore}%`;
  if (state === 'locked' && previous?.state === 'available') return 'Finish the lesson before';
  if (progress?.lastPage) return `Page ${progress.lastPage + 1} of ${countLessonSteps(lesson)}`;
  return `${lesson.durationMin} min`;
}

type Props = { status: LessonStatus; previous?: LessonStatus; needsPremium: boolean };

export function LessonRow({ status, previous, needsPremium }: Props) {
  const router = useRouter();
  const { lesson, state } = status;
  const subtitle = getSubtitle(status, previous);
  return (
    <ListRow
      variant={state === 'available' ? 'accent' : 'filled'}
      leading={<LessonStateIcon state={state} />}
      title={lesson.title}
      titleColor={state === 'locked' ? 'secondaryText' : 'text'}
      subtitle={subtitle}
      trailing={needsPremium ? <PremiumBadge /> : undefined}
      label={`${lesson.title}, ${state}, ${subtitle}${needsPremium ? ', Premium' : ''}`}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
    />
  );
}
