import Point from "@mapbox/point-geometry";
import type { LabelSymbolizer } from "protomaps-leaflet";
import { drawTextRuns, type TextStyle } from "./label-text";

export interface PointLabelOptions {
  /** SVG path data of an icon about 10 units wide, centred on the origin. The text goes below it. */
  iconPath?: string;
  formatName?(name: string): string;
}

const ICON_UNITS_PER_EM = 11;
const LINE_HEIGHT_EM = 1.18;
const PADDING_EM = 0.6;
/** A name without an icon labels an area, so it can move by these numbers of rows to find room. */
const ROW_SHIFTS = [0, 1, -1, 2, -2];
const TARGET_LINE_LENGTH = 16;
const MAX_NAME_LENGTH = 48;
const DEDUPLICATION_DISTANCE = 300;

/** Breaks `text` after spaces and hyphens into lines of similar length. */
function wrapText(text: string): string[] {
  const lineLength = text.length / Math.ceil(text.length / TARGET_LINE_LENGTH);
  const lines: string[] = [];
  for (const word of text.match(/[^ -]+[ -]*/g) ?? []) {
    const last = lines.length - 1;
    if (last >= 0 && lines[last].length + word.length / 2 <= lineLength) {
      lines[last] += word;
    } else {
      lines.push(word);
    }
  }
  return lines.map((line) => line.trim());
}

export function createPointLabel(
  style: TextStyle,
  { iconPath, formatName = String }: PointLabelOptions,
): LabelSymbolizer {
  const icon = iconPath ? new Path2D(iconPath) : undefined;
  const lineHeight = style.size * LINE_HEIGHT_EM;
  const padding = style.size * PADDING_EM;
  return {
    place({ scratch, index: labelIndex, order }, [[point]], { props }) {
      const name = formatName(String(props.name ?? ""));
      if (name.length > MAX_NAME_LENGTH) return undefined;
      const lines = wrapText(name);
      scratch.font = style.font;
      const width = Math.max(
        style.size,
        ...lines.map((line) => scratch.measureText(line).width),
      );
      const firstRow = icon ? 1 : (1 - lines.length) / 2;
      const runs = lines.map((text, index) => ({
        text,
        x: 0,
        y: (firstRow + index) * lineHeight,
        angleRad: 0,
      }));
      const draw = (context: CanvasRenderingContext2D): void => {
        drawTextRuns(context, runs, style);
        if (!icon) return;
        const iconScale = style.size / ICON_UNITS_PER_EM;
        context.scale(iconScale, iconScale);
        context.stroke(icon);
        context.fill(icon);
      };
      for (const rowShift of icon ? [0] : ROW_SHIFTS) {
        const anchor = new Point(point.x, point.y + rowShift * lineHeight);
        const bbox = {
          minX: anchor.x - width / 2 - padding,
          maxX: anchor.x + width / 2 + padding,
          minY: anchor.y + (Math.min(firstRow, 0) - 0.5) * lineHeight - padding,
          maxY:
            anchor.y + (firstRow + lines.length - 0.5) * lineHeight + padding,
        };
        if (labelIndex.bboxCollides(bbox, order)) continue;
        return [
          {
            anchor,
            bboxes: [bbox],
            draw,
            deduplicationKey: name.toUpperCase(),
            deduplicationDistance: DEDUPLICATION_DISTANCE,
          },
        ];
      }
      return undefined;
    },
  };
}
