import { DatabaseError, type Pool } from 'pg';
import type { Privilege, RoleName } from './catalog.ts';

const INSUFFICIENT_PRIVILEGE = '42501';

export interface Subject {
  roleName: RoleName;
  authId: string;
}

/** Runs `statement` as `subject`, and rolls it back. */
async function runRolledBackStatement(
  pool: Pool,
  subject: Subject,
  statement: string,
  values?: string[],
) {
  const client = await pool.connect();
  try {
    await client.query(`
      begin;
      set local role overlap_${subject.roleName};
      set local app.auth_id = '${subject.authId}'
    `);
    return await client.query<{ json: string }>(statement, values);
  } finally {
    await client.query('rollback');
    client.release();
  }
}

function buildRowExpression(tableName: string) {
  return `to_json(${tableName}.*)::text as json`;
}

/** Lists the rows that satisfy `condition` as sorted JSON texts, without applying any policy. */
export async function listRows(pool: Pool, tableName: string, condition = 'true') {
  const { rows } = await pool.query<{ json: string }>(
    `select ${buildRowExpression(tableName)} from ${tableName} where ${condition}`,
  );
  return rows.map(({ json }) => json).sort();
}

/** Inserts a copy of each stored row. PostgreSQL applies the policies before it finds the conflict. */
async function listInsertableRows(
  pool: Pool,
  subject: Subject,
  tableName: string,
  columnList: string,
) {
  const statement = `
    insert into ${tableName} (${columnList})
    select ${columnList} from json_populate_record(null::${tableName}, $1) on conflict do nothing`;
  const insertableRows: string[] = [];
  for (const row of await listRows(pool, tableName)) {
    try {
      await runRolledBackStatement(pool, subject, statement, [row]);
      insertableRows.push(row);
    } catch (error) {
      if (!(error instanceof DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) {
        throw error;
      }
    }
  }
  return insertableRows;
}

/** Lists the stored rows on which `subject` can use the privilege, in the format of `listRows`. */
export async function listPermittedRows(
  pool: Pool,
  subject: Subject,
  tableName: string,
  { command, columnList }: Privilege,
) {
  if (command === 'insert') {
    return listInsertableRows(pool, subject, tableName, columnList);
  }
  const row = buildRowExpression(tableName);
  const statements = {
    select: `select ${row} from ${tableName}`,
    // A locking clause applies the update policies, and needs no new values.
    update: `select ${row} from ${tableName} for update`,
    delete: `delete from ${tableName} returning ${row}`,
  };
  const { rows } = await runRolledBackStatement(pool, subject, statements[command]);
  return rows.map(({ json }) => json).sort();
}
