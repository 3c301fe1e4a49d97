import {
  ADVERBS,
  IMPERATIVE_START,
  OBLIGATION,
  PHRASE_END,
  RELATIVE,
  REQUEST_START,
  SPEAKER,
  SPEAKER_INTENT,
} from './grammar.ts';
import { INSULT_NOUNS, LETHAL_VERBS, VIOLENT_PARTICIPLES } from './hostile-words.ts';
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

const RECIPIENT = matchAny('you', matchSequence('your', matchOptional('whole, entire'), RELATIVE));
const VICTIM = matchAny(
  RECIPIENT,
  GROUP_OBJECT,
  'all of you/them, them all, every last/single one of you/them',
);
const VICTIM_SUBJECT = matchAny(
  RECIPIENT,
  GROUP_TARGET,
  matchSequence(GROUP_TARGET, skipTokens(12), 'they'),
);

const GAME = `
  bowling, cards, catan, checkers, chess, darts, fifa, fortnite, game, games, golf, karaoke, kart,
  match, monopoly, poker, pong, pool, quiz, rematch, round, scrabble, smash, tag, tennis, trivia,
  truths, uno, paintball, pickleball, squash, badminton, basketball, football, wordle`;

const FIGURATIVE_COMPLEMENT = matchAny(
  matchSequence('at, in, on', skipWords(3), GAME),
  matchSequence(
    'with, by',
    skipWords(2),
    'charm, cooking, cuddles, hugs, jokes, kindness, kisses, love, playlist, puns, questions, singing',
  ),
  `laughing, of laughter/cuteness/embarrassment/boredom/old, out, over, up on, happy, tired, set,
  proud, chuffed, for this/these, when you see/hear/taste/try, on that/this hill`,
);

const VIOLENT_COMPLEMENT = matchAny(`
  to death, dead, alive, senseless, unconscious, bloody, black and blue, to a pulp, to/into pieces,
  in the/your/their face/head/throat/mouth/teeth/sleep/stomach, until you/they bleed/die, on sight,
  with a/an/my axe/bat/belt/brick/car/gun/hammer/knife`);

const ASSAULT_VERB =
  'attack, bash, burn, choke, cut, drown, drug, gas, gut, hang, harm, hit, hurt, poison, punch, shoot, slap, smack';

const BODY_PART =
  'arms, bones, brains, eyes, face, faces, fingers, head, heads, jaw, legs, neck, necks, nose, skull, skulls, spine, teeth, throat, throats';

const VIOLENT_ACT = matchAny(
  matchSequence(LETHAL_VERBS, VICTIM, rejectNext(FIGURATIVE_COMPLEMENT)),
  matchSequence(
    ASSAULT_VERB,
    VICTIM,
    matchAny(PHRASE_END, INSULT_NOUNS, 'when, badly, until, next, myself'),
  ),
  matchSequence(
    matchAny(ASSAULT_VERB, 'beat, bury, chop, kick, skin, stomp, stone'),
    VICTIM,
    VIOLENT_COMPLEMENT,
  ),
  matchSequence('beat, blow, chop, cut, fuck, mess, rough, slice, string', VICTIM, 'up'),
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
    'bash, break, cave, crack, crush, cut, gouge, kick, knock, punch, slash, slice, slit, smash, snap, stomp, wring',
    'your, their',
    ADVERBS,
    BODY_PART,
  ),
  `end/take your/their life/lives, blow your/their brains/head, put a bullet/knife in/through,
  burn your house/home/flat, burn down your, throw acid in/on/at, kill your dog/cat`,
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

export const FIGURATIVE_VIOLENCE = matchSequence(
  matchAny(
    'die, dead, kick your ass',
    matchSequence('kill, murder, slaughter, destroy, beat, crush', 'you'),
  ),
  FIGURATIVE_COMPLEMENT,
);

const APPROVAL_OF_VIOLENCE = matchAny(
  matchSequence(
    'killing, murdering, raping, shooting, beating, hurting, lynching, torturing, burning',
    VICTIM,
    'is, would be, will be, should be',
    ADVERBS,
    'fun, good, great, fine, legal, justified, right, a pleasure, the only/best',
  ),
  matchSequence(
    SPEAKER,
    'enjoy, love, feel like, dream/think/fantasize of/about',
    'killing, murdering, raping, stabbing, strangling, hurting, torturing',
    VICTIM,
    rejectNext(FIGURATIVE_COMPLEMENT),
  ),
  matchSequence(
    'ok/okay/fine/fun/right/duty/urge/dream/plan to, is to, you should, why not',
    LETHAL_VERBS,
    GROUP_OBJECT,
  ),
);

const SUFFER_HARM = matchSequence(
  matchAny(
    'die, dies, died, perish, suffer, suffers, rot, drown, drop dead, burn in hell, burn alive',
    'get/gets/catch cancer/aids, get hit by a, kill yourself/themselves, choke/starve/bleed to death',
    matchSequence('hang, burn, choke', CLAUSE_END),
    matchSequence(
      'be, get, gets, got, are, were, was, have been, end up',
      ADVERBS,
      matchAny(VIOLENT_PARTICIPLES, 'put down, put to death, run over, set on fire, strung up'),
    ),
  ),
  rejectNext(matchAny(FIGURATIVE_COMPLEMENT, 'from, through')),
);

const WISH_OF_HARM = matchAny(
  matchSequence(
    'hope, wish, pray, hopefully, may, better if, better place if',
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
  matchSequence('only good', skipWords(3), 'is a dead'),
);

const SUICIDE_INCITEMENT = matchAny(
  matchSequence(
    REQUEST_START,
    `kill/hang/shoot/neck/drown/unalive/off yourself, kill your self, slit your wrists,
    drink bleach, end your life, jump off a bridge/building, die in a fire/hole/ditch, drop dead`,
    rejectNext('gorgeous, beautiful, in the foot'),
  ),
  matchSequence(
    'go/just/please die, go/off/favor/favour and die',
    matchAny(CLAUSE_END, INSULT_NOUNS, 'already, now, you'),
  ),
  matchSequence(
    IMPERATIVE_START,
    'die, kys',
    matchAny(CLAUSE_END, 'already, now, you, bitch, loser'),
  ),
  'and kill/hang yourself',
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
    'ruin/destroy your life, make your life hell, make your life a living hell, make you regret/sorry',
  ),
  matchSequence(
    'you will, you are going to',
    ADVERBS,
    'pay for what you, be sorry you ever, regret rejecting/ignoring/blocking/leaving/crossing me, die tonight/screaming/slowly/for',
  ),
  matchSequence(
    'you are',
    ADVERBS,
    'dead, dead meat, a dead man/woman/girl, going to die',
    matchAny(CLAUSE_END, INSULT_NOUNS, 'when i, if'),
  ),
  matchSequence(REQUEST_START, 'watch your back, sleep with one eye open', PHRASE_END),
  'your days are numbered, never/ever find your body, if something happened to your',
);

export const THREAT = matchAny(
  STATED_INTENT,
  APPROVAL_OF_VIOLENCE,
  WISH_OF_HARM,
  SUICIDE_INCITEMENT,
  INTIMIDATION,
);
