import type { SwipeKind } from '@overlap/domain';
import type { ApiSchemas } from '../../api/api-client.ts';

type LikeAllowance = ApiSchemas['LikeAllowance'];

export function isLimitReached(allowance: LikeAllowance, kind: SwipeKind): boolean {
  const remainingCounts = {
    pass: null,
    like: allowance.remainingLikeCount,
    super_like: allowance.remainingSuperLikeCount,
  };
  return remainingCounts[kind] === 0;
}

/** Returns undefined for a member without limits. */
export function describeAllowance(allowance: LikeAllowance): string | undefined {
  const { remainingLikeCount, remainingSuperLikeCount } = allowance;
  if (remainingLikeCount === null || remainingSuperLikeCount === null) {
    return undefined;
  }
  const likes = `${remainingLikeCount} ${remainingLikeCount === 1 ? 'like' : 'likes'}`;
  const superLikes = `${remainingSuperLikeCount} Super ${remainingSuperLikeCount === 1 ? 'Like' : 'Likes'}`;
  return `${likes} and ${superLikes} left today`;
}
