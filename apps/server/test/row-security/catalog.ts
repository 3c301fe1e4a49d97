import type { Pool } from 'pg';

export type RoleName = 'member' | 'moderator' | 'system';
export type Command = 'select' | 'insert' | 'update' | 'delete';

export interface Privilege {
  command: Command;
  /** The columns that the command may name, without the generated ones. */
  columnList: string;
  /** As in a GRANT statement, such as `select` or `update (position)`. */
  description: string;
}

/** Lists the tables and views, without those of the migration tool. */
export async function listRelations(pool: Pool) {
  const { rows } = await pool.query<{ name: string; isTable: boolean; appliesPolicies: boolean }>(`
    select relname as name, relkind in ('r', 'p') as "isTable",
      relrowsecurity or coalesce('security_invoker=true' = any (reloptions), false) as "appliesPolicies"
    from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')
      and relname !~ '^kysely_'
    order by relname
  `);
  return rows;
}

export async function listDefinerFunctions(pool: Pool) {
  const { rows } = await pool.query<{ name: string; settings: string[]; roleNames: string[] }>(`
    select proname as name, coalesce(proconfig, '{}') as settings,
      array(
        select role_name from unnest(array['member', 'moderator', 'system']) as role_name
        where has_function_privilege('overlap_' || role_name, pg_proc.oid, 'execute')
      ) as "roleNames"
    from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef
    order by proname
  `);
  return rows;
}

/** Lists the role's effective privileges, which include those granted to PUBLIC. */
export async function listPrivileges(pool: Pool, roleName: RoleName, relationName: string) {
  const { rows } = await pool.query<Privilege>(
    `select command, column_list as "columnList",
       case when has_table_privilege($1, $2::regclass, command) then command
         else format('%s (%s)', command, column_list) end as description
     from unnest(array['select', 'insert', 'update', 'delete', 'truncate'])
       with ordinality as commands (command, command_index)
     cross join lateral (
       select string_agg(attname, ', ' order by attnum) as column_list
       from pg_attribute
       where attrelid = $2::regclass and attnum > 0 and attgenerated = ''
         and case when command in ('select', 'insert', 'update')
           then has_column_privilege($1, attrelid, attnum, command) end
     ) as columns
     where column_list is not null or has_table_privilege($1, $2::regclass, command)
     order by command_index`,
    [`overlap_${roleName}`, relationName],
  );
  return rows;
}
