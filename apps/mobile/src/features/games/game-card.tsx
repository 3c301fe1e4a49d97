import type { GameView } from '@overlap/domain';
import type { ReactNode } from 'react';

export function GameCard(_props: {
  matchId: string;
  game: GameView;
  partnerName: string;
}): ReactNode {
  return null;
}
