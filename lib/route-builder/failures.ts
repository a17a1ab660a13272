import { roundTargetKmUp } from "@roundway/core/routes/target-distance";
import { MAX_ROUTE_KM } from "@roundway/core/schemas/route";
import type { Units } from "@roundway/core/schemas/user";
import { ApiError, ConnectionError } from "@/lib/api/errors";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { i18n } from "@/lib/i18n/i18n";
import type { ResolvedDraft } from "./draft";
import { NoRoutesError } from "./requests";
import { formatTargetDistance } from "./target-distance";
import { NoPositionError } from "./wait-for-position";

const MAX_LISTED_REGION_COUNT = 4;

export type Remedy =
  | { kind: "retry" | "chooseStart" | "chooseLandmark" }
  | { kind: "buildDistance"; targetKm: number }
  | { kind: "removePoint"; pointIndex: number };

/** A failure in the user's words and units, with the action that resolves it. */
interface FailureDescription {
  message: string;
  remedy?: Remedy;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Describes the failures that do not depend on the Build screen's inputs. */
export function getRoutingErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t("build.error.offline");
  if (error instanceof NoRoutesError) return i18n.t("routes.options.noMore");
  if (hasErrorCode(error, "not_reversible"))
    return i18n.t("build.error.notReversible");
  if (hasErrorCode(error, "outside_coverage"))
    return i18n.t("build.error.outsideCoverage");
  return getErrorMessage(error);
}

export function describeBuildFailure(
  error: unknown,
  { targetKm, activity, mode, landmark }: ResolvedDraft,
  units: Units,
): FailureDescription {
  const formatKm = (distanceKm: number): string =>
    formatTargetDistance(distanceKm, units).text;
  const values = {
    distance: formatKm(targetKm),
    name: landmark?.name ?? "",
    activity: i18n.t(`common.activity.${activity}`).toLowerCase(),
  };
  if (error instanceof NoPositionError)
    return {
      message: i18n.t("build.error.noPosition"),
      remedy: { kind: "chooseStart" },
    };
  if (error instanceof NoRoutesError)
    return { message: i18n.t("build.error.noRoutes", values) };
  if (error instanceof ApiError) {
    const { requiredKm, pointIndex = 0 } = error.details;
    switch (error.code) {
      case "landmark_too_far": {
        if (requiredKm === undefined)
          return { message: i18n.t("build.error.landmarkOutOfRange", values) };
        const workingKm = roundTargetKmUp(requiredKm, units);
        return {
          message: i18n.t("build.error.landmarkTooFar", {
            ...values,
            required: formatKm(workingKm),
          }),
          remedy: { kind: "buildDistance", targetKm: workingKm },
        };
      }
      case "landmark_not_found":
        return {
          message: i18n.t("build.error.landmarkNotFound"),
          remedy: { kind: "chooseLandmark" },
        };
      case "no_path_nearby":
        return {
          message:
            mode === "landmark"
              ? i18n.t("build.error.noPathToLandmark", values)
              : i18n.t("build.error.noPathNearby", values),
          remedy: { kind: "chooseStart" },
        };
      case "point_not_routable":
        return {
          message: i18n.t("build.error.pointNotRoutable", {
            number: pointIndex + 1,
          }),
          remedy: { kind: "removePoint", pointIndex },
        };
      case "route_too_long":
        return {
          message: i18n.t("build.error.routeTooLong", {
            distance: formatKm(MAX_ROUTE_KM),
          }),
        };
    }
  }
  // In the other modes the Build button itself retries.
  return {
    message: getRoutingErrorMessage(error),
    remedy: mode === "snap" ? { kind: "retry" } : undefined,
  };
}

export function getCoverageMessage(regionNames: readonly string[]): string {
  if (regionNames.length === 0) return i18n.t("build.coverage.none");
  const leadingNames = regionNames.slice(
    0,
    Math.min(regionNames.length, MAX_LISTED_REGION_COUNT) - 1,
  );
  const count = regionNames.length - leadingNames.length;
  const last =
    count === 1
      ? regionNames[leadingNames.length]
      : i18n.t("build.coverage.more", { count });
  return i18n.t("build.coverage.outside", {
    names:
      leadingNames.length === 0
        ? last
        : i18n.t("build.coverage.pair", {
            first: leadingNames.join(", "),
            last,
          }),
  });
}
