import {
  DEFAULT_ADVANCED_FILTERS,
  type AdvancedFilters,
  type DiscoveryFilters,
  type SwipeKind,
} from '@overlap/domain';
import type { MemberProfile } from '../../src/features/discovery/schemas.ts';
import { createMember, type MemberOverrides, type TestMember } from '../factories.ts';
import type { TestServer } from '../test-server.ts';
import { waitUntil } from '../wait-until.ts';

export async function createViewerPair(
  server: TestServer,
  viewerOverrides?: MemberOverrides,
  otherOverrides?: MemberOverrides,
) {
  const viewer = await createMember(server, viewerOverrides);
  const other = await createMember(server, otherOverrides);
  return { viewer, other };
}

export async function listCards(viewer: TestMember): Promise<MemberProfile[]> {
  return (await viewer.get('/v1/discovery/cards')).json().cards;
}

export async function listCardIds(viewer: TestMember) {
  return (await listCards(viewer)).map((card) => card.id);
}

export async function getReceivedLikes(viewer: TestMember) {
  return (await viewer.get('/v1/likes/received')).json();
}

export function sendSwipe(
  member: TestMember,
  target: { id: string },
  kind: SwipeKind,
  fields?: object,
) {
  return member.put(`/v1/swipes/${target.id}`, { kind, ...fields });
}

/** The prompt is one that `createMember` answers. */
export function buildPromptComment(text: string) {
  return { subject: 'prompt', promptId: 'perfect_sunday', text };
}

export type FilterOverrides = Partial<Omit<DiscoveryFilters, 'advanced'>> & {
  advanced?: Partial<AdvancedFilters>;
};

export function saveFilters(member: TestMember, overrides: FilterOverrides) {
  return member.put('/v1/discovery/filters', {
    minAge: 18,
    maxAge: 80,
    maxDistanceKm: 50,
    goals: [],
    ...overrides,
    advanced: { ...DEFAULT_ADVANCED_FILTERS, ...overrides.advanced },
  });
}

export function startBoost(member: TestMember) {
  return member.post('/v1/billing/boosts');
}

export async function expirePremium(server: TestServer, member: { id: string }) {
  await server.database
    .updateTable('entitlements')
    .set({ premiumExpiresAt: server.clock.getCurrentTime() })
    .where('userId', '=', member.id)
    .execute();
}

/** Reads every route that can describe `other`, omitting the signed URLs, which vary with time. */
export async function readDiscoveryResponses(viewer: TestMember, other: { id: string }) {
  const readBody = async (url: string) =>
    JSON.parse((await viewer.get(url)).body, (key, value) => (key === 'url' ? undefined : value));
  return {
    cards: await readBody('/v1/discovery/cards'),
    detail: await readBody(`/v1/members/${other.id}`),
    likes: await readBody('/v1/likes/received'),
  };
}

export function waitForBlockedQuery(server: TestServer) {
  return waitUntil(async () => {
    const { rowCount } = await server.dependencies.pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  });
}
