import type { GameKind } from '@overlap/domain';

export type GameRoutes = {
  GameSheet: { matchId: string; gameKind?: GameKind };
};
