import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const CURSOR_PATTERN = /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

export const pageQuerySchema = z.object({
  cursor: z.string().regex(CURSOR_PATTERN, 'cursor is malformed').optional(),
  limit: pageSizeSchema,
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

interface PageOrder<Column> {
  /** A `timestamptz(3)` column: the cursor holds milliseconds. */
  timeColumn: Column;
  /** A `uuid` column that breaks ties. */
  idColumn: Column;
  direction: 'asc' | 'desc';
}

/** Executes `query` for one page, by keyset pagination. */
export async function executePageQuery<Tables, Alias extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Alias, Row>,
  { timeColumn, idColumn, direction }: PageOrder<StringReference<Tables, Alias>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(timeColumn);
  const id = sql.ref(idColumn);
  let pageQuery = query
    .select([time.as('cursorTime'), id.as('cursorId')])
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor) {
    const [epochMs, cursorId] = cursor.split('_');
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${time}, ${id}) ${operator} (${new Date(Number(epochMs))}, ${cursorId})`,
    );
  }

  const rows = (await pageQuery.execute()) as (Row & { cursorTime: Date; cursorId: string })[];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? `${lastRow.cursorTime.getTime()}_${lastRow.cursorId}` : null,
  };
}
