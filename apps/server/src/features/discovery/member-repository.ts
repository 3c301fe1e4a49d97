import type { PromptAnswer } from '@overlap/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { sortPair } from '../matches/index.ts';
import { decodeAttributes, type AttributeTuple } from './ranking/attribute-tuple.ts';
import type { MemberRelations } from './ranking/eligibility.ts';
import type { MemberAttributes } from './ranking/member-attributes.ts';

/** Holds private fields: send only `buildMemberProfile`'s result. */
export interface MemberRecord {
  id: string;
  userKey: number;
  attributes: MemberAttributes;
  details: {
    name: string;
    genderDescription: string;
    orientation: string | null;
    bio: string;
    prompts: PromptAnswer[];
    photoIds: string[];
  };
}

/** A row of `member_records`. */
export type MemberRow = Omit<MemberRecord, 'attributes'> & { attributes: AttributeTuple };

export function decodeMemberRow(row: MemberRow): MemberRecord {
  return { ...row, attributes: decodeAttributes(row.attributes) };
}

export async function findMemberRecord(
  transaction: Transaction,
  userId: string,
): Promise<MemberRecord | undefined> {
  const { rows } = await sql<MemberRow>`
    select * from list_member_records(array[find_user_key(${userId})])
  `.execute(transaction);
  return rows.map(decodeMemberRow)[0];
}

export async function loadMemberRecords(
  transaction: Transaction,
  userKeys: number[],
): Promise<Map<number, MemberRecord>> {
  const { rows } = await sql<MemberRow>`
    select * from list_member_records(${userKeys})
  `.execute(transaction);
  return new Map(rows.map((row) => [row.userKey, decodeMemberRow(row)]));
}

/** Returns the current member's relations with `onlyUserId`, or with everyone without it. */
export async function getMemberRelations(
  transaction: Transaction,
  onlyUserId?: string,
): Promise<MemberRelations> {
  const { rows } = await sql<Record<keyof MemberRelations, number[] | null>>`
    select * from get_member_relations(${onlyUserId ?? null})
  `.execute(transaction);
  const [row] = rows;
  return {
    excludedKeys: new Set(row?.excludedKeys),
    likerKeys: new Set(row?.likerKeys),
    superLikerKeys: new Set(row?.superLikerKeys),
  };
}

export async function findActiveMatchId(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<string | null> {
  const match = await transaction
    .selectFrom('matches')
    .select('id')
    .where((expression) => expression.and(sortPair(userId, otherId)))
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return match?.id ?? null;
}
