import { parsePhraseList } from './words.ts';

/** These negate the mentions that follow: "not into golf". */
export const NEGATION_PHRASES = parsePhraseList(`
  not, no, never, neither, nor, anti, not so, don't, doesn't, didn't, can't, cannot, won't,
  wouldn't, isn't, aren't, ain't, haven't, zero interest in, anything but, everything but,
  rather than, instead of, gave up, given up, quit, stopped, used to like, used to love
`);

/** These also negate a list whose first item is not an interest: "I hate mornings and golf". */
export const DISLIKE_PHRASES = parsePhraseList(`
  hate, hates, hated, hating, dislike, dislikes, detest, despise, loathe, avoid, can't stand,
  cannot stand, can't bear, don't like, do not like, don't enjoy, not into, not a fan of,
  allergic to, afraid of, scared of, terrified of, sick of, tired of, bored of, bored by, pet peeve,
  pet peeves, turn offs, dealbreaker, dealbreakers, deal breaker, deal breakers
`);

/** These invert the polarity: "any music except jazz", "I hate sport except tennis". */
export const EXCEPTION_PHRASES = parsePhraseList('except, except for');

/** These end a negation, or contain a negative word without being one. */
export const AFFIRMATION_PHRASES = parsePhraseList(`
  without, unless, until, before, because, who loves, just love, prefer, more than, better than,
  as much as, get enough, have enough, have too many, have too much, say no, says no, said no,
  saying no, turn down, pass up, resist, go wrong with, not only, not just, not to mention, why not,
  if not, when not, when i'm not, when i am not, if i'm not, can't stop, cannot stop, won't stop,
  never stop, never stopped, can't beat, cannot beat, can't wait, cannot wait, can't quit,
  never miss, never skip, never tire of, never tired of, never get tired of, never get sick of,
  never get bored of, never far from, never enough, shut up about, get me started, don't mind,
  don't hate, no stranger to, no matter, no such thing as too, not good at, not very good at,
  not great at, not bad at, not the best at, not gonna lie, not going to lie, who likes, who enjoys,
  how much i love, no better, never happier, hate to admit, if you don't like, if you don't,
  if you hate
`);

/** These negate the mentions that precede them: "golf is not my thing". */
export const REJECTION_PHRASES = parsePhraseList(`
  not my thing, not really my thing, isn't my thing, isn't really my thing, aren't my thing,
  not for me, isn't for me, aren't for me, not my cup of tea, isn't my cup of tea,
  aren't my cup of tea, not my scene, isn't my scene, is boring, are boring, bores me, bore me,
  is overrated, are overrated, is the worst, are the worst, is a dealbreaker, is a deal breaker,
  sucks, ? no thanks, ? no thank you, ? no way, ? nope, ? hate it, ? hard pass, ? never again,
  ? not for me, ? not my thing
`);
