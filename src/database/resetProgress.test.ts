import { applyPreviewSetup } from '../../dev/previewSetup';
import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import {
  getAttemptDraftKey,
  getExerciseDraftKey,
  getProgramDraftKey,
  getRetryDraftKey,
  saveDraft,
  SCRATCH_DRAFT_KEY,
} from './drafts';
import { resetProgress } from './resetProgress';

const KEPT_TABLES = ['drafts', 'entitlement', 'saved_programs', 'settings', 'video_downloads'];
const KEPT_DRAFT_KEYS = [getProgramDraftKey('sum'), SCRATCH_DRAFT_KEY];
const ANSWER_DRAFT_KEYS = [
  getAttemptDraftKey('attempt', 'item'),
  getExerciseDraftKey('item'),
  getRetryDraftKey('item'),
];

async function openFullProfile() {
  const sql = openNodeSqlConnection();
  const statements = `
    UPDATE settings SET font_size = 20, editor_theme = 'light';
    INSERT INTO graded_answers VALUES ('item', 'lesson', 'A', 1);
    INSERT INTO game_progress VALUES ('game', 1, 3, 20);
    INSERT INTO saved_programs (id, title, code, stdin, updated_at)
      VALUES ('sum', 'Sum', 'int main() {}', '', 1);
    INSERT INTO video_downloads VALUES ('binary', 'videos/binary.mp4');`;
  await applyPreviewSetup(sql, { hasSampleProfile: true, isSubscriber: true, statements }, 2e12);
  for (const key of [...KEPT_DRAFT_KEYS, ...ANSWER_DRAFT_KEYS]) {
    await saveDraft(sql, { key, code: '', stdin: '' }, 1);
  }
  return sql;
}

async function readAllTables(sql) {
  const tables = await sql.getAll(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const entries = tables.map(async ({ name }) => [name, await sql.getAll(`SELECT * FROM ${name}`)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function resetFullProfile() {
  const sql = await openFullProfile();
  const before = await readAllTables(sql);
  await (await openDatabase(sql)).write(resetProgress);
  return { before, after: await readAllTables(sql) };
}

test('resetProgress empties every table that is not listed as kept', async () => {
  const { before, after } = await resetFullProfile();
  const listFilledTables = tables => Object.keys(tables).filter(name => tables[name].length > 0);
  expect(listFilledTables(before)).toEqual(Object.keys(before));
  expect(listFilledTables(after).sort()).toEqual(KEPT_TABLES);
});

test.each(['saved_programs', 'video_downloads', 'entitlement'])(
  'resetProgress leaves %s unchanged',
  async table => {
    const { before, after } = await resetFullProfile();
    expect(after[table]).toEqual(before[table]);
  }
);

test('resetProgress clears the streak and keeps the other settings', async () => {
  const { before, after } = await resetFullProfile();
  expect(before.settings[0].streak_days).toBeGreaterThan(0);
  expect(after.settings).toEqual([
    { ...before.settings[0], streak_days: 0, last_study_date: null },
  ]);
});

test('resetProgress deletes only the drafts that are answers', async () => {
  const { before, after } = await resetFullProfile();
  expect(after.drafts).toEqual(before.drafts.filter(({ key }) => !ANSWER_DRAFT_KEYS.includes(key)));
});

test('a failed write at any step of resetProgress, COMMIT included, changes nothing', async () => {
  const sql = await openFullProfile();
  const before = await readAllTables(sql);
  const statements = [];
  await resetProgress({ run: async statement => statements.push(statement) });
  const stepCount = statements.length + 1;

  for (let failingStep = 1; failingStep <= stepCount; failingStep++) {
    let step = 0;
    const countStep = () => {
      if (++step === failingStep) throw new Error('disk full');
    };
    const database = await openDatabase({
      ...sql,
      async run(statement, parameters) {
        countStep();
        return sql.run(statement, parameters);
      },
      async execute(statement) {
        if (statement === 'COMMIT' && step > 0) countStep();
        return sql.execute(statement);
      },
    });

    await expect(database.write(resetProgress)).rejects.toThrow('disk full');
    expect(await readAllTables(sql)).toEqual(before);
  }
});
