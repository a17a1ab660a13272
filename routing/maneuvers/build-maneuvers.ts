import { getPositionAt } from "@roundway/core/geo/measured-line";
import { roundTo } from "@roundway/core/math/numbers";
import type { Maneuver } from "@roundway/core/schemas/route";
import { COORDINATE_DECIMAL_COUNT, getName } from "../graph/graph";
import type { Profile } from "../profiles/attributes";
import type { TracedPath } from "../route/traced-path";
import { classifyJunction, type Decision } from "./decisions";
import { formatInstruction, type Movement } from "./instruction";
import { type Junction, listJunctions } from "./junctions";
import { findRoundaboutSteps } from "./roundabouts";
import { buildSteps, findCornerSteps, type Step } from "./steps";

/** The street of a maneuver is the one this far beyond it, past any crossing. */
const STREET_LOOKAHEAD_M = 25;

function findStreetName(
  { graph, spans, spanStartsM }: TracedPath,
  junction: Junction,
  nextStepM: number,
): string {
  const lookaheadM = Math.min(
    junction.distanceM + STREET_LOOKAHEAD_M,
    nextStepM,
  );
  let index = junction.spanIndex;
  while (spanStartsM[index + 1] < lookaheadM) index++;
  return getName(graph, graph.edgeStreetNames[spans[index].arc >> 1]);
}

function createManeuver(
  path: TracedPath,
  index: number,
  distanceM: number,
  movement: Movement,
  streetName: string,
): Maneuver {
  const { lat, lng } = getPositionAt(path.line, distanceM);
  const maneuver: Maneuver = {
    index,
    lat: roundTo(lat, COORDINATE_DECIMAL_COUNT),
    lng: roundTo(lng, COORDINATE_DECIMAL_COUNT),
    distanceFromStartM: Math.round(distanceM),
    instruction: formatInstruction(movement, streetName),
    ...movement,
  };
  if (streetName) maneuver.streetName = streetName;
  return maneuver;
}

function mergeSteps(
  steps: readonly Step[],
  otherSteps: readonly Step[],
): Step[] {
  return [...steps, ...otherSteps].sort(
    (a, b) => a.first.spanIndex - b.first.spanIndex,
  );
}

function listSteps(path: TracedPath, profile: Profile): Step[] {
  const junctions = listJunctions(path);
  const roundabouts = findRoundaboutSteps(path, junctions);
  const decisions: Decision[] = [];
  for (const junction of junctions) {
    const kind = classifyJunction(path, profile, junction);
    const { spanIndex } = junction;
    if (
      kind &&
      !roundabouts.some(
        ({ first, last }) =>
          spanIndex >= first.spanIndex && spanIndex <= last.spanIndex,
      )
    ) {
      decisions.push({ junction, kind });
    }
  }
  const steps = mergeSteps(roundabouts, buildSteps(path.line, decisions));
  return mergeSteps(steps, findCornerSteps(path.line, junctions, steps));
}

/** Lists one maneuver per decision along `path`, followed by the arrival. */
export function buildManeuvers(path: TracedPath, profile: Profile): Maneuver[] {
  const { lengthM } = path.line;
  const maneuvers: Maneuver[] = [];
  listSteps(path, profile).forEach(
    ({ first, last, movement }, index, steps) => {
      if (!movement) return;
      const nextStepM = steps[index + 1]?.first.distanceM ?? lengthM;
      const streetName =
        movement.action === "uturn"
          ? ""
          : findStreetName(path, last, nextStepM);
      maneuvers.push(
        createManeuver(
          path,
          maneuvers.length,
          first.distanceM,
          movement,
          streetName,
        ),
      );
    },
  );
  maneuvers.push(
    createManeuver(path, maneuvers.length, lengthM, { action: "arrive" }, ""),
  );
  return maneuvers;
}
