import {
  encodeGoals,
  encodeInterests,
  encodeLifestyle,
  encodeTopValues,
  encodeValueRanking,
  GENDERS,
  MAX_INTEREST_COUNT,
  type Gender,
} from '@overlap/domain';
import { listScoredGoals, type MemberAttributes } from './member-attributes.ts';

/** The difference between two results of `encodeDate` that are one year apart. */
export const ENCODED_YEAR = 10_000;

/** Converts `YYYY-MM-DD` to the integer YYYYMMDD, which has the same order. */
export function encodeDate(date: string): number {
  return Number(date.replaceAll('-', ''));
}

export function encodeGenders(genders: Gender[]): number {
  return genders.reduce((mask, gender) => mask | (1 << GENDERS.indexOf(gender)), 0);
}

/**
 * The encoded attributes of every member, indexed by user key. Partitions share these columns:
 * most cities have so few members that a set of typed arrays each would outweigh the data.
 */
export class MemberColumns {
  capacity = 0;
  isListed = new Uint8Array();
  isIncognito = new Uint8Array();
  isVerified = new Uint8Array();
  trustScore = new Uint8Array();
  lastActiveTimeMs = new Float64Array();
  cityId = new Int32Array();
  birthdate = new Int32Array();
  gender = new Uint8Array();
  seeking = new Uint8Array();
  minAge = new Uint8Array();
  maxAge = new Uint8Array();
  maxDistanceKm = new Uint16Array();
  goals = new Uint8Array();
  lifestyle = new Uint16Array();
  valueRanking = new Int32Array();
  topValues = new Uint8Array();
  /** `MAX_INTEREST_COUNT` elements for each member. */
  interests = new Uint16Array();

  grow(capacity: number): void {
    this.capacity = capacity;
    this.isListed = copyInto(new Uint8Array(capacity), this.isListed);
    this.isIncognito = copyInto(new Uint8Array(capacity), this.isIncognito);
    this.isVerified = copyInto(new Uint8Array(capacity), this.isVerified);
    this.trustScore = copyInto(new Uint8Array(capacity), this.trustScore);
    this.lastActiveTimeMs = copyInto(new Float64Array(capacity), this.lastActiveTimeMs);
    this.cityId = copyInto(new Int32Array(capacity), this.cityId);
    this.birthdate = copyInto(new Int32Array(capacity), this.birthdate);
    this.gender = copyInto(new Uint8Array(capacity), this.gender);
    this.seeking = copyInto(new Uint8Array(capacity), this.seeking);
    this.minAge = copyInto(new Uint8Array(capacity), this.minAge);
    this.maxAge = copyInto(new Uint8Array(capacity), this.maxAge);
    this.maxDistanceKm = copyInto(new Uint16Array(capacity), this.maxDistanceKm);
    this.goals = copyInto(new Uint8Array(capacity), this.goals);
    this.lifestyle = copyInto(new Uint16Array(capacity), this.lifestyle);
    this.valueRanking = copyInto(new Int32Array(capacity), this.valueRanking);
    this.topValues = copyInto(new Uint8Array(capacity), this.topValues);
    this.interests = copyInto(new Uint16Array(capacity * MAX_INTEREST_COUNT), this.interests);
  }

  writeMember(member: MemberAttributes): void {
    const { userKey } = member;
    this.isListed[userKey] = 1;
    this.isIncognito[userKey] = Number(member.isIncognito);
    this.isVerified[userKey] = Number(member.isVerified);
    this.trustScore[userKey] = member.trustScore;
    this.lastActiveTimeMs[userKey] = Date.parse(member.lastActiveAt);
    this.cityId[userKey] = member.cityId;
    this.birthdate[userKey] = encodeDate(member.birthdate);
    this.gender[userKey] = encodeGenders([member.gender]);
    this.seeking[userKey] = encodeGenders(member.seeking);
    this.minAge[userKey] = member.minAge;
    this.maxAge[userKey] = member.maxAge;
    this.maxDistanceKm[userKey] = member.maxDistanceKm;
    this.goals[userKey] = encodeGoals(listScoredGoals(member));
    this.lifestyle[userKey] = encodeLifestyle(member.lifestyle);
    this.valueRanking[userKey] = encodeValueRanking(member.valueRanking);
    this.topValues[userKey] = encodeTopValues(member.topValues);
    this.interests.set(encodeInterests(member.interests), userKey * MAX_INTEREST_COUNT);
  }
}

function copyInto<Column extends { set: (source: ArrayLike<number>) => void }>(
  target: Column,
  source: ArrayLike<number>,
): Column {
  target.set(source);
  return target;
}
