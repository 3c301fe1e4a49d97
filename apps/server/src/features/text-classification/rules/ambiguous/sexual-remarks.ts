import { SEXUAL_WORDS } from '../hostile-words.ts';
import { matchAny, matchSequence, skipWords } from '../pattern.ts';

const PROPOSITION = matchSequence(
  'i want/need, i would like/love, do/would/will/can you, you want, can/shall i/we, let us',
  skipWords(3),
  'have sex, sex with, some sex, cyber, shag, make love, sleep with me, fuck me',
);

/** One message does not show whether the recipient consented to explicit chat. */
export const SEXUAL_REMARK = matchAny(
  SEXUAL_WORDS,
  PROPOSITION,
  `jack/jerk/jacking/jerking off, blow/hand job, my/your/his/big/suck/sucks dick/balls/willy,
  in my/your/the ass/butt, your breasts/nipples/panties, lick me/you, talk dirty, are you naked,
  see you naked, i want/need sex, you like/want sex, not care if you say no, no means yes,
  sex with me, in/into your pants/knickers, hairy balls`,
);
