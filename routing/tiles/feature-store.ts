import type { Bounds } from "@roundway/core/geo/coordinates";
import type { TileLayer } from "@roundway/core/tiles/tile-schema";
import Flatbush from "flatbush";
import { NumberList } from "../collections/number-list";
import { OSM_UNITS_PER_DEGREE } from "../osm/geometry-store";
import { getBox } from "../planar/lines";
import type { Position } from "./geometry";

interface FeatureAttributes {
  geometryType: "point" | "line" | "polygon";
  layer: TileLayer;
  /** The lowest map zoom that shows the feature. */
  minZoom: number;
  name: string | undefined;
}

export interface StoredFeature extends FeatureAttributes {
  startOffset: number;
  endOffset: number;
}

/** Holds a region's features with all coordinates in one integer array, at 8 bytes a position. */
export class FeatureStore {
  readonly features: StoredFeature[] = [];
  /** For each ring: its number of values, then its interleaved longitudes and latitudes. */
  private readonly ringValues = new NumberList(Int32Array);

  addFeature(
    { geometryType, layer, minZoom, name }: FeatureAttributes,
    rings: readonly ArrayLike<number>[],
  ): void {
    const startOffset = this.ringValues.length;
    for (const ring of rings) {
      this.ringValues.push(ring.length);
      for (let index = 0; index < ring.length; index++) {
        this.ringValues.push(Math.round(ring[index] * OSM_UNITS_PER_DEGREE));
      }
    }
    const endOffset = this.ringValues.length;
    this.features.push({
      geometryType,
      layer,
      minZoom,
      name,
      startOffset,
      endOffset,
    });
  }

  readRings({ startOffset, endOffset }: StoredFeature): Position[][] {
    const { values } = this.ringValues;
    const rings: Position[][] = [];
    for (let offset = startOffset; offset < endOffset;) {
      const ringEnd = offset + 1 + values[offset];
      const ring: Position[] = [];
      for (offset++; offset < ringEnd; offset += 2) {
        ring.push([
          values[offset] / OSM_UNITS_PER_DEGREE,
          values[offset + 1] / OSM_UNITS_PER_DEGREE,
        ]);
      }
      rings.push(ring);
    }
    return rings;
  }

  /** Indexes the features added so far. The returned search keeps their order. */
  createSearch(): (bounds: Bounds, mapZoom: number) => StoredFeature[] {
    const { features } = this;
    const spatialIndex = new Flatbush(features.length);
    for (const feature of features) {
      spatialIndex.add(...this.getFeatureBounds(feature));
    }
    spatialIndex.finish();
    return (bounds, mapZoom) =>
      spatialIndex
        .search(...bounds, (index) => features[index].minZoom <= mapZoom)
        .sort((first, second) => first - second)
        .map((index) => features[index]);
  }

  private getFeatureBounds({ startOffset }: StoredFeature): Bounds {
    const { values } = this.ringValues;
    const outerRing = new Float64Array(
      values.subarray(startOffset + 1, startOffset + 1 + values[startOffset]),
    );
    return getBox(outerRing).map(
      (value) => value / OSM_UNITS_PER_DEGREE,
    ) as Bounds;
  }
}
