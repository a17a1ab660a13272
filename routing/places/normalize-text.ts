import { foldText } from "@roundway/core/text/fold-text";

/** Returns the folded words of `text`, separated by single spaces. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}
