import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { createDraftWriter, getDraft, prepareListingDraft, saveDraft } from './drafts';

let sql;
let database;

beforeEach(async () => {
  sql = openNodeSqlConnection();
  database = await openDatabase(sql);
});

describe('createDraftWriter', () => {
  const readDraft = () => database.read(() => getDraft(sql, 'key'));

  test('a read queued after a burst of changes gets the last one', async () => {
    const writeDraft = createDraftWriter(database, 'key', Date.now);
    for (const code of ['a', 'ab', 'abc']) writeDraft({ code, stdin: '1' });
    expect(await readDraft()).toEqual({ code: 'abc', stdin: '1' });
  });

  test('a burst of changes shares one write', async () => {
    const runStatement = jest.spyOn(sql, 'run');
    const writeDraft = createDraftWriter(database, 'key', Date.now);
    await Promise.all(['a', 'ab', 'abc'].map(code => writeDraft({ code, stdin: '' })));
    expect(runStatement).toHaveBeenCalledTimes(1);
  });

  test('writes again after a transaction failed to begin', async () => {
    const writeDraft = createDraftWriter(database, 'key', Date.now);
    jest.spyOn(sql, 'execute').mockRejectedValueOnce(new Error('disk full'));
    await expect(writeDraft({ code: 'a', stdin: '' })).rejects.toThrow('disk full');
    await writeDraft({ code: 'ab', stdin: '' });
    expect((await readDraft()).code).toBe('ab');
  });
});

test('prepareListingDraft keeps the edits of a listing that is opened again', async () => {
  const listing = { key: 'example:1', title: 'Example', code: 'original', stdin: '1' };
  await prepareListingDraft(sql, listing, 0);
  await saveDraft(sql, { key: listing.key, code: 'edited', stdin: '2' }, 1);
  await prepareListingDraft(sql, listing, 2);
  expect(await getDraft(sql, listing.key)).toEqual({ code: 'edited', stdin: '2' });
});
