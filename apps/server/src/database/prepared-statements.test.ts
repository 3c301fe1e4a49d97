import { sql } from 'kysely';
import { createTestDatabase, dropTestDatabase } from '../../test/test-database.ts';
import { createLogger } from '../logger.ts';
import { createDatabase, createPool, type Database } from './database.ts';
import { MAX_STATEMENT_COUNT } from './prepared-statements.ts';

const databaseUrl = await createTestDatabase();
afterAll(() => dropTestDatabase(databaseUrl));

function openSingleConnection() {
  return createDatabase(
    createPool({ connectionString: databaseUrl, max: 1 }, createLogger('warn')),
  );
}

async function countPreparedStatements(database: Database) {
  return (await sql`select from pg_prepared_statements`.execute(database)).rows.length;
}

test('a repeated statement is prepared once', async () => {
  await using database = openSingleConnection();

  await sql`select ${1}::integer`.execute(database);
  await sql`select ${2}::integer`.execute(database);

  expect(await countPreparedStatements(database)).toBe(1);
});

test('statements past MAX_STATEMENT_COUNT run unprepared', async () => {
  await using database = openSingleConnection();

  for (let index = 0; index <= MAX_STATEMENT_COUNT; index++) {
    await sql`select ${sql.lit(index)} + ${1}`.execute(database);
  }

  expect(await countPreparedStatements(database)).toBe(MAX_STATEMENT_COUNT);
});

test('a retry succeeds after a migration changes the columns of a prepared statement', async () => {
  await using database = openSingleConnection();
  const query = sql`select * from samples where id = ${1}`;
  await sql`create temporary table samples as select 1 as id`.execute(database);
  await query.execute(database);

  await sql`alter table samples add column label text`.execute(database);

  await expect(query.execute(database)).rejects.toMatchObject({ code: '0A000' });
  expect((await query.execute(database)).rows).toEqual([{ id: 1, label: null }]);
});
