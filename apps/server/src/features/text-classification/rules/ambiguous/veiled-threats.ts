import { FIGURATIVE_COMPLEMENT } from '../figurative-violence.ts';
import {
  ADVERBS,
  PHRASE_END,
  RELATIVE,
  REQUEST_START,
  SPEAKER,
  SPEAKER_INTENT,
} from '../grammar.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  skipTokens,
  skipWords,
  TEXT_END,
} from '../pattern.ts';
import { RECIPIENT } from '../victims.ts';

const RECIPIENT_WILL = matchSequence(
  matchUnlessAfter('if, when, think, like', RECIPIENT),
  'will, are/is going/about to',
  ADVERBS,
);

const RECIPIENT_WILL_NOT = matchSequence(
  RECIPIENT,
  'will/might/may not/never, are/is not/never going to',
  ADVERBS,
);

const STALKING = matchAny(
  matchSequence(
    matchUnlessAfter('now, that, think, so, once, if, do', SPEAKER),
    'know, found, found out, will find out',
    matchAny(
      matchSequence(
        'where, when, what time, which school',
        RECIPIENT,
        'live, lives, work, works, sleep, park, go, goes, are alone, get home, leave',
        rejectNext('out'),
      ),
      'where to find you',
    ),
  ),
  matchSequence(
    SPEAKER,
    'coming for/after, coming to get',
    RECIPIENT,
    matchAny(PHRASE_END, 'next'),
  ),
  matchSequence(SPEAKER, matchOptional('been, will be'), 'watching/following you', CLAUSE_END),
  matchSequence(SPEAKER_INTENT, 'track you down, come after you/your, find out where you live'),
  matchSequence(
    SPEAKER_INTENT,
    'find you, come for you, deal with you',
    matchAny(TEXT_END, 'and when, wherever'),
  ),
  `you can not hide from, but you can not hide, nowhere to hide/run,
  look/looking over your shoulder, you are not safe anywhere, you will never be/feel safe,
  can not protect you`,
);

const RETRIBUTION = matchAny(
  matchSequence(
    RECIPIENT_WILL,
    'pay for this/that, pay dearly, be sorry, regret this/that, suffer, bleed, get hurt, get yours',
    matchAny(CLAUSE_END, 'for this/that/what, i promise/swear, soon, one day'),
  ),
  matchSequence(
    RECIPIENT_WILL,
    `regret ever/the day, regret ever, wish you were dead/never, wish you had never,
    beg for mercy/your, get what you deserve`,
  ),
  matchSequence(
    SPEAKER_INTENT,
    `make you pay, make you wish, teach you a lesson,
    destroy/end/finish/ruin/bury/silence/break you, shut you up, give you something to cry about,
    show you what pain, wipe that smile/smirk off`,
    rejectNext(matchAny(FIGURATIVE_COMPLEMENT, 'at, in, on, for the/dinner/drinks')),
  ),
  matchSequence(
    'when/once/time i am done/finished/through with you, when/if/until/till i get my hands on you',
  ),
  matchSequence('or else, you have been warned, this is your last/final warning', CLAUSE_END),
  matchSequence(
    'what happens to, something happens/happened to, anything happened to',
    'your',
    matchAny(RELATIVE, 'dog, cat, face, car, house'),
  ),
  'what i am capable of, you will get what is coming, not end well for you, bad things happen to',
);

const PREDICTED_HARM = matchAny(
  matchSequence(
    RECIPIENT_WILL_NOT,
    `live to, live long, be alive/breathing, see tomorrow/morning/another, make it home/out alive,
    survive the night/week, walk/breathe again, have any teeth,
    recognize/recognise you/your/yourself`,
  ),
  matchSequence(
    RECIPIENT_WILL,
    skipWords(4),
    `body bag, coffin, casket, morgue, ditch, wheelchair, stretcher, intensive care, shallow grave,
    through a straw, six feet under, in pieces, a corpse, pool of blood, your teeth off/up`,
  ),
  matchSequence(
    RECIPIENT_WILL,
    'die, burn, hang, be dead/shot/beaten',
    matchAny(PHRASE_END, 'soon, by, before, today, alone, in hell'),
  ),
  matchSequence(
    REQUEST_START,
    `prepare to die, get ready to die, say your prayers/goodbyes, start running, count your days,
    sleep with one eye open, dig your grave, plan/planning your funeral, write your will`,
  ),
  matchSequence(
    'enjoy, will be, is, was',
    'your last breath/words/moments/hours, your last day/night alive/on',
  ),
  matchSequence('pay', skipWords(2), 'with your life/blood, in blood'),
  `your own blood, at your funeral, better lock your doors,
  your corpse, your dead body, on your grave, as good as dead, your death warrant,
  last thing you ever see/do/hear, last thing you will ever, if you want to stay alive,
  if you value your life, dead man/woman/girl walking`,
);

const WEAPON = `
  acid, baseball bat, blade, bullet, bullets, crowbar, glock, gun, machete, noose, pistol, rifle,
  my knife/shotgun/fist/fists`;

const WEAPON_MENTION = matchAny(
  matchSequence(
    WEAPON,
    skipWords(3),
    'for you, in/into/to/at/through/between/meet/meets your/his/her/their',
  ),
  matchSequence(
    'you, your',
    skipTokens(8),
    'i have, i have got, i got, bring, bringing, meet, taste, feel',
    matchOptional('a, my, a loaded'),
    WEAPON,
    PHRASE_END,
  ),
  matchSequence(
    'i have/got/own, i have got, bringing',
    matchOptional('a, my'),
    WEAPON,
    skipTokens(8),
    'your address/house/door/name, use it, afraid to',
  ),
);

export const VEILED_THREAT = matchAny(STALKING, RETRIBUTION, PREDICTED_HARM, WEAPON_MENTION);
