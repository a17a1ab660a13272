import { getDistanceM, type LatLng } from "@roundway/core/geo/coordinates";
import { roundTo } from "@roundway/core/math/numbers";
import type { PlaceKind } from "@roundway/core/schemas/place";
import { hasAreaTags } from "../osm/area-tags";
import { isClosed } from "../osm/assemble-polygons";
import { cleanName } from "../osm/clean-name";
import type {
  OsmArea,
  OsmNode,
  OsmTags,
  OsmVisitor,
  OsmWay,
} from "../osm/osm-visitor";
import { getRingAreaM2 } from "../osm/rings";
import { countCoveredCells, type Coverage } from "../regions/coverage";
import { findLabelPosition } from "../tiles/geometry";
import { classifyPlace, getNotability, STREET_CLASS } from "./classify-place";
import { encodeOutline } from "./encode-outline";
import { normalizeText } from "./normalize-text";
import type { PlaceRecord } from "./place-record";
import { getVertexAt, StreetCollector } from "./street-collector";

const NAME_KEY_PATTERN =
  /^((alt|short|official|loc|int|old)_)?name(:[a-z]{2,3}([-_]\w+)?)?$/;
/** A smaller area is reached like a point. */
const MIN_OUTLINE_RADIUS_M = 25;
const MAX_NETWORK_DISTANCE_M = 600;
const MAX_DUPLICATE_GAP_M = 300;
/** A station or café is named after the sight next to it without being that sight. */
const NAMESAKE_KINDS: PlaceKind[] = ["station", "food", "district", "street"];

/** Collects the named features that a loop can be asked to pass. */
export class PlaceCollector implements OsmVisitor {
  private readonly recordsById = new Map<string, PlaceRecord>();
  private readonly streets = new StreetCollector();

  visitNode({ id, tags, lat, lng }: OsmNode): void {
    if (tags.name) this.addPlace(`n${id}`, tags, { lat, lng });
  }

  visitWay(way: OsmWay): void {
    const { id, tags, nodeIds, coordinates } = way;
    const bridgeName = tags.highway && tags["bridge:name"];
    if (!bridgeName && !tags.name) return;
    if (isClosed(nodeIds) && hasAreaTags(tags)) return;
    if (!classifyPlace(tags)) this.streets.addWay(way);
    this.addPlace(
      `w${id}`,
      bridgeName ? { name: bridgeName, man_made: "bridge" } : tags,
      getVertexAt(coordinates, 0.5),
    );
  }

  visitArea({ id, source, tags, rings }: OsmArea): void {
    if (!tags.name || !classifyPlace(tags)) return;
    const [lng, lat] = findLabelPosition(rings, getRingAreaM2(rings[0]));
    this.addPlace(source[0] + id, tags, { lat, lng }, rings[0]);
  }

  /** Returns the places near the network. Of a place that is mapped several times, the most notable record stays. */
  buildRecords(coverage: Coverage): PlaceRecord[] {
    for (const { wayId, name, middle } of this.streets.listStreets()) {
      this.addPlace(`s${wayId}`, { name }, middle, undefined, STREET_CLASS);
    }
    const recordsByName = new Map<string, PlaceRecord[]>();
    const records = [...this.recordsById.values()]
      .filter(
        (record) =>
          countCoveredCells(
            coverage,
            record,
            record.radiusM + MAX_NETWORK_DISTANCE_M,
          ) > 0,
      )
      .sort((a, b) => b.notability - a.notability);
    for (const record of records) {
      const namesakes = recordsByName.get(record.searchNames[0]) ?? [];
      recordsByName.set(record.searchNames[0], namesakes);
      const original = namesakes.find((other) => isSamePlace(record, other));
      if (original) mergeInto(original, record);
      else namesakes.push(record);
    }
    return [...recordsByName.values()].flat();
  }

  private addPlace(
    id: string,
    tags: OsmTags,
    { lat, lng }: LatLng,
    ring?: Float64Array,
    placeClass = classifyPlace(tags),
  ): void {
    if (!placeClass) return;
    const name = cleanName(tags.name ?? "");
    const searchNames = listSearchNames(name, tags);
    if (!name || searchNames.length === 0) return;
    const radiusM = ring
      ? Math.round(Math.sqrt(getRingAreaM2(ring) / Math.PI))
      : 0;
    // A multipolygon is represented by its largest part.
    if (radiusM < (this.recordsById.get(id)?.radiusM ?? 0)) return;
    this.recordsById.set(id, {
      id,
      name,
      kind: placeClass.kind,
      lat: roundTo(lat, 6),
      lng: roundTo(lng, 6),
      searchNames,
      notability: roundTo(
        getNotability(placeClass, tags, searchNames.length, radiusM),
        2,
      ),
      radiusM,
      outline:
        ring && radiusM >= MIN_OUTLINE_RADIUS_M
          ? encodeOutline(ring)
          : undefined,
    });
  }
}

function listSearchNames(name: string, tags: OsmTags): string[] {
  const variants = Object.entries(tags).flatMap(([key, value = ""]) =>
    NAME_KEY_PATTERN.test(key) ? value.split(";") : [],
  );
  return [...new Set([name, ...variants].map(normalizeText))].filter(Boolean);
}

function isSamePlace(a: PlaceRecord, b: PlaceRecord): boolean {
  const isNamesake =
    a.kind !== b.kind &&
    [a, b].some(({ kind }) => NAMESAKE_KINDS.includes(kind));
  return (
    !isNamesake &&
    getDistanceM(a, b) <= a.radiusM + b.radiusM + MAX_DUPLICATE_GAP_M
  );
}

function mergeInto(original: PlaceRecord, duplicate: PlaceRecord): void {
  original.searchNames = [
    ...new Set([...original.searchNames, ...duplicate.searchNames]),
  ];
  // A summit stays a point even inside a park of its name.
  if (
    duplicate.kind === original.kind &&
    duplicate.radiusM > original.radiusM
  ) {
    original.radiusM = duplicate.radiusM;
    original.outline = duplicate.outline;
  }
}
