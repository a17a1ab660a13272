import { padBounds } from "@roundway/core/geo/bounds";
import type { Bounds } from "@roundway/core/geo/coordinates";
import {
  getMetersPerPoint,
  PACK_MARGIN_M,
} from "@roundway/core/tiles/tile-grid";
import {
  MAX_TILE_ZOOM,
  TILE_ZOOM_OFFSET,
  type AreaLayer,
  type PointLayer,
} from "@roundway/core/tiles/tile-schema";
import type { ElevationModel } from "../elevation-model/elevation-model";
import type { OsmArea, OsmNode, OsmVisitor, OsmWay } from "../osm/osm-visitor";
import { getRingAreaM2 } from "../osm/rings";
import { assembleSea } from "./assemble-sea";
import {
  classifyArea,
  classifyLine,
  classifyNode,
  classifyPoint,
  type Classification,
} from "./classify-features";
import { encodeTiles } from "./encode-tiles";
import { FeatureStore } from "./feature-store";
import {
  createRectangle,
  findLabelPosition,
  toPositions,
  type Position,
} from "./geometry";
import { createHillshade } from "./hillshade";
import { writeTilePack } from "./write-tile-pack";

const DETAIL_MAP_ZOOM = MAX_TILE_ZOOM + TILE_ZOOM_OFFSET;
/** An area is drawn, and then labelled, once a square of its size is this many points wide. */
const MIN_DRAWN_SIZE = 4;
const MIN_LABELLED_SIZE = 40;
const MAX_LABEL_ZOOM = 18;
const LAND_SAMPLE_COUNT = 200;

/** Returns the lowest map zoom at which a square of `areaM2` is `size` points wide. */
function getZoomForSize(areaM2: number, lat: number, size: number): number {
  return Math.ceil(
    Math.log2((size * getMetersPerPoint(lat, 0)) / Math.sqrt(areaM2)),
  );
}

/** Collects the features that the map draws and writes them as a region's tile pack. */
export class TileCollector implements OsmVisitor {
  private readonly store = new FeatureStore();
  private readonly coastlines: Position[][] = [];

  visitNode({ tags, lat, lng }: OsmNode): void {
    const classification = classifyNode(tags);
    if (classification) this.addPoint(classification, tags.name, [lng, lat]);
  }

  visitWay({ tags, coordinates }: OsmWay): void {
    if (tags.natural === "coastline") {
      this.coastlines.push(toPositions(coordinates));
    }
    const classification = classifyLine(tags);
    if (!classification) return;
    const [layer, minZoom] = classification;
    this.store.addFeature(
      { geometryType: "line", layer, minZoom, name: tags.name },
      [coordinates],
    );
  }

  visitArea({ tags, rings }: OsmArea): void {
    const layer = classifyArea(tags);
    const label = classifyPoint(tags);
    const areaM2 = getRingAreaM2(rings[0]);
    if (areaM2 === 0) return;
    const lat = rings[0][1];
    if (layer) {
      const sizeZoom = getZoomForSize(areaM2, lat, MIN_DRAWN_SIZE);
      this.addPolygon(
        layer,
        layer === "building" ? DETAIL_MAP_ZOOM : sizeZoom,
        rings,
      );
    }
    if (label) {
      const [labelLayer, nodeZoom] = label;
      const sizeZoom = getZoomForSize(areaM2, lat, MIN_LABELLED_SIZE);
      const isAreaName =
        labelLayer === "parkName" || labelLayer === "waterName";
      this.addPoint(
        [
          labelLayer,
          Math.min(sizeZoom, isAreaName ? MAX_LABEL_ZOOM : nodeZoom),
        ],
        tags.name,
        findLabelPosition(rings, areaM2),
      );
    }
  }

  /** Writes the PMTiles archive for the region whose network has `networkBounds`. Call it once. */
  async writePack(
    filePath: string,
    networkBounds: Bounds,
    elevationModel: ElevationModel,
  ): Promise<void> {
    const bounds = padBounds(networkBounds, PACK_MARGIN_M);
    const sea = assembleSea(this.coastlines, bounds, this.sampleLand());
    this.addPolygon("land", 0, [createRectangle(bounds).flat()]);
    for (const rings of sea) {
      this.addPolygon(
        "sea",
        0,
        rings.map((ring) => ring.flat()),
      );
    }
    const tiles = encodeTiles(this.store, bounds, (address) =>
      createHillshade(address, elevationModel, networkBounds),
    );
    await writeTilePack(filePath, tiles, bounds);
  }

  private addPoint(
    [layer, minZoom]: Classification<PointLayer>,
    name: string | undefined,
    position: Position,
  ): void {
    this.store.addFeature({ geometryType: "point", layer, minZoom, name }, [
      position,
    ]);
  }

  private addPolygon(
    layer: AreaLayer,
    minZoom: number,
    rings: readonly ArrayLike<number>[],
  ): void {
    this.store.addFeature(
      { geometryType: "polygon", layer, minZoom, name: undefined },
      rings,
    );
  }

  private sampleLand(): Position[] {
    const streets = this.store.features.filter(
      ({ layer }) => layer === "street",
    );
    const stride = Math.ceil(streets.length / LAND_SAMPLE_COUNT);
    return streets
      .filter((_, index) => index % stride === 0)
      .map((street) => this.store.readRings(street)[0][0]);
  }
}
