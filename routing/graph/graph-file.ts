/**
 * The graph file is the graph's memory layout: 32-bit words for the magic number, the
 * version and each section's element count, then the sections, each aligned to 8 bytes.
 */
import Flatbush from "flatbush";
import { type Graph, GRAPH_SECTIONS, type GraphSections } from "./graph";
import { Projection } from "./projection";

/** "RWGR" in little-endian order. */
const MAGIC = 0x52475752;
const VERSION = 1;
const ALIGNMENT_BYTES = 8;
const SECTION_NAMES = Object.keys(GRAPH_SECTIONS) as (keyof GraphSections)[];
const HEADER_WORD_COUNT = 2 + SECTION_NAMES.length;
const HEADER_BYTE_LENGTH = HEADER_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT;

/** Returns the byte offset of each section, followed by the file's length. */
function getByteOffsets(elementCounts: readonly number[]): number[] {
  const offsets: number[] = [];
  let offset = HEADER_BYTE_LENGTH;
  SECTION_NAMES.forEach((name, index) => {
    offset = Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    offsets.push(offset);
    offset += elementCounts[index] * GRAPH_SECTIONS[name].BYTES_PER_ELEMENT;
  });
  return [...offsets, offset];
}

export function serializeGraph(sections: GraphSections): Uint8Array {
  const elementCounts = SECTION_NAMES.map((name) => sections[name].length);
  const offsets = getByteOffsets(elementCounts);
  const buffer = new ArrayBuffer(offsets[SECTION_NAMES.length]);
  new Uint32Array(buffer, 0, HEADER_WORD_COUNT).set([
    MAGIC,
    VERSION,
    ...elementCounts,
  ]);
  SECTION_NAMES.forEach((name, index) => {
    new GRAPH_SECTIONS[name](buffer, offsets[index], elementCounts[index]).set(
      sections[name],
    );
  });
  return new Uint8Array(buffer);
}

function readElementCounts(buffer: ArrayBufferLike): number[] {
  const [magic, version, ...elementCounts] =
    buffer.byteLength < HEADER_BYTE_LENGTH
      ? []
      : new Uint32Array(buffer, 0, HEADER_WORD_COUNT);
  if (magic !== MAGIC) {
    throw new Error("The data does not start with a graph file header");
  }
  if (version !== VERSION) {
    throw new Error(
      `Expected graph file version ${VERSION}, got ${version}; import the region again`,
    );
  }
  return elementCounts;
}

/** Creates views on `buffer`, which holds exactly one graph file. Nothing is copied. */
export function openGraph(buffer: ArrayBufferLike): Graph {
  const elementCounts = readElementCounts(buffer);
  const offsets = getByteOffsets(elementCounts);
  const expectedByteLength = offsets[SECTION_NAMES.length];
  if (buffer.byteLength !== expectedByteLength) {
    throw new Error(
      `Expected a graph file of ${expectedByteLength} bytes, got ${buffer.byteLength}`,
    );
  }
  const sections = Object.fromEntries(
    SECTION_NAMES.map((name, index) => [
      name,
      new GRAPH_SECTIONS[name](
        buffer as ArrayBuffer,
        offsets[index],
        elementCounts[index],
      ),
    ]),
  ) as unknown as GraphSections;
  const [lat, lng] = sections.origin;
  return {
    ...sections,
    projection: new Projection({ lat, lng }),
    edgeIndex: Flatbush.from(buffer, sections.edgeIndexBytes.byteOffset),
  };
}
