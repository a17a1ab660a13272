export const MATCH_QUALITY = {
  exact: 1,
  prefix: 0.9,
  /** Compounds (Tier-garten) and scripts that are written without spaces. */
  infix: 0.6,
  typo: 0.4,
  typoInPrefix: 0.25,
  none: 0,
} as const;

/** Pairs of which either word finds the other. */
const ABBREVIATIONS = [
  ["st", "saint"],
  ["st", "sankt"],
  ["mt", "mount"],
  ["ft", "fort"],
  ["rd", "road"],
  ["blvd", "boulevard"],
];

const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MIN_INFIX_LENGTH = 4;
/** In these scripts one or two characters are already a word. */
const DENSE_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
/** A syllable block or an ideograph says more than a letter, so one character fewer identifies a word. */
const SYLLABLE_PATTERN = /[가-힣\p{sc=Han}]/u;

/** Returns one bit for each distinct letter, modulo 32, which rules most words out without reading them. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++)
    mask |= 1 << word.charCodeAt(index);
  return mask;
}

/** Returns a function that gives the `MATCH_QUALITY` of an indexed word for `queryWord`. */
export function createWordMatcher(
  queryWord: string,
): (word: string, letterMask: number) => number {
  const allowsInfix =
    queryWord.length >= MIN_INFIX_LENGTH ||
    DENSE_SCRIPT_PATTERN.test(queryWord);
  const weightedLength =
    queryWord.length + Number(SYLLABLE_PATTERN.test(queryWord));
  const allowsTypo = weightedLength >= MIN_TYPO_LENGTH;
  const allowsTypoInPrefix = weightedLength >= MIN_TYPO_PREFIX_LENGTH;
  const synonyms = ABBREVIATIONS.filter((pair) =>
    pair.includes(queryWord),
  ).flat();
  const queryMask = synonyms.length > 0 ? 0 : getLetterMask(queryWord);
  return (word, letterMask) => {
    const absentLetters = queryMask & ~letterMask;
    const lacksSeveralLetters = (absentLetters & (absentLetters - 1)) !== 0;
    if (lacksSeveralLetters) return MATCH_QUALITY.none;
    if (synonyms.includes(word)) return MATCH_QUALITY.exact;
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
      ? matchWithTypo(queryWord, word, commonLength, allowsTypoInPrefix)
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
  allowsPrefix: boolean,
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
    if (allowsPrefix) quality = MATCH_QUALITY.typoInPrefix;
  }
  return quality;
}

function isSwapped(a: string, b: string, index: number): boolean {
  return a[index] === b[index + 1] && a[index + 1] === b[index];
}
