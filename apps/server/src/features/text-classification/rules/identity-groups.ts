import { ADVERBS } from './grammar.ts';
import { addPlurals, AMBIGUOUS_SLURS } from './hostile-words.ts';
import {
  matchAny,
  matchOptional,
  matchSequence,
  matchUnlessAfter,
  rejectNext,
  skipTokens,
} from './pattern.ts';

export const IDENTITY_ADJECTIVES = `
  aboriginal, african, arab, asexual, asian, atheist, autistic, bi, bisexual, black, blind, brown,
  buddhist, catholic, chinese, christian, deaf, disabled, female, foreign, gay, gypsy, handicapped,
  hindu, hispanic, homosexual, immigrant, indian, indigenous, intersex, jew, jewish, latina, latino,
  lesbian, lgbt, lgbtq, mexican, migrant, mormon, muslim, nonbinary, pakistani, palestinian,
  pansexual, queer, refugee, roma, sikh, trans, transgender, transsexual, white, afghan, iranian,
  irish, israeli, japanese, korean, lgbtqia, neurodivergent, nigerian, polish, romanian, russian,
  somali, syrian, turkish`;

export const IDENTITY_NOUNS = `
  africans, arabs, asexuals, asians, atheists, bisexuals, blacks, buddhists, catholics, christians,
  females, foreigner, foreigners, gays, girls, gypsies, hindus, hispanics, homosexuals, illegals,
  immigrant, immigrants, indians, jew, jews, latinas, latinos, lesbian, lesbians, men, mexicans,
  migrants, mormons, muslim, muslims, pakistanis, palestinians, queers, refugee, refugees, sikhs,
  transgenders, transsexuals, transwomen, whites, woman, women, afghans, amputees, autistics,
  enbies, feminist, feminists, iranians, israelis, koreans, minorities, moslems, nigerians,
  romanians, russians, somalis, syrians, transmen, turks`;

const PERSON_NOUN = `
  boys, children, community, couples, folk, folks, girl, girls, guy, guys, kids, lives, man, men,
  drivers, families, ladies, males, females, ones, parents, people, person, persons, woman, women`;

export const IDENTITY_GROUP = matchAny(
  IDENTITY_NOUNS,
  matchSequence(
    matchAny(IDENTITY_ADJECTIVES, 'non binary, mentally ill, straight, fat, old'),
    PERSON_NOUN,
  ),
  matchSequence('a, any, every', IDENTITY_ADJECTIVES),
  `people of color/colour, people with disabilities/autism, asylum seekers, wheelchair users,
  the disabled/handicapped, your kind/race/sort, you people/lot, people like you`,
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

export const GROUP_SUBJECT = matchSequence(
  matchAny(
    GROUP_TARGET,
    matchSequence(GROUP_TARGET, skipTokens(8), 'they, all of them'),
    matchSequence('being', IDENTITY_ADJECTIVES),
    'bisexuality, homosexuality, islam, judaism, transgenderism',
  ),
  ADVERBS,
);

// A relative clause restricts the statement to a behaviour: "I hate men who lie".
export const WHOLE_GROUP = matchSequence(
  GROUP_OBJECT,
  rejectNext(
    `who, that, with, asking, playing, lying, ghosting, wasting, being, getting, having, telling,
    night, nights, clothes, shoes`,
  ),
);
