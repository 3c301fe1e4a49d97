import { parsePhraseList } from './words.ts';

/** Phrases in which a term does not denote its interest. */
export const IDIOMS = parsePhraseList(`
  running late, running behind, running out, running low, running errands, running things,
  running away, running into, running on empty, running on coffee, running joke, running water,
  running a, running an, running my, running our, running for office, up and running,
  running smoothly, running the team, running the show, running the business, running the numbers,
  writing code, writing emails, in the long run, have to run, got to run, runs in the family,
  runs in my family, run on, runs on, run for office, runner up, front runner, jog my memory,
  walk of life, walks of life, walk in the park, walking distance, walking dead, walking into,
  walking encyclopedia, walking contradiction, walking red flag, social climbing, social climber,
  climbing the ladder, climbing the corporate ladder, climbing the career ladder,
  climbing the walls, price hike, rent hike, take a hike, happy camper, fishing for compliments,
  surfing the web, surf the web, surfing the internet, channel surfing, couch surfing, diving into,
  diving in to, deep diving, smooth sailing, plain sailing, ship has sailed, sink or swim,
  caving in, by nature, second nature, human nature, in my nature, good nature, nature of,
  boxing day, wrestling with, working out what, working out how, things working out,
  netflix marathon, my cup of tea, your cup of tea, everyone's cup of tea, spill the tea,
  piece of cake, icing on the cake, half baked, recipe for disaster, what's cooking, cooking up,
  coffee table, say cheese, root beer, ginger beer, chips and salsa, hot dog, hot dogs, dog tired,
  top dog, raining cats and dogs, rabbit hole, rabbit holes, gym bunny, party animals, bee's knees,
  beer garden, garden variety, music to my ears, face the music, bad rap, my own trumpet,
  two to tango, stand up for, stand up to, acting like, acting as, acting up, art of, work of art,
  state of the art, con artist, drawing board, drawing the line, drawing conclusions,
  painting the town, old fashion, reading this, reading my, reading the room, reading people,
  reading minds, reading between the lines, mind reader, mind reading, read on, in my books,
  writing this, writing a bio, writing bios, write to me, rest is history, browser history,
  search history, dating history, a history of, my philosophy, life philosophy, rocket science,
  office politics, do the math, my love languages, investing in, investing time, poker face,
  time travel, potter around, potter about, google maps
`);

/** Terms whose usual sense is not the interest. They count only between the words below. */
export const AMBIGUOUS_TERMS = new Set(
  parsePhraseList(`
    run, walk, camp, climb, sail, cycle, lifting, journal, squash, hurling, bass, rock, pop, indie,
    soul, funk, blues, classical, metal, folk, country, gospel, stand up, drag, circus, paint, draw,
    sketch, design, fantasy, marvel, read, write, tech, collecting, mentor, pool, runs, walks,
    climbs, reads, writes, paints, draws, sketches
  `),
);

/** Words that may precede an ambiguous term, as may the start of a list item. */
export const LEADING_CONTEXT_WORDS = new Set(
  parsePhraseList(`
    i, to, love, loves, loving, like, likes, enjoy, enjoys, adore, prefer, into, play, plays,
    playing, also, often, usually, sometimes, mostly, especially, some, without, daily, sunday,
    weekend, on, 60s, 70s, 80s, 90s
  `),
);

/** Words that may follow an ambiguous term, as may the end of a list item. */
export const TRAILING_CONTEXT_WORDS = new Set(
  parsePhraseList(`
    every, most, daily, often, regularly, sometimes, twice, lots, too, when, whenever, before,
    after, in, on, at, by, for, with, along, outside, fan, lover, nerd, a lot
  `),
);
