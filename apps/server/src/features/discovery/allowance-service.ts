import { DAILY_LIKE_LIMITS, type LikeKind } from '@overlap/domain';
import { Temporal } from 'temporal-polyfill';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { computeLocalDate, getTimeZone } from '../profiles/index.ts';
import {
  findLikeCounts,
  lockLikeCounts,
  upsertLikeCounts,
  type LikeCounts,
} from './allowance-repository.ts';
import type { LikeAllowance } from './schemas.ts';

const COUNT_COLUMNS = { like: 'likeCount', super_like: 'superLikeCount' } as const;

/** Returns the stored counts until their reset time, which a time zone change does not move. */
async function getCurrentCounts(context: RequestContext): Promise<LikeCounts> {
  const { transaction, userId, currentTime } = context;
  const storedCounts = await findLikeCounts(transaction, userId);
  if (storedCounts && storedCounts.resetsAt > currentTime) {
    return storedCounts;
  }

  const timeZone = await getTimeZone(transaction, userId);
  let localDate = computeLocalDate(currentTime, timeZone);
  // Each date has one allowance, or moving one zone west every hour would reset it every hour.
  if (storedCounts && localDate.toString() <= storedCounts.localDate) {
    localDate = Temporal.PlainDate.from(storedCounts.localDate).add({ days: 1 });
  }
  const resetsAt = new Date(localDate.add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds);
  return { userId, localDate: localDate.toString(), resetsAt, likeCount: 0, superLikeCount: 0 };
}

export async function getLikeAllowance(
  context: RequestContext,
  isPremium: boolean,
): Promise<LikeAllowance> {
  const { likeCount, superLikeCount, resetsAt } = await getCurrentCounts(context);
  return {
    remainingLikeCount: isPremium ? null : DAILY_LIKE_LIMITS.like - likeCount,
    remainingSuperLikeCount: isPremium ? null : DAILY_LIKE_LIMITS.super_like - superLikeCount,
    resetsAt,
  };
}

/** Throws `like_limit_reached` or `super_like_limit_reached` when none of `kind` remains. */
export async function consumeLikeAllowance(context: RequestContext, kind: LikeKind): Promise<void> {
  await lockLikeCounts(context.transaction, context.userId);
  const counts = await getCurrentCounts(context);
  const column = COUNT_COLUMNS[kind];
  if (counts[column] >= DAILY_LIKE_LIMITS[kind]) {
    throw new ApiError(
      402,
      `${kind}_limit_reached`,
      `kind ${kind} has a daily limit of ${DAILY_LIKE_LIMITS[kind]} without premium`,
      { resetsAt: counts.resetsAt.toISOString() },
    );
  }
  await upsertLikeCounts(context.transaction, { ...counts, [column]: counts[column] + 1 });
}
