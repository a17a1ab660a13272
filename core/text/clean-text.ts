/** Replaces each run of white space, and of the characters that `createTextSchema` refuses, by one space. */
export function cleanText(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, " ").trim();
}
