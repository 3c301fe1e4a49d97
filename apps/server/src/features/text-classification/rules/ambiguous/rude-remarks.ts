import { ADVERBS, IMPERATIVE_START, PHRASE_END, REQUEST_START } from '../grammar.ts';
import {
  addPlurals,
  HOMOGRAPH_SLURS,
  INSULT_ADJECTIVES,
  MILD_INSULT_ADJECTIVES,
  MILD_INSULT_NOUNS,
} from '../hostile-words.ts';
import { INSULT_MODIFIERS, INSULT_NOUN, RECIPIENT_IS } from '../insults.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  TEXT_END,
} from '../pattern.ts';

const PERSONAL_INSULT = matchSequence(
  rejectNext(
    'shit, garbage, trash, rat, rats, pig, pigs, failure, failures, cockroach, cockroaches',
  ),
  matchAny(INSULT_NOUN, addPlurals(MILD_INSULT_NOUNS)),
);

const PUT_DOWN = matchAny(
  matchSequence(
    matchUnlessAfter('if, when, unless, like, mean', RECIPIENT_IS),
    matchOptional('being'),
    INSULT_MODIFIERS,
    matchAny(
      MILD_INSULT_ADJECTIVES,
      PERSONAL_INSULT,
      'dumber, fatter, stupider, uglier, as dumb/stupid/ugly/thick',
    ),
    rejectNext('at, for, about, with, on, skinned, hair, influence'),
  ),
  matchSequence(
    matchUnlessAfter('that, if, think, like', 'you are not'),
    matchOptional('that, the'),
    ADVERBS,
    'smart, bright, clever, intelligent, attractive, brightest, sharpest, worth',
  ),
  matchSequence(
    'your',
    ADVERBS,
    matchAny(MILD_INSULT_ADJECTIVES, INSULT_ADJECTIVES, 'fat'),
    CLAUSE_END,
  ),
  matchSequence(
    'you have no/zero, you do not have a/any',
    'brain, brains, life, personality, redeeming, value',
  ),
  matchSequence(
    'you have the',
    'iq, brain, brains, face, intelligence, personality, charm',
    'of a/an',
  ),
  matchSequence(
    'you',
    ADVERBS,
    'smell, stink, suck, do suck, reek, bore/annoy me, know nothing',
    matchAny(CLAUSE_END, 'bad'),
  ),
  matchSequence(
    'you/your are/is the, you have the',
    'ugliest, dumbest, stupidest, fattest, grossest, nastiest',
  ),
  matchSequence(
    'your',
    ADVERBS,
    INSULT_ADJECTIVES,
    'face, mouth, ass, head, life, opinion, brain, self',
  ),
  'no wonder you are single/alone, excuse for/of a human/man/woman/person, your thick skull/head',
);

const NAME_CALLING = matchAny(
  matchSequence(
    IMPERATIVE_START,
    matchOptional('what a/an, hi, hello, bye'),
    INSULT_MODIFIERS,
    PERSONAL_INSULT,
    TEXT_END,
  ),
  matchSequence(
    'bunch/pack of, these, those, only a/an',
    INSULT_MODIFIERS,
    PERSONAL_INSULT,
    PHRASE_END,
  ),
  matchSequence('what kind/sort of', INSULT_MODIFIERS, PERSONAL_INSULT),
  matchSequence(
    matchAny(INSULT_NOUN, addPlurals(MILD_INSULT_NOUNS)),
    matchOptional('that'),
    'you are',
    CLAUSE_END,
  ),
  addPlurals(HOMOGRAPH_SLURS),
);

const RUDE_COMMAND = matchAny(
  matchSequence(matchAny(REQUEST_START, 'you, you want to'), 'shut up/it', TEXT_END),
  matchSequence(
    IMPERATIVE_START,
    `get lost/stuffed/bent, get a life, bite me, up yours, damn you, suck it, lose some weight,
    grow a brain`,
    PHRASE_END,
  ),
  'up your ass/butt',
);

const IDENTITY_DENIAL = matchAny(`
  man/men/bloke/dude in a/an dress/wig, men in dresses/wigs, man/men pretending to be,
  you will always be a man/woman/boy/girl, you are still/really a man/boy, only two genders,
  pray the gay away, can/could/will turn/make you straight, back where you came/belong,
  back to where you came/belong`);

export const RUDE_REMARK = matchAny(PUT_DOWN, NAME_CALLING, RUDE_COMMAND, IDENTITY_DENIAL);
