import type { LatLng } from "@roundway/core/geo/coordinates";
import type { Route } from "@roundway/core/schemas/route";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ShareImageSheet } from "@/components/share/share-image-sheet";
import { ActionMenu } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { PRIMARY_BUTTON_HEIGHT, SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useRouteStats } from "@/hooks/use-routes";
import { useServices } from "@/hooks/use-runtime";
import { useStartRoute } from "@/hooks/use-start-route";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { getRoutingErrorMessage } from "@/lib/route-builder/failures";
import { requestReversedRoute } from "@/lib/route-builder/requests";
import { storeRoute, storeRouteLine } from "@/lib/routes/route-records";
import { getRouteKindText } from "@/lib/routes/route-stats";
import { shareRouteGpx } from "@/lib/sharing/share-gpx";

interface RouteActionsProps {
  route: Route;
  positions: readonly LatLng[];
}

export function RouteActions({
  route,
  positions,
}: RouteActionsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const account = useAccount();
  const { clock, playHaptic } = useServices();
  const startRoute = useStartRoute();
  const { mutate: saveRoute, isPending } = useMutation({
    mutationFn: () =>
      storeRoute(account, {
        ...route,
        saved: true,
        createdAt: new Date(clock.getTimeMs()).toISOString(),
      }),
    onSuccess: () => playHaptic?.("success"),
    onError: showErrorToast,
  });
  return (
    <View style={[styles.footer, { borderTopColor: palette.divider }]}>
      <ShareMenu route={route} positions={positions} />
      <Button
        size="large"
        variant={route.saved ? "tonal" : "secondary"}
        icon={route.saved ? "bookmark-check" : "bookmark-outline"}
        label={t(route.saved ? "routes.detail.saved" : "common.save")}
        isLoading={isPending}
        onPress={
          route.saved
            ? () => showToast({ message: t("routes.detail.alreadySaved") })
            : saveRoute
        }
        style={styles.button}
      />
      <Button
        icon="play"
        label={t("routes.detail.start")}
        onPress={() => startRoute(route)}
        style={styles.button}
      />
    </View>
  );
}

function ShareMenu({ route, positions }: RouteActionsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const stats = useRouteStats(route);
  const [isImageOpen, setIsImageOpen] = useState(false);
  return (
    <>
      <ActionMenu
        variant="outlined"
        icon="share-variant-outline"
        size={PRIMARY_BUTTON_HEIGHT}
        label={t("common.share")}
        title={route.name}
        actions={[
          {
            icon: "image-outline",
            label: t("routes.share.image"),
            hint: t("routes.share.imageHint"),
            onPress: () => setIsImageOpen(true),
          },
          {
            icon: "watch-export",
            label: t("routes.share.gpx"),
            hint: t("routes.share.gpxHint"),
            onPress: () =>
              void shareRouteGpx(sharing, route).catch(showErrorToast),
          },
        ]}
      />
      {isImageOpen && (
        <ShareImageSheet
          content={{
            title: route.name,
            subtitle: getRouteKindText(route),
            icon: ACTIVITY_ICONS[route.activity],
            trace: [positions],
            elevations: route.elevations,
            stats,
          }}
          onClose={() => setIsImageOpen(false)}
        />
      )}
    </>
  );
}

export function ReverseButton({
  route,
  onChange,
}: {
  route: Route;
  onChange(): void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatDistance } = useFormatter();
  const applyLine = (source: Route): Promise<void> =>
    storeRouteLine(account, source).then(onChange);
  const { mutate: reverseDirection, isPending } = useMutation({
    async mutationFn() {
      const reversedRoute = await requestReversedRoute(account.api, route);
      await applyLine(reversedRoute);
      // A rerouted ride has a new line, which a second reversal would not restore.
      showToast(
        route.reverseManeuvers
          ? { message: t("routes.detail.reversed") }
          : {
              message: t("routes.detail.rerouted", {
                distance: formatDistance(reversedRoute.actualKm * 1000).text,
              }),
              action: {
                label: t("common.undo"),
                onPress: () => void applyLine(route).catch(showErrorToast),
              },
            },
      );
    },
    onError: (error) => showToast({ message: getRoutingErrorMessage(error) }),
  });
  return (
    <RoundButton
      icon="swap-horizontal"
      label={t("routes.detail.reverse")}
      disabled={isPending}
      onPress={() => reverseDirection()}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
