import { z } from 'zod';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { lockPair } from './match-access.ts';
import { endMatch } from './match-lifecycle.ts';

export const blockSchema = z
  .object({
    userId: z.uuid(),
    /** The name that the blocker supplied, never the member's current one. It can be empty. */
    name: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Block' });
type Block = z.infer<typeof blockSchema>;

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
  return selectPage(
    context.transaction
      .selectFrom('blocks')
      .select(['blockedId as userId', 'blockedName as name', 'createdAt'])
      .where('blockerId', '=', context.userId),
    { timeColumn: 'createdAt', idColumn: 'blockedId', direction: 'desc' },
    pageQuery,
  );
}
