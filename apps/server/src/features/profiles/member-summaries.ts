import { sql } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../http/request-context.ts';
import { buildPhoto, photoSchema } from '../photos/index.ts';

export const memberSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isVerified: z.boolean(),
    /** The first approved photo. */
    photo: photoSchema.nullable(),
  })
  .meta({ id: 'MemberSummary' });
export type MemberSummary = z.infer<typeof memberSummarySchema>;

type MemberSummaryRow = Omit<MemberSummary, 'photo'> & { photoId: string | null };

/**
 * Loads summaries by user id in one query. The caller must have authorized each id.
 * A member who has not completed the first chapter has no entry.
 */
export async function loadMemberSummaries(
  context: RequestContext,
  userIds: string[],
): Promise<Map<string, MemberSummary>> {
  if (userIds.length === 0) {
    return new Map();
  }
  const { rows } = await sql<MemberSummaryRow>`
    select * from list_member_summaries(${userIds})
  `.execute(context.transaction);
  return new Map(
    rows.map(({ id, name, isVerified, photoId }) => [
      id,
      { id, name, isVerified, photo: photoId ? buildPhoto(context, id, photoId) : null },
    ]),
  );
}
