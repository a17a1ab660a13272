import type { Guidance } from "@roundway/core/navigation/guidance";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { getTrail, getWorkoutPosition } from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import type { MapLine, MapMarker } from "@/lib/map/map-scene";

export function createPositionMarker({
  lat,
  lng,
  headingDeg,
}: LocationFix): MapMarker {
  return {
    id: "position",
    kind: "position",
    position: { lat, lng },
    headingDeg,
  };
}

/** Returns the route with its passed part dimmed, the trail, and the way back to the route. */
export function createWorkoutScene(
  state: WorkoutState,
  guidance: Guidance | null,
  colors: Record<"route" | "trail" | "rejoin", string>,
): { lines: MapLine[]; markers: MapMarker[] } {
  const fix = getWorkoutPosition(state);
  const lines = getTrail(state).map((positions, index): MapLine => ({
    id: `trail-${index}`,
    positions,
    color: colors.trail,
    variant: guidance ? "normal" : "selected",
  }));
  const markers: MapMarker[] = [];
  if (guidance) {
    const { positions } = guidance.line;
    lines.push({
      id: "route",
      positions,
      color: colors.route,
      variant: "selected",
      hasArrows: true,
      passedDistanceM: guidance.progressM,
    });
    markers.push({
      id: "finish",
      kind: "finish",
      position: positions[positions.length - 1],
    });
  }
  if (fix && guidance?.rejoin) {
    lines.push({
      id: "rejoin",
      positions: [fix, guidance.rejoin.position],
      color: colors.rejoin,
      variant: "dotted",
    });
  }
  if (fix) markers.push(createPositionMarker(fix));
  return { lines, markers };
}
