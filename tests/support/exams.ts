import { getItem, getPaper } from '@/catalog';
import { getAttempt, saveAttemptAnswer, startAttempt } from '@/database/attempts';
import { getAttemptDraftKey, saveDraft } from '@/database/drafts';

export const MINUTE_MS = 60_000;

export const ATTEMPT_ID = 'attempt-1';

export const paper = getPaper('level-1-a');

const items = paper.itemIds.map(getItem);

export const questions = items.filter(item => item.type !== 'program');

export const programs = items.filter(item => item.type === 'program');

export function getWrongAnswer({ type, answer }) {
  if (type === 'truefalse') return String(answer !== 'true');
  return answer === 'A' ? 'B' : 'A';
}

/** A runner for which a reference program of `paper` passes and any other source prints nothing. */
export function createReferenceRunner() {
  return {
    trace: jest.fn(),
    run: jest.fn(async ({ source, stdin }) => {
      const program = programs.find(item => item.referenceCode === source);
      const stdout = program?.tests.find(test => test.input === stdin)?.expected ?? '';
      return { stdout, isTruncated: false, isInputExhausted: false, warnings: [] };
    }),
  };
}

/** Stores an attempt at `paper` with the id `ATTEMPT_ID`, and returns shorthands for using it. */
export async function createAttempt(sql, mode, startedAt) {
  await startAttempt(sql, { id: ATTEMPT_ID, paperId: paper.id, mode }, startedAt);
  return {
    read: () => getAttempt(sql, ATTEMPT_ID),
    saveAnswer: (item, answer, now = startedAt) =>
      saveAttemptAnswer(sql, { attemptId: ATTEMPT_ID, itemId: item.id, answer }, now),
    saveDraft: (item, code) =>
      saveDraft(sql, { key: getAttemptDraftKey(ATTEMPT_ID, item.id), code, stdin: '' }, startedAt),
  };
}
