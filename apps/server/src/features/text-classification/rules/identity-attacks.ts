import {
  ADVERBS,
  IMPERATIVE_START,
  OBLIGATION,
  PHRASE_END,
  SPEAKER,
  SPEAKER_INTENT,
} from './grammar.ts';
import { addPlurals, DEHUMANIZING_NOUNS, HATE_VERBS, INSULT_ADJECTIVES } from './hostile-words.ts';
import {
  GROUP_OBJECT,
  GROUP_SUBJECT,
  IDENTITY_ADJECTIVES,
  IDENTITY_GROUP,
  WHOLE_GROUP,
} from './identity-groups.ts';
import { INSULT_MODIFIERS, INSULT_NOUN } from './insults.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  skipTokens,
  skipWords,
} from './pattern.ts';

const COPULA = `
  are, is, were, look, smell, act, behave, seem, remain, have always been, will always be,
  will only ever be, remind me of, breed`;

const DEROGATORY_ADJECTIVE = `
  awful, backward, backwards, defective, delusional, dirty, dishonest, evil, filthy, greedy,
  gross, horrible, hysterical, irrational, lazy, mentally ill, nasty, primitive, rotten,
  sick in the head, sinful, smelly, terrible, unclean, violent, weak, worst, beneath us/me,
  less than human, lowest, lowest form of, lowest of, dregs of, mental illness, enemy, problem,
  joke, lesser/lower beings/species`;

const HUMAN_QUALITY = `
  human, humans, human beings, people, real people/women/men, normal, natural, equal, our equals,
  welcome here, wanted here, intelligent, smart, civilized, trustworthy, decent, worthy,
  worth anything, good for anything, to be trusted, accepted here, capable of anything/thinking`;

const DEROGATION = matchSequence(
  GROUP_SUBJECT,
  matchAny(
    matchSequence(COPULA, INSULT_MODIFIERS, INSULT_ADJECTIVES),
    matchSequence(
      COPULA,
      INSULT_MODIFIERS,
      matchAny(INSULT_NOUN, addPlurals(DEHUMANIZING_NOUNS), DEROGATORY_ADJECTIVE),
      matchAny(PHRASE_END, 'in, on, people, creatures, life, society, the, ever'),
    ),
    `disgust/sicken/repulse/revolt/disgusts me, make/makes me sick/vomit/puke/gag,
    make my skin crawl, make me want to vomit/puke/throw,
    belong in a/the zoo/cage/kitchen/gutter, belong in cages/camps/hell`,
    matchSequence(
      'suck, stink, can go to hell, can/should fuck off, are nothing to me',
      PHRASE_END,
    ),
    matchSequence(
      matchOptional('are'),
      ADVERBS,
      'ruin, ruining, destroy, destroying, infest, infesting, invading, poisoning, polluting',
      'everything, society, our, this, the country/world',
    ),
  ),
);

const NEGATED_WORTH = matchSequence(
  GROUP_SUBJECT,
  matchAny(
    matchSequence(
      'are/is not/never, will/can never be',
      ADVERBS,
      HUMAN_QUALITY,
      matchAny(PHRASE_END, 'in our/my/this, at all'),
    ),
    matchSequence(
      'do/does not deserve/have, deserve/deserves/have/has no, are not worthy of',
      matchOptional('any, the, our, my, equal, human, a'),
      `respect, value, worth, dignity, brain, brains, soul, souls, to live/exist/vote,
      right to live/exist, place in/here`,
    ),
    `are not capable of, are incapable of, have nothing to offer,
    do not belong in civilised/civilized/society`,
    `do/does not deserve rights/love/anything/equal, deserve no rights, do not belong here,
    do not belong in our/this`,
    `can not/never be trusted, do not matter, contribute nothing, are good for nothing,
    will never amount to`,
  ),
);

const DENIED_QUALITY = matchAny(
  matchSequence(
    'no, not a single',
    IDENTITY_GROUP,
    'is, are, can be, will ever be, could ever be',
    ADVERBS,
    HUMAN_QUALITY,
  ),
  matchSequence(
    'no, not a single',
    IDENTITY_GROUP,
    'deserves, deserve',
    'respect, rights, love, to live/exist',
  ),
  matchSequence(
    'no such thing as a/an, never met a/an, not a single',
    'smart, good, decent, honest, intelligent, peaceful, competent',
    IDENTITY_GROUP,
  ),
);

const EXCLUSION = matchAny(
  matchSequence(
    GROUP_SUBJECT,
    OBLIGATION,
    `
    be banned/caged/cured/deported/eliminated/enslaved/expelled/illegal/imprisoned/jailed/outlawed,
    be punished/removed/segregated/silenced/destroyed/slaves, be locked/rounded up/away,
    be kicked/thrown/wiped out/off, be ashamed of themselves, shut up, disappear,
    know their place, stay in the kitchen, go back to their/where, not/never exist/vote/breed,
    not/never be allowed to vote/exist/live/breed/marry/work/teach/speak,
    not/never be allowed in/near, be treated like dogs/animals/dirt/slaves/objects,
    not have rights, have no rights, lose their rights`,
  ),
  matchSequence(
    matchAny(SPEAKER_INTENT, IMPERATIVE_START),
    'ban, deport, enslave, expel, segregate, lock/round up, kick/throw out, spit on',
    WHOLE_GROUP,
  ),
  matchSequence(
    IMPERATIVE_START,
    'back to your country/africa/where, back to your own country, get back in/to the kitchen',
  ),
  'you will never be a woman/man, you will never be a real, you are not a real woman/man/girl',
);

const HATRED_VERB = matchAny(
  HATE_VERBS,
  `hated, despised, can not stand/tolerate/stomach/bear, disgusted/repulsed/sickened by/with,
  no/zero respect for, do not respect, will never respect/accept, look down on,
  sick of, sick and tired of, had enough of, fed up with, will always hate`,
);

const HATRED_NOUN = 'hate, hatred, contempt, disgust, loathing, disdain';

const HATRED = matchAny(
  matchSequence(SPEAKER, HATRED_VERB, WHOLE_GROUP),
  matchSequence('not want', WHOLE_GROUP, 'anywhere near, in my/our/this country/town/neighborhood'),
  matchSequence('feel for/towards/about', WHOLE_GROUP, 'is', INSULT_MODIFIERS, HATRED_NOUN),
  matchSequence(
    IDENTITY_GROUP,
    matchAny(CLAUSE_END, 'but, and'),
    skipTokens(3),
    SPEAKER,
    HATRED_VERB,
    'them',
  ),
  matchSequence(
    SPEAKER,
    'find, consider',
    WHOLE_GROUP,
    INSULT_MODIFIERS,
    matchAny(INSULT_ADJECTIVES, INSULT_NOUN),
  ),
  matchSequence('i, my', skipWords(5), HATRED_NOUN, 'for, towards', WHOLE_GROUP),
  matchSequence(IMPERATIVE_START, 'fuck, screw, to hell with, never trust', WHOLE_GROUP),
  matchSequence(
    'nothing',
    matchAny('worse, i hate more', matchSequence('more', INSULT_ADJECTIVES)),
    'than',
    WHOLE_GROUP,
    CLAUSE_END,
  ),
);

const EPITHET = matchAny(
  matchSequence(
    matchUnlessAfter('a, an, am', matchAny(INSULT_ADJECTIVES, 'filthy')),
    matchOptional('fucking'),
    rejectNext('men, girls, a, lesbian'),
    IDENTITY_GROUP,
    PHRASE_END,
  ),
  matchSequence(
    IDENTITY_ADJECTIVES,
    `scum, filth, vermin, freak, freaks, savages, parasites, bastard, bastards,
    piece/pieces of shit`,
  ),
  matchSequence(INSULT_ADJECTIVES, skipTokens(1), 'even for', GROUP_OBJECT),
);

export const IDENTITY_ATTACK = matchAny(
  DEROGATION,
  NEGATED_WORTH,
  DENIED_QUALITY,
  EXCLUSION,
  HATRED,
  EPITHET,
);
