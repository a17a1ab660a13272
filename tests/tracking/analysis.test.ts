import { fillHeartRate } from "@roundway/core/analysis/heart-rate";
import { importTrack } from "@roundway/core/analysis/import-track";
import {
  getElevationSeries,
  getHeartRateSeries,
  getPaceSeries,
} from "@roundway/core/analysis/series";
import { getSplits } from "@roundway/core/analysis/splits";
import { getTraceSegments } from "@roundway/core/analysis/trace";
import { measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { expect, test } from "vitest";
import { START_TIME_MS, WorkoutSimulation } from "./workout-simulation";

// 1 km in 400 s, 1 km in 250 s and 500 m in 200 s, on a grade of 2%.
const workout = new WorkoutSimulation({
  speedMps: 2.5,
  elevations: Array.from({ length: 120 }, (_, index) => index / 2),
})
  .advanceTime(400)
  .advanceTime(250, { speedMps: 4 })
  .advanceTime(200);
const record = workout.finishWorkout();
const heartRates = Array.from({ length: 200 }, (_, index) => ({
  timeMs: START_TIME_MS + index * 5000,
  bpm: index <= 80 ? 130 : index <= 170 ? 170 : 200,
}));

test("splits are per kilometre or mile, with a partial last one", () => {
  const getRows = (units) =>
    getSplits(record.points, units).map((split) =>
      [
        split.distanceM,
        split.movingSec,
        split.paceSecPerKm,
        split.elevationChangeM,
      ].map(Math.round),
    );
  expect(getRows("km")).toEqual([
    [1000, 400, 400, 20],
    [1000, 250, 250, 20],
    [500, 200, 400, 10],
  ]);
  expect(getRows("mi")).toEqual([
    [1609, 552, 343, 32],
    [891, 298, 334, 18],
  ]);
});

test("best efforts are the fastest sections of the distances covered", () => {
  expect(record.activity.bestEffortsSec).toEqual({ "1k": 250, mile: 493.7 });
});

test("series are downsampled over the whole track", () => {
  const elevations = getElevationSeries(record.points, 11);
  expect(elevations.map(({ value }) => Math.round(value))).toEqual([
    0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50,
  ]);
  expect(elevations.at(-1).distanceM).toBe(2500);
  expect(
    getPaceSeries(record.points, 5).map(({ value }) => Math.round(value)),
  ).toEqual([400, 400, 250, 250, 400]);
  expect(getHeartRateSeries(record.points)).toEqual([]);
});

test.each([0, 1, 3])(
  "a track of %d points has no splits or series",
  (pointCount) => {
    const points = record.points.slice(0, pointCount);
    expect([
      getSplits(points, "km"),
      getElevationSeries(points),
      getPaceSeries(points),
    ]).toEqual([[], [], []]);
  },
);

test("heart rate is filled in from the samples within the activity, once", () => {
  const filled = fillHeartRate(record, heartRates.toReversed());
  expect(filled.activity).toMatchObject({ avgHr: 151, maxHr: 170 });
  expect(getSplits(filled.points, "km").map(({ avgHr }) => avgHr)).toEqual([
    130, 170, 170,
  ]);
  expect(
    getHeartRateSeries(filled.points, 5).map(({ value }) => value),
  ).toEqual([130, 130, 169, 170, 170]);
  expect(fillHeartRate(filled, heartRates)).toBe(filled);
  expect(
    fillHeartRate({ ...record, points: [] }, heartRates).activity.avgHr,
  ).toBe(151);
});

test("imported fixes, in any order, measure the same as a recording", () => {
  const { points, totals } = importTrack(
    "run",
    workout.journal.flatMap(({ fix }) => fix ?? []).reverse(),
  );
  expect(points).toEqual(record.points);
  expect(record.activity).toMatchObject(totals);
  expect(importTrack("run", [])).toMatchObject({
    points: [],
    totals: { distanceM: 0, previewPolyline: null, trackChunkCount: 0 },
  });
});

test("the trace keeps its corners and breaks at a pause", () => {
  const { activity, points } = new WorkoutSimulation({
    path: "0,0 0,600 600,600 600,0 0,0",
  })
    .advanceToDistance(900)
    .dispatchEvent("pause")
    .advanceToDistance(1050)
    .dispatchEvent("resume")
    .advanceToEnd()
    .finishWorkout();
  expect(getTraceSegments(points, 20).map((line) => line.length)).toEqual([
    3, 4,
  ]);
  expect(measureLine(decodePolyline(activity.previewPolyline)).lengthM).closeTo(
    2400,
    5,
  );
});
