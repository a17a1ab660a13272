import {
  createCoachReport,
  getTargetPaceSecPerKm,
  type CoachReport,
} from "@roundway/core/coach/coach";
import type { CoachSettings } from "@roundway/core/schemas/coach-settings";
import { toPaceUnits } from "@roundway/core/units/conversion";
import type { PromptContent } from "@roundway/core/workout/prompts";
import { i18n } from "@/lib/i18n/i18n";
import {
  capitalizeText,
  getApproximateDistanceText,
  getDistanceText,
  getDurationText,
  getHeightText,
  getPaceText,
  getSpeedText,
  joinPhrases,
  type SpeechContext,
} from "./quantity-text";
import { getTurnPromptText } from "./turn-text";

/** The paces of successive previews, relative to the target: behind, ahead and on pace. */
const PREVIEW_PACE_RATIOS = [1.04, 0.96, 1];

function getDifferenceText(
  { paceSecPerKm, targetPaceSecPerKm }: CoachReport,
  { units, activity }: SpeechContext,
): string {
  return activity === "ride"
    ? getSpeedText(
        Math.abs(1000 / paceSecPerKm - 1000 / targetPaceSecPerKm),
        units,
      )
    : // Both paces are rounded first, so that the difference agrees with the spoken pace.
      getDurationText(
        Math.abs(
          Math.round(toPaceUnits(paceSecPerKm, units)) -
            Math.round(toPaceUnits(targetPaceSecPerKm, units)),
        ),
      );
}

function getCoachText(report: CoachReport, context: SpeechContext): string {
  const { distanceM, paceSecPerKm, verdict, style, splitIndex } = report;
  const encouragements = i18n.t(`speech.coach.encouragement.${verdict}`, {
    returnObjects: true,
  });
  return joinPhrases(
    i18n.t("speech.coach.split", {
      distance: getDistanceText(distanceM, context.units),
      pace: capitalizeText(getPaceText(paceSecPerKm, context)),
    }),
    i18n.t(`speech.coach.${verdict}`, {
      difference: getDifferenceText(report, context),
    }),
    style === "push" && encouragements[splitIndex % encouragements.length],
  );
}

function getCompassText(bearingDeg: number): string {
  const directions = i18n.t("speech.direction.compass", {
    returnObjects: true,
  });
  return directions[
    Math.round((bearingDeg * directions.length) / 360) % directions.length
  ];
}

/** Returns the sentences to speak for `prompt`. */
export function getPromptText(
  prompt: PromptContent,
  context: SpeechContext,
): string {
  const { units, activity } = context;
  switch (prompt.kind) {
    case "started":
      return i18n.t(`speech.started.${activity}`);
    case "depart":
      return i18n.t("speech.depart", {
        direction: getCompassText(prompt.bearingDeg),
      });
    case "turn":
      return getTurnPromptText(prompt.turns, prompt.distanceM, units);
    case "rejoin":
      return i18n.t("speech.rejoin", {
        distance: getApproximateDistanceText(prompt.distanceM, units),
        direction: prompt.relativeDirection
          ? i18n.t(`speech.direction.${prompt.relativeDirection}`)
          : i18n.t("speech.direction.towards", {
              direction: getCompassText(prompt.bearingDeg),
            }),
      });
    case "directionChanged":
      return i18n.t(
        prompt.isReversed
          ? "speech.reverseDirection"
          : "speech.plannedDirection",
      );
    case "climb":
      return i18n.t("speech.climb", {
        rise: getHeightText(prompt.riseM, units),
        length: getApproximateDistanceText(prompt.lengthM, units),
      });
    case "takeMeBack":
      return i18n.t(
        prompt.shouldTurnAround ? "speech.returnBehind" : "speech.returnAhead",
        {
          distance: getApproximateDistanceText(prompt.remainingM, units),
        },
      );
    case "coach":
      return getCoachText(prompt, context);
    case "status":
      return joinPhrases(
        i18n.t("speech.status.totals", {
          distance: getDistanceText(prompt.distanceM, units),
          duration: getDurationText(prompt.movingSec),
        }),
        prompt.avgPaceSecPerKm !== null &&
          i18n.t("speech.status.averagePace", {
            pace: getPaceText(prompt.avgPaceSecPerKm, context),
          }),
        prompt.heartRateBpm !== null &&
          i18n.t("speech.status.heartRate", { bpm: prompt.heartRateBpm }),
      );
    case "distance":
      return joinPhrases(
        i18n.t("speech.status.covered", {
          distance: getDistanceText(prompt.distanceM, units),
        }),
        prompt.remainingM !== null &&
          i18n.t("speech.status.remaining", {
            distance: getApproximateDistanceText(prompt.remainingM, units),
          }),
      );
    case "finished":
      return i18n.t(`speech.finished.${activity}`, {
        distance: getDistanceText(prompt.distanceM, units),
        duration: getDurationText(prompt.movingSec),
      });
    default:
      return i18n.t(`speech.${prompt.kind}`);
  }
}

/** Returns a sample coach report. Each `previewIndex` gives another one. */
export function getCoachPreviewText(
  settings: CoachSettings,
  context: SpeechContext,
  previewIndex: number,
): string {
  const split = {
    distanceM: settings.promptEveryKm * 1000 * (previewIndex + 1),
    paceSecPerKm:
      getTargetPaceSecPerKm(settings, context.activity) *
      PREVIEW_PACE_RATIOS[previewIndex % PREVIEW_PACE_RATIOS.length],
    splitIndex: previewIndex,
  };
  return getCoachText(
    createCoachReport(split, settings, context.activity),
    context,
  );
}
