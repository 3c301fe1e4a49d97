import {
  partitionInterests,
  partitionTopValues,
  type ProfilePair,
} from '../compatibility/comparison.ts';
import { formatValues } from '../compatibility/phrases.ts';
import type { GameKind } from '../games/index.ts';
import type { InterestCategory } from '../interests/index.ts';
import { getMinLevel, MAX_LOW_LEVEL } from './lifestyle-levels.ts';

const CREATIVE_CATEGORIES: readonly InterestCategory[] = ['arts', 'performance', 'entertainment'];
const EXPLORATION_CATEGORIES: readonly InterestCategory[] = ['outdoors', 'travel'];
const MIN_ROULETTE_SHARED_VALUE_COUNT = 2;

export interface GameSuggestion {
  kind: GameKind;
  reason: string;
}

/** Returns the same `kind` for both members of `pair`. */
export function suggestGame(pair: ProfilePair): GameSuggestion {
  const sharedInterests = partitionInterests(pair).shared;
  const creativeInterest = sharedInterests.find(({ category }) =>
    CREATIVE_CATEGORIES.includes(category),
  );
  if (creativeInterest) {
    return {
      kind: 'emoji_story',
      reason: `You're both into ${creativeInterest.name}, so make something up together.`,
    };
  }

  const explorationInterest = sharedInterests.find(({ category }) =>
    EXPLORATION_CATEGORIES.includes(category),
  );
  if (explorationInterest) {
    return {
      kind: 'would_you_rather',
      reason: `You're both into ${explorationInterest.name}. See if you'd choose the same path.`,
    };
  }

  const sharedValues = partitionTopValues(pair).shared;
  if (sharedValues.length >= MIN_ROULETTE_SHARED_VALUE_COUNT) {
    return {
      kind: 'roulette',
      reason: `You both value ${formatValues(sharedValues)}, so skip the small talk.`,
    };
  }

  return getMinLevel(pair, 'socialEnergy') <= MAX_LOW_LEVEL
    ? { kind: 'this_or_that', reason: 'One tap each is an easy way to find common ground.' }
    : { kind: 'two_truths', reason: "There's plenty your profiles don't say. Start with a guess." };
}
