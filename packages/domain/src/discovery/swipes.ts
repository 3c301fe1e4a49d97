import { createTextSchema } from '../text/user-text.ts';

export const SWIPE_KINDS = ['pass', 'like', 'super_like'] as const;
export type SwipeKind = (typeof SWIPE_KINDS)[number];
export type LikeKind = Exclude<SwipeKind, 'pass'>;

/** For members without premium. The two kinds are counted separately. */
export const DAILY_LIKE_LIMITS: Record<LikeKind, number> = { like: 50, super_like: 1 };

export const MAX_LIKE_COMMENT_LENGTH = 300;

export const likeCommentTextSchema = createTextSchema({
  maxLength: MAX_LIKE_COMMENT_LENGTH,
  requiredMessage: 'Write a comment first.',
  isMultiline: true,
});
