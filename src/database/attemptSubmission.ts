import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ProgramItem } from '@/catalog/types';
import { computeAttemptScore, getOutcome } from '@/domain/attemptScoring';
import { getAttemptEntries, type Attempt, type AttemptEntry } from '@/domain/attempts';
import { getSubmissionTime } from '@/domain/examTiming';
import { gradeAnswer } from '@/domain/grading';
import { areAllTestsPassed, judgeProgram, type Verdict } from '@/domain/judging';
import { MAIN_TEMPLATE } from '@/domain/programs';
import type { CodeRunner } from '@/services/codeRunner';
import { useServices, type Services } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';

import { updateAttemptAnswer } from './attemptAnswers';
import { getAttempt, GRADING_TABLES, saveGrade } from './attempts';
import type { Database } from './database';
import { getAttemptDraftKey, getDraft } from './drafts';
import { refreshTables, useDatabase, useStoredMutation, useStoredQuery } from './hooks';

function hasLearnerCode(item: ProgramItem, code: string): boolean {
  return code.trim() !== '' && code !== (item.starterCode ?? MAIN_TEMPLATE);
}

/** `attempt` with each program replaced by its latest draft, unless it is solved or revealed. */
async function applyLatestDrafts(sql: SqlConnection, attempt: Attempt): Promise<Attempt> {
  const answers = { ...attempt.answers };
  for (const { item, answer, isCorrect, isRevealed, isFlagged } of getAttemptEntries(attempt)) {
    if (item.type !== 'program' || isCorrect || isRevealed) continue;
    const draft = await getDraft(sql, getAttemptDraftKey(attempt.id, item.id));
    if (!draft || draft.code === answer || !hasLearnerCode(item, draft.code)) continue;
    answers[item.id] = {
      answer: draft.code,
      isFlagged,
      isRevealed,
      isCorrect: null,
      verdicts: null,
    };
  }
  return { ...attempt, answers };
}

/** Makes the answers final, with the latest draft of each program. Does nothing a second time. */
export async function closeAttempt(sql: SqlConnection, attemptId: string, now: number) {
  const attempt = await getAttempt(sql, attemptId);
  if (attempt?.state !== 'inProgress' || attempt.submittedAt !== null) return;

  const { answers } = await applyLatestDrafts(sql, attempt);
  for (const [itemId, answer] of Object.entries(answers)) {
    if (answer && answer !== attempt.answers[itemId]) {
      await updateAttemptAnswer(sql, attempt, itemId, answer);
    }
  }
  await sql.run('UPDATE attempts SET submitted_at = ? WHERE id = ?', [
    getSubmissionTime(attempt, now),
    attemptId,
  ]);
}

function isUngraded(entry: AttemptEntry): boolean {
  return getOutcome(entry) === 'answered';
}

/** The verdicts of each ungraded program, by item id. Complete stored verdicts are reused. */
async function judgeUngradedPrograms(
  codeRunner: CodeRunner,
  attempt: Attempt,
  onProgress?: (fraction: number) => void
): Promise<Map<string, Verdict[]>> {
  const programs = getAttemptEntries(attempt).filter(
    entry => entry.item.type === 'program' && isUngraded(entry)
  );
  const verdictsByItemId = new Map<string, Verdict[]>();
  for (const [programIndex, { item, answer, verdicts }] of programs.entries()) {
    if (verdicts?.length === item.tests.length && !verdicts.includes('cancelled')) {
      verdictsByItemId.set(item.id, verdicts);
      continue;
    }
    const results = await judgeProgram(codeRunner, answer, item.tests, {
      onProgress: ({ length }) =>
        onProgress?.((programIndex + length / item.tests.length) / programs.length),
    });
    verdictsByItemId.set(
      item.id,
      results.map(result => result.verdict)
    );
  }
  return verdictsByItemId;
}

/** Grades the remaining answers of a closed attempt and stores its score, at most once. */
export async function finishAttempt(
  sql: SqlConnection,
  attemptId: string,
  verdictsByItemId: Map<string, Verdict[]>
): Promise<void> {
  const attempt = await getAttempt(sql, attemptId);
  if (attempt?.state !== 'inProgress' || attempt.submittedAt === null) return;

  const entries = getAttemptEntries(attempt);
  for (const entry of entries.filter(isUngraded)) {
    const { item, answer } = entry;
    const verdicts = verdictsByItemId.get(item.id) ?? null;
    const isCorrect =
      item.type === 'program' ? areAllTestsPassed(verdicts ?? []) : gradeAnswer(item, answer);
    await saveGrade(sql, attempt, item.id, { answer, verdicts, isCorrect }, attempt.submittedAt);
    entry.isCorrect = isCorrect;
  }
  await sql.run(`UPDATE attempts SET state = 'submitted', score = ? WHERE id = ?`, [
    computeAttemptScore(entries),
    attemptId,
  ]);
}

type SubmissionContext = Pick<Services, 'clock' | 'codeRunner'> & {
  database: Database;
  /** Receives the fraction of the programs' tests that have run. */
  onProgress?: (fraction: number) => void;
};

/**
 * Closes, judges and finishes an attempt. Judging can take many seconds, so it runs between the
 * two transactions. After a failure or a kill at any point, calling this again completes the work.
 */
export async function submitAttempt(
  { database, clock, codeRunner, onProgress }: SubmissionContext,
  attemptId: string
): Promise<void> {
  await database.write(sql => closeAttempt(sql, attemptId, clock.getTime()));
  const attempt = await database.read(sql => getAttempt(sql, attemptId));
  if (attempt?.state !== 'inProgress') return;
  const verdictsByItemId = await judgeUngradedPrograms(codeRunner, attempt, onProgress);
  await database.write(sql => finishAttempt(sql, attemptId, verdictsByItemId));
}

/** The attempt as it would be submitted now. */
export function useAttemptWithDrafts(attemptId: string, { enabled }: { enabled: boolean }) {
  return useStoredQuery({
    key: ['attemptWithDrafts', attemptId],
    tables: ['attempts', 'attempt_answers', 'drafts'],
    async read(sql) {
      const attempt = await getAttempt(sql, attemptId);
      return attempt?.submittedAt === null ? applyLatestDrafts(sql, attempt) : attempt;
    },
    enabled,
  });
}

export function useCloseAttempt() {
  return useStoredMutation(['attempts', 'attempt_answers'], closeAttempt);
}

/** The caller shows a failure. */
export function useSubmitAttempt(onProgress: (fraction: number) => void) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock, codeRunner } = useServices();
  return useMutation({
    mutationFn: (attemptId: string) =>
      submitAttempt({ database, clock, codeRunner, onProgress }, attemptId),
    onSettled: () => refreshTables(queryClient, ['attempts', ...GRADING_TABLES]),
    meta: { isErrorHandled: true },
  });
}
