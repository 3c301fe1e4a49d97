import {
  CLAUSE_END,
  CLAUSE_START,
  matchAny,
  matchOptional,
  matchRepeated,
  matchSequence,
  memoizePattern,
  skipWords,
} from './pattern.ts';

export const ADVERB = matchAny(`
  absolutely, actually, all, also, always, basically, bloody, clearly, completely, damn, deeply,
  definitely, even, extremely, finally, freaking, fucking, genuinely, gladly, goddamn, happily,
  honestly, incredibly, inherently, just, kinda, literally, mostly, naturally, obviously, often,
  personally, probably, quite, really, seriously, simply, slowly, so, still, such, super, sure, too,
  totally, truly, usually, utterly, very`);

/** Contains no negation, so "I will never hurt you" does not match "I will hurt you". */
export const ADVERBS = memoizePattern(matchRepeated(ADVERB, 3));

export const SPEAKER = memoizePattern(
  matchSequence('i, we', matchOptional('am, are, do, have, would'), ADVERBS),
);

export const SPEAKER_INTENT = memoizePattern(
  matchSequence(
    matchAny(
      matchSequence(
        SPEAKER,
        `will, would, shall, should, must, might, could, can not wait to, feel like, dream of/about,
      going/want/plan/intend/about/need/have/ought/like/love/coming/ready/swear/promise/got to`,
      ),
      matchSequence(CLAUSE_START, 'going/want to, will'),
      'ill, let us, time to, someone/somebody should/will, someone/somebody needs/ought to',
    ),
    matchOptional(matchSequence(skipWords(6), 'and, come, go')),
    ADVERBS,
  ),
);

export const IMPERATIVE_START = memoizePattern(
  matchSequence(
    CLAUSE_START,
    matchRepeated(
      `and, babe, baby, fucking, go, hey, just, kindly, no, now, oh, ok, please, so, then, well,
      yes`,
      3,
    ),
  ),
);

export const REQUEST_START = memoizePattern(
  matchAny(
    IMPERATIVE_START,
    matchSequence(
      `can/could/will/would you, you can/could/should/must/better, you have/need/got to,
      you able to, you be able to, need/want you to, why do not you`,
      matchRepeated('go, just, kindly, maybe, please, possibly', 2),
    ),
  ),
);

export const OBLIGATION = matchSequence(
  ADVERBS,
  'should, must, ought/need/needs/deserve/deserves/have/has to',
  ADVERBS,
);

/** The end of a noun phrase: "you are a pig" has one after "pig", "a pig farmer" does not. */
export const PHRASE_END = matchAny(
  CLAUSE_END,
  `and, anyway, are, because, but, compared, if, i, just, like, lol, now, or, so, that, then,
  they, too, who, you, as fuck/hell/shit, in my, on/to society/humanity/earth/me/us/our/this,
  of the earth`,
);

export const RELATIVE = matchAny(`
  boyfriend, brother, children, dad, daughter, family, father, girlfriend, husband, kids, mama, mom,
  momma, mother, mum, parents, partner, sister, son, wife`);
