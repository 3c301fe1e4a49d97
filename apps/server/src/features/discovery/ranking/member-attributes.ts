import {
  computeAge,
  formatUtcDate,
  MIN_AGE,
  type Gender,
  type Goal,
  type Lifestyle,
  type PersonalValue,
} from '@overlap/domain';
import type { UserStatus } from '../../../database/schema.generated.ts';

/** Everything that eligibility, filters and ranking read of a member. */
export interface MemberAttributes {
  userKey: number;
  status: UserStatus;
  isVerified: boolean;
  trustScore: number;
  lastActiveTimeMs: number;
  birthdate: string;
  gender: Gender;
  isDiscoverable: boolean;
  isIncognito: boolean;
  interests: string[];
  lifestyle: Lifestyle;
  valueRanking: PersonalValue[];
  topValues: PersonalValue[];
  goals: Goal[];
  isSocialProtectionDiscoverable: boolean;
  seeking: Gender[];
  minAge: number;
  maxAge: number;
  maxDistanceKm: number;
  cityId: number;
  boostExpiryTimeMs: number | null;
  approvedPhotoCount: number;
}

/** Omits `social_protection` from `goals` unless `isSocialProtectionKept`. */
export function filterGoals(goals: Goal[], isSocialProtectionKept: boolean): Goal[] {
  return goals.filter((goal) => goal !== 'social_protection' || isSocialProtectionKept);
}

/** Returns the goals that Discover may score and filter by. */
export function listScoredGoals(member: MemberAttributes): Goal[] {
  return filterGoals(member.goals, member.isSocialProtectionDiscoverable);
}

export function hasDiscoverableSocialProtection(member: MemberAttributes): boolean {
  return listScoredGoals(member).includes('social_protection');
}

/** Ages follow the UTC date, by which a member who signs up on turning 18 can still be 17. */
export function computeMemberAge(member: MemberAttributes, currentTime: Date): number {
  return Math.max(MIN_AGE, computeAge(member.birthdate, formatUtcDate(currentTime)));
}
