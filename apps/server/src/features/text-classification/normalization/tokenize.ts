/** Lowercase words, with punctuation reduced to the three tokens below. */
export type Tokens = readonly string[];

export const CLAUSE_SEPARATOR = ',';
export const SENTENCE_SEPARATOR = '.';
export const QUOTATION_MARK = '"';

// Cyrillic, Greek and small-capital letters, which NFKD does not decompose.
const HOMOGLYPHS = 'авеһніјкморсѕтухԁαβεικνορτυχıɡᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢ';
const LATIN_LETTERS = 'abehhijkmopcstyxdabeikvoptuxigabcdefghijklmnoprstuvwyz';

const HOMOGLYPH = new RegExp(`[${HOMOGLYPHS}]`, 'gu');
const MARK_OR_INVISIBLE = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const APOSTROPHE = /[‘’ʼ`´]/gu;
const OUTER_APOSTROPHE = /(?<![\p{L}\p{N}])'|'(?![\p{L}\p{N}])/gu;
// NFKD expands one of these to as many as 18 characters.
const ARABIC_PHRASE_LIGATURE = /[\uFDF0-\uFDFD]/gu;
const WEB_ADDRESS = /https?:\/\/\S+/gu;
// A word may contain the symbols of leetspeak and masking: "a$$", "b!tch", "f*ck".
const WORD_CHARACTER = /[\p{L}\p{N}@$£€₹']/u;
const MASK_INSIDE_WORD = /(?<=\p{L})(?:!|[*#]{1,5})(?=\p{L})|(?<=\p{L})\*{2,5}/u;
const CLAUSE_PUNCTUATION = /[,;:()–—]| - |\p{Extended_Pictographic}/u;
const NUMERIC_TOKEN = /^(?:[$£€₹]?\d+(?:[a-z]{0,2}|[$£€₹]|h\d\d)|[a-z]\d+)$/;
const TOKEN = new RegExp(
  [
    `(?<word>(?:${WORD_CHARACTER.source}|${MASK_INSIDE_WORD.source})+)`,
    '(?<sentenceEnd>[.!?\\n]+)',
    '(?<quote>["“”„«»])',
    CLAUSE_PUNCTUATION.source,
  ].join('|'),
  'gu',
);

export function isPunctuation(token: string): boolean {
  return token === CLAUSE_SEPARATOR || token === SENTENCE_SEPARATOR || token === QUOTATION_MARK;
}

/** Returns whether `token` is a quantity, time or code, such as "455", "5pm", "5h17" or "a55". */
export function isNumeric(token: string): boolean {
  return NUMERIC_TOKEN.test(token);
}

function foldCharacters(text: string): string {
  return text
    .replace(APOSTROPHE, "'")
    .replace(ARABIC_PHRASE_LIGATURE, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARK_OR_INVISIBLE, '')
    .replace(HOMOGLYPH, (letter) => LATIN_LETTERS.charAt(HOMOGLYPHS.indexOf(letter)))
    .replace(WEB_ADDRESS, ' ')
    .replace(OUTER_APOSTROPHE, QUOTATION_MARK);
}

export function tokenizeText(text: string): Tokens {
  return Array.from(foldCharacters(text).matchAll(TOKEN), ({ groups }) => {
    if (groups?.sentenceEnd) {
      return SENTENCE_SEPARATOR;
    }
    if (groups?.quote) {
      return QUOTATION_MARK;
    }
    return groups?.word ?? CLAUSE_SEPARATOR;
  });
}
