import { ApiError, NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { hasPremium } from '../billing/index.ts';
import { computePairDistanceKm } from './member-profile.ts';
import {
  findActiveMatchId,
  findMemberRecord,
  getMemberRelations,
  type MemberRecord,
} from './member-repository.ts';
import {
  createEligibilityPredicate,
  listVisibleLikerKeys,
  type Viewer,
} from './ranking/eligibility.ts';
import type { MemberAttributes } from './ranking/member-attributes.ts';
import type { MemberStore } from './ranking/member-store.ts';

export interface DiscoveryContext extends RequestContext {
  /** Holds every write committed before the request began. */
  store: MemberStore;
}

export interface MemberAccess {
  viewer: Viewer;
  other: MemberRecord;
  matchId: string | null;
}

export async function getOwnAttributes(context: RequestContext): Promise<MemberAttributes> {
  const record = await findMemberRecord(context.transaction, context.userId);
  if (!record) {
    throw new ApiError(409, 'onboarding_incomplete', `userId ${context.userId} is not onboarded`);
  }
  return record.attributes;
}

/** With `onlyUserId`, the viewer's relations cover that one member. */
export async function getViewer(context: RequestContext, onlyUserId?: string): Promise<Viewer> {
  const attributes = await getOwnAttributes(context);
  const relations = await getMemberRelations(context.transaction, onlyUserId);
  return { attributes, currentTime: context.currentTime, ...relations };
}

async function canViewUnmatchedMember(
  context: DiscoveryContext,
  viewer: Viewer,
  { userKey, attributes }: MemberRecord,
): Promise<boolean> {
  const isEligible = createEligibilityPredicate(viewer);
  const distanceKm = computePairDistanceKm(viewer.attributes, attributes);
  const location = context.store.findMember(userKey);
  if (location && isEligible(location.partition, location.rowIndex, distanceKm)) {
    return true;
  }
  return (
    (await hasPremium(context)) && listVisibleLikerKeys(context.store, viewer).includes(userKey)
  );
}

/**
 * Authorizes Profile Detail and swipes. Throws `not_found` without an active match, eligibility
 * or, for a premium viewer, a like in the liked-you list.
 */
export async function getMemberAccess(
  context: DiscoveryContext,
  otherId: string,
): Promise<MemberAccess> {
  const viewer = await getViewer(context, otherId);
  const other = await findMemberRecord(context.transaction, otherId);
  const matchId = await findActiveMatchId(context.transaction, context.userId, otherId);
  if (other && (matchId || (await canViewUnmatchedMember(context, viewer, other)))) {
    return { viewer, other, matchId };
  }
  throw new NotFoundError('userId', otherId);
}
