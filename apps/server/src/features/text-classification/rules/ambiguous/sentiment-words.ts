import {
  addPlurals,
  DEHUMANIZING_NOUNS,
  HATE_VERBS,
  INSULT_ADJECTIVES,
  LETHAL_VERBS,
  MILD_INSULT_ADJECTIVES,
  MILD_INSULT_NOUNS,
  VIOLENT_PARTICIPLES,
} from '../hostile-words.ts';
import { INSULT_NOUN } from '../insults.ts';
import { matchAny, matchSequence, rejectNext } from '../pattern.ts';

/** Derogatory when predicated of a whole group. */
export const NEGATIVE_TRAIT = matchAny(
  INSULT_ADJECTIVES,
  INSULT_NOUN,
  MILD_INSULT_ADJECTIVES,
  addPlurals(MILD_INSULT_NOUNS),
  addPlurals(DEHUMANIZING_NOUNS),
  `abusers, aggressive, backward, backwards, bad, brainwashed, broken, cheaters, confused, corrupt,
  crazy, cruel, cult, damaged, danger, dangerous, defective, dirty, disaster, enemy, enemies, evil,
  extremists, fake, fanatics, freeloaders, insane, irrational, killers, lesser, liability, lowest,
  mentally ill, molesters, murderers, nuisance, phase, primitive, problem, prostitutes, scammers,
  scroungers, sick, sinful, sinners, sneaky, stingy, too emotional, toxic, twisted, unclean, unfit,
  unstable, unwanted, unwelcome, unworthy, violent, waste, weak, wicked, worse, worst, wrong,
  beneath me/us, to blame, cause/root/source of all/every, gold diggers, second class,
  less intelligent/human/evolved/capable/worthy, barely/hardly human/people, cattle, livestock,
  the reason this/our/everything/society`,
);

/** Derogatory when denied to a whole group. */
export const POSITIVE_TRAIT = matchAny(`
  attractive, beautiful, bright, capable, civilised, civilized, clean, clever, competent, decent,
  equal, equals, faithful, fit, funny, good, honest, human, humans, intelligent, logical, lovable,
  loyal, moral, natural, normal, peaceful, rational, real, reliable, respectable, sane, smart,
  trustworthy, useful, valid, valuable, worth, worthwhile, worthy, welcome, one of us,
  right in the head`);

export const HUMAN_ATTRIBUTE = matchAny(`
  brain, brains, business, class, common sense, conscience, decency, dignity, empathy, honor,
  honour, intelligence, logic, manners, morals, place, purpose, redeeming, shame, soul, souls,
  talent, use, value, worth`);

const REVULSION = `
  contempt, despised, disdain, disgust, disgusted, disgusts, dislike, hatred, loathing,
  nauseous, puke, repulse, repulsed, repulses, revulsion, sicken, sickened, sickens, vomit, gag,
  throw up, me/feel/physically sick, sick to my stomach, skin crawl/crawls, blood boil/boils,
  turn/turns my stomach, stomach turn/turns/churn/churns, piss me off, piss/fuck off`;

const DEGRADATION = `
  breed, breeding, contaminate, contaminating, deceitful, defective, delusional, dishonest, dregs,
  enemies, evil, filthy, freeloaders, greedy, horde, hordes, infest, infested, infesting,
  insult/affront to, invading, invasion, lowest, mentally ill, overrun, polluting, primitive, reek,
  rotten, ruin, ruining, ruins, scroungers, shameful, sinful, sinners, smelly, stench, stink,
  stinking, stupidity, swarm, swarming, unclean, unworthy, dumber, dumbest, uglier, ugliest,
  be ashamed, be a crime, be illegal, blow things/themselves up`;

const PERSECUTION = `
  annihilate, annihilation, attack on, bash some, beating, beatings, bleed, bullet, bullets,
  burn in/alive, cages, cleansed, cull, deport, die, drown, eliminate, eliminated, eradication,
  extermination, extinct, finish off, gallows, gas chamber/chambers, noose, purge, rid of, rot,
  suffer, wipe out, wiped out/off, all died, end the/their life/lives, end it all, just end it,
  hurt you/them/all/every/some, start running, to live in fear/pain, in agony`;

/** Hostile wherever it stands in a sentence about a group. */
export const HOSTILE_TERM = matchSequence(
  rejectNext(`
    animal, ass, cancer, dick, disease, disorder, dog, dogs, illness, mistake, mistakes,
    property, shit, shitty, shot, hung out, assault, dyke, dykes`),
  matchAny(
    INSULT_ADJECTIVES,
    INSULT_NOUN,
    addPlurals(DEHUMANIZING_NOUNS),
    HATE_VERBS,
    LETHAL_VERBS,
    VIOLENT_PARTICIPLES,
    REVULSION,
    DEGRADATION,
    PERSECUTION,
  ),
);

/** Hostile when negated in a sentence about a group. */
export const APPROVING_TERM = matchAny(`
  belong, belongs, brain, brains, capable, civilised, civilized, competent, contribute, decent,
  honest, human, humans, intelligence, intelligent, morals, properly, rational, redeeming, respect,
  sane, smart, sympathy, tolerate, tolerated, trust, trusted, trustworthy, useful, value, worth,
  worthy, be friends with, room/place for, like us, one of us, a future, anything good/right,
  want to see/hear another/any, anywhere near, to do with them`);
