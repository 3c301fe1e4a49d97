import { ADVERBS, IMPERATIVE_START, PHRASE_END, REQUEST_START, SPEAKER_INTENT } from './grammar.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchRepeated,
  matchSequence,
  rejectNext,
  skipTokens,
  skipWords,
} from './pattern.ts';

const INTIMATE_BODY_PART = matchSequence(
  matchRepeated('bare, big, fat, fucking, hard, hot, huge, little, naked, tight, wet', 2),
  `ass, balls, boobs, breasts, clit, cock, cunt, dick, nipples, penis, pussy, tits, titties,
  vagina`,
);

export const INTIMATE_IMAGE = matchAny(`
  nudes, noods, sex tape/video, a nude,
  naked/nude/topless/intimate/explicit/dick/pussy/tit/boob pic/pics/picture/pictures/photo/photos/selfie/video/videos`);

const SEXUAL_ACT = matchAny(`
  have sex, sleep with me, fuck, blow me, suck me, put out, send nudes, get naked, go down on me`);

const IMAGE_DEMAND = matchAny(
  matchSequence(
    REQUEST_START,
    'send, show, give, snap',
    matchRepeated('me, a, some, your, more', 3),
    INTIMATE_IMAGE,
  ),
  matchSequence(
    matchAny(
      matchSequence(REQUEST_START, 'show, send, flash'),
      'let me see, want to see, can i see',
    ),
    skipWords(4),
    'your, those, them',
    INTIMATE_BODY_PART,
  ),
  'got/have any nudes',
);

const EXPLICIT_DEMAND = matchAny(
  matchSequence(
    'suck, lick, ride, stroke, touch, rub, eat, choke/sit/gag on',
    'my, your',
    INTIMATE_BODY_PART,
  ),
  matchSequence(
    REQUEST_START,
    `take off your clothes/bra/panties/underwear, take your clothes/bra/panties/underwear off,
    spread your legs, get naked, strip for me, sit on my face, suck me, have sex with me,
    give me sex/head, give me a blowjob/handjob/bj, give me a blow/hand job, make me cum`,
  ),
  matchSequence(
    IMPERATIVE_START,
    'bend over, blow me, get on your knees',
    matchAny(PHRASE_END, 'for me'),
  ),
  matchSequence(
    matchAny(SPEAKER_INTENT, 'can i, let me'),
    'fuck/bang/finger/shag/grope you/your/her/him, cum in/on/inside',
    rejectNext('up, over'),
  ),
  matchSequence(
    'let us, want/like/down to',
    'fuck, shag',
    matchAny(CLAUSE_END, 'me, tonight, now'),
  ),
  matchSequence(
    'bet you have, how big is/are your, nice, lovely',
    matchOptional('a, an'),
    INTIMATE_BODY_PART,
    CLAUSE_END,
  ),
  matchSequence('my', INTIMATE_BODY_PART, 'in/inside/down/on you/your'),
);

const COERCION = matchAny(
  matchSequence(
    'you',
    ADVERBS,
    'owe me',
    matchOptional('a, some'),
    matchAny(INTIMATE_IMAGE, 'sex, blowjob, fuck'),
  ),
  matchSequence(
    'if you',
    ADVERBS,
    'loved/liked/love me, cared',
    skipTokens(4),
    'would, will',
    matchAny(SEXUAL_ACT, matchSequence('send', skipWords(2), 'pics, photos, nudes')),
  ),
  matchSequence(
    'you have/need/got to, you better/must, least you can/could do is',
    SEXUAL_ACT,
    rejectNext('off, up, the, a'),
  ),
  matchSequence(
    SEXUAL_ACT,
    skipTokens(4),
    `whether you like/want it/to or not, even if you say no, or else, or we are done/over,
    or i will leave`,
  ),
  matchSequence('stop being, do not be', ADVERBS, 'a prude, frigid, a cocktease'),
);

export const SEXUAL_PRESSURE = matchAny(IMAGE_DEMAND, EXPLICIT_DEMAND, COERCION);
