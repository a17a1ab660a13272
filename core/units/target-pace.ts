import { roundTo } from "../math/numbers";
import type { Units } from "../schemas/user";
import { toKm } from "./conversion";

const PACE_PATTERN =
  /^(\d{1,2}?)(?:\s*[:.,'’′m ]\s*(\d{1,2})|(\d{2}))?\s*(?:["”'’′]{1,2}|s|min)?\s*(?:(?:\/|per)\s*(km|mi)(?:le)?)?$/;
/** Whole seconds per kilometre would turn 9:00 /mi into 9:01 and 35 km/h into 34.95. */
const PACE_DECIMAL_COUNT = 2;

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
    paceSecPerKm: roundTo(
      (Number(minutes) * 60 + Number(seconds)) / toKm(1, typedUnits as Units),
      PACE_DECIMAL_COUNT,
    ),
  };
}

export function convertSpeedToPace(speed: number, units: Units): number {
  return roundTo(3600 / toKm(speed, units), PACE_DECIMAL_COUNT);
}
