import type { CompatibilityAxis } from './axes.ts';
import {
  getLargestLevelDifference,
  listLevelDifferences,
  MIN_NOTABLE_LEVEL_DIFFERENCE,
  partitionGoals,
  partitionInterests,
  partitionTopValues,
  type Comparison,
  type ProfilePair,
} from './comparison.ts';
import {
  formatDimensions,
  formatDistance,
  formatGoals,
  formatInterests,
  formatLifestyleAnswers,
  formatValues,
} from './phrases.ts';
import { computeRankCorrelation, encodeValueRanking } from './values-score.ts';

const MIN_SIMILAR_RANK_CORRELATION = 0.5;
const MIN_HIGH_PROXIMITY_SCORE = 50;
const MAX_NAMED_INTEREST_COUNT = 3;

function joinSentences(sentences: readonly (string | false)[]): string {
  return sentences.filter((sentence) => sentence !== false).join(' ');
}

function describeRankingOrder({ viewer, other }: ProfilePair): string {
  const correlation = computeRankCorrelation(
    encodeValueRanking(viewer.valueRanking),
    encodeValueRanking(other.valueRanking),
  );
  if (correlation === 1) {
    return 'in the same order';
  }
  return correlation >= MIN_SIMILAR_RANK_CORRELATION
    ? 'in a similar order'
    : 'in a different order overall';
}

function explainValues(comparison: Comparison): string {
  const { shared, viewerOnly, otherOnly } = partitionTopValues(comparison);
  const order = describeRankingOrder(comparison);
  if (viewerOnly.length === 0) {
    return `The same top three, ${order}.`;
  }
  const choices = `chose ${formatValues(viewerOnly)}, while ${comparison.otherName} chose ${formatValues(otherOnly)}`;
  return shared.length === 0
    ? `You ${choices}. You rank your values ${order}.`
    : `You both put ${formatValues(shared)} first, and rank your values ${order}. You also ${choices}.`;
}

function explainGoals(comparison: Comparison): string {
  const { otherName } = comparison;
  const { shared, viewerOnly, otherOnly } = partitionGoals(comparison);
  const verbPhrase = shared.length > 0 ? 'also open to' : 'looking for';
  const differences = [
    viewerOnly.length > 0 && `You're ${verbPhrase} ${formatGoals(viewerOnly)}`,
    otherOnly.length > 0 && `${otherName} is ${verbPhrase} ${formatGoals(otherOnly)}`,
  ].filter((clause) => clause !== false);
  return joinSentences([
    shared.length > 0
      ? `You're both looking for ${formatGoals(shared)}.`
      : 'You chose different goals.',
    differences.length > 0 && `${differences.join(', while ')}.`,
  ]);
}

function explainLifestyle(comparison: Comparison): string {
  const { dimension, levelCount } = getLargestLevelDifference(comparison);
  if (levelCount === 0) {
    return 'You gave the same answer to every lifestyle question.';
  }
  const topic = formatDimensions([dimension]);
  const answers = formatLifestyleAnswers(comparison, dimension);
  if (levelCount < MIN_NOTABLE_LEVEL_DIFFERENCE) {
    return `Your answers are never more than a step apart. On ${topic}, ${answers}.`;
  }
  const similarDimensions = listLevelDifferences(comparison)
    .filter((difference) => difference.levelCount < MIN_NOTABLE_LEVEL_DIFFERENCE)
    .map((difference) => difference.dimension);
  return joinSentences([
    similarDimensions.length > 0
      ? `You're close on ${formatDimensions(similarDimensions)}.`
      : 'Your everyday lives look quite different.',
    `You differ most on ${topic}: ${answers}.`,
  ]);
}

function explainProximity({ otherName, distanceKm, axisScores }: Comparison): string {
  const location = distanceKm === 0 ? 'nearby' : `about ${formatDistance(distanceKm)}`;
  if (axisScores.proximity >= MIN_HIGH_PROXIMITY_SCORE) {
    return `${otherName} lives ${location}, well within the distance you'd both travel.`;
  }
  return axisScores.proximity > 0
    ? `${otherName} lives ${location}. That's in range for you both, though meeting may take some planning.`
    : `${otherName} lives ${location}. That's a long way for at least one of you.`;
}

function explainInterests(comparison: Comparison): string {
  const { shared, otherOnly } = partitionInterests(comparison);
  const sharedNames = formatInterests(shared.slice(0, MAX_NAMED_INTEREST_COUNT));
  const otherNames = formatInterests(otherOnly.slice(0, MAX_NAMED_INTEREST_COUNT));
  const sharedSentence =
    shared.length > MAX_NAMED_INTEREST_COUNT
      ? `You share ${shared.length} interests, including ${sharedNames}.`
      : `You're both into ${sharedNames}.`;
  return joinSentences([
    shared.length > 0 ? sharedSentence : "You haven't listed any of the same interests.",
    otherOnly.length > 0 && `${comparison.otherName} could tell you about ${otherNames}.`,
  ]);
}

const AXIS_EXPLAINERS: Record<CompatibilityAxis, (comparison: Comparison) => string> = {
  values: explainValues,
  goals: explainGoals,
  lifestyle: explainLifestyle,
  proximity: explainProximity,
  interests: explainInterests,
};

/** Returns one or two sentences on where the pair align and differ on `axis`. */
export function explainAxis(axis: CompatibilityAxis, comparison: Comparison): string {
  return AXIS_EXPLAINERS[axis](comparison);
}
