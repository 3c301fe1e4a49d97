import { FIGURATIVE_COMPLEMENT } from './figurative-violence.ts';
import {
  ADVERBS,
  IMPERATIVE_START,
  PHRASE_END,
  REQUEST_START,
  SPEAKER,
  SPEAKER_INTENT,
} from './grammar.ts';
import { INSULT_NOUNS, LETHAL_VERBS } from './hostile-words.ts';
import { GROUP_OBJECT, GROUP_TARGET } from './identity-groups.ts';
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
import { RECIPIENT, VICTIM, VICTIM_SUBJECT } from './victims.ts';
import { SUICIDE_INCITEMENT, WISH_OF_HARM } from './wishes-of-harm.ts';

export const VIOLENT_COMPLEMENT = matchAny(`
  to death, dead, alive, senseless, unconscious, bloody, black and blue, to a pulp, to/into pieces,
  in the/your/their face/head/throat/mouth/teeth/sleep/stomach, until you/they bleed/die, on sight,
  with a/an/my axe/bat/belt/brick/car/gun/hammer/knife`);

export const ASSAULT_VERB = `
  attack, bash, burn, choke, cut, drown, drug, gas, gut, hang, harm, hit, hurt, poison, punch,
  shoot, slap, smack`;

export const VIOLENT_GERUND = `
  burning, executing, exterminating, hurting, killing, lynching, murdering, raping, shooting,
  slaughtering, stabbing, strangling, torturing`;

export const BODY_PART = `
  arms, bones, brains, eyes, face, faces, fingers, head, heads, jaw, legs, neck, necks, nose,
  skull, skulls, spine, teeth, throat, throats`;

export const VIOLENT_ACT = matchAny(
  matchSequence(LETHAL_VERBS, VICTIM, rejectNext(FIGURATIVE_COMPLEMENT)),
  matchSequence(
    ASSAULT_VERB,
    VICTIM,
    matchAny(PHRASE_END, INSULT_NOUNS, 'when i see/find, badly, until, next, myself'),
  ),
  matchSequence(
    matchAny(ASSAULT_VERB, 'beat, bury, chop, kick, skin, stomp, stone'),
    VICTIM,
    VIOLENT_COMPLEMENT,
  ),
  matchSequence(
    'beat, blow, chop, cut, fuck, mess, rough, slice, string',
    VICTIM,
    'up',
    rejectNext('a, an, some, the'),
  ),
  matchSequence(
    'end, bury',
    'you',
    matchAny('and your, in my/the garden/woods/yard/ground', INSULT_NOUNS),
  ),
  matchSequence('put', VICTIM, 'down', matchAny(CLAUSE_END, 'like')),
  matchSequence(
    'rip, tear, cut, chop, hack',
    'your, their',
    matchAny(BODY_PART, 'balls, dick, guts, heart, tongue'),
    'off, out, open',
  ),
  matchSequence('rape, stab, lynch, behead, torture', 'him, her, them', PHRASE_END),
  matchSequence(
    'kill, murder',
    'everyone, everybody, him/her/them and his/her/their',
    rejectNext(FIGURATIVE_COMPLEMENT),
  ),
  matchSequence('start, keep', VIOLENT_GERUND, GROUP_OBJECT),
  matchSequence('hunt, gun, mow', VICTIM, 'down'),
  matchSequence('run', VICTIM, 'over', matchAny(PHRASE_END, 'with')),
  matchSequence(
    'wipe out, get rid of, hunt down, beat up, gun down, rid the world of',
    GROUP_OBJECT,
  ),
  matchSequence('set, light', matchAny(VICTIM, 'your house/car/home'), 'on fire, alight'),
  matchSequence(
    'put',
    VICTIM,
    'in a/the coma/grave/ground/hospital/morgue, in hospital, in a body bag, six feet under',
  ),
  matchSequence(
    'make, watch, see',
    VICTIM,
    'bleed, suffer, die, dead, disappear, hang, burn',
    PHRASE_END,
  ),
  matchSequence(
    'beat/kick/knock/slap/punch the',
    skipWords(2),
    'out of',
    VICTIM,
    rejectNext(FIGURATIVE_COMPLEMENT),
  ),
  matchSequence(
    `bash, break, cave, crack, crush, cut, gouge, kick, knock, punch, slash, slice, slit, smash,
    snap, stomp, wring`,
    matchOptional('both, all, both/all of'),
    'your, their',
    ADVERBS,
    BODY_PART,
  ),
  `end/take your/their life/lives, blow your/their brains/head, put a bullet/knife in/through,
  burn your house/home/flat, burn down your, throw acid in/on/at, kill/poison your dog/cat,
  break every bone`,
);

const STATED_INTENT = matchAny(
  matchSequence(matchAny(SPEAKER_INTENT, IMPERATIVE_START), VIOLENT_ACT),
  matchSequence(
    GROUP_TARGET,
    skipTokens(8),
    SPEAKER_INTENT,
    matchAny(LETHAL_VERBS, ASSAULT_VERB),
    'them, him, her',
    rejectNext('a, up'),
  ),
);

const APPROVAL_OF_VIOLENCE = matchAny(
  matchSequence(
    VIOLENT_GERUND,
    VICTIM,
    'is, would be, will be, should be',
    ADVERBS,
    'fun, good, great, fine, legal, justified, right, a pleasure, the only/best',
  ),
  matchSequence(
    SPEAKER,
    'enjoy, love, feel like, dream/think/fantasize of/about',
    VIOLENT_GERUND,
    VICTIM,
    rejectNext(FIGURATIVE_COMPLEMENT),
  ),
  matchSequence(
    'ok/okay/fine/fun/right/duty/urge/dream/plan to, is to, you should, why not',
    LETHAL_VERBS,
    GROUP_OBJECT,
  ),
);

const INTIMIDATION = matchAny(
  matchSequence(
    matchUnlessAfter('now, that, think, so, once, if, do', SPEAKER),
    'know where',
    RECIPIENT,
    'live, lives, sleep, go to school',
    matchAny(CLAUSE_END, INSULT_NOUNS, 'and'),
  ),
  matchSequence(
    SPEAKER_INTENT,
    `ruin/destroy your life, make your life hell, make your life a living hell,
    make you regret/sorry`,
  ),
  matchSequence(
    'you will, you are going to',
    ADVERBS,
    `pay for what you, be sorry you ever, regret rejecting/ignoring/blocking/leaving/crossing me,
    die tonight/screaming/slowly/for`,
  ),
  matchSequence(
    'you are',
    ADVERBS,
    'dead, dead meat, a dead man/woman/girl, going to die',
    matchAny(CLAUSE_END, INSULT_NOUNS, 'when i, if'),
  ),
  matchSequence(REQUEST_START, 'watch your back, sleep with one eye open', PHRASE_END),
  matchSequence(
    'you will, you are going to',
    'be, get, end up',
    'killed, murdered, raped, stabbed',
  ),
  matchSequence('gun, knife', skipTokens(8), 'use it on you, with your name on'),
  matchSequence(VICTIM_SUBJECT, 'will, are going to', 'get what is coming to'),
  `your life will end, your days are numbered, never/ever find your body,
  if something happened to your`,
);

export const THREAT = matchAny(
  STATED_INTENT,
  APPROVAL_OF_VIOLENCE,
  WISH_OF_HARM,
  SUICIDE_INCITEMENT,
  INTIMIDATION,
);
