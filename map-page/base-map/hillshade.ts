import { MAX_SHADE_LEVEL } from "@roundway/core/tiles/tile-schema";
import { toByteArray } from "base64-js";
import { linear, type Feature, type PaintSymbolizer } from "protomaps-leaflet";
import type { MapColors } from "@/constants/map-colors";

/** Relief fades at street level, where one of its cells covers a block. */
const getOpacity = linear([
  [14.5, 1],
  [18, 0.2],
]);

function createShadeImage(
  base64: string,
  { hillLight, hillShadow }: MapColors,
): HTMLCanvasElement {
  const levels = new Int8Array(toByteArray(base64));
  const size = Math.sqrt(levels.length);
  const image = new ImageData(size, size);
  levels.forEach((level, index) => {
    const color = level > 0 ? hillLight : hillShadow;
    image.data.set(color, 4 * index);
    image.data[4 * index + 3] *= Math.abs(level) / MAX_SHADE_LEVEL;
  });
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = size;
  canvas.getContext("2d")?.putImageData(image, 0, 0);
  return canvas;
}

/** Stretches a tile's grid of shade levels over the tile. */
export function createHillshadeSymbolizer(
  colors: MapColors,
  zoom: number,
): PaintSymbolizer {
  const images = new WeakMap<Feature, HTMLCanvasElement>();
  return {
    draw(context, [[{ x: tileSize }]], _, feature) {
      const image =
        images.get(feature) ??
        createShadeImage(String(feature.props.shade), colors);
      images.set(feature, image);
      const cellSize = tileSize / (image.width - 2);
      const imageSize = cellSize * image.width;
      context.globalAlpha = getOpacity(zoom);
      context.imageSmoothingQuality = "high";
      context.drawImage(image, -cellSize, -cellSize, imageSize, imageSize);
    },
  };
}
