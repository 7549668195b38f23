import type { Scenario } from '../scenario';

const NOW = "unixepoch('now') * 1000";

/** Stores a mock of the Level 1 sample paper; `submittedAt` is an SQL expression. */
function createMockStatement(submittedAt: string): string {
  return `INSERT INTO attempts (id, paper_id, mode, state, started_at, last_seen_at, submitted_at)
    VALUES ('mock', 'level-1-a', 'mock', 'inProgress', ${NOW}, ${NOW}, ${submittedAt});`;
}

const ENDLESS_PROGRAM = `INSERT INTO attempt_answers (attempt_id, item_id, answer)
  VALUES ('mock', 'level-1-a.p1', 'int main() { while (true) {} }');`;

const REFUSE_SCORE = `CREATE TRIGGER refuse_score BEFORE UPDATE OF score ON attempts
  BEGIN SELECT raise(FAIL, 'disk full'); END;`;

const PARTLY_SOLVED_ATTEMPT = `
  INSERT INTO attempts (id, paper_id, mode, state, started_at, submitted_at, score)
  VALUES ('earlier', 'level-2-a', 'mock', 'submitted', 0, 3600000, 0);
  INSERT INTO attempt_answers (attempt_id, item_id, answer, is_correct, verdicts)
  VALUES ('earlier', 'level-2-a.p1', 'int main() {}', 0, '["passed", "passed", "wrongOutput"]');`;

const PROGRAM_MISTAKES = `
  INSERT INTO mistakes (item_id, source, source_id, last_answer, wrong_count,
    consecutive_correct_count, state, added_at)
  VALUES ('level-1-a.p1', 'paper', 'level-1-a', 'int main() {}', 1, 0, 'active', 1),
    ('level-2-a.p1', 'paper', 'level-2-a', 'int main() {}', 2, 0, 'active', 2);`;

export const scenarios: Scenario[] = [
  {
    name: 'exam-states-marking',
    path: '/',
    setup: { statements: createMockStatement(NOW) + ENDLESS_PROGRAM },
    async run(app) {
      await app.waitForText('Marking your paper');
      await app.capture('result', 'marking');
    },
  },
  {
    name: 'exam-states-marking-failed',
    path: '/',
    setup: { statements: createMockStatement(NOW) + REFUSE_SCORE },
    async run(app) {
      await app.waitForText('We couldn’t mark your paper');
      await app.capture('result', 'marking-failed');
    },
  },
  {
    name: 'exam-states-review',
    path: '/attempts/earlier',
    setup: { statements: PARTLY_SOLVED_ATTEMPT + PROGRAM_MISTAKES },
    async run(app) {
      await app.page.getByText(/^About \d+ in the real exam/).scrollIntoViewIfNeeded();
      await app.capture('result', 'partial-credit');
      await app.tap('Close');
      await app.tap('GESP');
      await app.tap('Level 1');
      await app.tap('Mock Exam: Sample paper A');
      await app.tap('Start the exam');
      await app.tap('Close');
      await app.tap('Leave for now');
      await app.tap('Mistakes');
      await app.tap('Review 2');
      await app.waitForText('Answers are hidden for now');
      await app.capture('retry', 'hidden');
      await app.tap('Close');
      await app.page.getByLabel('Retry').filter({ visible: true }).first().click();
      await app.waitForLabel('Write it');
      await app.capture('retry', 'program');
    },
  },
];
