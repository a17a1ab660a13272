import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
      action={{
        label: t("common.notFound.action"),
        onPress: () => router.replace("/"),
      }}
    />
  );
}
