import type { Points } from "./lines";

const BAND_HEIGHT_M = 50;

/** A polygon with holes whose segments are grouped in horizontal bands for containment tests. */
export class Polygon {
  /** The end points of the segments that touch each band, four numbers per segment. */
  private readonly bands = new Map<number, number[]>();

  constructor(rings: readonly Points[]) {
    for (const ring of rings) {
      for (let index = 0; index < ring.length; index += 2) {
        const next = (index + 2) % ring.length;
        this.addSegment(
          ring[index],
          ring[index + 1],
          ring[next],
          ring[next + 1],
        );
      }
    }
  }

  containsPoint(x: number, y: number): boolean {
    const segments = this.bands.get(Math.floor(y / BAND_HEIGHT_M)) ?? [];
    let isInside = false;
    for (let index = 0; index < segments.length; index += 4) {
      const fromY = segments[index + 1];
      const toY = segments[index + 3];
      if (fromY > y === toY > y) continue;
      const fromX = segments[index];
      const crossingX =
        fromX + ((segments[index + 2] - fromX) * (y - fromY)) / (toY - fromY);
      if (crossingX > x) isInside = !isInside;
    }
    return isInside;
  }

  private addSegment(
    fromX: number,
    fromY: number,
    toX: number,
    toY: number,
  ): void {
    const firstBand = Math.floor(Math.min(fromY, toY) / BAND_HEIGHT_M);
    const lastBand = Math.floor(Math.max(fromY, toY) / BAND_HEIGHT_M);
    for (let band = firstBand; band <= lastBand; band++) {
      const segments = this.bands.get(band) ?? [];
      segments.push(fromX, fromY, toX, toY);
      this.bands.set(band, segments);
    }
  }
}
