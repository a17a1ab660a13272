import { MAX_INVITE_COUNT } from "@roundway/core/schemas/live";
import { ApiError } from "@/lib/api/errors";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { formatApproximateDuration } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";

export function getInviteErrorMessage(error: unknown): string {
  switch (error instanceof ApiError && error.code) {
    case "own_address":
      return i18n.t("live.invite.ownAddress");
    case "limit_reached":
      return i18n.t("live.invite.limitReached", { max: MAX_INVITE_COUNT });
    case "rate_limited":
      return i18n.t("live.invite.rateLimited");
    default:
      return getErrorMessage(error);
  }
}

export function getLastUpdateText(ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  return i18n.t("live.watch.lastUpdate", {
    age:
      seconds < 120
        ? i18n.t("live.watch.seconds", { seconds })
        : formatApproximateDuration(seconds).text,
  });
}
