import type { Gender, Goal, Lifestyle, PersonalValue } from '@overlap/domain';
import type { UserStatus } from '../../../database/schema.generated.ts';
import type { MemberAttributes } from './member-attributes.ts';

/** The `attributes` column of `member_records`. */
export type AttributeTuple = [
  userKey: number,
  status: UserStatus,
  isVerified: boolean,
  trustScore: number,
  lastActiveTimeMs: number,
  birthdate: string,
  gender: Gender,
  isDiscoverable: boolean,
  isIncognito: boolean,
  interests: string[],
  lifestyle: Lifestyle,
  valueRanking: PersonalValue[],
  topValues: PersonalValue[],
  goals: Goal[],
  isSocialProtectionDiscoverable: boolean,
  seeking: Gender[],
  minAge: number,
  maxAge: number,
  maxDistanceKm: number,
  cityId: number,
  boostExpiryTimeMs: number | null,
  approvedPhotoCount: number,
];

export function decodeAttributes(tuple: AttributeTuple): MemberAttributes {
  return {
    userKey: tuple[0],
    status: tuple[1],
    isVerified: tuple[2],
    trustScore: tuple[3],
    lastActiveTimeMs: tuple[4],
    birthdate: tuple[5],
    gender: tuple[6],
    isDiscoverable: tuple[7],
    isIncognito: tuple[8],
    interests: tuple[9],
    lifestyle: tuple[10],
    valueRanking: tuple[11],
    topValues: tuple[12],
    goals: tuple[13],
    isSocialProtectionDiscoverable: tuple[14],
    seeking: tuple[15],
    minAge: tuple[16],
    maxAge: tuple[17],
    maxDistanceKm: tuple[18],
    cityId: tuple[19],
    boostExpiryTimeMs: tuple[20],
    approvedPhotoCount: tuple[21],
  };
}
