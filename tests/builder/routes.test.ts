import { getDistanceM, offsetPosition } from "@roundway/core/geo/coordinates";
import { measureLine } from "@roundway/core/geo/measured-line";
import { reverseRoute } from "@roundway/core/routes/reverse-route";
import { routeSchema, type Route } from "@roundway/core/schemas/route";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { runToastAction, toastStore } from "@/lib/feedback/toast";
import {
  deleteWithUndo,
  pendingDeletionStore,
} from "@/lib/feedback/undoable-deletion";
import { FORMATTERS } from "@/lib/i18n/formatter";
import { loadRouteBuilder } from "@/lib/route-builder/route-builder";
import { assignBadges } from "@/lib/routes/badges";
import { filterRoutes } from "@/lib/routes/filter-routes";
import {
  resolveOptions,
  storeRoute,
  storeRouteLine,
} from "@/lib/routes/route-records";
import { createStartScene, findLabelPositions } from "@/lib/routes/route-scene";
import {
  formatShare,
  getCompositionText,
  getRouteStats,
} from "@/lib/routes/route-stats";
import { createKeyValueEntryStorage } from "@/lib/storage/entry-storage";
import { Collection } from "@/lib/sync/collection";
import { createRouteRecord } from "../support/records";
import { createMemoryKeyValueStore } from "../support/test-device";

const START = { lat: 47.5, lng: 8.5 };

describe("assignBadges", () => {
  const createRoutes = (climbsM: number[]) =>
    climbsM.map((climbM) => createRouteRecord({ climbM }));

  test("honours the hills that the user asked for", () => {
    const routes = createRoutes([80, 20, 50]);
    routes[2].maneuvers = routes[2].maneuvers.slice(5);
    expect(assignBadges(routes, "any")).toEqual([
      [],
      ["flattest"],
      ["fewestTurns"],
    ]);
    expect(assignBadges(routes, "hilly")).toEqual([
      ["hilliest"],
      [],
      ["fewestTurns"],
    ]);
  });

  test.each([[[20]], [[20, 24]], [[20, 20, 90]]])(
    "gives none where no climb of %j stands out",
    (climbsM) => {
      expect(assignBadges(createRoutes(climbsM), "any").flat()).toEqual([]);
    },
  );
});

test("an option's label lies on a part that no other option shares", () => {
  const fork = offsetPosition(START, 0, 2000);
  const tips = [90, 270].map((bearingDeg) =>
    offsetPosition(fork, bearingDeg, 500),
  );
  const labels = findLabelPositions(
    tips.map((tip) => measureLine([START, fork, tip, fork, START])),
  );
  labels.forEach((label, index) =>
    expect(getDistanceM(label, tips[index])).toBeLessThan(200),
  );
});

test.each([
  [5, 0],
  [300, 1],
  [20_000, 0],
])(
  "a position %d m from the start gets %d dotted lines",
  (distanceM, expectedCount) => {
    expect(
      createStartScene(
        createRouteRecord(),
        offsetPosition(START, 0, distanceM),
        "black",
      ).lines,
    ).toHaveLength(expectedCount);
  },
);

test("a route's figures follow the user's units", () => {
  expect(
    getRouteStats(createRouteRecord(), 3900, FORMATTERS.mi).map(
      ({ quantity }) => quantity.text,
    ),
  ).toEqual(["3.11 mi", "197 ft", "6.0%", "1 h 05 min", "25", "1,411 ft"]);
  expect([0, 0.002, 0.347].map((share) => formatShare(share).text)).toEqual([
    "0%",
    "<1%",
    "35%",
  ]);
});

test("a card names only the shares that a route has", () => {
  const wayTypeShares = {
    path: 0,
    cycleway: 0,
    street: 1,
    majorRoad: 0,
    steps: 0,
  };
  const composition = {
    greenShare: 0,
    unpavedShare: 0.004,
    litShare: 1,
    wayTypeShares,
  };
  expect(getCompositionText(composition)).toBe("Paved, away from major roads");
  expect(
    getCompositionText({
      ...composition,
      greenShare: 0.5,
      wayTypeShares: { ...wayTypeShares, majorRoad: 0.03 },
    }),
  ).toBe("50% green · 3% major roads");
});

test("a search ignores case, accents, apostrophes and word order, and lists the newest first", () => {
  const routes = [
    createRouteRecord({ name: "Queen's Café loop" }),
    createRouteRecord({
      name: "Café ride",
      activity: "ride",
      createdAt: "2026-01-01T00:00:00Z",
    }),
  ];
  expect(filterRoutes(routes, { query: "CAFE", activity: null })).toEqual([
    routes[1],
    routes[0],
  ]);
  expect(
    filterRoutes(routes, { query: " loop queen’s ", activity: null }),
  ).toEqual([routes[0]]);
  expect(
    filterRoutes([createRouteRecord({ name: "Hauptstraße loop" })], {
      query: "strasse",
      activity: null,
    }),
  ).toHaveLength(1);
  expect(filterRoutes(routes, { query: "", activity: "ride" })).toEqual([
    routes[1],
  ]);
});

describe("an option", () => {
  async function createOwner() {
    const keyValueStore = createMemoryKeyValueStore();
    const routeBuilder = await loadRouteBuilder(keyValueStore);
    const routes = new Collection(
      routeSchema,
      createKeyValueEntryStorage<Route>(createMemoryKeyValueStore()),
      { getTimeMs: Date.now },
    );
    const option = createRouteRecord({ saved: false });
    routeBuilder.updateResult({ routes: [option] });
    const reloadOptions = async () =>
      resolveOptions(
        (await loadRouteBuilder(keyValueStore)).resultStore.getState().routes,
        routes.store.getState().records,
      );
    return { owner: { routeBuilder, routes }, option, reloadOptions };
  }

  test("keeps its reversal through a restart without being saved", async () => {
    const { owner, option, reloadOptions } = await createOwner();
    await storeRouteLine(owner, reverseRoute(option)!);
    expect(await reloadOptions()).toEqual([reverseRoute(option)]);
    expect(owner.routes.getRecord(option.id)).toBeNull();
  });

  test("keeps a save and a rename that overtake its reversal", async () => {
    const { owner, option } = await createOwner();
    const reversedRoute = reverseRoute(option)!;
    await storeRoute(owner, { ...option, saved: true, name: "Mine" });
    await storeRouteLine(owner, reversedRoute);
    expect(owner.routes.getRecord(option.id)).toMatchObject({
      saved: true,
      name: "Mine",
      polyline: reversedRoute.polyline,
    });
  });

  test("disappears once it is saved and deleted, because its id cannot be saved again", async () => {
    const { owner, option, reloadOptions } = await createOwner();
    await storeRoute(owner, { ...option, saved: true });
    await owner.routes.deleteRecord(option.id);
    expect(await reloadOptions()).toEqual([]);
  });
});

test("an undone deletion never runs, and a failed one shows the record again", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const deleteRecord = vi.fn().mockRejectedValue(new Error("disk is full"));
  deleteWithUndo("first", "Deleted", deleteRecord);
  runToastAction();
  deleteWithUndo("second", "Deleted", deleteRecord);
  expect(pendingDeletionStore.getState().ids).toEqual(["second"]);
  await vi.advanceTimersToNextTimerAsync();
  expect(deleteRecord).toHaveBeenCalledOnce();
  expect(pendingDeletionStore.getState().ids).toEqual([]);
  expect(toastStore.getState().toast?.message).toContain("storage is full");
});
