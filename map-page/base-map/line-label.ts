import type Point from "@mapbox/point-geometry";
import type { Label, LabelSymbolizer } from "protomaps-leaflet";
import { drawTextRuns, type TextRun, type TextStyle } from "./label-text";

const REPEAT_DISTANCE = 260;
const COLLISION_RADIUS_EM = 0.95;
const SEARCH_STEP = 20;
const MAX_STRAIGHT_TURN_RAD = 0.06;
const MAX_TURN_PER_EM_RAD = 0.4;
const MAX_TOTAL_TURN_RAD = 1.2;
/** Scripts whose characters keep their shape and order when each is drawn alone. */
const SEPARABLE_TEXT =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hangul}\p{scx=Hiragana}\p{scx=Katakana}\p{P}\d ]+$/u;

interface MeasuredPath {
  length: number;
  getPoint(distance: number): Point;
}

function measurePath(points: Point[]): MeasuredPath {
  let length = 0;
  const distances = points.map((point, index) =>
    index === 0 ? 0 : (length += point.dist(points[index - 1])),
  );
  // Consecutive calls ask for nearby distances, so the search resumes at the last segment.
  let index = 1;
  return {
    length,
    getPoint(distance) {
      while (index > 1 && distances[index - 1] > distance) index--;
      while (index < points.length - 1 && distances[index] < distance) index++;
      const from = points[index - 1];
      const segmentLength = distances[index] - distances[index - 1] || 1;
      return from.add(
        points[index]
          .sub(from)
          .mult((distance - distances[index - 1]) / segmentLength),
      );
    },
  };
}

/** Returns the sum of the turns along `samples`, or `Infinity` if one is too sharp for text. */
function getTotalTurnRad(samples: Point[]): number {
  let totalRad = 0;
  for (let index = 2; index < samples.length; index++) {
    const turnRad = Math.abs(
      samples[index]
        .sub(samples[index - 1])
        .angleWith(samples[index - 1].sub(samples[index - 2])),
    );
    if (turnRad > MAX_TURN_PER_EM_RAD) return Infinity;
    totalRad += turnRad;
  }
  return totalRad;
}

function createLabel(
  name: string,
  width: number,
  path: MeasuredPath,
  centerDistance: number,
  style: TextStyle,
): Label | undefined {
  const isReversed =
    path.getPoint(centerDistance + width / 2).x <
    path.getPoint(centerDistance - width / 2).x;
  const getTextPoint = (offset: number): Point =>
    path.getPoint(
      centerDistance + (offset - width / 2) * (isReversed ? -1 : 1),
    );
  const stepCount = Math.ceil(width / style.size);
  // One sample lies beyond each end, since it sets the angle of the outer characters.
  const samples = Array.from({ length: stepCount + 3 }, (_, step) =>
    getTextPoint((width * (step - 1)) / stepCount),
  );
  const turnRad = getTotalTurnRad(samples);
  const isCurved = turnRad > MAX_STRAIGHT_TURN_RAD && SEPARABLE_TEXT.test(name);
  if (turnRad > (isCurved ? MAX_TOTAL_TURN_RAD : MAX_TURN_PER_EM_RAD)) {
    return undefined;
  }
  const anchor = getTextPoint(width / 2);
  const radius = style.size * COLLISION_RADIUS_EM;
  return {
    anchor,
    bboxes: samples.slice(1, -1).map(({ x, y }) => ({
      minX: x - radius,
      minY: y - radius,
      maxX: x + radius,
      maxY: y + radius,
    })),
    deduplicationKey: name,
    deduplicationDistance: REPEAT_DISTANCE,
    draw(context) {
      context.font = style.font;
      let prefix = "";
      const runs = (isCurved ? [...name] : [name]).map((text): TextRun => {
        prefix += text;
        const halfWidth = context.measureText(text).width / 2;
        const offset = context.measureText(prefix).width - halfWidth;
        const reach = Math.max(halfWidth, style.size);
        const before = getTextPoint(offset - reach);
        const after = getTextPoint(offset + reach);
        // The mean of three points rounds the path's corners.
        const { x, y } = getTextPoint(offset)
          .add(before)
          .add(after)
          .div(3)
          .sub(anchor);
        return { text, x, y, angleRad: after.angleTo(before) };
      });
      drawTextRuns(context, runs, style);
    },
  };
}

/** Places a line's name along its curves. The library's line labels need a straight stretch. */
export function createLineLabel(style: TextStyle): LabelSymbolizer {
  return {
    place({ scratch, index, order }, lines, { props: { name } }) {
      if (typeof name !== "string") return undefined;
      scratch.font = style.font;
      const { width } = scratch.measureText(name);
      const labels: Label[] = [];
      for (const path of lines.map(measurePath)) {
        const freeLength = path.length - width - style.size;
        const sectionCount = Math.ceil(freeLength / (REPEAT_DISTANCE + width));
        const sectionLength = freeLength / sectionCount;
        for (let section = 0; section < sectionCount; section++) {
          const middle =
            (width + style.size) / 2 + (section + 0.5) * sectionLength;
          // The shifts alternate outward from the section's middle: 0, +1, -1, +2, … steps.
          for (
            let shift = 0;
            Math.abs(shift) <= sectionLength / 2;
            shift = shift > 0 ? -shift : SEARCH_STEP - shift
          ) {
            const label = createLabel(name, width, path, middle + shift, style);
            if (
              label &&
              !index.labelCollides(label, order) &&
              !index.deduplicationCollides(label)
            ) {
              labels.push(label);
              break;
            }
          }
        }
      }
      return labels;
    },
  };
}
