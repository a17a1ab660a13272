import { deflateSync } from "node:zlib";
import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import Pbf from "pbf";

export interface OsmElements {
  nodes: { id: number; lat: number; lng: number; tags?: OsmTags }[];
  ways: { id: number; nodeIds: number[]; tags?: OsmTags }[];
  relations?: { id: number; wayIds: number[]; tags?: OsmTags }[];
}

// Field numbers of https://wiki.openstreetmap.org/wiki/PBF_Format.
const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { rawSize: 2, zlibData: 3 };
const HEADER_BLOCK = { requiredFeatures: 4 };
const PRIMITIVE_BLOCK = { stringTable: 1, group: 2 };
const STRING_TABLE = { string: 1 };
const GROUP = { nodes: 1, ways: 3, relations: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lng: 9 };
const WAY = { nodeIds: 8 };
const RELATION = { roles: 8, memberIds: 9, memberTypes: 10 };

const MEMBER_TYPE_WAY = 1;
const UNITS_PER_DEGREE = 1e7;
const MAX_BLOCK_ELEMENT_COUNT = 8000;

export function encodeOsmPbf({
  nodes,
  ways,
  relations = [],
}: OsmElements): Buffer {
  return Buffer.concat([
    encodeFileBlock("OSMHeader", (pbf) =>
      pbf.writeStringField(HEADER_BLOCK.requiredFeatures, "OsmSchema-V0.6"),
    ),
    ...encodeElements(GROUP.nodes, nodes, ({ id, lat, lng }, pbf) => {
      pbf.writeSVarintField(ELEMENT.id, id);
      pbf.writeSVarintField(NODE.lat, Math.round(lat * UNITS_PER_DEGREE));
      pbf.writeSVarintField(NODE.lng, Math.round(lng * UNITS_PER_DEGREE));
    }),
    ...encodeElements(GROUP.ways, ways, ({ id, nodeIds }, pbf) => {
      pbf.writeVarintField(ELEMENT.id, id);
      pbf.writePackedSVarint(WAY.nodeIds, encodeDeltas(nodeIds));
    }),
    ...encodeElements(GROUP.relations, relations, ({ id, wayIds }, pbf) => {
      pbf.writeVarintField(ELEMENT.id, id);
      pbf.writePackedVarint(
        RELATION.roles,
        wayIds.map(() => 0),
      );
      pbf.writePackedSVarint(RELATION.memberIds, encodeDeltas(wayIds));
      pbf.writePackedVarint(
        RELATION.memberTypes,
        wayIds.map(() => MEMBER_TYPE_WAY),
      );
    }),
  ]);
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function* encodeElements<Element extends { tags?: OsmTags }>(
  groupField: number,
  elements: Element[],
  writeElement: (element: Element, pbf: Pbf) => void,
): Generator<Buffer> {
  for (
    let start = 0;
    start < elements.length;
    start += MAX_BLOCK_ELEMENT_COUNT
  ) {
    const stringIndices = new Map([["", 0]]);
    const getStringIndex = (text = ""): number => {
      const index = stringIndices.get(text) ?? stringIndices.size;
      stringIndices.set(text, index);
      return index;
    };
    const writeTaggedElement = (element: Element, pbf: Pbf): void => {
      const tags = Object.entries(element.tags ?? {}).filter(
        ([, value]) => value !== undefined,
      );
      writeElement(element, pbf);
      pbf.writePackedVarint(
        ELEMENT.keys,
        tags.map(([key]) => getStringIndex(key)),
      );
      pbf.writePackedVarint(
        ELEMENT.values,
        tags.map(([, value]) => getStringIndex(value)),
      );
    };
    const group = encodeMessage((pbf) => {
      for (const element of elements.slice(
        start,
        start + MAX_BLOCK_ELEMENT_COUNT,
      )) {
        pbf.writeMessage(groupField, writeTaggedElement, element);
      }
    });
    const stringTable = encodeMessage((pbf) => {
      for (const text of stringIndices.keys())
        pbf.writeStringField(STRING_TABLE.string, text);
    });
    yield encodeFileBlock("OSMData", (pbf) => {
      pbf.writeBytesField(PRIMITIVE_BLOCK.stringTable, stringTable);
      pbf.writeBytesField(PRIMITIVE_BLOCK.group, group);
    });
  }
}

function encodeFileBlock(
  type: string,
  writeFields: (pbf: Pbf) => void,
): Buffer {
  const data = encodeMessage(writeFields);
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(BLOB.rawSize, data.length);
    pbf.writeBytesField(BLOB.zlibData, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(BLOB_HEADER.type, type);
    pbf.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
