import type { OsmTags } from "../osm/osm-visitor";
import { RoadClass, Surface } from "./attributes";

/** Each pattern matches a prefix, which covers subtypes such as `concrete:plates` and `;` lists. */
const SURFACE_PATTERNS: readonly [RegExp, Surface][] = [
  [
    /^(asphalt|paved|concrete|paving_stones|chipseal|brick|metal|tartan|rubber|wood\b)/,
    Surface.Paved,
  ],
  [/^(sett|cobblestone|unhewn_cobblestone|grass_paver|stone)/, Surface.Cobbled],
  [
    /^(compacted|fine_gravel|gravel|pebblestone|unpaved|shells)/,
    Surface.Gravel,
  ],
  [
    /^(ground|dirt|earth|soil|grass|sand|mud|clay|rock|scree|woodchips|mulch)/,
    Surface.Natural,
  ],
];

const SURFACE_BY_TRACKTYPE = new Map<string | undefined, Surface>([
  ["grade1", Surface.Paved],
  ["grade2", Surface.Gravel],
  [undefined, Surface.Gravel],
]);

/** Reads the `surface` tag, or infers the usual surface of `roadClass`. */
export function parseSurface(tags: OsmTags, roadClass: RoadClass): Surface {
  const { surface } = tags;
  const match =
    surface && SURFACE_PATTERNS.find(([pattern]) => pattern.test(surface));
  if (match) return match[1];
  if (roadClass === RoadClass.Track) {
    return SURFACE_BY_TRACKTYPE.get(tags.tracktype) ?? Surface.Natural;
  }
  return roadClass === RoadClass.Path && tags.bicycle !== "designated"
    ? Surface.Natural
    : Surface.Paved;
}
