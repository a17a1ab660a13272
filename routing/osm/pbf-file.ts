import assert from "node:assert";
import { open, stat } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { inflateSync } from "node:zlib";
import { OSMTransform, parse } from "osm-pbf-parser-node";
import { ImportError } from "../import/import-error";
import type { ProgressListener } from "../import/progress";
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

type PbfElement = PbfNode | PbfWay | PbfRelation;

interface ElementHandlers {
  node?(node: PbfNode): void;
  way?(way: PbfWay): void;
  relation?(relation: PbfRelation): void;
}

const READ_CHUNK_BYTE_COUNT = 2 ** 20;

/** An `.osm.pbf` file that can be streamed repeatedly. */
export class PbfFile {
  /** The element types in each block read so far, by which a later pass skips blocks. */
  private readonly blockTypes: PbfElement["type"][][] = [];

  constructor(
    private readonly filePath: string,
    private readonly onProgress?: ProgressListener,
  ) {}

  /** Passes each element to the handler of its type, in file order, and reports progress as `stage`. */
  async readElements(stage: string, handlers: ElementHandlers): Promise<void> {
    for await (const block of this.readBlocks(stage, handlers)) {
      for (const element of block) {
        if (element.type === "node") handlers.node?.(element);
        else if (element.type === "way") handlers.way?.(element);
        else handlers.relation?.(element);
      }
    }
  }

  private async *readBlocks(
    stage: string,
    handlers: ElementHandlers,
  ): AsyncGenerator<PbfElement[]> {
    const { size: byteCount } = await stat(this.filePath);
    const file = (await open(this.filePath)).createReadStream({
      highWaterMark: READ_CHUNK_BYTE_COUNT,
    });
    const splitter = new OSMTransform({ writeRaw: true });
    let blockCount = 0;
    let readByteCount = 0;
    try {
      // The transform throws from `write`, which `pipe` would turn into an uncaught exception.
      for await (const chunk of file) {
        // The transform would buffer a whole file of another format as one block.
        if (readByteCount === 0) assert(chunk.includes("OSMHeader"));
        splitter.write(chunk);
        readByteCount += chunk.length;
        for (let output; (output = splitter.read());) {
          const isFileHeader = Array.isArray(output);
          if (isFileHeader) continue;
          const index = blockCount++;
          if (this.blockTypes[index]?.every((type) => !handlers[type]))
            continue;
          const block = parse(inflateSync(output), splitter) as PbfElement[];
          this.blockTypes[index] = [...new Set(block.map(({ type }) => type))];
          yield block;
        }
        this.onProgress?.(stage, readByteCount / byteCount);
      }
      await finished(splitter.end().resume());
    } catch (error) {
      throw new ImportError(
        "The OSM extract is truncated or is not an .osm.pbf file",
        { cause: error },
      );
    }
  }
}
