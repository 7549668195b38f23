import { useStore } from 'zustand';

import { RunErrorNotice } from '@/components/code/RunErrorNotice';
import { Card, EmptyState, Notice, ProgressBar, SectionTitle, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { countPassedTests } from '@/domain/judging';

import { ErrorActions } from '../components/ErrorActions';
import type { EditorStore } from '../editorStore';
import type { NamedInput } from '../hooks/useProgramRun';
import { TestCard } from './TestCard';
import type { Judgement } from './useJudgement';
import { VerdictGrid } from './VerdictGrid';

export type SubmissionNotes = { correct: string; incorrect: string };

type Props = {
  store: EditorStore;
  judgement: Judgement;
  /** What a recorded submission has led to. */
  notes: SubmissionNotes;
  showsFailingTest: boolean;
  onRunInput: (input: NamedInput) => void;
  onFixed: () => void;
};

function describeOutcome({ scope, status }: Judgement, isCorrect: boolean, notes: SubmissionNotes) {
  if (status === 'unrecorded') return 'This result wasn’t saved. Please submit again.';
  if (scope === 'submission') return isCorrect ? notes.correct : notes.incorrect;
  return isCorrect
    ? 'Submit when you’re ready to run every test.'
    : 'Running samples never counts as a mistake.';
}

function Summary({ store, judgement, notes }: Props) {
  const { scope, source, status, results, testCount } = judgement;
  const isOutdated = useStore(store, state => state.code !== source);
  const noun = scope === 'samples' ? 'sample' : 'test';

  if (status === 'running') {
    return (
      <Card>
        <Text variant="subheading">
          Running {noun} {Math.min(results.length + 1, testCount)} of {testCount}…
        </Text>
        <ProgressBar label="Tests run" fraction={results.length / testCount} color="accent" />
      </Card>
    );
  }
  const passedCount = countPassedTests(results.map(result => result.verdict));
  const isCorrect = passedCount === testCount;
  return (
    <Notice
      tone={isCorrect ? 'correct' : 'warning'}
      icon={isCorrect ? 'award' : 'info'}
      title={`${passedCount} of ${formatCount(testCount, noun)} passed`}
    >
      <Text>
        {isOutdated
          ? 'You have changed your code since this run.'
          : describeOutcome(judgement, isCorrect, notes)}
      </Text>
    </Notice>
  );
}

function Details({ store, judgement, showsFailingTest, onRunInput, onFixed }: Props) {
  const { scope, status, results, testCount } = judgement;
  const firstError = results.at(0)?.run.error;
  if (firstError?.kind === 'compile' || firstError?.kind === 'unsupported') {
    return (
      <RunErrorNotice error={firstError}>
        <ErrorActions store={store} diagnostic={firstError} onFixed={onFixed} />
      </RunErrorNotice>
    );
  }

  const renderCard = (index: number, name: string) => (
    <TestCard
      key={index}
      store={store}
      name={`${name} ${index + 1}`}
      result={results[index]}
      onRunInput={onRunInput}
    />
  );
  if (scope === 'samples') return results.map((_, index) => renderCard(index, 'Sample'));

  const failingIndex = results.findIndex(result => result.verdict !== 'passed');
  return (
    <>
      <VerdictGrid verdicts={results.map(result => result.verdict)} testCount={testCount} />
      {showsFailingTest && status !== 'running' && failingIndex >= 0 && (
        <>
          <SectionTitle>The first test that failed</SectionTitle>
          {renderCard(failingIndex, 'Test')}
        </>
      )}
    </>
  );
}

export function TestReport(props: Props) {
  const { status, results } = props.judgement;
  const hasReachedLimit = results.some(
    ({ verdict }) => verdict === 'timeLimit' || verdict === 'memoryLimit'
  );
  return (
    <>
      <Summary {...props} />
      {hasReachedLimit && status !== 'running' && (
        <Notice tone="info" icon="clock" title="The real exam’s limits differ">
          <Text>
            The practice runner allows 2 seconds and 64 MB, and it is slower than the exam’s
            computers.
          </Text>
        </Notice>
      )}
      <Details {...props} />
    </>
  );
}

export function EmptyTestReport() {
  return (
    <EmptyState
      icon="check-square"
      gradient="green"
      title="Ready to test?"
      message="Run samples tries the examples in the problem. Submit runs every test."
    />
  );
}
