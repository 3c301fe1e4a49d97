export * from './axes.ts';
export * from './compute-compatibility.ts';
export * from './goals-score.ts';
export * from './interests-score.ts';
export * from './lifestyle-score.ts';
export * from './proximity-score.ts';
export { computeValuesScore, encodeTopValues, encodeValueRanking } from './values-score.ts';
