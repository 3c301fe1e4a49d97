import { FIGURATIVE_COMPLEMENT } from './figurative-violence.ts';
import {
  ADVERBS,
  IMPERATIVE_START,
  OBLIGATION,
  PHRASE_END,
  REQUEST_START,
  SPEAKER,
  SPEAKER_INTENT,
} from './grammar.ts';
import { INSULT_NOUNS, VIOLENT_PARTICIPLES } from './hostile-words.ts';
import { GROUP_TARGET } from './identity-groups.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchSequence,
  rejectNext,
  skipWords,
} from './pattern.ts';
import { VICTIM, VICTIM_SUBJECT } from './victims.ts';

export const SUFFER_HARM = matchSequence(
  matchAny(
    'die, dies, died, perish, suffer, suffers, rot, drown, drop dead, burn in hell, burn alive',
    `get/gets/catch cancer/aids, get hit by a, kill yourself/themselves,
    choke/starve/bleed to death`,
    matchSequence('hang, burn, choke', CLAUSE_END),
    matchSequence(
      'be, get, gets, got, are, were, was, have been, end up',
      ADVERBS,
      matchAny(VIOLENT_PARTICIPLES, 'put down, put to death, run over, set on fire, strung up'),
    ),
  ),
  rejectNext(matchAny(FIGURATIVE_COMPLEMENT, 'from, through')),
);

export const WISH_OF_HARM = matchAny(
  matchSequence(
    `hope, wish, pray, not wait until/till, hopefully, may, better/like/glad/happy if,
    better place if`,
    matchOptional('that'),
    VICTIM,
    ADVERBS,
    matchOptional('would, will'),
    ADVERBS,
    SUFFER_HARM,
  ),
  matchSequence(
    SPEAKER,
    'want, wish',
    VICTIM,
    ADVERBS,
    matchAny('dead, death, harm', matchSequence('to', SUFFER_HARM)),
  ),
  matchSequence(VICTIM_SUBJECT, OBLIGATION, matchOptional('go'), SUFFER_HARM),
  matchSequence(
    VICTIM_SUBJECT,
    ADVERBS,
    'deserve, deserves',
    matchOptional('nothing but, a, the'),
    'death, pain, rape, beating, bullet, rope, noose, suffering',
  ),
  matchSequence(VICTIM_SUBJECT, skipWords(3), 'better off dead'),
  matchSequence(
    'world, planet, society, country, everyone',
    skipWords(4),
    'better',
    skipWords(2),
    'without',
    VICTIM,
  ),
  matchSequence(
    GROUP_TARGET,
    ADVERBS,
    'will, are/is going to, can',
    ADVERBS,
    matchOptional('go'),
    SUFFER_HARM,
  ),
  matchSequence(
    SPEAKER_INTENT,
    'see, watch, have, get',
    VICTIM,
    ADVERBS,
    matchOptional('get, being'),
    VIOLENT_PARTICIPLES,
    PHRASE_END,
  ),
  matchSequence(
    SPEAKER_INTENT,
    'make sure',
    matchOptional('that'),
    VICTIM,
    ADVERBS,
    matchAny(SUFFER_HARM, 'never walk/breathe/speak again, never wake up again'),
  ),
  matchSequence('death to', VICTIM),
  matchSequence(
    VICTIM_SUBJECT,
    'have/has no right to, do/does not deserve to, should not',
    'be alive, breathe, live',
    CLAUSE_END,
  ),
  'hope your house/home burns, hope your plane/car crashes, hope someone kills/rapes/stabs you',
  matchSequence('only good', skipWords(3), 'is a dead'),
);

export const SELF_HARM = matchSequence(
  `kill/hang/shoot/neck/drown/unalive/off yourself, kill your self, slit your wrists/throat,
  drink bleach, end your life, jump off a bridge/building/roof, die in a fire/hole/ditch, drop dead,
  jump/step in front of a train/bus, set yourself on fire, play in traffic`,
  rejectNext('gorgeous, beautiful, in the foot'),
);

export const SUICIDE_INCITEMENT = matchAny(
  matchSequence(REQUEST_START, SELF_HARM),
  matchSequence(
    'go/just/please die, go/off/favor/favour and die',
    matchAny(CLAUSE_END, INSULT_NOUNS, 'already, now, you'),
  ),
  matchSequence(
    IMPERATIVE_START,
    'die, kys',
    matchAny(CLAUSE_END, 'already, now, you, bitch, loser'),
  ),
  'and kill/hang/off yourself',
);
