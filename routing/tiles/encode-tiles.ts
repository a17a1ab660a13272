import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt, type Feature as TileFeature } from "@maplibre/vt-pbf";
import type { Bounds } from "@roundway/core/geo/coordinates";
import {
  getTileBounds,
  listTiles,
  type TileAddress,
} from "@roundway/core/tiles/tile-grid";
import {
  LINE_LABEL_MIN_ZOOM,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_ZOOM_OFFSET,
  type LineLayer,
  type TileFeatureProperties,
  type TileLayer,
} from "@roundway/core/tiles/tile-schema";
import type { Feature, Geometry } from "geojson";
import type { FeatureStore, StoredFeature } from "./feature-store";
import { joinLines, type Position } from "./geometry";

export interface EncodedTile {
  address: TileAddress;
  bytes: Uint8Array;
}

type SourceProperties = TileFeatureProperties & { layer: TileLayer };

/** Tiles are cut in blocks of 4 × 4, so that only one block exists as GeoJSON at a time. */
const BLOCK_ZOOM_OFFSET = 2;
/** Geometry continues this share of a tile's width beyond its edge, for line caps and joins. */
const BUFFER_SHARE = 1 / 64;
/** Features are merged within the cells of this grid, so that drawing can skip cells out of view. */
const MERGE_GRID_SIZE = 8;
/** The highest tile zoom is magnified up to 16 times; the others are drawn near their own size. */
const DETAIL_PRECISION = { extent: 4096, tolerance: 1.2 };
const OVERVIEW_PRECISION = { extent: 2048, tolerance: 1.5 };

/** Converts features to GeoJSON, with lines of equal layer and name joined so that labels fit on them. */
function toGeoJson(
  store: FeatureStore,
  features: readonly StoredFeature[],
  mapZoom: number,
): Feature<Geometry, SourceProperties>[] {
  const results: Feature<Geometry, SourceProperties>[] = [];
  const addResult = (
    properties: SourceProperties,
    geometry: Geometry,
  ): void => {
    results.push({ type: "Feature", properties, geometry });
  };
  const lineGroups = new Map<
    string,
    { properties: SourceProperties; lines: Position[][] }
  >();
  for (const feature of features) {
    const { geometryType, layer, minZoom } = feature;
    const rings = store.readRings(feature);
    if (geometryType === "polygon") {
      addResult({ layer }, { type: "Polygon", coordinates: rings });
    } else if (geometryType === "point") {
      addResult(
        { layer, name: feature.name, minZoom },
        { type: "Point", coordinates: rings[0][0] },
      );
    } else {
      const labelMinZoom = LINE_LABEL_MIN_ZOOM[layer as LineLayer];
      const name =
        labelMinZoom && labelMinZoom <= mapZoom ? feature.name : undefined;
      const key = `${layer}/${name ?? ""}`;
      const group = lineGroups.get(key) ?? {
        properties: { layer, name },
        lines: [],
      };
      group.lines.push(rings[0]);
      lineGroups.set(key, group);
    }
  }
  for (const { properties, lines } of lineGroups.values()) {
    for (const coordinates of joinLines(lines, "undirected")) {
      addResult(properties, { type: "LineString", coordinates });
    }
  }
  return results;
}

/** Encodes one tile. Neighbours with equal properties become one feature, which saves bytes and draw calls. */
function encodeTile(
  features: readonly TileFeature[],
  shadeLevels: Int8Array | undefined,
  extent: number,
): Uint8Array {
  const layers: Record<string, { features: TileFeature[] }> = {};
  const mergedGeometries = new Map<string, [number, number][][]>();
  const cellSize = extent / MERGE_GRID_SIZE;
  for (const feature of features) {
    const { layer, name, minZoom } = feature.tags as SourceProperties;
    const tags = { ...(name && { name }), ...(minZoom && { minZoom }) };
    const layerFeatures = (layers[layer] ??= { features: [] }).features;
    if (feature.type === 1) {
      layerFeatures.push({ ...feature, tags });
      continue;
    }
    const [x, y] = feature.geometry[0][0];
    const key = `${layer}/${name ?? `${Math.floor(x / cellSize)}/${Math.floor(y / cellSize)}`}`;
    let geometry = mergedGeometries.get(key);
    if (!geometry) {
      mergedGeometries.set(key, (geometry = []));
      layerFeatures.push({ type: feature.type, tags, geometry });
    }
    for (const ring of feature.geometry) geometry.push(ring);
  }
  if (shadeLevels) {
    const tags = { shade: Buffer.from(shadeLevels.buffer).toString("base64") };
    const diagonal: [number, number][] = [
      [extent, extent],
      [0, 0],
    ];
    layers.hillshade = { features: [{ type: 2, tags, geometry: [diagonal] }] };
  }
  return fromGeojsonVt(layers, { version: 2, extent });
}

/** Yields the Mapbox Vector Tiles that cover `bounds`, from the lowest zoom to the highest. */
export function* encodeTiles(
  store: FeatureStore,
  bounds: Bounds,
  getShadeLevels: (address: TileAddress) => Int8Array | undefined,
): Generator<EncodedTile> {
  const searchFeatures = store.createSearch();
  for (let z = MIN_TILE_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    const isDetailZoom = z === MAX_TILE_ZOOM;
    const mapZoom = isDetailZoom ? Infinity : z + TILE_ZOOM_OFFSET;
    const precision = isDetailZoom ? DETAIL_PRECISION : OVERVIEW_PRECISION;
    const addresses = listTiles(bounds, z);
    for (const block of listTiles(bounds, z - BLOCK_ZOOM_OFFSET)) {
      const features = searchFeatures(
        getTileBounds(block, BUFFER_SHARE / 2 ** BLOCK_ZOOM_OFFSET),
        mapZoom,
      );
      const tileIndex = new GeoJSONVT(
        {
          type: "FeatureCollection",
          features: toGeoJson(store, features, mapZoom),
        },
        {
          ...precision,
          buffer: precision.extent * BUFFER_SHARE,
          indexMaxZoom: 0,
          // geojson-vt does not simplify at its `maxZoom`.
          maxZoom: z + 1,
        },
      );
      for (const address of addresses) {
        if (
          address.x >> BLOCK_ZOOM_OFFSET !== block.x ||
          address.y >> BLOCK_ZOOM_OFFSET !== block.y
        ) {
          continue;
        }
        const tile = tileIndex.getTile(z, address.x, address.y);
        if (tile?.features.length) {
          yield {
            address,
            bytes: encodeTile(
              tile.features,
              getShadeLevels(address),
              precision.extent,
            ),
          };
        }
      }
    }
  }
}
