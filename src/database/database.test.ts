import { dumpTables } from '../../tests/support/faults';
import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { NewerDatabaseError } from './migrations';

const INSERT_DAY = "INSERT INTO study_days VALUES ('2027-01-10')";
const SELECT_DAYS = 'SELECT date FROM study_days';

test('openDatabase keeps the data of a database that is up to date', async () => {
  const sql = openNodeSqlConnection();
  await openDatabase(sql);
  await sql.run(INSERT_DAY);
  await openDatabase(sql);
  expect(await sql.getAll(SELECT_DAYS)).toHaveLength(1);
});

test('openDatabase refuses a newer database and leaves it unchanged', async () => {
  const sql = openNodeSqlConnection();
  await sql.execute(
    'CREATE TABLE future (id); INSERT INTO future VALUES (1); PRAGMA user_version = 99'
  );
  await expect(openDatabase(sql)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await dumpTables(sql)).toEqual({ future: [{ id: 1 }] });
});

test('a read never sees the rows of a write that is later rolled back', async () => {
  const database = await openDatabase(openNodeSqlConnection());
  const write = database.write(async sql => {
    await sql.run(INSERT_DAY);
    await new Promise(resolve => setImmediate(resolve));
    throw new Error('interrupted');
  });
  const read = database.read(sql => sql.getAll(SELECT_DAYS));

  await expect(write).rejects.toThrow('interrupted');
  expect(await read).toEqual([]);
});

test.each([
  'UPDATE settings SET font_size = 99',
  "UPDATE settings SET last_study_date = 'yesterday'",
  "INSERT INTO lesson_progress (lesson_id, best_score, updated_at) VALUES ('a', 'high', 0)",
])('the schema refuses the corrupt value in: %s', async statement => {
  const database = await openDatabase(openNodeSqlConnection());
  await expect(database.write(sql => sql.run(statement))).rejects.toThrow(
    /constraint|cannot store/
  );
});
