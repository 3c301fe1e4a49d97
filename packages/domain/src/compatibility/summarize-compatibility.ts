import {
  getLargestLevelDifference,
  MIN_NOTABLE_LEVEL_DIFFERENCE,
  omitSocialProtection,
  partitionGoals,
  partitionInterests,
  partitionTopValues,
  type Comparison,
} from './comparison.ts';
import { formatGoals, formatInterests, formatValues } from './phrases.ts';

const MAX_NAMED_ITEM_COUNT = 2;

interface Reason {
  itemCount: number;
  text: string;
}

/** Returns the reasons in order of preference among those with equal `itemCount`. */
function listReasons(comparison: Comparison): Reason[] {
  const values = partitionTopValues(comparison).shared.slice(0, MAX_NAMED_ITEM_COUNT);
  const interests = partitionInterests(comparison).shared.slice(0, MAX_NAMED_ITEM_COUNT);
  const goals = omitSocialProtection(partitionGoals(comparison).shared).slice(0, 1);

  const valuesReason = {
    itemCount: values.length,
    text: `You both put ${formatValues(values)} first.`,
  };
  const interestsReason = {
    itemCount: interests.length,
    text: `You're both into ${formatInterests(interests)}.`,
  };
  const goalsReason = {
    itemCount: goals.length,
    text: `You're both looking for ${formatGoals(goals)}.`,
  };

  // Goals come last whatever their score: most highly ranked cards would otherwise read the same.
  return comparison.axisScores.interests > comparison.axisScores.values
    ? [interestsReason, valuesReason, goalsReason]
    : [valuesReason, interestsReason, goalsReason];
}

/** Returns the one-line reason of a Discover card. It never names social protection. */
export function summarizeCompatibility(comparison: Comparison): string {
  const bestReason = listReasons(comparison).reduce((best, reason) =>
    reason.itemCount > best.itemCount ? reason : best,
  );
  if (bestReason.itemCount > 0) {
    return bestReason.text;
  }
  if (getLargestLevelDifference(comparison).levelCount < MIN_NOTABLE_LEVEL_DIFFERENCE) {
    return 'Your everyday lives look a lot alike.';
  }
  return comparison.distanceKm === 0
    ? 'You live close to each other.'
    : "You'd each bring something different.";
}
