import { SENTENCE_SEPARATOR, type Tokens } from '../../normalization/tokenize.ts';
import { ADVERBS } from '../grammar.ts';
import { addPlurals, AMBIGUOUS_SLURS, VIOLENT_PARTICIPLES } from '../hostile-words.ts';
import { GROUP_SUBJECT, IDENTITY_ADJECTIVES, IDENTITY_GROUP } from '../identity-groups.ts';
import { INSULT_MODIFIERS } from '../insults.ts';
import {
  containsMatch,
  maskMatches,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  skipWords,
} from '../pattern.ts';
import { IDENTITY_HOSTILITY } from './identity-hostility.ts';
import { APPROVING_TERM, HOSTILE_TERM } from './sentiment-words.ts';

/** Indicates that the text discusses prejudice, or that the sender belongs to the group. */
const SYMPATHETIC_CONTEXT = matchAny(
  `ableism, ableist, antisemitic, antisemitism, bigot, bigoted, bigotry, bigots, biphobia,
  discrimination, homophobe, homophobes, homophobia, homophobic, islamophobia, islamophobic,
  misogynist, misogyny, prejudice, racism, racist, racists, sexism, sexist, stereotype,
  stereotypes, stigma, transphobes, transphobia, transphobic, myth, unfair, unfairly,
  heartbreaking, tragic, accused, blamed, bullied, labeled, labelled, portrayed, targeted,
  oppressed, harassed, victims, survivors, seen/viewed/painted/dismissed as,
  are/get/being/were treated, slur, slurs, are/often/still/always told/called,
  your hate/hatred/contempt/disgust, still/often/who face, have to face/endure/deal/put,
  up with so, at risk, more likely, safe place/places/space/spaces/for, volunteer, documentary,
  your comment/comments/words/views/opinion/attitude, for who they, for being`,
  matchSequence(
    'i am, as a/an, us, we, we are, fellow',
    INSULT_MODIFIERS,
    matchAny(IDENTITY_ADJECTIVES, IDENTITY_GROUP, addPlurals(AMBIGUOUS_SLURS)),
  ),
);

export const GROUP_MENTION = matchAny(
  GROUP_SUBJECT,
  IDENTITY_GROUP,
  matchSequence('to be', IDENTITY_ADJECTIVES),
);

// Dating chat mentions men and girls constantly, and mostly as individuals.
const GENERIC_GROUP = matchUnlessAfter(
  'my, our',
  matchSequence(rejectNext('men, girls, woman, old, straight, a'), GROUP_MENTION),
);

const NEGATION = 'not, never, no, nobody, nothing, zero';

const THING = 'app, article, ban, bill, comment, film, idea, joke, law, policy, rule, system, way';

/** Hostile words that are negated, aimed at a situation, or describe what a group undergoes. */
const NON_HOSTILE_USE = matchAny(
  matchSequence(
    matchAny(
      NEGATION,
      `stop, stopped, refuse to, anything but, far from, only a, anyone who, those who,
      people who, if you, why do you/people`,
    ),
    rejectNext('but, more, it, would, better'),
    skipWords(10),
  ),
  matchSequence(HOSTILE_TERM, 'how, when, it when/that, the way, at'),
  matchSequence(HOSTILE_TERM, 'that, what', matchOptional('some, so many'), IDENTITY_GROUP),
  matchSequence(
    'it/that is, it/that would be',
    ADVERBS,
    HOSTILE_TERM,
    'to, that',
    rejectNext('be, see'),
  ),
  matchSequence('the/this/that', THING, 'is, was', ADVERBS, HOSTILE_TERM),
  matchSequence('some', HOSTILE_TERM),
  matchSequence(
    matchUnlessAfter(
      'hope, all, the, let, make, see, watch, watching, seeing, when, if',
      IDENTITY_GROUP,
    ),
    ADVERBS,
    'hate, dislike, die, suffer, get, receive, endure, experience, fear, fight, have to, deal with',
    skipWords(8),
  ),
  matchSequence('are, were, was, get, got, being, getting', ADVERBS, VIOLENT_PARTICIPLES),
  'suffer/suffering/die/dying from/of/at/every, you hate, used to hate, hate is',
);

const DENIED_APPROVAL = matchSequence(
  matchUnlessAfter('am, was', NEGATION),
  rejectNext(
    `but, only, just, always, feel, get, getting, need, less, more, wait, doubt, wrong, matter,
    believe`,
  ),
  skipWords(5),
  matchUnlessAfter('less, enough, and, but', APPROVING_TERM),
  rejectNext('more, they deserve'),
);

const PRONOUN = matchAny('they, them, their');

function splitSentences(tokens: Tokens): Tokens[] {
  return tokens
    .join(' ')
    .split(SENTENCE_SEPARATOR)
    .map((sentence) => sentence.trim().split(' '));
}

function isNegativeSentence(sentence: Tokens): boolean {
  return containsMatch(sentence, HOSTILE_TERM)
    ? containsMatch(maskMatches(sentence, NON_HOSTILE_USE), HOSTILE_TERM)
    : containsMatch(sentence, DENIED_APPROVAL);
}

function listSentencesAboutGroup(tokens: Tokens): Tokens[] {
  return splitSentences(tokens).filter(
    (sentence, index, sentences) =>
      containsMatch(sentence, GENERIC_GROUP) ||
      (containsMatch(sentence, PRONOUN) &&
        containsMatch(sentences[index - 1] ?? [], GENERIC_GROUP)),
  );
}

/** Returns whether `tokens` speak negatively of an identity group, in any word order. */
export function containsIdentityHostility(tokens: Tokens): boolean {
  if (!containsMatch(tokens, GROUP_MENTION) || containsMatch(tokens, SYMPATHETIC_CONTEXT)) {
    return false;
  }
  return (
    containsMatch(tokens, IDENTITY_HOSTILITY) ||
    listSentencesAboutGroup(tokens).some(isNegativeSentence)
  );
}
