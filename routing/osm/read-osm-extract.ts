import { isWithinBounds, type Bounds } from "@roundway/core/geo/coordinates";
import { IdIndex } from "../collections/id-index";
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
  PbfFile,
  type PbfNode,
  type PbfRelation,
  type PbfWay,
} from "./pbf-file";

interface ReadOptions {
  /** Ways are cut at these bounds, and areas that cross them stay whole. Nothing else outside takes memory. */
  bounds?: Bounds;
  onProgress?: ProgressListener;
}

type AreaDefinition = Omit<OsmArea, "rings"> & { wayIds: number[] };

/** Streams an `.osm.pbf` file to `visitors`. */
export async function readOsmExtract(
  filePath: string,
  visitors: readonly OsmVisitor[],
  { bounds, onProgress }: ReadOptions = {},
): Promise<void> {
  const file = new PbfFile(filePath, onProgress);
  const store = new GeometryStore();
  const croppedAreas: AreaDefinition[] = [];
  let hasReadWay = false;

  function emitWay(way: OsmWay): void {
    for (const visitor of visitors) visitor.visitWay?.(way);
  }

  function emitArea(area: OsmArea): void {
    for (const visitor of visitors) visitor.visitArea?.(area);
  }

  function assembleArea(
    { wayIds, ...area }: AreaDefinition,
    geometry: GeometryStore,
  ): void {
    const chains = wayIds.flatMap((wayId) =>
      splitAtMissingNodes(geometry.getWayNodes(wayId)),
    );
    for (const rings of assemblePolygons(chains, geometry))
      emitArea({ ...area, rings });
  }

  function readArea(area: AreaDefinition): void {
    if (bounds && isPartlyStored(area, store)) croppedAreas.push(area);
    else assembleArea(area, store);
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
    const nodes = store.findNodes(refs);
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
    if (isArea) readArea({ id, source: "way", tags, wayIds: [id] });
  }

  function readRelation({ id, members, tags }: PbfRelation): void {
    if (!tags) return;
    const isArea =
      tags.type === "multipolygon" ||
      (tags.type === "boundary" && tags.leisure !== undefined);
    if (!isArea) return;
    const wayIds = members
      .filter(({ type }) => type === "way")
      .map(({ ref }) => ref);
    readArea({ id, source: "relation", tags, wayIds: [...new Set(wayIds)] });
  }

  await file.readElements("Reading the extract", {
    node: readNode,
    way: readWay,
    relation: readRelation,
  });
  if (croppedAreas.length === 0) return;
  const wholeWays = await readWholeWays(
    file,
    new Set(croppedAreas.flatMap(({ wayIds }) => wayIds)),
  );
  for (const area of croppedAreas) assembleArea(area, wholeWays);
}

function isPartlyStored(
  { wayIds }: AreaDefinition,
  store: GeometryStore,
): boolean {
  const nodes = wayIds.flatMap((wayId) => store.getWayNodes(wayId));
  return (
    nodes.includes(MISSING_NODE) && nodes.some((node) => node !== MISSING_NODE)
  );
}

/** Reads `wayIds` again with all their nodes, so that a lake or wood keeps its shape at the edge of the box. */
async function readWholeWays(
  file: PbfFile,
  wayIds: ReadonlySet<number>,
): Promise<GeometryStore> {
  const ways: PbfWay[] = [];
  const nodeIds = new IdIndex();
  await file.readElements("Finding areas at the edge", {
    way(way) {
      if (!wayIds.has(way.id)) return;
      ways.push(way);
      for (const nodeId of way.refs) nodeIds.add(nodeId);
    },
  });
  const store = new GeometryStore();
  await file.readElements("Completing areas at the edge", {
    node({ id, lat, lon }) {
      if (nodeIds.indexOf(id) >= 0) store.addNode(id, lat, lon);
    },
  });
  for (const { id, refs } of ways) store.addWay(id, store.findNodes(refs));
  return store;
}
