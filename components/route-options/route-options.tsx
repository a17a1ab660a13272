import { getBounds } from "@roundway/core/geo/coordinates";
import { measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import {
  ROUTE_OPTION_COUNT,
  type BuildRequest,
} from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import { useMutation } from "@tanstack/react-query";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapPill } from "@/components/routes/map-pill";
import { MapScreen } from "@/components/routes/map-screen";
import { Notice } from "@/components/ui/notice";
import { BackButton } from "@/components/ui/back-button";
import { RoundButton } from "@/components/ui/round-button";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useAccount } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useCurrentFix } from "@/hooks/use-location";
import { showToast } from "@/lib/feedback/toast";
import type { MapLine, MapMarker } from "@/lib/map/map-scene";
import { navigateBack } from "@/lib/navigation/navigate-back";
import { getRoutingErrorMessage } from "@/lib/route-builder/failures";
import { requestRoutes } from "@/lib/route-builder/requests";
import {
  createPositionMarkers,
  createStartScene,
  findLabelPositions,
} from "@/lib/routes/route-scene";
import { OptionList } from "./option-list";

const OPTION_ID_PREFIX = "option-";

interface RouteOptionsProps {
  request: BuildRequest;
  /** Non-empty. */
  routes: readonly Route[];
}

export function RouteOptions({
  request,
  routes,
  builtCount,
}: RouteOptionsProps & { builtCount: number }): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const position = useCurrentFix();
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedIndex = Math.min(chosenIndex, routes.length - 1);
  const { lines, labelPositions, bounds } = useMemo(() => {
    const lines = routes.map(({ polyline }) => decodePolyline(polyline));
    return {
      lines,
      labelPositions: findLabelPositions(lines.map(measureLine)),
      bounds: getBounds([request, ...lines.flat()]),
    };
  }, [routes, request]);
  const startScene = createStartScene(
    routes[selectedIndex],
    request,
    palette.mutedText,
  );
  const selectMapObject = (id: string): void => {
    if (id.startsWith(OPTION_ID_PREFIX))
      setChosenIndex(Number(id.slice(OPTION_ID_PREFIX.length)));
  };

  const optionLines = lines.map((positions, index): MapLine => ({
    id: OPTION_ID_PREFIX + index,
    positions,
    color: routeColors[index],
    variant: index === selectedIndex ? "selected" : "dimmed",
    hasArrows: index === selectedIndex,
  }));
  const optionMarkers = labelPositions.map(
    (labelPosition, index): MapMarker => ({
      id: OPTION_ID_PREFIX + index,
      kind: "option",
      position: labelPosition,
      number: index + 1,
      color: routeColors[index],
      isSelected: index === selectedIndex,
      accessibilityLabel: t("routes.options.option", { number: index + 1 }),
    }),
  );

  return (
    <MapScreen
      kind="stack"
      maxPanelShare={0.6}
      controlInsets={{ top: TOUCH_TARGET_SIZE }}
      map={{
        accessibilityLabel: t("routes.options.map"),
        camera: { kind: "fit", bounds },
        lines: [...optionLines, ...startScene.lines],
        markers: [
          ...optionMarkers,
          ...startScene.markers,
          ...createPositionMarkers(position),
        ],
        onLinePress: selectMapObject,
        onMarkerPress: selectMapObject,
      }}
      leadingControls={<BackButton onPress={navigateBack} />}
      trailingControls={
        request.mode !== "snap" && (
          <SeedControls
            request={request}
            routes={routes}
            onReplace={() => setChosenIndex(0)}
          />
        )
      }
    >
      <View style={styles.panel}>
        {request.mode !== "snap" && builtCount < ROUTE_OPTION_COUNT && (
          <Notice
            message={
              routes[0].shape === "outAndBack"
                ? t("routes.options.outAndBack")
                : t("routes.options.few", { count: builtCount })
            }
            style={styles.notice}
          />
        )}
        <OptionList
          routes={routes}
          hills={request.preferences.hills}
          selectedIndex={selectedIndex}
          onSelect={setChosenIndex}
        />
      </View>
    </MapScreen>
  );
}

/** Replaces the options by those of the next seed, or of the previous one. */
function SeedControls({
  request,
  routes,
  onReplace,
}: RouteOptionsProps & { onReplace(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, routeBuilder } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (nextRequest: BuildRequest) => requestRoutes(api, nextRequest),
  });
  const isShown = (route: Route): boolean =>
    routes.some(({ polyline }) => polyline === route.polyline);
  // The callbacks of `mutate` do not run after the screen has closed.
  const loadSeed = (seed: number): void =>
    mutate(
      { ...request, seed },
      {
        onSuccess(nextRoutes, nextRequest) {
          if (nextRoutes.every(isShown))
            showToast({ message: t("routes.options.noMore") });
          routeBuilder.updateResult({
            request: nextRequest,
            routes: nextRoutes,
          });
          onReplace();
        },
        onError: (error) =>
          showToast({ message: getRoutingErrorMessage(error) }),
      },
    );
  return (
    <View style={styles.seedControls}>
      {request.seed > 0 && (
        <RoundButton
          icon="undo-variant"
          label={t("routes.options.previous")}
          onPress={() => loadSeed(request.seed - 1)}
        />
      )}
      <MapPill
        icon="shuffle-variant"
        label={t("routes.options.more")}
        isLoading={isPending}
        onPress={() => loadSeed(request.seed + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
  notice: { marginHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  seedControls: { flexDirection: "row", gap: SPACING.sm },
});
