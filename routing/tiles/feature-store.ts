import type { Bounds } from "@roundway/core/geo/coordinates";
import type { TileLayer } from "@roundway/core/tiles/tile-schema";
import Flatbush from "flatbush";
import type { Position } from "./geometry";

export interface FeatureAttributes {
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

const UNITS_PER_DEGREE = 1e7;

/** Holds a region's features with all coordinates in one integer array, at 8 bytes a position. */
export class FeatureStore {
  readonly features: StoredFeature[] = [];
  /** For each ring: its number of values, then its interleaved longitudes and latitudes. */
  private values = new Int32Array(1 << 16);
  private valueCount = 0;

  addFeature(
    { geometryType, layer, minZoom, name }: FeatureAttributes,
    rings: readonly ArrayLike<number>[],
  ): void {
    const startOffset = this.valueCount;
    for (const ring of rings) {
      this.reserveValues(ring.length + 1);
      this.values[this.valueCount++] = ring.length;
      for (let index = 0; index < ring.length; index++) {
        this.values[this.valueCount++] = Math.round(
          ring[index] * UNITS_PER_DEGREE,
        );
      }
    }
    const endOffset = this.valueCount;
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
    const rings: Position[][] = [];
    for (let offset = startOffset; offset < endOffset;) {
      const ringEnd = this.values[offset] + ++offset;
      const ring: Position[] = [];
      for (; offset < ringEnd; offset += 2) {
        ring.push([
          this.values[offset] / UNITS_PER_DEGREE,
          this.values[offset + 1] / UNITS_PER_DEGREE,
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
    const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (let index = 0; index < this.values[startOffset]; index++) {
      const degrees = this.values[startOffset + 1 + index] / UNITS_PER_DEGREE;
      const axis = index % 2;
      bounds[axis] = Math.min(bounds[axis], degrees);
      bounds[axis + 2] = Math.max(bounds[axis + 2], degrees);
    }
    return bounds;
  }

  private reserveValues(count: number): void {
    if (this.valueCount + count <= this.values.length) return;
    const values = new Int32Array(2 * (this.valueCount + count));
    values.set(this.values);
    this.values = values;
  }
}
