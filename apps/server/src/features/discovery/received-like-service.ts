import type { PageQuery } from '../../database/pagination.ts';
import { hasPremium } from '../billing/index.ts';
import { getViewer, type DiscoveryContext } from './member-access.ts';
import { buildMemberProfile } from './member-profile.ts';
import { loadMemberRecords } from './member-repository.ts';
import { listVisibleLikerKeys } from './ranking/eligibility.ts';
import type { ReceivedLikes } from './schemas.ts';
import { listReceivedLikes } from './swipe-repository.ts';

/** Ignores the viewer's passes and filters: a count that changed with them would identify a liker. */
export async function getReceivedLikes(
  context: DiscoveryContext,
  pageQuery: PageQuery,
): Promise<ReceivedLikes> {
  const viewer = await getViewer(context);
  const likerKeys = listVisibleLikerKeys(context.store, viewer);
  const likeCount = likerKeys.length;
  if (!(await hasPremium(context))) {
    return { likeCount, isLocked: true, items: [], nextCursor: null };
  }

  const page = await listReceivedLikes(context.transaction, likerKeys, pageQuery);
  const pageKeys = page.items.map((like) => like.swiperKey);
  const records = await loadMemberRecords(context.transaction, pageKeys);
  const items = page.items.flatMap((like) => {
    const { commentText: text, quotedText, isCommentFlagged, createdAt } = like;
    const comment = text && quotedText && !isCommentFlagged ? { text, quotedText } : null;
    const record = records.get(like.swiperKey);
    return record
      ? { profile: buildMemberProfile(context, viewer, record), comment, createdAt }
      : [];
  });
  return { likeCount, isLocked: false, items, nextCursor: page.nextCursor };
}
