import type { Tokens } from './tokenize.ts';

const VARIANTS_BY_EXPANSION = {
  'i am': 'im',
  'i have': 'ive',
  'i am going to': "imma ima i'ma i'mma",
  you: 'u ya yu yuo',
  'you are': "youre you'r",
  'you will': 'youll',
  'you would': 'youd',
  'you all': "yall y'all",
  your: 'ur yer',
  yourself: 'urself yourselves',
  are: 'r',
  'they are': 'theyre',
  'it is': "its it's",
  'he is': "hes he's",
  'she is': "shes she's",
  'that is': "thats that's",
  'there is': "theres there's",
  'what is': "whats what's",
  'let us': "lets let's",
  'do not': 'dont',
  'does not': 'doesnt',
  'did not': 'didnt',
  'can not': "cant can't cannot",
  'will not': "wont won't",
  'would not': 'wouldnt',
  'could not': 'couldnt',
  'should not': 'shouldnt',
  'is not': 'isnt',
  'are not': "arent aint ain't",
  'going to': 'gonna gunna finna',
  'want to': 'wanna',
  'got to': 'gotta',
  'give me': 'gimme',
  'let me': 'lemme',
  please: 'pls plz',
  fuck: 'fuk fck fuq fuc fvck phuck fcuk',
  fucking: 'fuckin fuking fukin fcking fckin fkn fking fucken',
  bitch: 'biatch biotch btch',
  hate: 'h8',
  people: 'ppl',
  stupid: 'stoopid stupit stoopit',
  bastard: 'basturd basterd',
  'no one': 'noone',
  ass: 'arse azz',
  asshole: 'arsehole ashole',
  faggot: 'faggit fagot fagget',
};

const EXPANSIONS = new Map(
  Object.entries(VARIANTS_BY_EXPANSION).flatMap(([expansion, variants]) =>
    variants.split(' ').map((variant) => [variant, expansion.split(' ')] as const),
  ),
);

const SUFFIX_EXPANSIONS = new Map([
  ["n't", ['not']],
  ["'m", ['am']],
  ["'re", ['are']],
  ["'ll", ['will']],
  ["'ve", ['have']],
  ["'d", ['would']],
  ["'s", []],
]);

function expandContraction(token: string): Tokens {
  const expansion = EXPANSIONS.get(token);
  if (expansion) {
    return expansion;
  }
  for (const [suffix, suffixWords] of SUFFIX_EXPANSIONS) {
    if (token.endsWith(suffix)) {
      const stem = token.slice(0, -suffix.length);
      return [...(EXPANSIONS.get(stem) ?? [stem]), ...suffixWords];
    }
  }
  return [token];
}

/** Expands contractions and chat abbreviations, so that a rule lists one spelling. */
export function expandContractions(tokens: Tokens): Tokens {
  const expandedTokens = [];
  for (const token of tokens) {
    if (isContraction(token)) {
      expandedTokens.push(...expandContraction(token));
    } else {
      expandedTokens.push(token);
    }
  }
  return expandedTokens;
}

export function isContraction(token: string): boolean {
  return EXPANSIONS.has(token) || token.includes("'");
}
