import { getAttemptAnswer, type Attempt, type AttemptAnswer } from '@/domain/attempts';
import type { Verdict } from '@/domain/judging';
import type { SqlConnection } from '@/services/sqlConnection';

type AnswerRow = {
  itemId: string;
  answer: string;
  isFlagged: number;
  isRevealed: number;
  isCorrect: number | null;
  verdicts: string;
};

/** A value that is not an array of strings counts as not judged. */
function parseVerdicts(json: string): Verdict[] | null {
  const value: unknown = JSON.parse(json);
  const isValid = Array.isArray(value) && value.every(entry => typeof entry === 'string');
  return isValid ? (value as Verdict[]) : null;
}

export async function getAttemptAnswers(
  sql: SqlConnection,
  attemptId: string
): Promise<Attempt['answers']> {
  const rows = await sql.getAll<AnswerRow>(
    `SELECT item_id AS itemId, answer, is_flagged AS isFlagged, is_revealed AS isRevealed,
       is_correct AS isCorrect, iif(json_valid(verdicts), verdicts, 'null') AS verdicts
     FROM attempt_answers WHERE attempt_id = ?`,
    [attemptId]
  );
  return Object.fromEntries(
    rows.map(row => [
      row.itemId,
      {
        answer: row.answer,
        isFlagged: row.isFlagged === 1,
        isRevealed: row.isRevealed === 1,
        isCorrect: row.isCorrect === null ? null : row.isCorrect === 1,
        verdicts: parseVerdicts(row.verdicts),
      },
    ])
  );
}

/** Applies `changes` to the answer in `attempt`, which must have been read in this transaction. */
export async function updateAttemptAnswer(
  sql: SqlConnection,
  attempt: Attempt,
  itemId: string,
  changes: Partial<AttemptAnswer>
): Promise<void> {
  const updated = { ...getAttemptAnswer(attempt, itemId), ...changes };
  await sql.run(
    `INSERT OR REPLACE INTO attempt_answers
       (attempt_id, item_id, answer, is_flagged, is_revealed, is_correct, verdicts)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      attempt.id,
      itemId,
      updated.answer,
      Number(updated.isFlagged),
      Number(updated.isRevealed),
      updated.isCorrect === null ? null : Number(updated.isCorrect),
      updated.verdicts && JSON.stringify(updated.verdicts),
    ]
  );
}
