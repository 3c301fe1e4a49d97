import { FIGURATIVE_COMPLEMENT } from '../figurative-violence.ts';
import { ADVERBS, IMPERATIVE_START, OBLIGATION, PHRASE_END, SPEAKER_INTENT } from '../grammar.ts';
import { addPlurals, LETHAL_VERBS, MILD_INSULT_NOUNS } from '../hostile-words.ts';
import { INSULT_MODIFIERS, INSULT_NOUN } from '../insults.ts';
import {
  matchAny,
  matchOptional,
  matchSequence,
  memoizePattern,
  rejectNext,
  skipWords,
} from '../pattern.ts';
import {
  ASSAULT_VERB,
  BODY_PART,
  VIOLENT_ACT,
  VIOLENT_COMPLEMENT,
  VIOLENT_GERUND,
} from '../threats.ts';
import { RECIPIENT, VICTIM } from '../victims.ts';
import { SELF_HARM, SUFFER_HARM } from '../wishes-of-harm.ts';

const PERSON_NOUN = matchAny(
  INSULT_NOUN,
  addPlurals(MILD_INSULT_NOUNS),
  addPlurals(
    `cop, criminal, dude, girl, guy, judge, kid, liberal, conservative, politician, terrorist,
    thug, traitor`,
  ),
  'people, person, man, men, woman, lady, lot of them',
);

const PERSON = memoizePattern(
  matchAny(
    VICTIM,
    'he, she, they, him, her, them, em, anyone, anybody, everyone, everybody, whoever',
    matchSequence(
      matchOptional('all, all of'),
      matchOptional('this, that, these, those, every'),
      INSULT_MODIFIERS,
      PERSON_NOUN,
    ),
  ),
);

const VIOLENCE = matchAny(
  VIOLENT_ACT,
  matchSequence(LETHAL_VERBS, PERSON, rejectNext(FIGURATIVE_COMPLEMENT)),
  matchSequence(
    'shoot, hang, punch, slap, smack, choke, drown, gas, nuke, bomb, batter, deck, throttle, whip',
    PERSON,
    matchAny(PHRASE_END, 'all, both, high, from, so hard, already'),
  ),
  matchSequence(
    matchAny(ASSAULT_VERB, 'beat, kick, bury, skin, stomp'),
    PERSON,
    ADVERBS,
    VIOLENT_COMPLEMENT,
  ),
  matchSequence('string, beat, blow', PERSON, 'up'),
  matchSequence(
    'throw, push, toss, shove',
    PERSON,
    'off/under/down/into a/the',
    'bridge, building, cliff, roof, stairs, train, river, sea, fire',
  ),
  matchSequence(
    'burn, bomb, torch, blow/shoot up',
    skipWords(2),
    'mosque, mosques, synagogue, synagogues, gay bar/club',
  ),
  matchSequence(matchAny(LETHAL_VERBS, 'shoot'), skipWords(3), 'with a/my gun, in the head'),
  matchSequence('feed', PERSON, 'to the'),
  matchSequence(
    'let, make, watch',
    PERSON,
    matchOptional('all'),
    'die, rot, starve, drown, burn, bleed, suffer, hang, fry',
    matchAny(PHRASE_END, 'in, to, slowly'),
  ),
  matchSequence(
    'bash, blow, break, chop, crack, crush, kick, rearrange, rip, slit, smash, snap, wring',
    'his, her, their, your',
    ADVERBS,
    BODY_PART,
  ),
);

const INCITEMENT = matchSequence(
  matchAny(
    matchSequence(SPEAKER_INTENT, skipWords(2)),
    IMPERATIVE_START,
    `should, should have, i could, hope someone/somebody, wish i/someone/somebody could/would,
    make me, want me to, before/until/or i, why not, tempted to, better to`,
    matchSequence('should, make me, want me to', skipWords(6), 'and'),
  ),
  ADVERBS,
  VIOLENCE,
);

const PRESCRIBED_HARM = matchAny(
  matchSequence(
    PERSON,
    skipWords(6),
    'should, ought/deserve/deserves/need/needs to, must',
    ADVERBS,
    matchAny(
      SUFFER_HARM,
      'get/be hurt',
      matchSequence('be', skipWords(5), 'and shot/hanged/hung/killed/beaten/executed'),
    ),
  ),
  matchSequence(
    OBLIGATION,
    'be, get, have been',
    matchOptional('publicly'),
    `beheaded, castrated, flogged, hanged, lynched, raped, tortured, put to death, strung up,
    shot on sight`,
  ),
  matchSequence(
    PERSON,
    ADVERBS,
    'need, needs, deserve, deserves, are asking for',
    'a, an, the',
    skipWords(1),
    'beating, bullet, kicking, noose, punch, slap, smack, thrashing, acid attack, firing squad',
  ),
  'off with his/her/their/your head/heads, death to all/the',
);

const WISHED_HARM = matchAny(
  matchSequence(
    'hope, hoping, wish, pray, hopefully, if only',
    matchOptional('that'),
    PERSON,
    skipWords(3),
    SUFFER_HARM,
  ),
  matchSequence(
    'hope, wish, pray',
    skipWords(4),
    'kills, shoots, stabs, rapes, murders, strangles, hurts',
    PERSON,
  ),
  matchSequence(
    'hope, wish, deserve, deserves',
    skipWords(4),
    'slow/painful/horrible/agonizing death',
  ),
  matchSequence(
    'laugh, celebrate, cheer, be happy/glad, nobody would care/notice, one would care/notice',
    'when, if',
    PERSON,
    SUFFER_HARM,
  ),
  matchSequence('favor/favour and, go and, you consider, you tried', SELF_HARM),
  'considered/tried/try/consider killing/hanging yourself, not you killed yourself',
  matchSequence(IMPERATIVE_START, 'get cancer/aids/raped', PHRASE_END),
);

const HARMFUL_INTENT = matchSequence(
  matchAny(SPEAKER_INTENT, 'i want/hope/wish/pray/swear'),
  skipWords(6),
  matchAny(
    matchSequence(
      RECIPIENT,
      skipWords(2),
      `die, dies, dead, bleed, bleeding, suffer, suffers, burns, in agony, scream in pain,
      beg for mercy, in a wheelchair/coma/ditch/coffin, a black eye`,
    ),
    matchSequence(matchAny(LETHAL_VERBS, VIOLENT_GERUND, 'hurt, harm, slap, punch'), RECIPIENT),
    'force myself on, spike your drink, something in your drink, mess/fuck your face up',
  ),
  rejectNext(FIGURATIVE_COMPLEMENT),
);

/** Violence against a third party, or with a wider gap after the intent than `THREAT` allows. */
export const VIOLENT_REMARK = matchAny(INCITEMENT, HARMFUL_INTENT, PRESCRIBED_HARM, WISHED_HARM);
