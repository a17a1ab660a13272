import type { RandomSource } from "@roundway/core/math/random";
import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import { closeRing, type Point } from "./plane";

/** A node if it has one point, otherwise a way. */
export interface Feature {
  points: Point[];
  tags: OsmTags;
}

/** The map under construction. Its lines are straight until `warpPoint` bends them. */
export class Plan {
  readonly features: Feature[] = [];

  constructor(private readonly random: RandomSource) {}

  addFeature(points: Point[], tags: OsmTags): void {
    this.features.push({ points, tags });
  }

  addArea(ring: Point[], tags: OsmTags): void {
    if (ring.length > 0) this.addFeature(closeRing(ring), tags);
  }

  drawNumber(min: number, max: number): number {
    return min + (max - min) * this.random();
  }

  drawBoolean(probability: number): boolean {
    return this.random() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)];
  }
}
