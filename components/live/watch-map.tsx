import { getBounds } from "@roundway/core/geo/coordinates";
import { getAthleteName } from "@roundway/core/schemas/live";
import type { ChannelDescription } from "@roundway/core/schemas/live-frames";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapScreen } from "@/components/routes/map-screen";
import { BackButton } from "@/components/ui/back-button";
import { RoundButton } from "@/components/ui/round-button";
import { SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useClockTime } from "@/hooks/use-clock-time";
import { getAthleteStatus, type WatchState } from "@/lib/live/watcher";
import type { MapCamera, MapLine, MapMarker } from "@/lib/map/map-scene";
import { InviteMenu } from "./invite-menu";
import { WatchPanel } from "./watch-panel";

/** In `free`, the user has moved the map, and updates leave it alone. */
type CameraMode = "follow" | "overview" | "free";

interface WatchMapProps {
  channel: ChannelDescription;
  state: WatchState;
  onLeave(): void;
}

function createCamera(
  { route, trail }: WatchState,
  mode: CameraMode,
  requestId: number,
): MapCamera | null {
  const position = trail.at(-1);
  if (mode === "free" || (!position && route.length === 0)) return null;
  return mode === "follow" && position
    ? { kind: "follow", position, requestId }
    : { kind: "fit", bounds: getBounds([...route, ...trail]), requestId };
}

export function WatchMap({
  channel,
  state,
  onLeave,
}: WatchMapProps): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const nowMs = useClockTime(1000);
  const { route, trail } = state;
  const [{ mode, requestId }, setCamera] = useState<{
    mode: CameraMode;
    requestId: number;
  }>({
    mode: route.length > 0 ? "overview" : "follow",
    requestId: 0,
  });
  const selectMode = (nextMode: CameraMode): void =>
    setCamera({ mode: nextMode, requestId: requestId + 1 });
  const name = getAthleteName(channel.athlete);
  const position = trail.at(-1);

  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  if (route.length > 0) {
    lines.push({ id: "route", positions: route, color: routeColors[0] });
    markers.push({
      id: "finish",
      kind: "finish",
      position: route[route.length - 1],
    });
  }
  if (position) {
    lines.push({
      id: "trail",
      positions: trail,
      color: palette.accent,
      variant: "selected",
    });
    markers.push({
      id: "athlete",
      kind: "athlete",
      position,
      label: name.split(/[\s@]/)[0],
      isStale: getAthleteStatus(state.stats, nowMs) === "stale",
    });
  }

  return (
    <MapScreen
      kind="stack"
      maxPanelShare={0.55}
      controlInsets={{ left: SPACING.xl, right: SPACING.xl }}
      map={{
        accessibilityLabel: t("live.watch.mapLabel"),
        lines,
        markers,
        camera: createCamera(state, mode, requestId),
        onUserPan: () => selectMode("free"),
      }}
      leadingControls={<BackButton onPress={onLeave} />}
      trailingControls={
        <>
          {channel.inviteId !== null && (
            <InviteMenu
              inviteId={channel.inviteId}
              athlete={channel.athlete}
              variant="outlined"
              onDismissed={onLeave}
            />
          )}
          <RoundButton
            variant={mode === "follow" ? "accent" : "outlined"}
            icon="crosshairs-gps"
            label={t("live.watch.follow", { name })}
            onPress={() => selectMode("follow")}
          />
          <RoundButton
            variant={mode === "overview" ? "accent" : "outlined"}
            icon="fit-to-screen-outline"
            label={t("live.watch.showAll")}
            onPress={() => selectMode("overview")}
          />
        </>
      }
    >
      <WatchPanel channel={channel} state={state} nowMs={nowMs} />
    </MapScreen>
  );
}
