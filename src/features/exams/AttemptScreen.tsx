import { useIsFocused, useLocalSearchParams } from 'expo-router';

import { useIsAttemptOpen } from '@/components/exam/useAttemptClock';
import { KeyGate } from '@/components/exam/KeyGate';
import { PremiumGate } from '@/components/PremiumGate';
import { Button, NotFoundScreen, PendingScreen, useGoBack } from '@/components/ui';
import { useAttemptWithDrafts } from '@/database/attemptSubmission';
import type { Attempt } from '@/domain/attempts';

import { GradingView } from './components/GradingView';
import { MessageScreen } from './components/MessageScreen';
import { PaperPlayer } from './components/PaperPlayer';
import { ResultView } from './components/ResultView';

function AttemptInProgress({ attempt }: { attempt: Attempt }) {
  const isOpen = useIsAttemptOpen(attempt);
  if (!isOpen) return <GradingView attempt={attempt} />;
  // A running mock can be finished after the subscription lapses.
  if (attempt.mode === 'mock') return <PaperPlayer attempt={attempt} />;
  return (
    <PremiumGate isPremium={attempt.paper.premium} href={`/attempts/${attempt.id}`}>
      <KeyGate sourceId={attempt.paperId}>
        <PaperPlayer attempt={attempt} />
      </KeyGate>
    </PremiumGate>
  );
}

/** One route for an attempt's whole life: the Paper Player, grading, and then the Result. */
export function AttemptScreen() {
  const goBack = useGoBack();
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  // The screen stays mounted below the Editor, which stores a draft as the learner types.
  const query = useAttemptWithDrafts(attemptId, { enabled: useIsFocused() });
  const attempt = query.data;
  if (attempt === undefined) return <PendingScreen title="GESP" queries={[query]} />;
  if (attempt === null) return <NotFoundScreen />;
  if (attempt.state === 'inProgress')
    return <AttemptInProgress key={attemptId} attempt={attempt} />;

  const { score, submittedAt } = attempt;
  if (score !== null && submittedAt !== null) {
    return <ResultView attempt={attempt} score={score} submittedAt={submittedAt} />;
  }
  return (
    <MessageScreen
      attempt={attempt}
      icon="archive"
      gradient="slate"
      title="Attempt abandoned"
      message="It has no score. You can start this paper again whenever you like."
    >
      <Button label="Done" onPress={goBack} />
    </MessageScreen>
  );
}
