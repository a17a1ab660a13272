import { measureLine, sliceLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import * as L from "leaflet";
import type { LineStyle, LineUpdate } from "@/lib/map/map-messages";
import { LineDecorations } from "./line-decorations";

type Variant = NonNullable<LineStyle["variant"]>;

/** The stroke of each variant, from the lowest to the topmost. */
const STROKES: Record<
  Variant,
  { weight: number; opacity: number; casingWeight: number; dashArray?: string }
> = {
  dimmed: { weight: 3.5, opacity: 0.6, casingWeight: 0 },
  dotted: { weight: 4, opacity: 1, casingWeight: 0, dashArray: "0 8" },
  normal: { weight: 4.5, opacity: 1, casingWeight: 7 },
  selected: { weight: 6.5, opacity: 1, casingWeight: 10.5 },
};
const PRESS_RADIUS = 22;
/** A lower line takes a press from a higher one only when it is nearer by this many points. */
const PRESS_PRECEDENCE = 4;

class DrawnLine {
  readonly stroke = L.polyline([], { interactive: false });
  private readonly casing = L.polyline([], {
    interactive: false,
    className: "line-casing",
  });
  private readonly passedPart = L.polyline([], {
    interactive: false,
    weight: 5,
    opacity: 0.35,
  });
  private readonly paths = [this.passedPart, this.casing, this.stroke];
  private readonly decorations: LineDecorations;
  private line = measureLine([]);
  private style: LineStyle | undefined;

  constructor(map: L.Map) {
    this.decorations = new LineDecorations(map);
    for (const path of this.paths) path.addTo(map);
  }

  applyUpdate({ style, keptCount, addedPolyline }: LineUpdate): void {
    const isReplaced = keptCount < this.line.positions.length;
    if (isReplaced || addedPolyline) {
      this.line = measureLine(
        this.line.positions
          .slice(0, keptCount)
          .concat(decodePolyline(addedPolyline)),
      );
    } else if (JSON.stringify(style) === JSON.stringify(this.style)) {
      return;
    }
    if (isReplaced || style.color !== this.style?.color)
      this.decorations.clear();
    this.style = style;

    const { line } = this;
    const { id, color, variant = "normal", passedDistanceM = 0 } = style;
    const { casingWeight, dashArray, ...stroke } = STROKES[variant];
    const hasPassedPart = passedDistanceM > 0 && line.lengthM > 0;
    const remainingPositions = hasPassedPart
      ? sliceLine(line, passedDistanceM, line.lengthM)
      : [...line.positions];
    this.stroke
      .setStyle({ ...stroke, dashArray, color })
      .setLatLngs(remainingPositions);
    this.casing
      .setStyle({ weight: casingWeight })
      .setLatLngs(casingWeight > 0 ? this.stroke.getLatLngs() : []);
    this.passedPart
      .setStyle({ color })
      .setLatLngs(hasPassedPart ? sliceLine(line, 0, passedDistanceM) : []);
    Object.assign((this.stroke.getElement() as SVGElement).dataset, {
      lineId: id,
      variant,
      positionCount: line.positions.length,
    });
    this.updateDecorations();
  }

  updateDecorations(): void {
    if (this.style && this.line.lengthM > 0)
      this.decorations.update(this.line, this.style);
  }

  bringToFront(): void {
    for (const path of this.paths) path.bringToFront();
  }

  remove(): void {
    for (const path of this.paths) path.remove();
    this.decorations.clear();
  }
}

export class LineOverlay {
  /** From the lowest line to the topmost. */
  private linesById = new Map<string, DrawnLine>();

  constructor(private readonly map: L.Map) {
    map.on("moveend", () => {
      for (const line of this.linesById.values()) line.updateDecorations();
    });
  }

  setLines(updates: readonly LineUpdate[]): void {
    const getLevel = ({ style }: LineUpdate): number =>
      Object.keys(STROKES).indexOf(style.variant ?? "normal");
    const previousLines = this.linesById;
    this.linesById = new Map();
    for (const update of [...updates].sort(
      (a, b) => getLevel(a) - getLevel(b),
    )) {
      const { id } = update.style;
      const line = previousLines.get(id) ?? new DrawnLine(this.map);
      previousLines.delete(id);
      this.linesById.set(id, line);
      line.applyUpdate(update);
      line.bringToFront();
    }
    for (const line of previousLines.values()) line.remove();
  }

  /** Returns the id of the line that a press at `layerPoint` selects. */
  findPressedLineId(layerPoint: L.Point): string | undefined {
    let pressedId: string | undefined;
    let maxDistance = PRESS_RADIUS;
    for (const [id, { stroke }] of [...this.linesById].reverse()) {
      const distance =
        stroke.closestLayerPoint(layerPoint)?.distanceTo(layerPoint) ??
        Infinity;
      if (distance > maxDistance) continue;
      pressedId = id;
      maxDistance = distance - PRESS_PRECEDENCE;
    }
    return pressedId;
  }
}
