import { GENDERS, type Gender } from '@overlap/domain';
import type { MemberAttributes } from './member-attributes.ts';
import { encodeGenders, MemberColumns } from './member-columns.ts';

const GROWTH_FACTOR = 1.25;

function getPartitionId(cityId: number, encodedGender: number): number {
  return cityId * 2 ** GENDERS.length + encodedGender;
}

/** The listed members, partitioned by city and gender. */
export class MemberStore {
  readonly columns = new MemberColumns();
  readonly #userKeysByPartition = new Map<number, number[]>();
  readonly #boostExpiryTimesMs = new Map<number, number>();

  upsertMember(member: MemberAttributes): void {
    const { userKey, boostExpiresAt } = member;
    if (userKey >= this.columns.capacity) {
      this.columns.grow(Math.ceil((userKey + 1) * GROWTH_FACTOR));
    }
    const partitionId = getPartitionId(member.cityId, encodeGenders([member.gender]));
    if (partitionId !== this.#findPartitionId(userKey)) {
      this.removeMember(userKey);
      this.#getOrCreatePartition(partitionId).push(userKey);
    }
    this.columns.writeMember(member);
    if (boostExpiresAt) {
      this.#boostExpiryTimesMs.set(userKey, Date.parse(boostExpiresAt));
    } else {
      this.#boostExpiryTimesMs.delete(userKey);
    }
  }

  removeMember(userKey: number): void {
    const partitionId = this.#findPartitionId(userKey);
    if (partitionId !== undefined) {
      const userKeys = this.#getOrCreatePartition(partitionId);
      userKeys.splice(userKeys.indexOf(userKey), 1);
      this.columns.isListed[userKey] = 0;
      this.#boostExpiryTimesMs.delete(userKey);
    }
  }

  listPartitionKeys(cityId: number, gender: Gender): readonly number[] {
    return this.#userKeysByPartition.get(getPartitionId(cityId, encodeGenders([gender]))) ?? [];
  }

  /** Also evicts the expired boosts, so that the next call does not iterate over them. */
  listBoostedKeys(currentTime: Date): number[] {
    for (const [userKey, expiryTimeMs] of this.#boostExpiryTimesMs) {
      if (expiryTimeMs <= currentTime.getTime()) {
        this.#boostExpiryTimesMs.delete(userKey);
      }
    }
    return [...this.#boostExpiryTimesMs.keys()];
  }

  #findPartitionId(userKey: number): number | undefined {
    const { isListed, cityId, gender } = this.columns;
    return isListed[userKey]
      ? getPartitionId(cityId[userKey] ?? 0, gender[userKey] ?? 0)
      : undefined;
  }

  #getOrCreatePartition(partitionId: number): number[] {
    const userKeys = this.#userKeysByPartition.get(partitionId) ?? [];
    this.#userKeysByPartition.set(partitionId, userKeys);
    return userKeys;
  }
}
