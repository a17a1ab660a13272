import { padBounds } from "@roundway/core/geo/bounds";
import { isWithinBounds, type LatLng } from "@roundway/core/geo/coordinates";
import type { RegionSummary } from "@roundway/core/schemas/region";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LocationNotice } from "@/components/map/location-notice";
import { Notice, type NoticeAction } from "@/components/ui/notice";
import { useUser } from "@/hooks/use-account";
import { useBuildDraft } from "@/hooks/use-build-draft";
import type { RouteBuild } from "@/hooks/use-build-routes";
import { useLocationAccess } from "@/hooks/use-location";
import { useRegions } from "@/hooks/use-regions";
import type { SnapEditor } from "@/hooks/use-snap-editor";
import { ConnectionError } from "@/lib/api/errors";
import {
  describeBuildFailure,
  getCoverageMessage,
  hasErrorCode,
  type Remedy,
} from "@/lib/route-builder/failures";
import { formatTargetDistance } from "@/lib/route-builder/target-distance";
import { NoPositionError } from "@/lib/route-builder/wait-for-position";

/** A start this close to a region's bounds can still reach its paths. */
const COVERAGE_MARGIN_M = 500;

interface BuildNoticeProps {
  build: RouteBuild;
  snapEditor: SnapEditor;
  start: LatLng | null;
  onChooseStart(): void;
  onChooseLandmark(): void;
}

/** Shows the most pressing obstacle to a build, if there is one, with the action that removes it. */
export function BuildNotice({
  build,
  snapEditor,
  start,
  onChooseStart,
  onChooseLandmark,
}: BuildNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const [draft, updateDraft] = useBuildDraft();
  const { data: regions } = useRegions();
  const { isGranted } = useLocationAccess();
  const error = build.error ?? snapEditor.error;
  const snapStart = draft.mode === "snap" ? draft.snapPoints.at(0) : undefined;
  const routeStart = snapStart ?? start;

  const createAction = (remedy: Remedy): NoticeAction => {
    switch (remedy.kind) {
      case "retry":
        return {
          label: t("common.retry"),
          onPress() {
            build.clearError();
            snapEditor.retryRequest();
          },
        };
      case "chooseStart":
        return { label: t("build.start.title"), onPress: onChooseStart };
      case "chooseLandmark":
        return { label: t("build.landmark.search"), onPress: onChooseLandmark };
      case "removePoint":
        return {
          label: t("build.error.removePoint"),
          onPress: () => snapEditor.removePoint(remedy.pointIndex),
        };
      case "buildDistance":
        return {
          label: t("build.error.buildDistance", {
            distance: formatTargetDistance(remedy.targetKm, units).text,
          }),
          onPress() {
            updateDraft({ targetKm: remedy.targetKm });
            build.buildRoutes({ ...draft, targetKm: remedy.targetKm });
          },
        };
    }
  };

  const isCovered = ({ bounds }: RegionSummary): boolean =>
    !routeStart ||
    isWithinBounds(routeStart, padBounds(bounds, COVERAGE_MARGIN_M));
  if (
    regions &&
    (hasErrorCode(error, "outside_coverage") ||
      (!error && !regions.some(isCovered)))
  ) {
    const soleRegion = regions.length === 1 ? regions[0] : undefined;
    const chooseRegion = (): void => {
      if (snapStart) snapEditor.clearPoints();
      if (soleRegion)
        updateDraft({
          customStart: { ...soleRegion.start, name: soleRegion.name },
        });
      else onChooseStart();
    };
    return (
      <Notice
        tone={error ? "error" : "warning"}
        icon="map-marker-off-outline"
        message={getCoverageMessage(regions.map(({ name }) => name))}
        action={
          regions.length === 0
            ? undefined
            : {
                label: soleRegion
                  ? t("build.coverage.planThere")
                  : t("build.coverage.choose"),
                onPress: chooseRegion,
              }
        }
      />
    );
  }
  if (error && (isGranted || !(error instanceof NoPositionError))) {
    const { message, remedy } = describeBuildFailure(error, draft, units);
    const isOffline = error instanceof ConnectionError;
    return (
      <Notice
        tone={isOffline ? "warning" : "error"}
        icon={isOffline ? "wifi-off" : undefined}
        message={message}
        action={remedy && createAction(remedy)}
      />
    );
  }
  return (
    !draft.customStart &&
    draft.mode !== "snap" && (
      <LocationNotice
        purpose="build"
        hasError={error !== null}
        fallbackAction={createAction({ kind: "chooseStart" })}
      />
    )
  );
}
