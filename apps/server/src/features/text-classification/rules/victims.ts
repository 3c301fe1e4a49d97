import { RELATIVE } from './grammar.ts';
import { GROUP_OBJECT, GROUP_TARGET } from './identity-groups.ts';
import { matchAny, matchOptional, matchSequence, memoizePattern, skipTokens } from './pattern.ts';

export const RECIPIENT = matchAny(
  'you',
  matchSequence('your', matchOptional('whole, entire'), RELATIVE),
);

export const VICTIM = matchAny(
  RECIPIENT,
  GROUP_OBJECT,
  'all of you/them, them all, every last/single one of you/them',
);

export const VICTIM_SUBJECT = memoizePattern(
  matchAny(RECIPIENT, GROUP_TARGET, matchSequence(GROUP_TARGET, skipTokens(12), 'they')),
);
