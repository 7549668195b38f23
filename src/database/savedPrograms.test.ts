import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { getDraft, getProgramDraftKey, saveDraft } from './drafts';
import {
  createProgram,
  deleteProgram,
  getOpenProgram,
  listPrograms,
  openProgram,
} from './savedPrograms';

let sql;

beforeEach(async () => {
  sql = openNodeSqlConnection();
  await openDatabase(sql);
});

function addProgram(id, fields = {}) {
  return createProgram(
    sql,
    { id, title: id, code: 'saved', stdin: '', isOpen: true, ...fields },
    0
  );
}

test.each(['求和', "'); DROP TABLE drafts; --", '😀'.repeat(40)])(
  'stores the title %s',
  async title => {
    await addProgram('a', { title: ` ${title}\n` });
    expect((await listPrograms(sql))[0].title).toBe(title);
  }
);

test.each(['', '  ', 'x'.repeat(41)])('rejects the title %j', async title => {
  await expect(addProgram('a', { title })).rejects.toThrow('empty or too long');
});

test('only the program opened last is open', async () => {
  await addProgram('a');
  await addProgram('b');
  expect((await getOpenProgram(sql)).id).toBe('b');
});

test('opening the scratch draft closes the open program', async () => {
  await addProgram('a');
  await openProgram(sql, null);
  expect(await getOpenProgram(sql)).toBeNull();
});

test('listPrograms reports a draft that differs from the saved code', async () => {
  await addProgram('a');
  await saveDraft(sql, { key: getProgramDraftKey('a'), code: 'edited', stdin: '' }, 1);
  expect(await listPrograms(sql)).toMatchObject([
    { code: 'saved', draftCode: 'edited', hasUnsavedChanges: true },
  ]);
});

test('deleteProgram also deletes the draft', async () => {
  await addProgram('a');
  await saveDraft(sql, { key: getProgramDraftKey('a'), code: 'edited', stdin: '' }, 1);
  await deleteProgram(sql, 'a');
  expect(await getDraft(sql, getProgramDraftKey('a'))).toBeUndefined();
});
