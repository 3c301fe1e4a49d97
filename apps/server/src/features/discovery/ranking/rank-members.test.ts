import * as fc from 'fast-check';
import { sql } from 'kysely';
import { createMember, type TestMember } from '../../../../test/factories.ts';
import { listCardIds, saveFilters } from '../../../../test/features/discovery.ts';
import {
  MODEL_TIME,
  scenarioArbitrary,
  STATE_PARTS,
  type MemberState,
  type Relation,
} from '../../../../test/features/ranking-arbitraries.ts';
import { computeExpectedRanking } from '../../../../test/features/ranking-model.ts';
import { resetTestServer, setUpTestServer } from '../../../../test/test-server.ts';

const server = await setUpTestServer();
const { database } = server;

type ModelMember = TestMember & MemberState;

function writeStatePart(member: ModelMember, part: keyof MemberState) {
  const { id, photoState: state, interests, filters } = member;
  const updates = {
    user: ['users', member.user],
    profile: ['profiles', member.profile],
    photoState: ['photos', { state }],
    interests: ['profileDescriptions', { interests }],
    lifestyle: ['profileLifestyles', member.lifestyle],
    values: ['profileValues', member.values],
    preferences: ['profilePreferences', member.preferences],
    entitlement: ['entitlements', member.entitlement],
    filters: ['discoveryFilters', { filters }],
  } as const;
  const [tableName, columns] = updates[part];
  const idColumn = part === 'user' ? 'id' : 'userId';
  return database.updateTable(tableName).set(columns).where(idColumn, '=', id).execute();
}

async function insertModelMember(state: MemberState) {
  const member = { ...(await createMember(server, { isPremium: true })), ...state };
  await saveFilters(member, {});
  await Promise.all(STATE_PARTS.map((part) => writeStatePart(member, part)));
  return member;
}

function insertRelation(source: TestMember, target: TestMember, kind: Relation['kind']) {
  if (kind === 'block') {
    return source.post('/v1/blocks', { userId: target.id });
  }
  if (kind === 'hide') {
    return source.post('/v1/hidden-contacts', { identifier: target.identifier });
  }
  return sql`
    insert into swipes (swiper_key, target_key, kind, created_at)
    values (find_user_key(${source.id}), find_user_key(${target.id}), ${kind}, now())
  `.execute(database);
}

async function expectModelRankings(members: ModelMember[], relations: Relation[]) {
  const model = { members, relations, currentTime: MODEL_TIME };
  const expectedRankings = members.map((viewer) =>
    computeExpectedRanking(model, viewer).map((index) => members[index].id),
  );
  // Pruning starts only once 20 candidates are retained.
  expect(expectedRankings.filter((ids) => ids.length === 20).length).toBeGreaterThan(20);
  expect(await Promise.all(members.map(listCardIds))).toEqual(expectedRankings);
}

test.each([1, 2, 3])(
  'rankings equal brute force before and after edits (seed %i)',
  async (seed) => {
    const property = fc.property(scenarioArbitrary, async ({ states, relations, edits }) => {
      await resetTestServer(server);
      server.clock.setTime(MODEL_TIME);
      const members: ModelMember[] = [];
      for (const state of states) {
        members.push(await insertModelMember(state));
      }
      await Promise.all(
        relations.map(({ sourceIndex, targetIndex, kind }) =>
          insertRelation(members[sourceIndex], members[targetIndex], kind),
        ),
      );
      await expectModelRankings(members, relations);

      for (const { memberIndex, part, state } of edits) {
        members[memberIndex] = { ...members[memberIndex], [part]: state[part] };
        await writeStatePart(members[memberIndex], part);
      }
      await expectModelRankings(members, relations);
    });

    await fc.assert(property, { seed, numRuns: 1, endOnFailure: true });
  },
);
