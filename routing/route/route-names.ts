import { getBearingDeg, getBounds } from "@roundway/core/geo/coordinates";
import { getName } from "../graph/graph";
import type { TracedPath } from "./traced-path";

/** A park or a river says more about a route than a street of the same length. */
const SCENERY_WEIGHT = 2.5;
/** A feature with a lower weighted share of the route does not name it. */
const MIN_FEATURE_SHARE = 0.03;
const MAX_FEATURE_COUNT = 6;
/** A longer name does not fit an option card. */
const MAX_ROUTE_NAME_LENGTH = 36;
const COMPASS_POINTS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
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
    if (name !== 0) {
      sharesByName.set(name, (sharesByName.get(name) ?? 0) + share);
    }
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
  const [west, south, east, north] = getBounds(line.positions);
  const bearingDeg = getBearingDeg(line.positions[0], {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
  });
  return COMPASS_POINTS[
    Math.round((bearingDeg / 360) * COMPASS_POINTS.length) %
      COMPASS_POINTS.length
  ];
}

function addNoun(feature: string, noun: string): string {
  const [initial, ...rest] = feature;
  const name = initial.toUpperCase() + rest.join("");
  return name.toLowerCase().endsWith(` ${noun}`) ? name : `${name} ${noun}`;
}

/**
 * Names a route after the most prominent feature that none of `usedNames` mentions.
 * `noun` says what the route is, such as "loop".
 */
export function chooseRouteName(
  path: TracedPath,
  noun: string,
  usedNames: readonly string[],
): string {
  const features = listFeatureNames(path);
  const compassPoint = getCompassPoint(path);
  const names = [
    ...features.filter(
      (feature) => !usedNames.some((name) => name.includes(feature)),
    ),
    ...features.map((feature) => `${feature} ${compassPoint}`),
    compassPoint,
  ].map((feature) => addNoun(feature, noun));
  return (
    names.find(
      (name) =>
        name.length <= MAX_ROUTE_NAME_LENGTH && !usedNames.includes(name),
    ) ?? addNoun(compassPoint, `${noun} ${usedNames.length + 1}`)
  );
}
