import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getItem, getPaper } from '@/catalog';
import type { Item } from '@/catalog/types';
import {
  abandonAttempt,
  saveAttemptAnswer,
  saveAttemptProgram,
  startAttempt,
} from '@/database/attempts';
import { closeAttempt, finishAttempt } from '@/database/attemptSubmission';
import type { AttemptMode } from '@/domain/attempts';
import type { Verdict } from '@/domain/judging';
import type { SqlConnection } from '@/services/sqlConnection';

type SampleAttempt = {
  paperId: string;
  mode: AttemptMode;
  daysAgo: number;
  /** The indexes of the items that earn nothing. The first is answered wrongly. */
  missedIndexes: number[];
};

const SAMPLE_ATTEMPTS: SampleAttempt[] = [
  { paperId: 'level-1-a', mode: 'mock', daysAgo: 13, missedIndexes: [3, 25, 26] },
  { paperId: 'level-1-a', mode: 'practice', daysAgo: 12, missedIndexes: [3, 9, 18, 20, 26] },
  { paperId: 'level-1-b', mode: 'mock', daysAgo: 8, missedIndexes: [6, 11, 14, 19, 22, 26] },
  { paperId: 'level-1-c', mode: 'mock', daysAgo: 4, missedIndexes: [2, 7, 8, 12, 16, 21, 24] },
  { paperId: 'level-1-a', mode: 'mock', daysAgo: 3, missedIndexes: [9, 18] },
  { paperId: 'level-2-a', mode: 'mock', daysAgo: 1, missedIndexes: [10, 18, 26] },
];

const SITTING_DURATION_MS = 84 * millisecondsInMinute;

function getWrongAnswer({ type, answer }: Item): string {
  if (type === 'truefalse') return String(answer !== 'true');
  return answer === 'A' ? 'B' : 'A';
}

async function addSubmittedAttempt(sql: SqlConnection, sample: SampleAttempt, now: number) {
  const { paperId, mode, daysAgo, missedIndexes } = sample;
  const submittedAt = now - daysAgo * millisecondsInDay;
  const time = submittedAt - SITTING_DURATION_MS;
  const attemptId = await startAttempt(sql, { id: `sample-${daysAgo}`, paperId, mode }, time);
  const verdictsByItemId = new Map<string, Verdict[]>();

  for (const [index, itemId] of getPaper(paperId)?.itemIds.entries() ?? []) {
    const item = getItem(itemId);
    if (!item || missedIndexes.indexOf(index) > 0) continue;
    if (item.type === 'program') {
      const verdicts = item.tests.map((): Verdict => 'passed');
      const code = item.referenceCode;
      verdictsByItemId.set(itemId, verdicts);
      await saveAttemptProgram(sql, { attemptId, itemId, code, verdicts }, submittedAt);
    } else {
      const answer = index === missedIndexes[0] ? getWrongAnswer(item) : item.answer;
      await saveAttemptAnswer(sql, { attemptId, itemId, answer }, submittedAt);
    }
  }
  await closeAttempt(sql, attemptId, submittedAt);
  await finishAttempt(sql, attemptId, verdictsByItemId);
}

/** Adds four first mocks, a repeat, a practice and an abandoned mock. */
export async function addSampleAttempts(sql: SqlConnection, now: number): Promise<void> {
  const abandoned = { id: 'sample-abandoned', paperId: 'level-2-a', mode: 'mock' } as const;
  await abandonAttempt(sql, await startAttempt(sql, abandoned, now - 2 * millisecondsInDay));
  for (const sample of SAMPLE_ATTEMPTS) await addSubmittedAttempt(sql, sample, now);
}
