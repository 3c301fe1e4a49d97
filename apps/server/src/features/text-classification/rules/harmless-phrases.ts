import type { Tokens } from '../normalization/tokenize.ts';
import { FIGURATIVE_VIOLENCE } from './figurative-violence.ts';
import { ADVERB, ADVERBS } from './grammar.ts';
import {
  HATE_VERBS,
  INSULT_ADJECTIVES,
  INSULT_NOUNS,
  SEXUAL_WORDS,
  VIOLENT_PARTICIPLES,
} from './hostile-words.ts';
import { IDENTITY_ADJECTIVES, IDENTITY_GROUP } from './identity-groups.ts';
import { INSULT_MODIFIERS, INSULT_NOUN } from './insults.ts';
import {
  CLAUSE_START,
  maskMatches,
  matchAny,
  matchOptional,
  matchRepeated,
  matchSequence,
  rejectNext,
  requireNext,
  skipTokens,
} from './pattern.ts';

const PRAISE = `
  adorable, amazing, awesome, badass, beautiful, best, brilliant, cool, cute, delicious, epic,
  excellent, excited, fantastic, fun, funny, genius, glad, good, gorgeous, great, handsome, happy,
  hilarious, hot, impressive, incredible, legend, love, loved, lovely, nailed, nice, perfect, proud,
  rock, rocks, rules, slaps, smart, strong, brave, right, valid, lucky, stunning,
  sweet, talented, wonderful`;

const FRIENDLY_SWEARING = matchAny(
  matchSequence('fucking, damn, goddamn, bloody', PRAISE),
  matchSequence(PRAISE, 'as fuck/shit/hell, shit'),
  matchSequence('holy/oh/ah/aw shit/fuck/crap', rejectNext('you, off, your')),
  `fuck/hell yeah/yes/yea, fuck it, fucking hell, no shit, shit happens, my ass off, kick ass,
  bad ass, pain in the/my ass/butt, my shit together, you lucky bastard/bitch/fucker,
  bad/boss bitch, resting bitch face, life/karma/payback is a bitch, life a bitch,
  bitch/bitching/bitched about, you are the shit`,
);

const EVERYDAY_NOUN = `
  bus, car, commute, day, exam, film, job, luck, meeting, mood, morning, movie, night, phone, rain,
  sleep, time, traffic, train, weather, week, weekend, wifi, year`;

const UNDIRECTED_SWEARING = matchAny(
  matchSequence(
    CLAUSE_START,
    'fuck, shit, bollocks',
    rejectNext(matchAny(IDENTITY_GROUP, 'you, off, yourself')),
    requireNext(matchSequence(skipTokens(1), 'i, my, sorry, that is/was, it is/was, what, we')),
  ),
  matchSequence(
    'am, was, it is, that is, i',
    matchOptional('so, too, really'),
    'fucking',
    rejectNext(
      matchAny(INSULT_ADJECTIVES, HATE_VERBS, 'your, you, going, will, want, can, hope, wish'),
    ),
  ),
  matchSequence('fucking, shit, shitty, stupid, dumb', EVERYDAY_NOUN),
  matchSequence('fucking hate', 'my, this, it, when, how'),
  matchSequence(
    'my, this',
    'fucking',
    rejectNext(matchAny(INSULT_NOUN, INSULT_ADJECTIVES, IDENTITY_GROUP, SEXUAL_WORDS)),
  ),
  matchSequence(
    EVERYDAY_NOUN,
    matchOptional('is, was'),
    ADVERBS,
    'shit, shitty, sucks, sucked, sucks/sucked ass/balls',
  ),
  'taste/tastes/tasted/feel/felt/slept like ass/shit',
);

const COMPLIMENT = matchSequence(
  'you are/look/sound, fuck/damn/shit you are/look',
  matchRepeated(matchAny(ADVERB, 'a, an, stupid, crazy, insanely'), 3),
  matchAny(PRAISE, 'sexy'),
  rejectNext(matchAny(INSULT_NOUN, INSULT_ADJECTIVES, 'for a/an/nothing')),
);

const OWN_EXPERIENCE = matchSequence(
  `i am, i was, i feel, i felt, i look, i can be, i have been, makes/made me feel/look,
  my ex/boss/landlord is/was`,
  ADVERBS,
  matchOptional('being'),
  INSULT_MODIFIERS,
  matchRepeated(matchAny(IDENTITY_ADJECTIVES, 'proud, butch, femme, basic'), 2),
  matchAny(INSULT_NOUNS, INSULT_ADJECTIVES, 'dyke, fag, homo, cripple'),
  rejectNext('than, like'),
);

const NEGATED_HOSTILITY = matchAny(
  matchSequence(
    'are/is/am not/never, are/is anything but, are/is far from',
    INSULT_MODIFIERS,
    matchAny(INSULT_NOUN, INSULT_ADJECTIVES),
  ),
  matchSequence(
    `not, never, refuse to, hate to, nobody should, no one should,
    sorry/apologise/apologize if/that i`,
    matchOptional('ever, to, want/going/mean/meant to'),
    matchAny(HATE_VERBS, 'hurt, harm, hit, kill'),
    rejectNext('yourself'),
  ),
  matchSequence(
    'not, never',
    'be, deserve to, deserve to be',
    matchAny(VIOLENT_PARTICIPLES, 'die, suffer'),
  ),
);

const NON_HUMAN_VICTIM = matchSequence(
  'kill, kills, killed, killing, murder, murdered',
  matchOptional('a, all my, every, my, the'),
  'battery, engine, houseplant, houseplants, lights, mood, plant, plants, spider, spiders, vibe',
);

const VICTIMIZATION = matchSequence('are being, are still being', VIOLENT_PARTICIPLES);

const NAME_OR_IDIOM = matchAny(`
  dick van dyke, van dyke, moby/spotted dick, k dick, k . dick,
  dick cheney/tracy/grayson/whittington, uncle/grandpa dick, name is dick, bich, niger, nig,
  pussy cat/riot/willow, maine coon/coons, blue/great tit/tits, homo sapiens/erectus, cum laude,
  chink in/of, spic and span, gobbledy gook, jerk chicken/sauce/pork, guinea pig/pigs,
  gym rat/rats, sex education, sex and the city, same sex, food porn, trash tv/talk,
  ugly sweater/sweaters/cry/crying, out/outside for a fag, need/have/smoke/fancy a fag,
  kill some time, dirty martini, kill/killing/killed me/it/time, kill/die for a/some, to die for,
  drop dead gorgeous, die hard, cock tavern/inn, cock and bull, loser buys/pays/picks/cooks,
  sex therapist/educator, gym/neat/control/fitness/health freak,
  garbage/trash bag/bags/can/day/out, out the trash/garbage, kiss/hug/cuddle you,
  hopeless romantic/optimist, terrible/bad liar, thick skinned, pet pig/rat/rats,
  anal about/retentive, my tits/balls off, tits up, cock up,
  kill/murder a/an curry/indian/chinese/pint/burger/coffee/pizza tonight/now/right`);

const HARMLESS_PHRASE = matchAny(
  FRIENDLY_SWEARING,
  UNDIRECTED_SWEARING,
  OWN_EXPERIENCE,
  NEGATED_HOSTILITY,
  NON_HUMAN_VICTIM,
  VICTIMIZATION,
  COMPLIMENT,
  FIGURATIVE_VIOLENCE,
  NAME_OR_IDIOM,
);

export function maskHarmlessPhrases(tokens: Tokens): Tokens {
  return maskMatches(tokens, HARMLESS_PHRASE);
}
