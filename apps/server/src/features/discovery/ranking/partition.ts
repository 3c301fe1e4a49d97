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

  readValue(column: number, row: number): number {
    return this.#columns[column * this.#capacity + row] ?? 0;
  }

  /** Returns the index of the new row. */
  appendRow(): number {
    if (this.rowCount === this.#capacity) {
      this.#growColumns(Math.ceil((this.rowCount + 1) * GROWTH_FACTOR));
    }
    return this.rowCount++;
  }

  writeRow(row: number, member: MemberAttributes): void {
    const lastActiveMinute = Math.floor(member.lastActiveTimeMs / MINUTE_MS);
    this.#writeValue(COLUMNS.userKey, row, member.userKey);
    this.#writeValue(COLUMNS.birthdate, row, encodeDate(member.birthdate));
    this.#writeValue(COLUMNS.minAge, row, member.minAge);
    this.#writeValue(COLUMNS.maxAge, row, member.maxAge);
    this.#writeValue(COLUMNS.seeking, row, encodeGenders(member.seeking));
    this.#writeValue(COLUMNS.maxDistanceKm, row, member.maxDistanceKm);
    this.#writeValue(COLUMNS.lastActiveMinute, row, lastActiveMinute);
    this.#writeValue(COLUMNS.isIncognito, row, Number(member.isIncognito));
    this.#writeValue(COLUMNS.goals, row, encodeGoals(listScoredGoals(member)));
    this.#writeValue(COLUMNS.valueRanking, row, encodeValueRanking(member.valueRanking));
    this.#writeValue(COLUMNS.topValues, row, encodeTopValues(member.topValues));
    this.#writeValue(COLUMNS.lifestyle, row, encodeLifestyle(member.lifestyle));
    this.#writeValue(COLUMNS.isVerified, row, Number(member.isVerified));
    this.#writeValue(COLUMNS.trustScore, row, member.trustScore);
    this.interests.set(encodeInterests(member.interests), row * MAX_INTEREST_COUNT);
  }

  /** Moves the last row into the gap. */
  removeRow(row: number): void {
    const lastRow = --this.rowCount;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      this.#writeValue(column, row, this.readValue(column, lastRow));
    }
    const offset = lastRow * MAX_INTEREST_COUNT;
    this.interests.copyWithin(row * MAX_INTEREST_COUNT, offset, offset + MAX_INTEREST_COUNT);
  }

  #writeValue(column: number, row: number, value: number): void {
    this.#columns[column * this.#capacity + row] = value;
  }

  #growColumns(capacity: number): void {
    const columns = new Int32Array(capacity * COLUMN_COUNT);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      for (let row = 0; row < this.rowCount; row++) {
        columns[column * capacity + row] = this.readValue(column, row);
      }
    }
    const interests = new Uint16Array(capacity * MAX_INTEREST_COUNT);
    interests.set(this.interests);
    this.interests = interests;
    this.#columns = columns;
    this.#capacity = capacity;
  }
}
