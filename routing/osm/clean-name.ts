import { MAX_MAP_NAME_LENGTH } from "@roundway/core/schemas/route";
import { cleanText } from "@roundway/core/text/clean-text";

/** Returns a tag value in a form that a route's schema accepts. */
export function cleanName(tagValue: string): string {
  return cleanText(tagValue.slice(0, MAX_MAP_NAME_LENGTH));
}
