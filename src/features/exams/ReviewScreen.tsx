import { Redirect, useLocalSearchParams } from 'expo-router';

import { KeyGate } from '@/components/exam/KeyGate';
import { NotFoundScreen, PendingScreen } from '@/components/ui';
import { useAttempt } from '@/database/attempts';
import { getMissedEntries } from '@/domain/attemptScoring';
import { getAttemptEntries } from '@/domain/attempts';

import { ReviewPager } from './components/ReviewPager';

type Params = { attemptId: string; itemId?: string; scope?: 'missed' };

/** The keys and explanations of a submitted attempt: of every item, or of the missed ones. */
export function ReviewScreen() {
  const { attemptId, itemId, scope } = useLocalSearchParams<Params>();
  const query = useAttempt(attemptId);
  const attempt = query.data;
  if (attempt === undefined) return <PendingScreen title="Review" queries={[query]} />;
  if (attempt === null) return <NotFoundScreen />;
  if (attempt.state !== 'submitted') return <Redirect href={`/attempts/${attempt.id}`} />;

  const entries = getAttemptEntries(attempt);
  const missed = getMissedEntries(entries);
  return (
    <KeyGate sourceId={attempt.paperId}>
      <ReviewPager
        entries={scope === 'missed' && missed.length > 0 ? missed : entries}
        initialItemId={itemId}
      />
    </KeyGate>
  );
}
