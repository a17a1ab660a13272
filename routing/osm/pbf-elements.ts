import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";
import { ImportError } from "../import/import-error";
import type { OsmTags } from "./osm-visitor";

export interface PbfNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface PbfWay {
  type: "way";
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface PbfRelation {
  type: "relation";
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: OsmTags;
}

/** The file header has no `type`. */
type PbfElement = PbfNode | PbfWay | PbfRelation | { type?: undefined };

/** Calls `visitElement` for each element of an `.osm.pbf` file, in file order. */
export async function readPbfElements(
  filePath: string,
  visitElement: (element: PbfElement) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { size: byteCount } = await stat(filePath);
  const file = createReadStream(filePath);
  const parser = new OSMTransform();

  function throwFormatError(cause: unknown): never {
    throw new ImportError(
      "The OSM extract is truncated or is not an .osm.pbf file",
      { cause },
    );
  }

  // The parser throws from `write`, which `pipe` would turn into an uncaught exception.
  function parseChunk(chunk: Buffer): PbfElement[][] {
    const blocks: PbfElement[][] = [];
    try {
      parser.write(chunk);
      for (let block; (block = parser.read());) blocks.push(block);
    } catch (error) {
      throwFormatError(error);
    }
    return blocks;
  }

  for await (const chunk of file) {
    for (const block of parseChunk(chunk)) block.forEach(visitElement);
    onProgress?.(file.bytesRead / byteCount);
  }
  await finished(parser.end().resume()).catch(throwFormatError);
}
