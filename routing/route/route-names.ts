import { getBearingDeg } from "@roundway/core/geo/coordinates";
import { getPositionAt } from "@roundway/core/geo/measured-line";
import { MAX_NAME_LENGTH } from "@roundway/core/schemas/fields";
import { getName } from "../graph/graph";
import type { TracedPath } from "./traced-path";

/** A park or a river says more about a route than a street of the same length. */
const SCENERY_WEIGHT = 2.5;
/** A feature with a lower weighted share of the route does not name it. */
const MIN_FEATURE_SHARE = 0.05;
const MAX_FEATURE_COUNT = 6;
const COMPASS_POINTS = [
  "North",
  "Northeast",
  "East",
  "Southeast",
  "South",
  "Southwest",
  "West",
  "Northwest",
];

/** Lists the names of the parks, waters and streets along a route, most prominent first. */
function listFeatureNames({
  graph,
  spans,
  spanStartsM,
  line,
}: TracedPath): string[] {
  const sharesByName = new Map<number, number>();
  const addShare = (name: number, share: number): void => {
    if (name !== 0)
      sharesByName.set(name, (sharesByName.get(name) ?? 0) + share);
  };
  spans.forEach(({ arc }, index) => {
    const share = (spanStartsM[index + 1] - spanStartsM[index]) / line.lengthM;
    addShare(graph.edgeSceneryNames[arc >> 1], SCENERY_WEIGHT * share);
    addShare(graph.edgeStreetNames[arc >> 1], share);
  });
  return [...sharesByName]
    .filter(([, share]) => share >= MIN_FEATURE_SHARE)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_FEATURE_COUNT)
    .map(([name]) => getName(graph, name));
}

function getCompassPoint({ line }: TracedPath): string {
  const bearingDeg = getBearingDeg(
    line.positions[0],
    getPositionAt(line, line.lengthM / 2),
  );
  return COMPASS_POINTS[
    Math.round((bearingDeg / 360) * COMPASS_POINTS.length) %
      COMPASS_POINTS.length
  ];
}

/** Names a route after what it passes. `noun` says what it is, such as "loop". */
export function chooseRouteName(
  path: TracedPath,
  noun: string,
  usedNames: readonly string[],
): string {
  const features = listFeatureNames(path);
  const compassName = `${getCompassPoint(path)} ${noun}`;
  const names = [
    ...features.flatMap((feature, index) => [
      feature.toLowerCase().endsWith(` ${noun}`)
        ? feature
        : `${feature} ${noun}`,
      ...(noun === "loop" ? features.slice(index + 1) : []).map(
        (other) => `${feature} via ${other}`,
      ),
    ]),
    compassName,
  ];
  return (
    names.find(
      (name) => name.length <= MAX_NAME_LENGTH && !usedNames.includes(name),
    ) ?? `${compassName} ${usedNames.length + 1}`
  );
}
