import {
  encodeGoals,
  encodeInterests,
  encodeLifestyle,
  encodeTopValues,
  encodeValueRanking,
  GENDERS,
  MAX_INTEREST_COUNT,
  MINUTE_MS,
  type Gender,
} from '@overlap/domain';
import { listScoredGoals, type MemberAttributes } from './member-attributes.ts';

export const COLUMNS = {
  userKey: 0,
  birthdate: 1,
  minAge: 2,
  maxAge: 3,
  seeking: 4,
  maxDistanceKm: 5,
  lastActiveMinute: 6,
  isIncognito: 7,
  goals: 8,
  valueRanking: 9,
  topValues: 10,
  lifestyle: 11,
  isVerified: 12,
  trustScore: 13,
} as const;
const COLUMN_COUNT = Object.keys(COLUMNS).length;

export const GROWTH_FACTOR = 1.5;

/** The difference between two results of `encodeDate` that are one year apart. */
export const ENCODED_YEAR = 10_000;

/** Converts `YYYY-MM-DD` to the integer YYYYMMDD, which has the same order. */
export function encodeDate(date: string): number {
  return Number(date.slice(0, 4) + date.slice(5, 7) + date.slice(8));
}

export function encodeGenders(genders: Gender[]): number {
  return genders.reduce((mask, gender) => mask | (1 << GENDERS.indexOf(gender)), 0);
}

/**
 * The encoded members of one city and gender. The columns are consecutive in one typed array:
 * most partitions have so few rows that an array for each column would outweigh the data.
 */
export class Partition {
  readonly cityId: number;
  readonly encodedGender: number;
  rowCount = 0;
  /** `MAX_INTEREST_COUNT` elements for each row. */
  interests = new Uint16Array();
  #columns = new Int32Array();
  #capacity = 0;

  constructor(cityId: number, gender: Gender) {
    this.cityId = cityId;
    this.encodedGender = encodeGenders([gender]);
  }

  readValue(columnIndex: number, rowIndex: number): number {
    return this.#columns[columnIndex * this.#capacity + rowIndex] ?? 0;
  }

  /** Returns the index of the new row. */
  appendRow(): number {
    if (this.rowCount === this.#capacity) {
      this.#growColumns(Math.ceil((this.rowCount + 1) * GROWTH_FACTOR));
    }
    return this.rowCount++;
  }

  writeRow(rowIndex: number, member: MemberAttributes): void {
    const lastActiveMinute = Math.floor(member.lastActiveTimeMs / MINUTE_MS);
    this.#writeValue(COLUMNS.userKey, rowIndex, member.userKey);
    this.#writeValue(COLUMNS.birthdate, rowIndex, encodeDate(member.birthdate));
    this.#writeValue(COLUMNS.minAge, rowIndex, member.minAge);
    this.#writeValue(COLUMNS.maxAge, rowIndex, member.maxAge);
    this.#writeValue(COLUMNS.seeking, rowIndex, encodeGenders(member.seeking));
    this.#writeValue(COLUMNS.maxDistanceKm, rowIndex, member.maxDistanceKm);
    this.#writeValue(COLUMNS.lastActiveMinute, rowIndex, lastActiveMinute);
    this.#writeValue(COLUMNS.isIncognito, rowIndex, Number(member.isIncognito));
    this.#writeValue(COLUMNS.goals, rowIndex, encodeGoals(listScoredGoals(member)));
    this.#writeValue(COLUMNS.valueRanking, rowIndex, encodeValueRanking(member.valueRanking));
    this.#writeValue(COLUMNS.topValues, rowIndex, encodeTopValues(member.topValues));
    this.#writeValue(COLUMNS.lifestyle, rowIndex, encodeLifestyle(member.lifestyle));
    this.#writeValue(COLUMNS.isVerified, rowIndex, Number(member.isVerified));
    this.#writeValue(COLUMNS.trustScore, rowIndex, member.trustScore);
    this.interests.set(encodeInterests(member.interests), rowIndex * MAX_INTEREST_COUNT);
  }

  /** Overwrites the row at `rowIndex` with the last row. */
  removeRow(rowIndex: number): void {
    this.rowCount -= 1;
    const lastRowIndex = this.rowCount;
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      this.#writeValue(columnIndex, rowIndex, this.readValue(columnIndex, lastRowIndex));
    }
    const offset = lastRowIndex * MAX_INTEREST_COUNT;
    this.interests.copyWithin(rowIndex * MAX_INTEREST_COUNT, offset, offset + MAX_INTEREST_COUNT);
  }

  #writeValue(columnIndex: number, rowIndex: number, value: number): void {
    this.#columns[columnIndex * this.#capacity + rowIndex] = value;
  }

  #growColumns(capacity: number): void {
    const columns = new Int32Array(capacity * COLUMN_COUNT);
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
      for (let rowIndex = 0; rowIndex < this.rowCount; rowIndex++) {
        columns[columnIndex * capacity + rowIndex] = this.readValue(columnIndex, rowIndex);
      }
    }
    const interests = new Uint16Array(capacity * MAX_INTEREST_COUNT);
    interests.set(this.interests);
    this.interests = interests;
    this.#columns = columns;
    this.#capacity = capacity;
  }
}
