export * from './categories.ts';
export * from './extract-interests.ts';
export {
  getInterestLabel,
  INTERESTS,
  isInterestId,
  MAX_INTEREST_COUNT,
  type Interest,
} from './interests.ts';
export * from './search-interests.ts';
