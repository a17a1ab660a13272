import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "@/lib/feedback/confirmation";

/** Asks before the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.discardChanges.title"),
      message: t("common.discardChanges.message"),
      confirmLabel: t("common.discardChanges.confirm"),
      cancelLabel: t("common.discardChanges.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
