import { GENDERS, type Gender } from '@overlap/domain';
import type { MemberAttributes } from './member-attributes.ts';
import { COLUMNS, GROWTH_FACTOR, Partition } from './partition.ts';

// No city has id 0.
const NO_PARTITION_ID = 0;

export interface MemberLocation {
  partition: Partition;
  rowIndex: number;
}

function getPartitionId(cityId: number, gender: Gender): number {
  return cityId * GENDERS.length + GENDERS.indexOf(gender);
}

function resizeArray(array: Int32Array, length: number): Int32Array<ArrayBuffer> {
  const resizedArray = new Int32Array(length);
  resizedArray.set(array);
  return resizedArray;
}

/** The listed members, partitioned by city and gender so that a scan reads contiguous memory. */
export class MemberStore {
  readonly #partitions = new Map<number, Partition>();
  readonly #boostExpiryTimesMs = new Map<number, number>();
  #partitionIdsByUserKey = new Int32Array();
  #rowIndexesByUserKey = new Int32Array();

  findPartition(cityId: number, gender: Gender): Partition | undefined {
    return this.#partitions.get(getPartitionId(cityId, gender));
  }

  /** The result is valid until the next write. */
  findMember(userKey: number): MemberLocation | undefined {
    const partition = this.#partitions.get(this.#partitionIdsByUserKey[userKey] ?? NO_PARTITION_ID);
    return partition && { partition, rowIndex: this.#rowIndexesByUserKey[userKey] ?? 0 };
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

  /** `member` must not be in the store. */
  addMember(member: MemberAttributes): void {
    const { userKey, cityId, gender, boostExpiryTimeMs } = member;
    if (userKey >= this.#rowIndexesByUserKey.length) {
      const length = Math.ceil((userKey + 1) * GROWTH_FACTOR);
      this.#partitionIdsByUserKey = resizeArray(this.#partitionIdsByUserKey, length);
      this.#rowIndexesByUserKey = resizeArray(this.#rowIndexesByUserKey, length);
    }
    const partitionId = getPartitionId(cityId, gender);
    const partition = this.#partitions.get(partitionId) ?? new Partition(cityId, gender);
    const rowIndex = partition.appendRow();
    this.#partitions.set(partitionId, partition);
    this.#partitionIdsByUserKey[userKey] = partitionId;
    this.#rowIndexesByUserKey[userKey] = rowIndex;
    partition.writeRow(rowIndex, member);
    if (boostExpiryTimeMs) {
      this.#boostExpiryTimesMs.set(userKey, boostExpiryTimeMs);
    }
  }

  removeMember(userKey: number): void {
    const location = this.findMember(userKey);
    if (!location) {
      return;
    }
    const { partition, rowIndex } = location;
    const movedKey = partition.readValue(COLUMNS.userKey, partition.rowCount - 1);
    partition.removeRow(rowIndex);
    this.#rowIndexesByUserKey[movedKey] = rowIndex;
    this.#partitionIdsByUserKey[userKey] = NO_PARTITION_ID;
    this.#boostExpiryTimesMs.delete(userKey);
  }
}
