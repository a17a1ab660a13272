import type { Bounds } from "@roundway/core/geo/coordinates";
import { IdIndex } from "@roundway/routing/collections/id-index";
import type {
  OsmArea,
  OsmNode,
  OsmWay,
} from "@roundway/routing/osm/osm-visitor";
import { readOsmExtract } from "@roundway/routing/osm/read-osm-extract";
import { getRingAreaM2 } from "@roundway/routing/osm/rings";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  encodeOsmPbf,
  type OsmElements,
} from "../../dev/sample-region/encode-osm-pbf";
import { createFile } from "./fixtures";

/** Node 1xy lies at column x and row y of a lattice with a step of 0.001° at the equator. */
const LATTICE = Array.from({ length: 100 }, (_, index) => ({
  id: 100 + index,
  lng: Math.floor(index / 10) / 1000,
  lat: (index % 10) / 1000,
}));
const CELL_AREA_M2 = 111.195 ** 2;
const LAKE_TAGS = { type: "multipolygon", natural: "water" };

async function readElements(elements: Partial<OsmElements>, bounds?: Bounds) {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const areas: OsmArea[] = [];
  await readOsmExtract(
    createFile(
      "test.osm.pbf",
      encodeOsmPbf({ nodes: LATTICE, ways: [], ...elements }),
    ),
    [
      { visitNode: (node) => nodes.push(node) },
      {
        visitWay: (way) => ways.push(way),
        visitArea: (area) => areas.push(area),
      },
    ],
    { bounds },
  );
  const ringCellCounts = areas.map(({ rings }) =>
    rings.map((ring) => Math.round(getRingAreaM2(ring) / CELL_AREA_M2)),
  );
  return { nodes, ways, areas, ringCellCounts };
}

function createLake(nodeIdLists: number[][], absentWayIds: number[] = []) {
  const ways = nodeIdLists.map((nodeIds, index) => ({
    id: index + 1,
    nodeIds,
  }));
  const wayIds = [...ways.map(({ id }) => id), ...absentWayIds];
  return { ways, relations: [{ id: 1, wayIds, tags: LAKE_TAGS }] };
}

describe("nodes and ways", () => {
  test("emits tagged nodes once, with ids above 32 bits and negative coordinates", async () => {
    const node = {
      id: 2 ** 40 + 5,
      lat: -33.8567844,
      lng: -70.6152967,
      tags: { name: "Ñuñoa" },
    };
    const { nodes } = await readElements({ nodes: [node, ...LATTICE, node] });
    expect(nodes).toEqual([node]);
  });

  test("splits a way at missing nodes and drops runs of one node", async () => {
    const { ways } = await readElements({
      ways: [
        {
          id: 1,
          nodeIds: [100, 101, 7, 102, 8, 103, 113],
          tags: { highway: "path" },
        },
        { id: 2, nodeIds: [100], tags: { highway: "path" } },
      ],
    });
    expect(ways.map(({ nodeIds }) => nodeIds)).toEqual([
      [100, 101],
      [103, 113],
    ]);
    expect([...ways[1].coordinates]).toEqual([0, 0.003, 0.001, 0.003]);
  });

  test("treats a closed way as an area only if its tags describe one", async () => {
    const tagSets = [
      { leisure: "park" },
      { highway: "pedestrian", area: "yes" },
      { highway: "residential" },
      { natural: "coastline" },
      { leisure: "track", area: "no" },
    ];
    const { ways, areas } = await readElements({
      ways: tagSets.map((tags, id) => ({
        id,
        nodeIds: [100, 110, 111, 100],
        tags,
      })),
    });
    expect(ways).toHaveLength(tagSets.length);
    expect(areas.map(({ tags }) => tags)).toEqual(tagSets.slice(0, 2));
  });
});

describe("multipolygons", () => {
  test("joins members in any order and direction, and nests holes and islands", async () => {
    const { ringCellCounts } = await readElements(
      createLake([
        [144, 154, 155, 145, 144],
        [199, 109],
        [100, 190, 199],
        [122, 172, 177, 127, 122],
        [100, 109],
      ]),
    );
    expect(ringCellCounts).toEqual([[81, 25], [1]]);
  });

  test("closes the two banks of a river whose ends the extract lacks", async () => {
    const { ringCellCounts } = await readElements(
      createLake(
        [
          [100, 150, 190],
          [102, 152, 192, 7],
        ],
        [99],
      ),
    );
    expect(ringCellCounts).toEqual([[18]]);
  });
});

describe("cropping", () => {
  const bounds: Bounds = [-1, -1, 0.0025, 0.0025];

  test("cuts ways at the box", async () => {
    const { ways } = await readElements(
      {
        ways: [
          [100, 111, 122, 133],
          [188, 199],
        ].map((nodeIds, id) => ({ id, nodeIds, tags: { highway: "path" } })),
      },
      bounds,
    );
    expect(ways.map(({ nodeIds }) => nodeIds)).toEqual([[100, 111, 122]]);
  });

  test("keeps an area whole that crosses the box, and drops one outside it", async () => {
    const lake = createLake([
      [119, 112, 111, 121, 191],
      [191, 199, 119],
    ]);
    const wood = {
      id: 9,
      nodeIds: [155, 165, 166, 155],
      tags: { natural: "wood" },
    };
    const { ringCellCounts } = await readElements(
      { ...lake, ways: [...lake.ways, wood] },
      bounds,
    );
    expect(ringCellCounts).toEqual([[64]]);
  });
});

describe("invalid files", () => {
  const bytes = encodeOsmPbf({ nodes: LATTICE, ways: [] });
  test.each([
    ["empty", ""],
    ["XML", '<?xml version="1.0"?><osm/>'],
    ["truncated", bytes.subarray(0, -20)],
    ["corrupt", Buffer.from(bytes).fill(7, 150, 200)],
  ])("rejects a file that is %s", async (_, content) => {
    await expect(
      readOsmExtract(createFile("test.osm.pbf", content), []),
    ).rejects.toThrow("truncated or is not an .osm.pbf file");
  });
});

test("IdIndex agrees with a Set through growth", () => {
  const idsArbitrary = fc.array(fc.oneof(fc.maxSafeInteger(), fc.nat(2000)), {
    minLength: 1500,
    maxLength: 3000,
  });
  fc.assert(
    fc.property(idsArbitrary, (ids) => {
      const index = new IdIndex();
      ids.forEach((id) => index.add(id));
      const distinctIds = [...new Set(ids)];
      expect(distinctIds.map((id) => index.indexOf(id))).toEqual([
        ...distinctIds.keys(),
      ]);
      expect(index.indexOf(123_456)).toBe(distinctIds.indexOf(123_456));
    }),
    { numRuns: 5, seed: 1 },
  );
});
