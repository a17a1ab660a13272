import {
  buildRequestSchema,
  targetKmSchema,
} from "@roundway/core/schemas/build-request";
import { ACTIVITY_TYPES } from "@roundway/core/schemas/fields";
import { UNIT_SYSTEMS } from "@roundway/core/schemas/user";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { ApiError, ConnectionError } from "@/lib/api/errors";
import {
  createBuildRequest,
  DEFAULT_BUILD_DRAFT,
  type ResolvedDraft,
} from "@/lib/route-builder/draft";
import {
  describeBuildFailure,
  getCoverageMessage,
} from "@/lib/route-builder/failures";
import {
  createTargetKmFieldSchema,
  formatTargetDistance,
  getSliderTargetsKm,
  getTargetPresets,
} from "@/lib/route-builder/target-distance";
import {
  NoPositionError,
  waitForPosition,
} from "@/lib/route-builder/wait-for-position";

const POSITION = { lat: 47.5, lng: 8.5 };
const PIN = { lat: 47.6, lng: 8.6 };
const DRAFT: ResolvedDraft = {
  ...DEFAULT_BUILD_DRAFT,
  activity: "run",
  landmark: { ...PIN, id: "castle", name: "Old Castle", kind: "monument" },
};

function createApiError(code: string, details = {}, status = 422) {
  return new ApiError(status, { code, message: "technical text", ...details });
}

describe("createBuildRequest", () => {
  test("gives a valid request in each mode, and prefers a chosen start", () => {
    for (const mode of ["auto", "landmark", "snap"] as const) {
      const request = createBuildRequest(
        {
          ...DRAFT,
          mode,
          customStart: { ...PIN, name: "Home" },
          snapPoints: [PIN, POSITION],
        },
        POSITION,
      );
      expect(buildRequestSchema.parse(request)).toEqual(request);
      expect(request).toMatchObject({ ...PIN, mode });
    }
  });

  test("gives null while an input is missing", () => {
    expect(createBuildRequest(DRAFT, null)).toBeNull();
    expect(
      createBuildRequest(
        { ...DRAFT, mode: "landmark", landmark: null },
        POSITION,
      ),
    ).toBeNull();
    expect(
      createBuildRequest(
        { ...DRAFT, mode: "snap", snapPoints: [PIN] },
        POSITION,
      ),
    ).toBeNull();
  });
});

describe("the target distance", () => {
  test.each([
    [" 5,5 ", "km", 5.5],
    ["10 KM", "km", 10],
    ["2", "mi", 3.219],
    ["0.3", "mi", 0.5],
    ["31.1", "mi", 50],
  ] as const)("reads %j in %s as %d km", (text, units, expectedKm) => {
    expect(createTargetKmFieldSchema(units).parse(text)).toBeCloseTo(
      expectedKm,
      3,
    );
  });

  test.each(["0.4", "50.1", "-5"])("refuses %s km", (text) => {
    expect(
      createTargetKmFieldSchema("km").safeParse(text).error?.issues[0].message,
    ).toBe("Choose a distance between 0.5 and 50 km.");
  });

  test.each(UNIT_SYSTEMS)("shows a distance as it was typed in %s", (units) => {
    for (const text of ["3", "6.2", "7.25"])
      expect(
        formatTargetDistance(
          createTargetKmFieldSchema(units).parse(text),
          units,
        ).value,
      ).toBe(text);
  });

  test.each(UNIT_SYSTEMS)("offers only valid distances in %s", (units) => {
    const presetsKm = ACTIVITY_TYPES.flatMap((activity) =>
      getTargetPresets(activity, units).map(({ value }) => value),
    );
    for (const targetKm of [...getSliderTargetsKm(units), ...presetsKm])
      expect(targetKmSchema.parse(targetKm)).toBe(targetKm);
  });
});

describe("describeBuildFailure", () => {
  test("rounds the distance that a landmark needs up, in the user's units", () => {
    expect(
      describeBuildFailure(
        createApiError("landmark_too_far", { requiredKm: 9.7 }),
        DRAFT,
        "mi",
      ),
    ).toEqual({
      message: "Old Castle is too far for 3.1 mi. A loop past it needs 6.1 mi.",
      remedy: { kind: "buildDistance", targetKm: expect.closeTo(9.817) },
    });
  });

  test.each([
    [createApiError("landmark_too_far"), "Pick a closer place", undefined],
    [
      createApiError("landmark_not_found"),
      "no longer on the map",
      "chooseLandmark",
    ],
    [createApiError("no_path_nearby"), "no path for a run", "chooseStart"],
    [
      createApiError("point_not_routable", { pointIndex: 2 }),
      "point 3",
      "removePoint",
    ],
    [createApiError("route_too_long"), "longer than 124.3 mi", undefined],
    [createApiError("outside_coverage"), "outside the areas", undefined],
    [createApiError("not_reversible"), "One-way streets", undefined],
    [createApiError("server_busy", {}, 503), "Roundway is busy", undefined],
    [
      new ConnectionError("timeout"),
      "No connection — saved routes still work.",
      undefined,
    ],
    [new NoPositionError("timeout"), "Can't find where you are", "chooseStart"],
  ])("words failure %#", (error, expectedText, expectedRemedyKind) => {
    const { message, remedy } = describeBuildFailure(error, DRAFT, "mi");
    expect(message).toContain(expectedText);
    expect(remedy?.kind).toBe(expectedRemedyKind);
  });
});

test.each([
  ["", "has no maps yet"],
  ["A", "covers A."],
  ["ABCD", "covers A, B, C and D."],
  ["ABCDE", "covers A, B, C and 2 more areas."],
])("getCoverageMessage lists the regions %j", (names, expectedText) => {
  expect(getCoverageMessage([...names])).toContain(expectedText);
});

describe("waitForPosition", () => {
  test("stops watching after a fix that arrives at once", async () => {
    const stopWatching = vi.fn();
    const watchPosition = vi.fn((listener) => {
      listener(POSITION);
      return stopWatching;
    });
    expect(await waitForPosition({ watchPosition })).toEqual(POSITION);
    expect(stopWatching).toHaveBeenCalledOnce();
  });

  test("stops watching after the timeout", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const stopWatching = vi.fn();
    const result = waitForPosition({ watchPosition: () => stopWatching });
    vi.runAllTimers();
    await expect(result).rejects.toThrow(NoPositionError);
    expect(stopWatching).toHaveBeenCalledOnce();
  });
});
