import type { TextSource } from '../../database/schema.generated.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { isUrgent, type MessageCategory } from '../text-classification/index.ts';

export interface AuthoredText {
  source: TextSource;
  /** Identical for each retry of one write, so that the text is queued and charged once. */
  sourceKey: string;
  text: string;
  matchId?: string;
}

/** Returns the new row's id, or undefined if the text is already queued. */
export async function insertFlaggedText(
  context: RequestContext,
  authoredText: AuthoredText,
  categories: MessageCategory[],
): Promise<string | undefined> {
  const row = await context.transaction
    .insertInto('flaggedTexts')
    .values({
      ...authoredText,
      authorId: context.userId,
      categories,
      isUrgent: isUrgent(categories),
      createdAt: context.currentTime,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function isConfirmedProfileText(
  { transaction, userId }: RequestContext,
  sourceKey: string,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('flaggedTexts')
    .select('state')
    .where((expression) => expression.and({ authorId: userId, source: 'profile', sourceKey }))
    .executeTakeFirst();
  return row?.state === 'confirmed';
}
