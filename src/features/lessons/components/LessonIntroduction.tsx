import { getUnit } from '@/catalog';
import type { Lesson } from '@/catalog/types';
import { Icon, ListRow, Notice, Text } from '@/components/ui';

type Props = { lesson: Lesson; onSkipToQuiz: () => void };

/** What the first page adds: the course units that the lesson needs, and the way past it. */
export function LessonIntroduction({ lesson, onSkipToQuiz }: Props) {
  const unitTitles = lesson.requiredUnitIds.map(unitId => getUnit(unitId)?.title);
  return (
    <>
      {unitTitles.length > 0 && (
        <Notice tone="info" icon="book-open" title="From the course you need">
          <Text>{unitTitles.join(', ')}</Text>
        </Notice>
      )}
      <ListRow
        variant="filled"
        leading={<Icon name="fast-forward" color="link" />}
        title="I know this"
        subtitle="Go straight to the quiz"
        onPress={onSkipToQuiz}
      />
    </>
  );
}
