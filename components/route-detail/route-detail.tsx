import { getBounds } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import type { Maneuver, Route } from "@roundway/core/schemas/route";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapScreen } from "@/components/routes/map-screen";
import { PanelHandle } from "@/components/routes/panel-handle";
import { BackButton } from "@/components/ui/back-button";
import { RoundButton } from "@/components/ui/round-button";
import { SPACING } from "@/constants/layout";
import { useUser } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useCurrentFix } from "@/hooks/use-location";
import { navigateBack } from "@/lib/navigation/navigate-back";
import {
  createPositionMarkers,
  createStartScene,
} from "@/lib/routes/route-scene";
import { ReverseButton, RouteActions } from "./route-actions";
import { RouteFacts } from "./route-facts";

const TURN_ZOOM = 17;

export function RouteDetail({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const { units } = useUser();
  const position = useCurrentFix();
  const line = useMemo(
    () => measureLine(decodePolyline(route.polyline)),
    [route.polyline],
  );
  const bounds = useMemo(() => getBounds(line.positions), [line]);
  const [cursor, setCursor] = useState<{
    distanceM: number;
    isTurn: boolean;
  } | null>(null);
  const [requestId, setRequestId] = useState(0);
  const [isExpanded, setIsExpanded] = useState(true);
  const showProfilePoint = useCallback(
    (distanceM: number) => setCursor({ distanceM, isTurn: false }),
    [],
  );
  const showTurn = useCallback(
    (turn: Maneuver) =>
      setCursor({ distanceM: turn.distanceFromStartM, isTurn: true }),
    [],
  );
  const showWholeRoute = (): void => {
    setCursor(null);
    setRequestId((id) => id + 1);
  };

  const cursorPosition = cursor && getPositionAt(line, cursor.distanceM);
  const startScene = createStartScene(route, position, palette.mutedText);
  return (
    <MapScreen
      kind="stack"
      maxPanelShare={isExpanded ? 0.61 : 0.3}
      controlInsets={{ left: SPACING.xl, right: SPACING.xl }}
      map={{
        accessibilityLabel: t("routes.detail.map", { name: route.name }),
        camera:
          cursorPosition && cursor.isTurn
            ? { kind: "center", position: cursorPosition, zoom: TURN_ZOOM }
            : { kind: "fit", bounds, requestId },
        lines: [
          {
            id: "route",
            positions: line.positions,
            color: palette.accent,
            variant: "selected",
            hasArrows: true,
            distanceMarkerUnits: units,
          },
          ...startScene.lines,
        ],
        markers: [
          ...startScene.markers,
          ...createPositionMarkers(position),
          ...(cursorPosition
            ? [
                {
                  id: "cursor",
                  kind: "cursor",
                  position: cursorPosition,
                  color: routeColors[1],
                } as const,
              ]
            : []),
        ],
      }}
      leadingControls={<BackButton onPress={navigateBack} />}
      trailingControls={
        <>
          <ReverseButton route={route} onChange={showWholeRoute} />
          <RoundButton
            icon="fit-to-screen-outline"
            label={t("routes.detail.fit")}
            onPress={showWholeRoute}
          />
        </>
      }
    >
      <PanelHandle isExpanded={isExpanded} onChange={setIsExpanded} />
      <RouteFacts
        route={route}
        onProfileCursorChange={showProfilePoint}
        onTurnPress={showTurn}
      />
      <RouteActions route={route} positions={line.positions} />
    </MapScreen>
  );
}
