import { GAME_LABELS } from './game-kinds.ts';
import type { GameView } from './game-view.ts';

/** Returns one line for a row of the matches list. */
export function describeGameStatus(view: GameView, partnerName: string): string {
  const label = GAME_LABELS[view.kind];
  if (view.nextPlayer === 'viewer') {
    return `Your turn in ${label}`;
  }
  if (view.nextPlayer === 'partner') {
    return `${partnerName}'s turn in ${label}`;
  }
  switch (view.kind) {
    case 'two_truths': {
      const guesserName = view.isStarter ? partnerName : 'You';
      return view.guessIndex === view.lieIndex
        ? `${guesserName} spotted the lie`
        : `${guesserName} missed the lie`;
    }
    case 'this_or_that':
    case 'would_you_rather':
      return view.viewerOptionIndex === view.partnerOptionIndex
        ? `Same pick in ${label}`
        : `Different picks in ${label}`;
    case 'roulette':
      return `You both answered in ${label}`;
    case 'emoji_story':
      return `Your ${label} is complete`;
  }
}
