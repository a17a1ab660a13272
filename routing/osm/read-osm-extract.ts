import { isWithinBounds, type Bounds } from "@roundway/core/geo/coordinates";
import { ImportError } from "../import/import-error";
import type { ProgressListener } from "../import/progress";
import { hasAreaTags } from "./area-tags";
import { assemblePolygons, isClosed } from "./assemble-polygons";
import {
  GeometryStore,
  MISSING_NODE,
  splitAtMissingNodes,
} from "./geometry-store";
import type { OsmArea, OsmVisitor, OsmWay } from "./osm-visitor";
import {
  readPbfElements,
  type PbfNode,
  type PbfRelation,
  type PbfWay,
} from "./pbf-elements";

interface ReadOptions {
  /** Nodes outside these bounds count as missing and take no memory. */
  bounds?: Bounds;
  onProgress?: ProgressListener;
}

/** Streams an `.osm.pbf` file to `visitors`. */
export async function readOsmExtract(
  filePath: string,
  visitors: readonly OsmVisitor[],
  { bounds, onProgress }: ReadOptions = {},
): Promise<void> {
  const store = new GeometryStore();
  let hasReadWay = false;

  function emitWay(way: OsmWay): void {
    for (const visitor of visitors) visitor.visitWay?.(way);
  }

  function emitArea(area: OsmArea): void {
    for (const visitor of visitors) visitor.visitArea?.(area);
  }

  function readNode({ id, lat, lon: lng, tags }: PbfNode): void {
    if (hasReadWay) {
      throw new ImportError(
        `The OSM extract has node ${id} after a way; sort it with "osmium sort"`,
      );
    }
    if (bounds && !isWithinBounds({ lat, lng }, bounds)) return;
    if (!store.addNode(id, lat, lng) || !tags) return;
    const node = { id, lat, lng, tags };
    for (const visitor of visitors) visitor.visitNode?.(node);
  }

  function readWay({ id, refs, tags }: PbfWay): void {
    hasReadWay = true;
    const nodes = refs.map((nodeId) => store.nodeIds.indexOf(nodeId));
    const runs = splitAtMissingNodes(nodes);
    if (runs.length === 0 || !store.addWay(id, nodes) || !tags) return;
    const isArea = isClosed(refs) && hasAreaTags(tags);

    if (!nodes.includes(MISSING_NODE)) {
      const coordinates = store.getCoordinates(nodes);
      emitWay({ id, tags, nodeIds: refs, coordinates });
      if (isArea) emitArea({ id, source: "way", tags, rings: [coordinates] });
      return;
    }
    for (const run of runs) {
      const nodeIds = run.map((node) => store.nodeIds.getId(node));
      emitWay({ id, tags, nodeIds, coordinates: store.getCoordinates(run) });
    }
    for (const rings of isArea ? assemblePolygons(runs, store) : []) {
      emitArea({ id, source: "way", tags, rings });
    }
  }

  function readRelation({ id, members, tags }: PbfRelation): void {
    if (!tags) return;
    const isArea =
      tags.type === "multipolygon" ||
      (tags.type === "boundary" && tags.leisure !== undefined);
    if (!isArea) return;
    const chains = members
      .filter(({ type }) => type === "way")
      .flatMap(({ ref }) => splitAtMissingNodes(store.getWayNodes(ref)));
    for (const rings of assemblePolygons(chains, store)) {
      emitArea({ id, source: "relation", tags, rings });
    }
  }

  await readPbfElements(
    filePath,
    (element) => {
      if (element.type === "node") readNode(element);
      else if (element.type === "way") readWay(element);
      else if (element.type === "relation") readRelation(element);
    },
    (fraction) => onProgress?.("Reading the extract", fraction),
  );
}
