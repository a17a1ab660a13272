import type { PasskeySummary } from "@roundway/core/schemas/auth";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { registerPasskey } from "@/lib/session/sign-in";
import { useAccount } from "./use-account";
import { useServices } from "./use-runtime";

export function usePasskeyList(): UseQueryResult<PasskeySummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["passkeys"],
    queryFn: async () =>
      (
        await api.requestJson<{ passkeys: PasskeySummary[] }>(
          "GET",
          "/auth/passkeys",
        )
      ).passkeys,
  });
}

export function usePasskeyRegistration(
  onRegistered: () => void,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { passkeys } = useServices();
  return useMutation({
    async mutationFn() {
      if (!passkeys || !(await registerPasskey(api, passkeys))) return;
      showToast({ message: t("account.passkeys.added") });
      onRegistered();
    },
    onError(error) {
      if (/InvalidState/.test(String(error)))
        showToast({ message: t("account.passkeys.alreadyAdded") });
      else showErrorToast(error);
    },
  });
}
