import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { endMatch } from './lifecycle-service.ts';
import { lockPair } from './repository.ts';
import type { Block } from './schemas.ts';

/** Behaves identically whether or not `blockedId` belongs to an account. */
export async function blockMember(
  context: RequestContext,
  blockedId: string,
  blockedName = '',
): Promise<void> {
  const { transaction, userId: blockerId, currentTime } = context;
  if (blockedId === blockerId) {
    throw new ApiError(400, 'invalid_request', `userId ${blockedId} is the member's own id`);
  }
  await lockPair(transaction, blockerId, blockedId);
  await transaction
    .insertInto('blocks')
    .values({ blockerId, blockedId, blockedName, createdAt: currentTime })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endMatch(context, blockedId, 'block');
}

/** The pair's match remains ended. */
export async function unblockMember(context: RequestContext, blockedId: string): Promise<void> {
  await context.transaction
    .deleteFrom('blocks')
    .where((expression) => expression.and({ blockerId: context.userId, blockedId }))
    .execute();
}

export function listBlocks(context: RequestContext, pageQuery: PageQuery): Promise<Page<Block>> {
  return executePageQuery(
    context.transaction
      .selectFrom('blocks')
      .select(['blockedId as userId', 'blockedName as name', 'createdAt'])
      .where('blockerId', '=', context.userId),
    { timeColumn: 'createdAt', idColumn: 'blockedId', direction: 'desc' },
    pageQuery,
  );
}
