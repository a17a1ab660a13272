import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";

export function CrashScreen({ retry }: { retry(): unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.crash.title")}
      message={t("common.crash.message")}
      action={{ label: t("common.retry"), onPress: retry }}
    />
  );
}
