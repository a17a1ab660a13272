import { expect, test } from "vitest";
import { createDrawnMap, createTestMap } from "./test-graph";

/** Returns the instructions on the way from the first tap to the second, which is a dead end. */
function listInstructions(map, taps, request) {
  const { maneuvers } = map.requestSnapRoute(taps, request);
  return maneuvers
    .slice(
      0,
      maneuvers.findIndex(({ action }) => action === "uturn"),
    )
    .map(({ instruction }) => instruction);
}

const TEE = `
A-------B---C
        |
        |
        D`;

test("a turn at a junction names the street, in both directions", () => {
  const route = createDrawnMap(TEE, 100, {
    ABC: { name: "High Street" },
    BD: { name: "Mill Lane" },
  }).requestSnapRoute("AD");
  expect(route.maneuvers).toMatchObject([
    {
      index: 0,
      action: "right",
      streetName: "Mill Lane",
      distanceFromStartM: 400,
      instruction: "Turn right onto Mill Lane",
    },
    { index: 1, action: "uturn" },
    { index: 2, action: "left", streetName: "High Street" },
    { index: 3, action: "arrive" },
  ]);
});

test.each([
  ["passing a side street", { ABC: {}, BD: {} }, "AC"],
  ["a bend without an alternative", { AB: {}, BD: {} }, "AD"],
  [
    "a bend at a driveway",
    { ABD: {}, BC: { highway: "service", service: "driveway" } },
    "AD",
  ],
])("%s has no maneuver", (_, ways, taps) => {
  expect(listInstructions(createDrawnMap(TEE, 100, ways), taps)).toEqual([]);
});

test("a turn is announced where a closed road leads straight on", () => {
  expect(
    listInstructions(
      createDrawnMap(TEE, 100, { ABD: {}, BC: { access: "private" } }),
      "AD",
    ),
  ).toEqual(["Turn right"]);
});

test.each([
  [[-80, 300], [80, 300], "Keep left"],
  [[80, 300], [-80, 300], "Keep right"],
  [[200, 300], [-200, 300], "Bear right"],
  [[-150, -300], [0, 300], "Turn sharp left"],
])(
  "the branch to %j, beside one to %j, is '%s'",
  (taken, other, expectedInstruction) => {
    const map = createTestMap({
      points: { A: [0, -300], B: [0, 0], C: taken, D: other },
      ways: [["AB"], ["BC"], ["BD"]],
    });
    expect(listInstructions(map, "AC")).toEqual([expectedInstruction]);
  },
);

test("going straight is announced where the street bends away", () => {
  const points = { A: [0, -300], B: [0, 0], C: [0, 300], D: [260, 150] };
  const map = createTestMap({
    points,
    ways: [
      ["ABD", { name: "High Street" }],
      ["BC", { name: "Mill Lane" }],
    ],
  });
  expect(listInstructions(map, "AC")).toEqual([
    "Continue straight onto Mill Lane",
  ]);
});

test.each([
  [8, []],
  [60, ["Turn right", "Turn left"]],
])(
  "crossing a street with an offset of %i m gives %j",
  (offsetM, expectedInstructions) => {
    const points = {
      A: [0, -300],
      B: [0, 0],
      C: [offsetM, 0],
      D: [offsetM, 300],
      W: [-200, 0],
      E: [200, 0],
    };
    expect(
      listInstructions(
        createTestMap({ points, ways: [["AB"], ["WBCE"], ["CD"]] }),
        "AD",
      ),
    ).toEqual(expectedInstructions);
  },
);

test("a rounded corner with a side street is one turn", () => {
  const points = {
    A: [0, -300],
    B: [0, -20],
    C: [10, -10],
    D: [20, 0],
    E: [300, 0],
    F: [-200, 200],
  };
  expect(
    listInstructions(
      createTestMap({ points, ways: [["ABCDE"], ["CF"]] }),
      "AE",
    ),
  ).toEqual(["Turn right"]);
});

test.each([
  ["B", 1, "right"],
  ["C", 2, "straight"],
  ["D", 3, "left"],
])(
  "the roundabout exit to %s is number %i, %s",
  (exit, roundaboutExit, action) => {
    const points = {
      S: [0, -20],
      E: [20, 0],
      N: [0, 20],
      W: [-20, 0],
      A: [0, -300],
      B: [300, 0],
      C: [0, 300],
      D: [-300, 0],
    };
    const map = createTestMap({
      points,
      ways: [
        ["SENWS", { junction: "roundabout" }],
        ["AS"],
        ["EB"],
        ["NC"],
        ["WD"],
      ],
    });
    const { maneuvers } = map.requestSnapRoute(`A${exit}`, {
      activity: "ride",
    });
    expect(maneuvers.slice(0, 2)).toMatchObject([
      { action, roundaboutExit },
      { action: "uturn" },
    ]);
  },
);

test("a rounded corner directly after a street crossing is announced", () => {
  const points = {
    A: [0, -300],
    B: [0, 0],
    C: [8, 0],
    W: [-200, 0],
    X: [60, 0],
    G: [8, 18],
    H: [18, 28],
    I: [28, 38],
    E: [300, 38],
    F: [-200, 240],
  };
  const map = createTestMap({
    points,
    ways: [["AB"], ["WBCX"], ["CGHIE"], ["HF"]],
  });
  expect(listInstructions(map, "AE")).toEqual(["Turn right"]);
});
