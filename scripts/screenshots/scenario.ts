import { formatUtcDate } from '@overlap/domain';
import {
  generateDemoProfile,
  renderDemoPortrait,
} from '../../apps/server/dev/demo-profiles/index.ts';
import {
  createMember,
  type MemberAccount,
  type MemberOverrides,
  type TestMember,
} from '../../apps/server/test/factories.ts';
import type { TestServer } from '../../apps/server/test/test-server.ts';
import { openPreviewPage, type PreviewOptions, type PreviewPage } from './preview-page.ts';

/** What each file in scenarios/ receives in its `captureScreens` function. */
export interface Scenario {
  server: TestServer;
  /** Creates a member with a demo profile and portraits. Any two are eligible for each other. */
  createDemoMember: (overrides?: MemberOverrides & { seed?: number }) => Promise<TestMember>;
  /** Opens the app, signed in as `member` if one is given. */
  openApp: (member?: MemberAccount, storedValues?: Record<string, string>) => Promise<PreviewPage>;
}

export function createScenario(server: TestServer, previewOptions: PreviewOptions): Scenario {
  let memberCount = 0;
  return {
    server,
    async createDemoMember({ seed = ++memberCount, ...overrides } = {}) {
      const age = 27 + (seed % 9);
      const currentDate = formatUtcDate(server.clock.getCurrentTime());
      const profile = generateDemoProfile(seed, { currentDate, age, gender: overrides.gender });
      const { photoStates = ['approved', 'approved', 'approved'] } = overrides;
      const photos = await Promise.all(
        photoStates.map(async (state, photoIndex) => ({
          state,
          content: await renderDemoPortrait(seed, profile.gender, age, photoIndex),
        })),
      );
      return createMember(server, {
        ...profile,
        photos,
        seeking: ['woman', 'man', 'non_binary'],
        minAge: 21,
        maxAge: 45,
        maxDistanceKm: 50,
        ...overrides,
      });
    },
    openApp: (member, storedValues) =>
      openPreviewPage(previewOptions, {
        ...(member && { 'session-user-id': member.id, 'session-token': member.token }),
        ...storedValues,
      }),
  };
}
