import { TOP_VALUE_COUNT, type PersonalValue, type ValuesChapter } from '@overlap/domain';

/** The top values follow the ranking for as long as they are its first entries. */
export function applyRanking(current: ValuesChapter, valueRanking: PersonalValue[]): ValuesChapter {
  const isFollowingRanking = current.valueRanking
    .slice(0, TOP_VALUE_COUNT)
    .every((value) => current.topValues.includes(value));
  return {
    valueRanking,
    topValues: isFollowingRanking ? valueRanking.slice(0, TOP_VALUE_COUNT) : current.topValues,
  };
}

/** Past the limit, `value` replaces the least recently selected value, which is the last. */
export function toggleTopValue(topValues: PersonalValue[], value: PersonalValue): PersonalValue[] {
  return topValues.includes(value)
    ? topValues.filter((other) => other !== value)
    : [value, ...topValues].slice(0, TOP_VALUE_COUNT);
}
