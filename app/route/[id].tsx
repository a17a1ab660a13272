import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteDetail } from "@/components/route-detail/route-detail";
import { StorageGate } from "@/components/shell/storage-gate";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useRoute } from "@/hooks/use-routes";

export default function RouteScreen(): ReactNode {
  const { t } = useTranslation();
  const route = useRoute(useLocalSearchParams<{ id: string }>().id);
  if (route) return <RouteDetail route={route} />;
  return (
    <Screen kind="stack" title={t("routes.detail.title")}>
      <StorageGate>
        <EmptyState
          icon="map-marker-question-outline"
          title={t("routes.detail.missingTitle")}
          message={t("routes.detail.missingMessage")}
          action={{
            label: t("routes.buildLoop"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      </StorageGate>
    </Screen>
  );
}
