import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { DB, Swipes } from '../../database/schema.generated.ts';

type Swipe = Selectable<Swipes>;
export type CommentColumns = Pick<Swipe, 'commentText' | 'quotedText' | 'isCommentFlagged'>;

export interface Like extends CommentColumns, Pick<Swipe, 'id' | 'swiperKey' | 'createdAt'> {
  senderId: string;
}

export async function listSwipedKeys(
  transaction: Transaction,
  swiperKey: number,
): Promise<number[]> {
  // One JSON value: the driver takes several times longer to parse a row for each swipe.
  const targetKeys = sql<number[]>`
    to_json(array(select target_key from swipes where swiper_key = ${swiperKey}))
  `;
  const row = await transaction.selectNoFrom(targetKeys.as('targetKeys')).executeTakeFirstOrThrow();
  return row.targetKeys;
}

export async function hasSentLike(
  transaction: Transaction,
  swiperKey: number,
  targetKey: number,
): Promise<boolean> {
  const like = await transaction
    .selectFrom('swipes')
    .select('id')
    .where((expression) => expression.and({ swiperKey, targetKey }))
    .where('kind', '<>', 'pass')
    .executeTakeFirst();
  return like !== undefined;
}

export function upsertSwipe(
  transaction: Transaction,
  { swiperKey, targetKey, ...columns }: Insertable<Swipes>,
): Promise<Swipe> {
  return transaction
    .insertInto('swipes')
    .values({ swiperKey, targetKey, ...columns })
    .onConflict((conflict) => conflict.columns(['swiperKey', 'targetKey']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deletePass(
  transaction: Transaction,
  swiperId: string,
  targetId: string,
): Promise<void> {
  await transaction
    .deleteFrom('swipes')
    .where('swiperKey', '=', sql<number>`(select find_user_key(${swiperId}))`)
    .where('targetKey', '=', sql<number>`(select find_user_key(${targetId}))`)
    .where('kind', '=', 'pass')
    .execute();
}

/** Returns whether neither member is banned or deleting, which then holds until commit. */
export async function lockMatchablePair(
  transaction: Transaction,
  otherId: string,
): Promise<boolean> {
  const { isMatchable } = await transaction
    .selectNoFrom(sql<boolean>`lock_matchable_pair(${otherId})`.as('isMatchable'))
    .executeTakeFirstOrThrow();
  return isMatchable;
}

// The catalog reports every column of a view as nullable, hence the cast.
function selectReceivedLikes(
  transaction: Transaction,
): SelectQueryBuilder<DB, 'receivedLikes', Like> {
  return transaction.selectFrom('receivedLikes').selectAll().$castTo<Like>();
}

export function getReceivedLike(transaction: Transaction, swiperKey: number): Promise<Like> {
  return selectReceivedLikes(transaction)
    .where('swiperKey', '=', swiperKey)
    .executeTakeFirstOrThrow();
}

export function listReceivedLikes(
  transaction: Transaction,
  swiperKeys: number[],
  pageQuery: PageQuery,
): Promise<Page<Like>> {
  return executePageQuery(
    selectReceivedLikes(transaction).where('swiperKey', '=', sql<number>`any (${swiperKeys})`),
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}
