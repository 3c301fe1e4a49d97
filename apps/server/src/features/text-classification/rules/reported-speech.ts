import {
  CLAUSE_SEPARATOR,
  isPunctuation,
  QUOTATION_MARK,
  type Tokens,
} from '../normalization/tokenize.ts';
import { POSITIVE_TRAIT } from './ambiguous/sentiment-words.ts';
import { ADVERBS, RELATIVE } from './grammar.ts';
import { IDENTITY_GROUP } from './identity-groups.ts';
import {
  containsMatch,
  maskMatches,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  type Pattern,
  rejectNext,
  skipWords,
} from './pattern.ts';

const MAX_QUOTATION_LENGTH = 40;
const MAX_REPORTED_CLAUSE_LENGTH = 14;

const THIRD_PARTY = matchAny(
  RELATIVE,
  `he, she, they, someone, somebody, people, who, ex, guy, guys, man, men, woman, girl, boss, bully,
  bullies, coworker, date, match, scammer, scammers, stranger, strangers, bigots, racists, teacher,
  aunt, uncle, grandma, grandpa, church, pastor, priest, politician, politicians, media`,
);

const REPORT = matchAny(
  matchSequence(
    THIRD_PARTY,
    matchOptional(matchSequence(rejectNext('i, and'), skipWords(3))),
    matchUnlessAfter(
      'i',
      `said, say, says, wrote, yelled, shouted, screamed, texted, messaged, threatened, thinks,
      believes, claims, claimed, insists, teaches, preaches, taught me/us,
      told/tell/tells/telling/asked/asking me/us, call me`,
    ),
  ),
  `people/they/parents/family/bigots/racists think/believe/assume/claim,
  raised/taught to think/believe`,
  'called/calling/calls me/us, been/was/got/get/being called, been/was/got/get/being told',
  matchSequence('you', 'said, wrote, told me, can/should not say, can not just say, keep saying'),
  `how can/could/dare you say/call/think, why would/do/did you say/call/think,
  who think/thinks/believe/believes`,
);

const DISAVOWAL = matchAny(
  matchSequence(
    'i, we',
    ADVERBS,
    'do not, never, would never, did not, have never',
    ADVERBS,
    'think, believe, say, said, thought, call, mean',
    rejectNext(matchSequence(IDENTITY_GROUP, 'are, can be', ADVERBS, POSITIVE_TRAIT)),
  ),
  matchSequence(
    'wrong, hurtful, hateful, racist, sexist, not ok/okay/right/acceptable/cool',
    'to say/call/think/claim/suggest/tell/hate/hurt/attack/kill/threaten',
  ),
  matchUnlessAfter('am, just, keep', 'saying that, claiming that, suggesting that'),
  matchSequence(
    'no',
    IDENTITY_GROUP,
    'should/deserves/deserve',
    matchOptional('ever, to'),
    'die, suffer, fear, have to, be',
    rejectNext('allowed, alive'),
  ),
  matchSequence(
    `calling, comparing, hating, insulting, mocking, harassing, threatening,
    threatening to hurt/kill, who hate/hates/attack/attacks, they/we/people treat, treatment of,
    attacks on, wishing death/harm on, describing, treating`,
    IDENTITY_GROUP,
  ),
  matchSequence('scared, afraid, worried', matchOptional('that'), 'i will/might/would'),
  matchSequence('if you think/believe/say', matchOptional('that, all'), IDENTITY_GROUP),
  matchSequence(
    'nobody, no one',
    'should, deserves to',
    matchOptional('ever'),
    'be, say, think, call, want to hurt/kill',
  ),
  'no reason to think/believe/hate/say',
  `not true that, myth/stereotype/idea/notion that, stop saying/calling/telling/treating,
  not saying, not all, never let anyone, not let anyone`,
);

const QUOTATION_COMMENT = matchAny(
  REPORT,
  DISAVOWAL,
  `saying, things/stuff/statements/comments/messages/words/shit like, the word, bigot, bigoted,
  bigotry, hateful, homophobic, hurtful, offensive, racist, sexist, transphobic, unacceptable,
  blocked, reported`,
);

const QUOTATION: Pattern = {
  findEndIndexes: (tokens, startIndex) => {
    if (tokens[startIndex] !== QUOTATION_MARK) {
      return [];
    }
    const closingOffset = tokens
      .slice(startIndex, startIndex + MAX_QUOTATION_LENGTH)
      .indexOf(QUOTATION_MARK, 1);
    return closingOffset === -1 ? [] : [startIndex + closingOffset + 1];
  },
  firstWords: new Set([QUOTATION_MARK]),
  canBeEmpty: false,
};

const REST_OF_CLAUSE: Pattern = {
  findEndIndexes: (tokens, startIndex) => {
    const clause = tokens.slice(startIndex, startIndex + MAX_REPORTED_CLAUSE_LENGTH);
    const endOffset = clause.findIndex((token, offset) =>
      token === CLAUSE_SEPARATOR
        ? offset > 0
        : isPunctuation(token) || token === 'but' || token === 'so',
    );
    return [startIndex + (endOffset === -1 ? clause.length : endOffset)];
  },
  firstWords: undefined,
  canBeEmpty: true,
};

const REPORTED_CLAUSE = matchSequence(matchAny(REPORT, DISAVOWAL), REST_OF_CLAUSE);

/** Masks what the sender reports or rejects. Quotation marks with no such comment mask nothing. */
export function maskReportedSpeech(tokens: Tokens): Tokens {
  const unquotedTokens = maskMatches(tokens, QUOTATION);
  const hasCommentedQuotation =
    unquotedTokens.length < tokens.length && containsMatch(unquotedTokens, QUOTATION_COMMENT);
  return maskMatches(hasCommentedQuotation ? unquotedTokens : tokens, REPORTED_CLAUSE);
}
