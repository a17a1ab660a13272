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

/** Removes letter case, accents and apostrophes, for comparison. Hangul becomes jamo, so that a half-typed syllable is a prefix. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter]);
}
