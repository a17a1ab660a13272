import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/lib/navigation/navigate-back";

/** The screen of a record that is not on this device. */
export function MissingRecord({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="stack">
      <EmptyState
        icon="file-question-outline"
        title={title}
        message={t("training.missingRecord")}
        action={{ label: t("common.back"), onPress: navigateBack }}
      />
    </Screen>
  );
}
