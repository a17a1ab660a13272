/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};
const FOLDED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join("")}]`,
  "g",
);
/** Accents, Hebrew and Arabic vowel points, and apostrophes. The marks of other scripts are letters to their readers. */
const IGNORED_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655'’ʼ`]/g;

/** Returns lower-case words without accents, separated by single spaces. Hangul becomes jamo, so that a half-typed syllable is a prefix. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}

export const MATCH_QUALITY = {
  exact: 1,
  prefix: 0.9,
  /** Compounds (Tier-garten) and scripts that are written without spaces. */
  infix: 0.6,
  typo: 0.4,
  typoInPrefix: 0.25,
  none: 0,
} as const;

const MIN_TYPO_LENGTH = 4;
const MIN_INFIX_LENGTH = 4;
/** In these scripts one or two characters are already a word. */
const DENSE_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Returns a function that gives the `MATCH_QUALITY` of an indexed word for `queryWord`. */
export function createWordMatcher(queryWord: string): (word: string) => number {
  const allowsInfix =
    queryWord.length >= MIN_INFIX_LENGTH ||
    DENSE_SCRIPT_PATTERN.test(queryWord);
  const allowsTypo = queryWord.length >= MIN_TYPO_LENGTH;
  return (word) => {
    let commonLength = 0;
    const maxCommonLength = Math.min(word.length, queryWord.length);
    while (
      commonLength < maxCommonLength &&
      word.charCodeAt(commonLength) === queryWord.charCodeAt(commonLength)
    ) {
      commonLength++;
    }
    if (commonLength === queryWord.length) {
      return word === queryWord ? MATCH_QUALITY.exact : MATCH_QUALITY.prefix;
    }
    if (allowsInfix && word.includes(queryWord)) return MATCH_QUALITY.infix;
    return allowsTypo
      ? matchWithTypo(queryWord, word, commonLength)
      : MATCH_QUALITY.none;
  };
}

/** The characters that an extra, a wrong, a missing and two swapped letters take up in the query and in the word. */
const TYPOS = [
  { queryLength: 1, wordLength: 0 },
  { queryLength: 1, wordLength: 1 },
  { queryLength: 0, wordLength: 1 },
  { queryLength: 2, wordLength: 2 },
];

function matchWithTypo(
  queryWord: string,
  word: string,
  typoIndex: number,
): number {
  let quality: number = MATCH_QUALITY.none;
  for (const { queryLength, wordLength } of TYPOS) {
    const shift = wordLength - queryLength;
    if (word.length < queryWord.length + shift) continue;
    let index = typoIndex + queryLength;
    while (
      index < queryWord.length &&
      queryWord.charCodeAt(index) === word.charCodeAt(index + shift)
    ) {
      index++;
    }
    if (index !== queryWord.length) continue;
    if (queryLength === 2 && !isSwapped(queryWord, word, typoIndex)) continue;
    if (index + shift === word.length) return MATCH_QUALITY.typo;
    quality = MATCH_QUALITY.typoInPrefix;
  }
  return quality;
}

function isSwapped(a: string, b: string, index: number): boolean {
  return a[index] === b[index + 1] && a[index + 1] === b[index];
}
