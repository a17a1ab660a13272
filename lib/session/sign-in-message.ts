import { ApiError } from "@/lib/api/errors";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { i18n } from "@/lib/i18n/i18n";

export function getSignInErrorMessage(error: unknown): string {
  switch (error instanceof ApiError && error.code) {
    case "invalid_code":
      return i18n.t("account.signIn.codeWrong");
    case "code_expired":
      return i18n.t("account.signIn.codeExpired");
    case "mail_failed":
      return i18n.t("account.signIn.mailFailed");
    case "invalid_passkey":
    case "unknown_passkey":
      return i18n.t("account.signIn.passkeyError");
    default:
      return getErrorMessage(error);
  }
}
