import { stat } from "node:fs/promises";
import type { Bounds } from "@roundway/core/geo/coordinates";
import { fromFile, type GeoTIFFImage } from "geotiff";
import {
  getGridWindow,
  toElevationM,
  type ElevationGrid,
  type GridLayout,
} from "./elevation-grid";

const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_PIXEL_IS_POINT = 2;

/** Reads the part of a GeoTIFF within `bounds`, or `null` if there is none. */
export async function readGeoTiff(
  filePath: string,
  bounds: Bounds,
): Promise<ElevationGrid | null> {
  const tiff = await fromFile(filePath);
  try {
    const image = await tiff.getImage();
    const window = getGridWindow(getLayout(image), bounds);
    if (!window) return null;
    await assertComplete(image, filePath);
    const { firstColumn, firstRow, columnCount, rowCount } = window;
    const samples = await image.readRasters({
      window: [
        firstColumn,
        firstRow,
        firstColumn + columnCount,
        firstRow + rowCount,
      ],
      samples: [0],
      interleave: true,
    });
    const noDataValue = image.getGDALNoData();
    const elevationsM = new Float32Array(samples).map((sample) =>
      sample === noDataValue ? NaN : toElevationM(sample),
    );
    return { ...window, elevationsM };
  } finally {
    await tiff.close();
  }
}

function getLayout(image: GeoTIFFImage): GridLayout {
  const geoKeys = image.getGeoKeys();
  if (geoKeys?.GTModelTypeGeoKey !== MODEL_TYPE_GEOGRAPHIC) {
    throw new Error(
      'expected geographic coordinates; convert it with "gdalwarp -t_srs EPSG:4326"',
    );
  }
  const [originLng, originLat] = image.getOrigin();
  const [lngStepDeg, latStepDeg] = image.getResolution().map(Math.abs);
  const centerOffset =
    geoKeys.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? 0 : 0.5;
  return {
    west: originLng + centerOffset * lngStepDeg,
    north: originLat - centerOffset * latStepDeg,
    lngStepDeg,
    latStepDeg,
    columnCount: image.getWidth(),
    rowCount: image.getHeight(),
  };
}

/** The library reads bytes past the end of the file as zeros, which would pass for 0 m. */
async function assertComplete(
  { fileDirectory, isTiled }: GeoTIFFImage,
  filePath: string,
): Promise<void> {
  const blockType = isTiled ? "Tile" : "Strip";
  const offsets = await fileDirectory.loadValue(`${blockType}Offsets`);
  const byteCounts = await fileDirectory.loadValue(`${blockType}ByteCounts`);
  const { size } = await stat(filePath);
  const isComplete =
    offsets &&
    byteCounts &&
    Array.from(offsets).every(
      (offset, index) => Number(offset) + Number(byteCounts[index]) <= size,
    );
  if (!isComplete) throw new Error(`it is truncated at ${size} bytes`);
}
