import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/database/database';
import { getDraft } from '@/database/drafts';
import { getProgressReport } from '@/database/progressReport';
import { getRunningMock } from '@/database/runningMock';
import { listPrograms } from '@/database/savedPrograms';

import { dumpTables } from '../support/faults';
import { openNodeSqlConnection } from '../support/nodeSqlConnection';

const fixtureNames = readdirSync(__dirname).filter(name => name.endsWith('.sql'));

async function getSchema(sql) {
  const rows = await sql.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');
  return rows.map(row => [row.name, row.sql?.replace(/\s+/g, ' ')]);
}

describe.each(fixtureNames)('%s', fixtureName => {
  let sql;
  let tablesBefore;

  beforeEach(async () => {
    sql = openNodeSqlConnection();
    await sql.execute(readFileSync(path.join(__dirname, fixtureName), 'utf8'));
    tablesBefore = await dumpTables(sql);
    await openDatabase(sql);
  });

  test('has rows in every table', () => {
    expect(Object.keys(tablesBefore).filter(name => tablesBefore[name].length === 0)).toEqual([]);
  });

  test('keeps every stored value', async () => {
    expect(await dumpTables(sql)).toMatchObject(tablesBefore);
  });

  test('reaches the schema of a fresh install', async () => {
    const freshSql = openNodeSqlConnection();
    await openDatabase(freshSql);
    expect(await getSchema(sql)).toEqual(await getSchema(freshSql));
  });

  test('is read by the repositories', async () => {
    expect((await getProgressReport(sql)).tracks.basics[8].state).toBe('completed');
    expect((await listPrograms(sql))[0].title).toBe('求和 Sum');
    expect((await getDraft(sql, 'scratch')).code).toContain('你好');
    expect((await getRunningMock(sql)).paperId).toBe('level-3-a');
  });
});
