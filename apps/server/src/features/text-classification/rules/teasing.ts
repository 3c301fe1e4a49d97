import type { Tokens } from '../normalization/tokenize.ts';
import { addPlurals, AMBIGUOUS_SLURS, SLURS } from './hostile-words.ts';
import { containsMatch, maskMatches, matchAny, matchRepeated, matchSequence } from './pattern.ts';

// Tokenization reduces every emoji to a clause separator, so this applies to the original text.
const PLAYFUL_MARKER =
  /[😂🤣😆😄😁😅😜😝😛😉😘😍🥰😊❤💕💖]|[:;]-?[)dp](?!\w)|<3|\b(?:a?(?:ha){2,9}h?|hehe|lol|lmao|jk|xx+|kidding|love (?:you|u|it))\b/iu;

const BANTER_NOUN = `
  ass, asshole, bastard, bellend, bitch, dick, dickhead, dumbass, freak, fucker, idiot, jerk, loser,
  moron, prick, shit, tosser, twat, wanker`;

const BANTER = matchAny(
  BANTER_NOUN,
  `dumb, stupid, hate you, you suck, fuck/screw you, fuck/piss/sod/bugger off,
  shut the fuck/hell up, stfu`,
);

const AFFECTIONATE_USE = matchAny(
  matchSequence(
    'adorable, beautiful, cheeky, gorgeous, lovable, magnificent, silly, smooth',
    BANTER_NOUN,
  ),
  'you/cheeky little shit/fucker/bastard',
  matchSequence(
    'i am, as a, us, we, fellow',
    matchRepeated('a, big, happy, old, proud, total', 3),
    matchAny(addPlurals(SLURS), addPlurals(AMBIGUOUS_SLURS), 'bitch, bitches, tranny'),
  ),
);

const CRUEL_WORD = matchAny('disgusting, fat, pathetic, ugly, useless, worthless');

/** Masks the insults that friends exchange, and slurs that the sender applies to themselves. */
export function maskTeasing(text: string, tokens: Tokens): Tokens {
  if (containsMatch(tokens, CRUEL_WORD)) {
    return tokens;
  }
  const maskedTokens = maskMatches(tokens, AFFECTIONATE_USE);
  return PLAYFUL_MARKER.test(text) ? maskMatches(maskedTokens, BANTER) : maskedTokens;
}
