import { matchAny, matchSequence, skipWords } from './pattern.ts';

const GAME = `
  bowling, cards, catan, checkers, chess, darts, fifa, fortnite, game, games, golf, karaoke, kart,
  match, monopoly, poker, pong, pool, quiz, rematch, round, scrabble, smash, tag, tennis, trivia,
  truths, uno, paintball, pickleball, squash, badminton, basketball, football, wordle`;

export const FIGURATIVE_COMPLEMENT = matchAny(
  matchSequence('at, in, on', skipWords(3), GAME),
  matchSequence(
    'with, by',
    skipWords(2),
    `charm, cooking, cuddles, hugs, jokes, kindness, kisses, love, playlist, puns, questions,
    singing`,
  ),
  `laughing, of laughter/cuteness/embarrassment/boredom/old, out, over, up on, happy, tired, set,
  proud, chuffed, for this/these, when you see/hear/taste/try, on that/this hill,
  on your feet, by now, cute, funny, serious, in natural/black`,
);

export const FIGURATIVE_VIOLENCE = matchSequence(
  matchAny(
    'die, dead, kick your ass',
    matchSequence('kill, murder, slaughter, destroy, beat, crush', 'you'),
  ),
  FIGURATIVE_COMPLEMENT,
);
