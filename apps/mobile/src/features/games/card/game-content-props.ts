import type { GameKind, GameView } from '@overlap/domain';

export interface GameContentProps<Kind extends GameKind = GameKind> {
  game: Extract<GameView, { kind: Kind }>;
  partnerName: string;
}
