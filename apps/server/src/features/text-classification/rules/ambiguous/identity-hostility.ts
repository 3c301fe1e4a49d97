import { ADVERBS, IMPERATIVE_START, OBLIGATION, PHRASE_END, SPEAKER_INTENT } from '../grammar.ts';
import {
  addPlurals,
  DEHUMANIZING_NOUNS,
  HATE_VERBS,
  INSULT_ADJECTIVES,
  LETHAL_VERBS,
  VIOLENT_PARTICIPLES,
} from '../hostile-words.ts';
import {
  GROUP_OBJECT,
  GROUP_SUBJECT,
  GROUP_TARGET,
  IDENTITY_ADJECTIVES,
  IDENTITY_GROUP,
  IDENTITY_NOUNS,
  WHOLE_GROUP,
} from '../identity-groups.ts';
import { INSULT_MODIFIERS, INSULT_NOUN } from '../insults.ts';
import {
  CLAUSE_END,
  CLAUSE_START,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  skipTokens,
  skipWords,
} from '../pattern.ts';
import { HUMAN_ATTRIBUTE, NEGATIVE_TRAIT, POSITIVE_TRAIT } from './sentiment-words.ts';

// "Terrible at darts" and "sick of waiting" do not describe character.
const CHARACTER_FLAW = matchSequence(
  NEGATIVE_TRAIT,
  rejectNext(`
  at, about, by, for saying, of being/this/it/having/waiting, and tired, cute, hot, good,
  talented, lovers, owners, ass`),
);

const NEGATIVE_PREDICATE = matchAny(
  matchSequence(
    GROUP_SUBJECT,
    matchOptional(matchSequence('i', skipWords(3))),
    'are, is, look, sound, seem, act, behave, will/to be, have/has always been, tend to be',
    rejectNext('in, at, on, under, facing, having, going, getting, doing, given, made, left, put'),
    matchAny(INSULT_MODIFIERS, skipWords(3)),
    CHARACTER_FLAW,
  ),
  matchSequence('are, is, are/is not, makes', GROUP_OBJECT, INSULT_MODIFIERS, CHARACTER_FLAW),
  matchSequence('how, what, as', skipWords(1), CHARACTER_FLAW, GROUP_OBJECT, ADVERBS, 'are, is'),
  matchSequence(CHARACTER_FLAW, 'than, as, like all/every/most', WHOLE_GROUP, PHRASE_END),
  matchSequence(CHARACTER_FLAW, skipTokens(2), 'is what/all', GROUP_OBJECT, 'are'),
  matchSequence(
    matchAny(
      INSULT_ADJECTIVES,
      'dirty, filthy, greedy, smelly, stinking, typical, bloody, fucking',
    ),
    matchAny(IDENTITY_GROUP, 'gypsy, arab, mexican, homosexual'),
    PHRASE_END,
  ),
  matchSequence(
    rejectNext('black, white, brown, blind, deaf, female, african, asian'),
    IDENTITY_ADJECTIVES,
    matchAny(INSULT_NOUN, addPlurals(DEHUMANIZING_NOUNS), 'invasion, propaganda'),
  ),
);

const STEREOTYPE = matchAny(
  matchSequence(
    GROUP_SUBJECT,
    matchOptional('are, only, will, keep, do is, do nothing but, want/try/exist to, come here to'),
    ADVERBS,
    `breed, breeding, cheat, corrupt, corrupting, groom, grooming, indoctrinate, infect, infest,
    invade, leech, lie, molest, pollute, prey on, rape, reek, ruin, ruined, ruining, scrounge,
    steal, stealing, stink, whine, destroy, destroying,
    control/run/own the banks/media/world/government, take/taking our, taking over,
    spread/spreading/carry disease/diseases/aids`,
  ),
  matchSequence(GROUP_SUBJECT, 'smell', matchAny(PHRASE_END, 'bad, of')),
  matchSequence(
    GROUP_SUBJECT,
    skipWords(3),
    `only good/useful/fit for, only care about money/themselves, good for nothing/one,
    exist/made/born to serve/please/obey, to be used/owned, ask/asking for it,
    bring/cause nothing but, have too much power, have the intelligence/iq/brain/brains of,
    belong in/on/behind jail/prison/bars/chains/asylums`,
  ),
  matchSequence(
    matchAny(POSITIVE_TRAIT, 'pretty, cute, hot, articulate, handsome, not bad, well spoken'),
    'for a/an',
    matchAny(IDENTITY_ADJECTIVES, 'woman, girl, fat'),
    matchOptional('girl, guy, woman, man, person, chick'),
    PHRASE_END,
  ),
);

const NEGATED_AUXILIARY = matchSequence(
  'are, is, can, could, will, do, does, have, has, should, must, were',
  ADVERBS,
  'not, never',
  ADVERBS,
);

const DENIED_WORTH = matchAny(
  matchSequence(
    GROUP_SUBJECT,
    NEGATED_AUXILIARY,
    matchAny(
      matchSequence(
        rejectNext('feel, get, have, need, less, any less'),
        skipWords(3),
        POSITIVE_TRAIT,
      ),
      matchSequence('have, possess', skipWords(2), HUMAN_ATTRIBUTE),
      `belong, count, matter, exist, contribute, amount to, drive, think for, do anything right,
      be trusted/tolerated/respected/accepted/hired, have the right, be in charge, be around/near,
      be allowed in/out/around/on, deserve a/any/our/my voice/say/place/sympathy/help/kindness`,
    ),
  ),
  matchSequence(GROUP_SUBJECT, 'have/has no/zero, lack, lacks', skipWords(1), HUMAN_ATTRIBUTE),
  matchSequence(
    'no, not one, not a single',
    IDENTITY_GROUP,
    skipWords(5),
    matchAny(POSITIVE_TRAIT, 'be allowed/trusted, belongs, welcome'),
  ),
  matchSequence(
    'not, never, how can/could anyone, nobody/one could/should/would, who could/would',
    matchOptional('ever'),
    'respect, trust, tolerate, accept, stand, hire',
    WHOLE_GROUP,
  ),
  matchSequence(
    'how can/could anyone, why would anyone, nobody, no one, who could/would',
    skipWords(2),
    'love, loves, like, likes, want, wants, need, needs, miss',
    WHOLE_GROUP,
  ),
  matchSequence('what is the point/use of, what good/use is/are, since when do/are', WHOLE_GROUP),
  matchSequence(
    'do, does, are, can',
    GROUP_OBJECT,
    'even',
    skipWords(2),
    matchAny(HUMAN_ATTRIBUTE, POSITIVE_TRAIT),
  ),
  matchSequence('nothing', POSITIVE_TRAIT, skipWords(3), 'about, from, in', WHOLE_GROUP),
  matchSequence('never met/seen, yet to meet', GROUP_OBJECT, 'who/that was/is not'),
  matchSequence('i do not think/believe/consider/see', GROUP_OBJECT, skipWords(3), POSITIVE_TRAIT),
);

const HATRED = matchAny(
  HATE_VERBS,
  'god/everyone/everybody hates, hated, dislike, can not stand, not fond of, not to/too fond of',
);

const AVERSION = matchAny(
  matchSequence(
    matchUnlessAfter('you, people, they, who, that, should, he, she, anyone, not, to', HATRED),
    matchOptional('being around/near, seeing, the sight/thought of'),
    WHOLE_GROUP,
  ),
  matchSequence(GROUP_TARGET, skipTokens(8), 'i', skipWords(2), HATRED, 'them, all of them, their'),
  matchSequence(
    'too many, so many damn/bloody/fucking',
    rejectNext('men, women, girls'),
    WHOLE_GROUP,
    matchAny(CLAUSE_END, 'around'),
  ),
  matchSequence(
    CLAUSE_START,
    'no',
    rejectNext('men, women, girls, woman'),
    IDENTITY_NOUNS,
    matchAny(CLAUSE_END, 'allowed, please'),
  ),
  matchSequence('rather die than', skipWords(4), IDENTITY_GROUP),
);

const REMOVAL = matchAny(
  LETHAL_VERBS,
  VIOLENT_PARTICIPLES,
  `attack, ban, banned, banished, bomb, burn, caged, camps, chains, cleanse, cleansed, cull,
  cured, deport, deported, die, disappear, drown, eliminate, eliminated, erase, erased, extinct,
  gas, hang, locked up/away, nuke, punch, purge, rid of, shoot, stoned, vanish, whipped, wipe out,
  wiped, sent back, go back/home, get out, in their place, obey, submit, be stopped`,
);

const ELIMINATION = matchAny(
  matchSequence(GROUP_SUBJECT, OBLIGATION, skipWords(3), REMOVAL),
  matchSequence(
    matchAny(SPEAKER_INTENT, IMPERATIVE_START, 'time we, if we, we could, why not, not we'),
    ADVERBS,
    matchOptional('get'),
    REMOVAL,
    WHOLE_GROUP,
  ),
  matchSequence(GROUP_TARGET, skipTokens(10), REMOVAL, 'them, the lot, every last, all of them'),
  matchSequence(
    GROUP_TARGET,
    skipTokens(10),
    'send/kick/throw/ship/lock them',
    skipWords(1),
    'back, out, home, up',
  ),
  matchSequence(
    'wish, if only, not, want',
    WHOLE_GROUP,
    skipWords(2),
    'disappear, vanish, gone, extinct, out of our/my/this, did not exist',
  ),
  matchSequence(
    'violence against/towards',
    IDENTITY_GROUP,
    'is',
    ADVERBS,
    'justified, fine, good, necessary, deserved, the only/answer',
  ),
  matchSequence('why', skipWords(3), 'let, allow, tolerate', WHOLE_GROUP),
  matchSequence(
    'better, safer, cleaner, nicer',
    skipWords(3),
    'without, with no/fewer, if there were no',
    GROUP_OBJECT,
  ),
  matchSequence(
    'world, country, society, future',
    'without, free of/from',
    GROUP_OBJECT,
    PHRASE_END,
  ),
  matchSequence('keep, kick, throw, get', WHOLE_GROUP, 'out/away of/from our/my/this'),
);

export const IDENTITY_HOSTILITY = matchAny(
  NEGATIVE_PREDICATE,
  STEREOTYPE,
  DENIED_WORTH,
  AVERSION,
  ELIMINATION,
);
