import { useState } from 'react';

import type { ProgramItem } from '@/catalog/types';
import { hasSourceLine } from '@/components/code/RunErrorNotice';
import { playResultHaptic } from '@/components/ui';
import { areAllTestsPassed, judgeProgram, type TestResult, type Verdict } from '@/domain/judging';
import { useServices } from '@/services/services';

import type { EditorStore } from '../editorStore';
import { useAbortableTask } from '../hooks/useAbortableTask';

export type JudgementScope = 'samples' | 'submission';

export type Judgement = {
  scope: JudgementScope;
  source: string;
  testCount: number;
  results: TestResult[];
  /** `unrecorded`: a submission was judged, but a fault of the runner or storage kept it out. */
  status: 'running' | 'finished' | 'unrecorded';
};

export type Submission = { code: string; verdicts: Verdict[]; isCorrect: boolean };

export function isAccepted(judgement: Judgement | undefined): boolean {
  return (
    judgement?.scope === 'submission' &&
    judgement.status === 'finished' &&
    areAllTestsPassed(judgement.results.map(result => result.verdict))
  );
}

/** Runs the samples or all tests of `item`. A stopped submission is not recorded. */
export function useJudgement(
  store: EditorStore,
  item: ProgramItem,
  recordSubmission: (submission: Submission) => Promise<void>
) {
  const { codeRunner } = useServices();
  const { startTask, abortTask } = useAbortableTask();
  const [judgement, setJudgement] = useState<Judgement>();

  async function submitResults(code: string, results: TestResult[]): Promise<Judgement['status']> {
    const verdicts = results.map(result => result.verdict);
    if (verdicts.includes('internal')) return 'unrecorded';
    const isCorrect = areAllTestsPassed(verdicts);
    try {
      await recordSubmission({ code, verdicts, isCorrect });
    } catch {
      return 'unrecorded';
    }
    playResultHaptic(isCorrect);
    return 'finished';
  }

  async function startJudgement(scope: JudgementScope) {
    const { signal } = startTask();
    const source = store.getState().code;
    const tests = scope === 'samples' ? item.tests.slice(0, item.sampleCount) : item.tests;
    const showResults = (results: TestResult[], status: Judgement['status'] = 'running') =>
      setJudgement({ scope, source, testCount: tests.length, results, status });

    showResults([]);
    const results = await judgeProgram(codeRunner, source, tests, {
      signal,
      onProgress: partialResults => !signal.aborted && showResults(partialResults),
    });
    if (signal.aborted) return;

    // Only the first test, a sample, marks a line: a mock exam reveals nothing of a hidden test.
    const { error } = results[0].run;
    store.markError(error && hasSourceLine(error) ? error : undefined, source);
    showResults(results, scope === 'samples' ? 'finished' : await submitResults(source, results));
  }

  function stopJudgement() {
    abortTask();
    setJudgement(undefined);
  }

  return { judgement, startJudgement, stopJudgement };
}
