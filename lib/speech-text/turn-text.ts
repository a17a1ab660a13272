import type { Turn } from "@roundway/core/navigation/course";
import type { Units } from "@roundway/core/schemas/user";
import { i18n } from "@/lib/i18n/i18n";
import {
  capitalizeText,
  getApproximateDistanceText,
  getNumberWord,
} from "./quantity-text";

function getActionPhrase({ action, modifier, roundaboutExit }: Turn): string {
  if (roundaboutExit) {
    const ordinal = getNumberWord("ordinals", roundaboutExit - 1);
    return ordinal
      ? i18n.t("speech.turn.roundabout", { ordinal })
      : i18n.t("speech.turn.roundaboutByNumber", { number: roundaboutExit });
  }
  return modifier && (action === "left" || action === "right")
    ? i18n.t(`speech.turn.${modifier}.${action}`)
    : i18n.t(`speech.turn.action.${action}`);
}

function getTurnPhrase(turn: Turn): string {
  const instruction = getActionPhrase(turn);
  const entersStreet =
    turn.roundaboutExit ||
    (turn.action !== "uturn" && turn.action !== "arrive");
  return turn.streetName && entersStreet
    ? i18n.t("speech.turn.onto", { instruction, street: turn.streetName })
    : instruction;
}

/** "Turn left onto Oak Street" */
export function getTurnText(turn: Turn): string {
  return capitalizeText(getTurnPhrase(turn));
}

/** "In 30 metres, turn left onto Oak Street, then turn right." A `distanceM` of 0 means now. */
export function getTurnPromptText(
  [turn, ...chainedTurns]: readonly Turn[],
  distanceM: number,
  units: Units,
): string {
  const instruction = chainedTurns.reduce<string>(
    (first, next) =>
      i18n.t("speech.turn.then", { first, second: getActionPhrase(next) }),
    getTurnPhrase(turn),
  );
  return distanceM === 0
    ? i18n.t("speech.turn.now", { instruction })
    : i18n.t("speech.turn.inDistance", {
        distance: getApproximateDistanceText(distanceM, units),
        instruction,
      });
}
