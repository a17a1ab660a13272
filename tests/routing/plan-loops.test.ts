import { snapStart } from "@roundway/routing/graph/snapping";
import {
  createLoopSearch,
  getLoopExtent,
} from "@roundway/routing/loops/create-search";
import { planLoops } from "@roundway/routing/modes/plan-loops";
import { CostModel } from "@roundway/routing/profiles/cost-model";
import { describePath } from "@roundway/routing/route/describe-path";
import { tracePath } from "@roundway/routing/route/traced-path";
import { expect, test } from "vitest";
import { createDrawnMap } from "./test-graph";

test("a loop begins away from the start only if no search finds one through it", () => {
  const { graph, getPosition, listNodes } = createDrawnMap(
    `
E---S-A---B
|   | |   |
F---G D---C`,
    62.5,
    { SE: {}, EF: {}, FG: {}, GS: {}, SA: {}, ABCDA: {} },
  );
  const position = getPosition("S");
  const query = {
    costModel: new CostModel(graph, "run"),
    position,
    start: snapStart(graph, position, "foot", 500, 500),
    waypoints: [],
    targetM: 500,
    seed: 0,
    deadlineTimeMs: Infinity,
  };
  const [startX, startY] = graph.projection.projectPositions([position]);
  const extentWithoutWestBlock = {
    ...getLoopExtent(query),
    isInside: (x, y) =>
      x > startX + 1 || Math.hypot(x - startX, y - startY) < 1,
  };
  const plans = planLoops([
    () => createLoopSearch(query, extentWithoutWestBlock),
    () => createLoopSearch(query),
  ]);
  expect(
    plans.map(({ path }) =>
      listNodes(describePath(tracePath(graph, path), "run")),
    ),
  ).toEqual([expect.stringMatching(/^S(EFG|GFE)S$/)]);
});
