import { NotFoundError } from '../../http/api-error.ts';
import { hasPremium } from '../billing/index.ts';
import { createMatch, lockPair } from '../matches/index.ts';
import { consumeLikeAllowance, getLikeAllowance } from './allowance-service.ts';
import { appendLikeComments, prepareLikeComment } from './like-comment-service.ts';
import { getMemberAccess, type DiscoveryContext, type MemberAccess } from './member-access.ts';
import { computePairCompatibility } from './member-profile.ts';
import type { SwipeInput, SwipeResult } from './schemas.ts';
import {
  getReceivedLike,
  hasSentLike,
  lockMatchablePair,
  upsertSwipe,
  type Like,
} from './swipe-repository.ts';

/** Creates the match of a reciprocated like, and returns its id. */
async function createMutualMatch(
  context: DiscoveryContext,
  { viewer, other }: MemberAccess,
  sentLike: Like,
): Promise<string> {
  if (!(await lockMatchablePair(context.transaction, other.id))) {
    throw new NotFoundError('userId', other.id);
  }
  const compatibility = computePairCompatibility(viewer.attributes, other.attributes);
  const match = await createMatch(context, [context.userId, other.id], compatibility);
  const receivedLike = await getReceivedLike(context.transaction, other.userKey);
  await appendLikeComments(context, match, [receivedLike, sentLike]);
  return match.id;
}

/** A like replaces a pass. After a like, any swipe changes nothing, so a retry is safe. */
export async function recordSwipe(
  context: DiscoveryContext,
  otherId: string,
  { kind, comment, isWarningConfirmed }: SwipeInput,
): Promise<SwipeResult> {
  const { transaction, userId, currentTime } = context;
  // Lock before authorizing, which reads the reciprocal like and the blocks.
  await lockPair(transaction, userId, otherId);
  const access = await getMemberAccess(context, otherId);
  const { viewer, other } = access;
  const isPremium = await hasPremium(context);
  const swiperKey = viewer.attributes.userKey;
  if (access.matchId || (await hasSentLike(transaction, swiperKey, other.userKey))) {
    return { matchId: access.matchId, allowance: await getLikeAllowance(context, isPremium) };
  }

  if (kind !== 'pass' && !isPremium) {
    await consumeLikeAllowance(context, kind);
  }
  const swipe = await upsertSwipe(transaction, {
    swiperKey,
    targetKey: other.userKey,
    kind,
    createdAt: currentTime,
    ...(comment && (await prepareLikeComment(context, other, comment, isWarningConfirmed))),
  });
  const isMutual = kind !== 'pass' && viewer.likerKeys.has(other.userKey);
  return {
    matchId: isMutual
      ? await createMutualMatch(context, access, { ...swipe, senderId: userId })
      : null,
    allowance: await getLikeAllowance(context, isPremium),
  };
}
