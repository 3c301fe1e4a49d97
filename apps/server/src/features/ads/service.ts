import type { AdReportReason } from '@overlap/domain';
import { NotFoundError } from '../../http/api-error.ts';
import { createFileUrl } from '../../http/file-routes.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { hasPremium } from '../billing/index.ts';
import { findAd, findLeastRecentlySeenAd, insertAdReport, upsertImpression } from './repository.ts';
import type { Ad } from './schemas.ts';

/** Accepts a retired ad, which a phone can still be displaying. */
async function assertAdExists(context: RequestContext, adId: string): Promise<void> {
  if (!(await findAd(context.transaction, adId))) {
    throw new NotFoundError('adId', adId);
  }
}

export async function findNextAd(context: RequestContext): Promise<Ad | null> {
  if (await hasPremium(context)) {
    return null;
  }
  const ad = await findLeastRecentlySeenAd(context.transaction, context.userId);
  if (!ad) {
    return null;
  }
  return {
    id: ad.id,
    title: ad.title,
    body: ad.body,
    linkUrl: ad.linkUrl,
    linkHost: new URL(ad.linkUrl).hostname,
    imageUrl: ad.imageFileKey && createFileUrl(context, ad.imageFileKey),
  };
}

export async function recordImpression(
  context: RequestContext,
  impression: { adId: string; idempotencyKey: string; isTapped: boolean },
): Promise<void> {
  await assertAdExists(context, impression.adId);
  const { transaction, userId, currentTime } = context;
  await upsertImpression(transaction, { ...impression, userId, createdAt: currentTime });
}

export async function reportAd(
  context: RequestContext,
  adId: string,
  reason: AdReportReason,
): Promise<void> {
  await assertAdExists(context, adId);
  const { transaction, userId, currentTime } = context;
  await insertAdReport(transaction, { adId, userId, reason, createdAt: currentTime });
}
