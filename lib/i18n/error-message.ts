import { ApiError, ConnectionError } from "@/lib/api/errors";
import { DatabaseLockedError } from "@/lib/platform/storage";
import { i18n } from "./i18n";

/** Returns the user's wording for the failures that any action can meet. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError)
    return i18n.t("common.error.connection");
  if (error instanceof DatabaseLockedError)
    return i18n.t("common.error.openElsewhere");
  if (error instanceof ApiError && error.status === 429)
    return i18n.t("common.error.rateLimited");
  if (error instanceof ApiError && error.status === 503)
    return i18n.t("common.error.busy");
  if (/quota|disk is full|out of space/i.test(String(error)))
    return i18n.t("common.error.storageFull");
  return i18n.t("common.error.unknown");
}
