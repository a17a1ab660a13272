import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteOptions } from "@/components/route-options/route-options";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useBuildResult } from "@/hooks/use-routes";

export default function OptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { request, routes, builtCount } = useBuildResult();
  if (request && routes.length > 0)
    return (
      <RouteOptions request={request} routes={routes} builtCount={builtCount} />
    );
  return (
    <Screen kind="stack" title={t("routes.options.label")}>
      <EmptyState
        icon="map-marker-path"
        title={t("routes.options.emptyTitle")}
        message={t("routes.options.emptyMessage")}
        action={{
          label: t("routes.buildLoop"),
          onPress: () => router.dismissTo("/"),
        }}
      />
    </Screen>
  );
}
