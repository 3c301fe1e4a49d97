import { DEFAULT_ADVANCED_FILTERS } from '@overlap/domain';
import { hasPremium } from '../billing/index.ts';
import { getLikeAllowance } from './allowance-service.ts';
import { getCardFilters } from './filter-repository.ts';
import { getMemberAccess, getViewer, type DiscoveryContext } from './member-access.ts';
import { buildComparableAnswers, buildMemberProfile } from './member-profile.ts';
import { loadMemberRecords } from './member-repository.ts';
import { findHiddenReason } from './ranking/eligibility.ts';
import { rankMembers } from './ranking/rank-members.ts';
import type { DiscoveryCards, MemberDetail } from './schemas.ts';
import { hasSentLike, listSwipedKeys } from './swipe-repository.ts';

export async function getCards(context: DiscoveryContext): Promise<DiscoveryCards> {
  const viewer = await getViewer(context);
  const { transaction, store } = context;
  const isPremium = await hasPremium(context);
  const { goals, advanced } = await getCardFilters(transaction, context.userId);
  const filters = { goals, advanced: isPremium ? advanced : DEFAULT_ADVANCED_FILTERS };
  const swipedKeys = await listSwipedKeys(transaction, viewer.attributes.userKey);

  const userKeys = rankMembers(store, viewer, filters, new Set(swipedKeys));
  const records = await loadMemberRecords(transaction, userKeys);
  return {
    cards: userKeys
      .flatMap((userKey) => records.get(userKey) ?? [])
      .map((record) => buildMemberProfile(context, viewer, record)),
    viewer: buildComparableAnswers(viewer.attributes),
    viewerHiddenReason: findHiddenReason(viewer.attributes),
    allowance: await getLikeAllowance(context, isPremium),
  };
}

export async function getMemberDetail(
  context: DiscoveryContext,
  otherId: string,
): Promise<MemberDetail> {
  const { viewer, other, matchId } = await getMemberAccess(context, otherId);
  const isMatched = matchId !== null;
  const hasLiked = await hasSentLike(context.transaction, viewer.attributes.userKey, other.userKey);
  return {
    profile: buildMemberProfile(context, viewer, other, { isMatched }),
    viewer: buildComparableAnswers(viewer.attributes),
    relationship: { canSwipe: !isMatched && !hasLiked, hasLiked, matchId },
  };
}
