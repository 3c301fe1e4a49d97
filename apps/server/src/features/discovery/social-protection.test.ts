import { createMatch, createMember, type MemberOverrides } from '../../../test/factories.ts';
import {
  createViewerPair,
  getReceivedLikes,
  listCardIds,
  listCards,
  saveFilters,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const GOAL_SETTINGS = {
  absent: { goals: ['partnership'] },
  private: { goals: ['partnership', 'social_protection'] },
  discoverable: { goals: ['marriage', 'social_protection'], isSocialProtectionDiscoverable: true },
  exclusive: { goals: ['social_protection'], isSocialProtectionDiscoverable: true },
} satisfies Record<string, MemberOverrides>;

test.each([
  ['absent', 'private', 100],
  ['private', 'private', 100],
  ['discoverable', 'private', 0],
  ['absent', 'discoverable', 0],
  ['private', 'discoverable', 0],
] as const)(
  'viewer %s, other %s: the goal is neither displayed nor scored',
  async (viewerSetting, otherSetting, expectedScore) => {
    const { viewer } = await createViewerPair(
      server,
      GOAL_SETTINGS[viewerSetting],
      GOAL_SETTINGS[otherSetting],
    );

    const [card] = await listCards(viewer);

    expect(card?.goals).not.toContain('social_protection');
    expect(card?.compatibility.axisScores.goals).toBe(expectedScore);
  },
);

test('the goal is displayed and scored between two members who made it discoverable', async () => {
  const { viewer } = await createViewerPair(
    server,
    GOAL_SETTINGS.discoverable,
    GOAL_SETTINGS.exclusive,
  );

  expect(await listCards(viewer)).toMatchObject([
    { goals: ['social_protection'], compatibility: { axisScores: { goals: 50 } } },
  ]);
});

test.each(['absent', 'private'] as const)(
  'a member with no other goal and one with the goal %s do not see each other',
  async (setting) => {
    const { viewer, other } = await createViewerPair(
      server,
      GOAL_SETTINGS.exclusive,
      GOAL_SETTINGS[setting],
    );

    expect([await listCards(viewer), await listCards(other)]).toEqual([[], []]);
  },
);

test('a liker with no other goal leaves the list of a viewer who opts out', async () => {
  const { viewer, other } = await createViewerPair(
    server,
    GOAL_SETTINGS.discoverable,
    GOAL_SETTINGS.exclusive,
  );
  await sendSwipe(other, viewer, 'like');

  await server.database
    .updateTable('profilePreferences')
    .set({ isSocialProtectionDiscoverable: false })
    .where('userId', '=', viewer.id)
    .execute();

  expect((await getReceivedLikes(viewer)).likeCount).toBe(0);
});

test.each([
  ['private', ['partnership', 'social_protection']],
  ['absent', ['partnership']],
] as const)('a match with the goal %s sees goals %j', async (viewerSetting, expectedGoals) => {
  const { viewer, other } = await createViewerPair(
    server,
    GOAL_SETTINGS[viewerSetting],
    GOAL_SETTINGS.private,
  );
  await createMatch(server, viewer, other);

  const response = await viewer.get(`/v1/members/${other.id}`);

  expect(response.json().profile.goals).toEqual(expectedGoals);
});

test('the goal filter finds only members who made the goal discoverable', async () => {
  const { viewer, other } = await createViewerPair(
    server,
    GOAL_SETTINGS.discoverable,
    GOAL_SETTINGS.discoverable,
  );
  await createMember(server, GOAL_SETTINGS.private);

  await saveFilters(viewer, { goals: ['social_protection'] });

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('the goal filter has no effect for a viewer who keeps the goal private', async () => {
  const { viewer } = await createViewerPair(
    server,
    GOAL_SETTINGS.private,
    GOAL_SETTINGS.discoverable,
  );
  await createMember(server, GOAL_SETTINGS.absent);

  await saveFilters(viewer, { goals: ['social_protection'] });

  expect(await listCards(viewer)).toHaveLength(2);
});
