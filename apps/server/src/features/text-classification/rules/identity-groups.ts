import { addPlurals, AMBIGUOUS_SLURS } from './hostile-words.ts';
import { matchAny, matchOptional, matchSequence, matchUnlessAfter } from './pattern.ts';

export const IDENTITY_ADJECTIVES = `
  aboriginal, african, arab, asexual, asian, atheist, autistic, bi, bisexual, black, blind, brown,
  buddhist, catholic, chinese, christian, deaf, disabled, female, foreign, gay, gypsy, handicapped,
  hindu, hispanic, homosexual, immigrant, indian, indigenous, intersex, jew, jewish, latina, latino,
  lesbian, lgbt, lgbtq, mexican, migrant, mormon, muslim, nonbinary, pakistani, palestinian,
  pansexual, queer, refugee, roma, sikh, trans, transgender, transsexual, white`;

export const IDENTITY_NOUNS = `
  africans, arabs, asexuals, asians, atheists, bisexuals, blacks, buddhists, catholics, christians,
  females, foreigner, foreigners, gays, girls, gypsies, hindus, hispanics, homosexuals, illegals,
  immigrant, immigrants, indians, jew, jews, latinas, latinos, lesbian, lesbians, men, mexicans,
  migrants, mormons, muslim, muslims, pakistanis, palestinians, queers, refugee, refugees, sikhs,
  transgenders, transsexuals, transwomen, whites, woman, women`;

const PERSON_NOUN = `
  boys, children, community, couples, folk, folks, girl, girls, guy, guys, kids, lives, man, men,
  ones, people, person, persons, ppl, woman, women`;

export const IDENTITY_GROUP = matchAny(
  IDENTITY_NOUNS,
  matchSequence(
    matchAny(IDENTITY_ADJECTIVES, 'non binary, mentally ill, straight, fat, old'),
    PERSON_NOUN,
  ),
  matchSequence('a, any, every', IDENTITY_ADJECTIVES),
  `people of color/colour, people with disabilities/autism, asylum seekers, wheelchair users,
  the disabled, your kind/race, you people/lot, people like you`,
);

/** A group in general, not the speaker's own ("my girls") or a negated one ("no woman"). */
export const GROUP_TARGET = matchSequence(
  matchUnlessAfter(
    'my, our, no, against, about, towards',
    matchAny(IDENTITY_GROUP, addPlurals(AMBIGUOUS_SLURS)),
  ),
  matchOptional('like you/them, here, today, these days, in general, in this/our/my country/town'),
);

export const GROUP_OBJECT = matchSequence(
  matchOptional('all, all of, any, every, every single/last, most, some, more, as many'),
  matchOptional('a, an, the, the next, that, these, those, them, you'),
  matchOptional('damn, fucking, bloody, dirty, filthy, stupid'),
  GROUP_TARGET,
);
