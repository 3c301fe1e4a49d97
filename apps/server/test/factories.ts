import { randomUUID } from 'node:crypto';
import { searchCities } from '@overlap/cities';
import { PERSONAL_VALUES } from '@overlap/domain';
import { CompiledQuery } from 'kysely';
import sharp from 'sharp';
import { insertMember, type MemberFixture } from '../dev/insert-member.ts';
import type { PhotoState } from '../src/database/schema.generated.ts';
import {
  runSystemTransaction,
  runTransaction,
  type DatabaseRole,
} from '../src/database/transaction.ts';
import { createSession } from '../src/features/auth/index.ts';
import { insertMatch } from '../src/features/matches/index.ts';
import { createHttpClient, type HttpClient } from './http-client.ts';
import type { TestServer } from './test-server.ts';

export interface MemberAccount {
  id: string;
  name: string;
  identifier: string;
  token: string;
}
export type TestMember = MemberAccount & HttpClient;
export interface MatchedPair {
  member: TestMember;
  partner: TestMember;
  matchId: string;
}

export type MemberOverrides = Partial<MemberFixture> & { photoStates?: PhotoState[] };

export const SMALL_JPEG = await sharp({
  create: { width: 320, height: 400, channels: 3, background: '#f2c9b6' },
})
  .jpeg()
  .toBuffer();

export function getCityId(query: string): number {
  const [city] = searchCities(query, 1);
  if (!city) {
    throw new Error(`query ${query} matches no city`);
  }
  return city.id;
}

function buildMemberFixture(overrides: MemberOverrides): MemberFixture {
  const { photoStates = ['approved', 'approved'] } = overrides;
  return {
    identifier: `${randomUUID()}@example.com`,
    name: 'Alex',
    birthdate: '1995-06-15',
    gender: 'woman',
    genderDescription: '',
    orientation: 'Bisexual',
    isOrientationVisible: false,
    photos: photoStates.map((state) => ({ content: SMALL_JPEG, state })),
    bio: 'Happiest when hiking or cooking for friends.',
    prompts: [
      { promptId: 'perfect_sunday', answer: 'A long walk, then lunch outside.' },
      { promptId: 'simple_pleasures', answer: 'Fresh sheets and an open window.' },
      { promptId: 'looking_for', answer: 'Someone kind who says what they mean.' },
    ],
    interests: ['hiking', 'cooking'],
    lifestyle: { drinking: 1, smoking: 0, activity: 3, socialEnergy: 2, childrenPreference: 2 },
    valueRanking: [...PERSONAL_VALUES],
    topValues: PERSONAL_VALUES.slice(0, 3),
    goals: ['partnership'],
    seeking: ['woman', 'man', 'non_binary'],
    minAge: 18,
    maxAge: 80,
    maxDistanceKm: 50,
    cityId: getCityId('San Francisco, California'),
    ...overrides,
  };
}

/** Creates a signed-in member. By default, any two are onboarded and eligible for each other. */
export function createMember(
  server: TestServer,
  overrides: MemberOverrides = {},
): Promise<TestMember> {
  const fixture = buildMemberFixture(overrides);
  return runSystemTransaction(server.dependencies, async (context) => {
    const id = await insertMember(context, fixture);
    const token = await createSession(context, id, 'Test phone');
    const { name, identifier } = fixture;
    return { id, name, identifier, token, ...createHttpClient(server.app, token) };
  });
}

/** Inserts a match without swipes or notifications, and returns its id. */
export async function createMatch(
  server: TestServer,
  member: { id: string },
  partner: { id: string },
): Promise<string> {
  const match = await runSystemTransaction(server.dependencies, (context) =>
    insertMatch(context, [member.id, partner.id], {
      totalScore: 84,
      axisScores: { values: 95, goals: 100, lifestyle: 80, proximity: 70, interests: 60 },
    }),
  );
  return match.id;
}

export async function createMatchedPair(server: TestServer): Promise<MatchedPair> {
  const member = await createMember(server, { name: 'Ana' });
  const partner = await createMember(server, { name: 'Ben' });
  return { member, partner, matchId: await createMatch(server, member, partner) };
}

/** Runs SQL directly as `member`, so that only grants and row-level policies restrict it. */
export async function queryAsMember(
  server: TestServer,
  member: { id: string },
  statement: string,
  role: DatabaseRole = 'overlap_member',
): Promise<unknown[]> {
  const { authId } = await server.database
    .selectFrom('users')
    .select('authId')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  const { rows } = await runTransaction(server.dependencies, { role, authId }, ({ transaction }) =>
    transaction.executeQuery(CompiledQuery.raw(statement)),
  );
  return rows;
}

export function createMembers(server: TestServer, count: number, overrides?: MemberOverrides) {
  return Promise.all(Array.from({ length: count }, () => createMember(server, overrides)));
}
