import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Paper } from '@/catalog/types';
import { Badge, Button, ListRow, QueryView, RowGroup, SectionTitle } from '@/components/ui';
import { usePastAttempts, type PastAttempt } from '@/database/attemptHistory';

import { ScoreRing } from './ScoreRing';

/** Few enough that a long history does not slow the screen's opening. */
const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

const KIND_TITLES: Record<PastAttempt['kind'], string> = {
  practice: 'Practice',
  mock: 'Mock exam',
  firstMock: 'First mock',
  repeatMock: 'Repeat mock',
};

function AttemptRow({ attempt, paperTitle }: { attempt: PastAttempt; paperTitle?: string }) {
  const router = useRouter();
  const title = KIND_TITLES[attempt.kind];
  const date = format(attempt.startedAt, 'd MMM yyyy');
  const subtitle = paperTitle ? `${paperTitle} · ${date}` : date;
  if (attempt.score === null) {
    const badge = <Badge label="Abandoned" tone="neutral" />;
    return <ListRow title={title} subtitle={subtitle} trailing={badge} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, score ${attempt.score}`}
      trailing={<ScoreRing score={attempt.score} label="Score" />}
      onPress={() => router.navigate(`/attempts/${attempt.id}`)}
    />
  );
}

/** The submitted and abandoned attempts at `papers`. Renders nothing when there are none. */
export function AttemptHistory({ papers }: { papers: Paper[] }) {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  // The extra row tells whether there are more.
  const query = usePastAttempts(
    papers.map(paper => paper.id),
    shownCount + 1
  );
  const getPaperTitle = (paperId: string) =>
    papers.length > 1 ? papers.find(paper => paper.id === paperId)?.title : undefined;

  return (
    <QueryView query={query}>
      {attempts =>
        attempts.length > 0 && (
          <>
            <SectionTitle>Earlier attempts</SectionTitle>
            <RowGroup>
              {attempts.slice(0, shownCount).map(attempt => (
                <AttemptRow
                  key={attempt.id}
                  attempt={attempt}
                  paperTitle={getPaperTitle(attempt.paperId)}
                />
              ))}
            </RowGroup>
            {attempts.length > shownCount && (
              <Button
                label="Show more"
                variant="link"
                onPress={() => setShownCount(shownCount + PAGE_SIZE)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
