import type { ProfileChapter } from '@overlap/domain';

export type ProfileRoutes = {
  EditProfile: undefined;
  EditChapter: { chapter: ProfileChapter };
};
