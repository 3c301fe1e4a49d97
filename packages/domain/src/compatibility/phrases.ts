import type { Interest } from '../interests/index.ts';
import {
  getLifestyleLevelLabel,
  GOAL_LABELS,
  LIFESTYLE_DIMENSION_LABELS,
  PERSONAL_VALUE_LABELS,
} from '../profile/labels.ts';
import type { Goal, LifestyleDimension, PersonalValue } from '../profile/vocabulary.ts';
import type { Comparison } from './comparison.ts';

// Hermes has no Intl.ListFormat.
function formatList(items: readonly string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}

export function formatValues(values: readonly PersonalValue[]): string {
  return formatList(values.map((value) => PERSONAL_VALUE_LABELS[value].toLowerCase()));
}

export function formatGoals(goals: readonly Goal[]): string {
  return formatList(goals.map((goal) => GOAL_LABELS[goal].toLowerCase()));
}

export function formatInterests(interests: readonly Interest[]): string {
  return formatList(interests.map((interest) => interest.name));
}

export function formatDimensions(dimensions: readonly LifestyleDimension[]): string {
  return formatList(
    dimensions.map((dimension) => LIFESTYLE_DIMENSION_LABELS[dimension].toLowerCase()),
  );
}

export function formatLifestyleAnswers(
  { viewer, other, otherName }: Comparison,
  dimension: LifestyleDimension,
): string {
  const viewerAnswer = getLifestyleLevelLabel(dimension, viewer.lifestyle[dimension]);
  const otherAnswer = getLifestyleLevelLabel(dimension, other.lifestyle[dimension]);
  return `you said “${viewerAnswer}” and ${otherName} said “${otherAnswer}”`;
}

export function formatDistance(roundedKm: number): string {
  return roundedKm === 0 ? 'Nearby' : `${roundedKm.toLocaleString('en-US')} km away`;
}
