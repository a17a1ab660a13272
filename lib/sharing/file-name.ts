import sanitizeFileName from "sanitize-filename";
import { i18n } from "@/lib/i18n/i18n";

/** At four bytes each, this many code points and an extension fit the 255 bytes of a path segment. */
const MAX_CODE_POINT_COUNT = 60;

/** Turns any text into a visible file name that is valid on every platform and inside a file URL. */
export function createFileName(name: string, extension: string): string {
  const baseName = [...sanitizeFileName(name, { replacement: " " })]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join("")
    .replace(/[\s#%[\]{}^`]+/g, " ")
    .replace(/^[. ]+|[. ]+$/g, "");
  return `${baseName || i18n.t("common.appName")}.${extension}`;
}
