import {
  ADVERB,
  ADVERBS,
  IMPERATIVE_START,
  PHRASE_END,
  RELATIVE,
  REQUEST_START,
  SPEAKER,
} from './grammar.ts';
import {
  addPlurals,
  AMBIGUOUS_SLURS,
  HATE_VERBS,
  HOMOGRAPH_SLURS,
  INSULT_ADJECTIVES,
  INSULT_NOUNS,
  MILD_INSULT_ADJECTIVES,
  SLURS,
} from './hostile-words.ts';
import {
  CLAUSE_END,
  CLAUSE_START,
  matchAny,
  matchOptional,
  matchRepeated,
  matchSequence,
  matchUnlessAfter,
  memoizePattern,
  rejectNext,
} from './pattern.ts';

export const INSULT_NOUN = matchAny(
  addPlurals(INSULT_NOUNS),
  addPlurals(AMBIGUOUS_SLURS),
  `piece/pieces/pile/sack/bag of shit/crap/garbage/trash/filth, son of a bitch/whore, mother fucker,
  waste of space/oxygen/air/life/skin, ass hole, low life, dumb/stupid/fat/ugly/sick fuck/cow`,
);

/** The words between a verb and its insult: "you are [nothing but a fat] pig". */
export const INSULT_MODIFIERS = memoizePattern(
  matchRepeated(
    matchAny(
      ADVERB,
      INSULT_ADJECTIVES,
      MILD_INSULT_ADJECTIVES,
      `a, an, the, some, absolute, big, biggest, bunch of, complete, crazy, dirty, fat, filthy,
    human, lazy, like, little, massive, most, nasty, no better/more than, nothing but,
    nothing more than, old, one of, pretty, pure, real, sad, sick, smelly, total, utter,
    whiny, spoiled, lying, bitter, miserable, worse/lower than, worst`,
    ),
    5,
  ),
);

export const RECIPIENT_IS = matchAny(
  matchSequence(
    'you',
    ADVERBS,
    'are, look, sound, smell, will always be, have always been, must be',
  ),
  matchSequence('your', matchAny(RELATIVE, 'body, face, personality, voice'), 'is, are, looks'),
  'are you, stop being',
);

const DIRECT_INSULT = matchAny(
  matchSequence(
    RECIPIENT_IS,
    INSULT_MODIFIERS,
    INSULT_ADJECTIVES,
    rejectNext('at, cute, hot, good, funny, pretty, smart, crying, talented'),
  ),
  matchSequence(
    RECIPIENT_IS,
    INSULT_MODIFIERS,
    matchAny(INSULT_NOUN, 'fat, gross, a cow/joke/mistake/whale, full of shit'),
    PHRASE_END,
  ),
  matchSequence(IMPERATIVE_START, 'your', ADVERBS, INSULT_ADJECTIVES, CLAUSE_END),
  matchSequence('your a/an/so/such', INSULT_MODIFIERS, matchAny(INSULT_NOUN, INSULT_ADJECTIVES)),
);

const NAME_CALLING = matchAny(
  matchSequence(
    matchUnlessAfter('give, giving, gave, tell, do, did, make, makes', 'you'),
    rejectNext('a, an, the, like, some'),
    INSULT_MODIFIERS,
    INSULT_NOUN,
    PHRASE_END,
  ),
  matchSequence(
    CLAUSE_START,
    ADVERBS,
    matchAny(INSULT_ADJECTIVES, 'fat, filthy, fucking'),
    INSULT_MODIFIERS,
    rejectNext('shit, garbage, trash'),
    INSULT_NOUN,
    CLAUSE_END,
  ),
  matchSequence(INSULT_NOUN, 'like you', PHRASE_END),
  matchSequence(
    IMPERATIVE_START,
    'asshole, cocksucker, dickhead, dumbass, fatso, imbecile, moron, scumbag, skank, slut, wanker',
    CLAUSE_END,
  ),
);

const SLUR_USE = matchAny(
  addPlurals(SLURS),
  `camel/goat fucker/fuckers/jockey/jockeys, porch monkey/monkeys, carpet muncher/munchers,
  ching chong`,
  matchSequence(
    matchAny(INSULT_ADJECTIVES, 'fucking, dirty, filthy, damn, those, these, bunch of, full of'),
    addPlurals(AMBIGUOUS_SLURS),
  ),
  matchSequence('a, are, for, no, of, that, the, this, with', addPlurals(HOMOGRAPH_SLURS)),
);

const DISMISSAL = matchAny(
  matchSequence(
    matchUnlessAfter('the, as, holy, oh', 'fuck, screw'),
    'you, yourself, your self, off',
    rejectNext('are, look, have, were, over'),
  ),
  matchSequence('fuck, fucked, fucking, screw, screwed', 'your', RELATIVE),
  matchSequence(
    REQUEST_START,
    `piss/sod/bugger off, go to hell, burn/rot in hell, eat shit, get fucked, kiss my ass,
    f you/off, shut your mouth/face/trap/fucking, get the fuck out/away/off, eat/suck a dick`,
  ),
  'shut the fuck/hell up, stfu',
);

const CONTEMPT = matchAny(
  matchSequence(SPEAKER, HATE_VERBS, 'you', matchAny(CLAUSE_END, INSULT_NOUN, 'and, so much, all')),
  matchSequence(
    'you',
    ADVERBS,
    'disgust/repulse/sicken/revolt me, make me sick/puke/vomit, make me want to puke/vomit',
  ),
  matchSequence(IMPERATIVE_START, 'you', ADVERBS, 'suck, do suck, stink, are nothing', CLAUSE_END),
  matchSequence(
    'nobody, no one/man/woman',
    matchOptional('will, would, could, is going to'),
    matchOptional('ever, even'),
    'love/loves/want/wants/likes/miss/date you, cares about you',
    matchAny(CLAUSE_END, 'and, anyway'),
  ),
  'you should never have been born, wish you were/had never born/been, you deserve to be alone',
);

export const INSULT = matchAny(DIRECT_INSULT, NAME_CALLING, SLUR_USE, DISMISSAL, CONTEMPT);
