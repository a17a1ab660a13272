import { VectorTile } from "@mapbox/vector-tile";
import { toByteArray } from "base64-js";
import { gunzipSync } from "fflate";
import Pbf from "pbf";
import type { Feature, TileSource, Zxy } from "protomaps-leaflet";
import { sendToHost } from "../host-channel";

/** Decodes the tiles of the regions that meet at one address into one set of layers, in points. */
function decodeTile(parts: string[], tileSize: number): Map<string, Feature[]> {
  const featuresByLayer = new Map<string, Feature[]>();
  for (const part of parts) {
    const tile = new VectorTile(new Pbf(gunzipSync(toByteArray(part))));
    for (const [name, layer] of Object.entries(tile.layers)) {
      const features = featuresByLayer.get(name) ?? [];
      featuresByLayer.set(name, features);
      const scale = tileSize / layer.extent;
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const geom = feature.loadGeometry();
        const bbox = {
          minX: Infinity,
          minY: Infinity,
          maxX: -Infinity,
          maxY: -Infinity,
        };
        let numVertices = 0;
        for (const ring of geom) {
          numVertices += ring.length;
          for (const point of ring) {
            point.x *= scale;
            point.y *= scale;
            bbox.minX = Math.min(bbox.minX, point.x);
            bbox.minY = Math.min(bbox.minY, point.y);
            bbox.maxX = Math.max(bbox.maxX, point.x);
            bbox.maxY = Math.max(bbox.maxY, point.y);
          }
        }
        features.push({
          props: feature.properties,
          geomType: feature.type as Feature["geomType"],
          geom,
          bbox,
          numVertices,
        });
      }
    }
  }
  return featuresByLayer;
}

/** Requests each tile from the app, since the page has no network access. */
export class HostTileSource implements TileSource {
  private readonly resolvers = new Map<
    number,
    (parts: string[] | null) => void
  >();
  private nextRequestId = 0;

  async get(address: Zxy, tileSize: number): Promise<Map<string, Feature[]>> {
    const requestId = this.nextRequestId++;
    const parts = await new Promise<string[] | null>((resolve) => {
      this.resolvers.set(requestId, resolve);
      sendToHost({ type: "requestTile", requestId, address });
    });
    if (!parts) throw new Error(`Tile request ${requestId} failed`);
    return decodeTile(parts, tileSize);
  }

  receiveTile(requestId: number, parts: string[] | null): void {
    this.resolvers.get(requestId)?.(parts);
    this.resolvers.delete(requestId);
  }
}
