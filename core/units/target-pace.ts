import type { Units } from "../schemas/user";
import { toKm, toPaceUnits } from "./conversion";

const PACE_PATTERN =
  /^(\d{1,2}?)(?:\s*[:.,'’′m ]\s*(\d{1,2})|(\d{2}))?\s*(?:["”'’′]{1,2}|s|min)?\s*(?:(?:\/|per)\s*(km|mi)(?:le)?)?$/;
const ROUND_PACE_STEP_SEC = 5;

type ParsedPace =
  | { paceSecPerKm: number }
  | { error: "empty" | "notPace" | "ambiguous" | "secondsOutOfRange" };

/**
 * Parses minutes and seconds as people type them: "5:30", "5.30", "5,30", "5'30", "530" or "6".
 * A typed "/km" or "/mi" overrides `units`. "5.5" could be 5:05, 5:30 or 5:50, so it is ambiguous.
 */
export function parsePace(text: string, units: Units): ParsedPace {
  const normalizedText = text.normalize("NFKC").trim().toLowerCase();
  if (normalizedText === "") return { error: "empty" };
  const match = PACE_PATTERN.exec(normalizedText);
  if (!match) return { error: "notPace" };
  const [, minutes, separatedSeconds, joinedSeconds, typedUnits = units] =
    match;
  const seconds = separatedSeconds ?? joinedSeconds ?? "0";
  if (seconds.length === 1 && seconds !== "0") return { error: "ambiguous" };
  if (Number(seconds) >= 60) return { error: "secondsOutOfRange" };
  return {
    paceSecPerKm: Math.round(
      (Number(minutes) * 60 + Number(seconds)) / toKm(1, typedUnits as Units),
    ),
  };
}

export function convertSpeedToPace(speed: number, units: Units): number {
  return Math.round(3600 / toKm(speed, units));
}

/**
 * Targets are stored in whole seconds per kilometre, which turns 9:00 /mi into 9:01 and 35 km/h into 34.95.
 * Returns the exact pace of the round value that is stored as `paceSecPerKm`, if there is one.
 */
export function restoreRoundPace(
  paceSecPerKm: number,
  display: "pace" | "speed",
  units: Units,
): number {
  const unitSec = toPaceUnits(paceSecPerKm, units);
  const roundUnitSec =
    display === "pace"
      ? Math.round(unitSec / ROUND_PACE_STEP_SEC) * ROUND_PACE_STEP_SEC
      : 3600 / Math.round(3600 / unitSec);
  const roundPace = roundUnitSec / toKm(1, units);
  return Math.round(roundPace) === paceSecPerKm ? roundPace : paceSecPerKm;
}
