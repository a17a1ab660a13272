import type { LatLng } from "@roundway/core/geo/coordinates";
import { MAX_SNAP_POINT_COUNT, type Route } from "@roundway/core/schemas/route";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { createBuildRequest } from "@/lib/route-builder/draft";
import { requestRoutes } from "@/lib/route-builder/requests";
import { useAccount } from "./use-account";
import { useBuildDraft } from "./use-build-draft";
import { useServices } from "./use-runtime";

export interface SnapEditor {
  /** Each tap, moved to its path once a loop through it has arrived. */
  displayedPoints: LatLng[];
  /** While `isUpdating`, the loop of the previous points. */
  route: Route | undefined;
  isUpdating: boolean;
  error: Error | null;
  canUndo: boolean;
  addPoint(position: LatLng): void;
  movePoint(index: number, position: LatLng): void;
  removePoint(index: number): void;
  clearPoints(): void;
  undoEdit(): void;
  retryRequest(): void;
}

/** Edits the draft's Snap points and keeps the loop through them up to date. */
export function useSnapEditor(): SnapEditor {
  const { api, routeBuilder } = useAccount();
  const { playHaptic } = useServices();
  const [draft, updateDraft] = useBuildDraft();
  const [history, setHistory] = useState<LatLng[][]>([]);
  const request =
    draft.mode === "snap" ? createBuildRequest(draft, null) : null;
  const query = useQuery({
    queryKey: ["snap-route", request],
    queryFn: request
      ? async ({ signal }) => ({
          points: draft.snapPoints,
          route: (await requestRoutes(api, request, signal))[0],
        })
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const findRoutedIndex = ({ lat, lng }: LatLng): number =>
    query.data?.points.findIndex(
      (point) => point.lat === lat && point.lng === lng,
    ) ?? -1;
  // After Clear, the placeholder is a loop that shares no point with the new one.
  const route =
    request && draft.snapPoints.some((point) => findRoutedIndex(point) >= 0)
      ? query.data?.route
      : undefined;

  // Map events can arrive faster than renders, so an edit reads the store.
  const editPoints = (getPoints: (points: LatLng[]) => LatLng[]): void => {
    const previousPoints = routeBuilder.draftStore.getState().snapPoints;
    const snapPoints = getPoints(previousPoints);
    if (snapPoints.length > MAX_SNAP_POINT_COUNT) return;
    playHaptic?.("light");
    setHistory((entries) => [...entries, previousPoints]);
    updateDraft({ snapPoints });
  };

  return {
    displayedPoints: draft.snapPoints.map(
      (point) => route?.waypoints[findRoutedIndex(point)] ?? point,
    ),
    route,
    isUpdating: query.isFetching,
    error: query.error,
    canUndo: history.length > 0 || draft.snapPoints.length > 0,
    addPoint: (position) => editPoints((points) => [...points, position]),
    movePoint: (movedIndex, position) =>
      editPoints((points) =>
        points.map((point, index) => (index === movedIndex ? position : point)),
      ),
    removePoint: (removedIndex) =>
      editPoints((points) =>
        points.filter((_, index) => index !== removedIndex),
      ),
    clearPoints: () => editPoints(() => []),
    undoEdit() {
      // Points restored after a restart have no history.
      updateDraft({
        snapPoints: history.at(-1) ?? draft.snapPoints.slice(0, -1),
      });
      setHistory(history.slice(0, -1));
    },
    retryRequest: () => void query.refetch(),
  };
}
