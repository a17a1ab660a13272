import { IdIndex } from "../collections/id-index";
import { NumberList } from "../collections/number-list";
import type { OsmArea, OsmNode, OsmVisitor, OsmWay } from "../osm/osm-visitor";
import { ANY_ACCESS, getRoadClass, RoadClass } from "../profiles/attributes";
import { parseBlockedAccess } from "../profiles/barrier";
import { parseWayAttributes } from "../profiles/parse-way";
import { isWaterLine, parseAreaScenery } from "../profiles/scenery";
import { NameTable } from "./name-table";
import { buildRoutableNetwork, type RoutableNetwork } from "./routable-network";
import type { SceneryFeature } from "./scenery-edges";
import { type CollectedWays, splitWays } from "./split-ways";

/** Collects the roads, barriers, green areas and water of an extract. */
export class GraphCollector implements OsmVisitor {
  private readonly names = new NameTable();
  private readonly scenery: SceneryFeature[] = [];
  private readonly ways: CollectedWays = {
    attributes: [],
    names: [],
    vertexOffsets: [0],
    nodeIds: new IdIndex(),
    vertexNodes: new NumberList(Int32Array),
    coordinates: new NumberList(Float64Array),
    blockedAccessByNodeId: new Map(),
  };

  visitNode({ id, tags }: OsmNode): void {
    const blockedAccess = parseBlockedAccess(tags);
    if (blockedAccess) this.ways.blockedAccessByNodeId.set(id, blockedAccess);
  }

  visitWay({ tags, nodeIds, coordinates }: OsmWay): void {
    if (isWaterLine(tags)) {
      this.scenery.push({
        kind: "water",
        isArea: false,
        name: this.names.addName(tags.name),
        lines: [coordinates],
      });
    }
    const attributes = parseWayAttributes(tags);
    if (attributes === null) return;
    // Other closed ways stay in the graph, because their junctions need maneuvers.
    const isAccessRoad = [RoadClass.Driveway, RoadClass.Service].includes(
      getRoadClass(attributes),
    );
    if (isAccessRoad && !(attributes & ANY_ACCESS)) return;
    const { ways } = this;
    ways.attributes.push(attributes);
    ways.names.push(this.names.addName(tags.name ?? tags.ref));
    for (const nodeId of nodeIds) {
      ways.vertexNodes.push(ways.nodeIds.add(nodeId));
    }
    for (const coordinate of coordinates) ways.coordinates.push(coordinate);
    ways.vertexOffsets.push(ways.vertexNodes.length);
  }

  visitArea({ tags, rings }: OsmArea): void {
    const kind = parseAreaScenery(tags);
    if (kind) {
      this.scenery.push({
        kind,
        isArea: true,
        name: this.names.addName(tags.name),
        lines: rings,
      });
    }
  }

  /** Returns `null` if the extract has no routable way. */
  buildNetwork(): RoutableNetwork | null {
    if (this.ways.attributes.length === 0) return null;
    return buildRoutableNetwork(splitWays(this.ways), this.scenery, this.names);
  }
}
