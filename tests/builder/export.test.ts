import { offsetPosition } from "@roundway/core/geo/coordinates";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { writeActivityGpx, writeRouteGpx } from "@roundway/core/gpx/write-gpx";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createFileName } from "@/lib/sharing/file-name";
import {
  createActivityRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";

const START = { lat: 47.5, lng: 8.5 };

function getContents(xml: string, tagName: string) {
  return [
    ...xml.matchAll(
      new RegExp(`<${tagName}(?: [^>]*)?>(.*?)</${tagName}>`, "gs"),
    ),
  ].map((match) => match[1]);
}

describe("writeRouteGpx", () => {
  test("keeps a hill that lies between two vertices", () => {
    const gpx = writeRouteGpx(
      createRouteRecord({
        polyline: encodePolyline([START, START, offsetPosition(START, 0, 199)]),
        elevations: [10, 15, 20, 25, 30, 25, 20, 15, 10],
        maneuvers: [],
      }),
    );
    expect(
      getContents(gpx, "ele").map((text) => Math.round(Number(text))),
    ).toEqual([10, 20, 30, 20, 10]);
    expect(gpx).toContain('<trkpt lat="47.500000" lon="8.500000">');
  });

  test("writes each turn as a waypoint with its course point type, before the track", () => {
    const turns = [
      { action: "left" },
      { action: "right", modifier: "sharp" },
      { action: "left", modifier: "keep" },
      { action: "uturn" },
      { action: "straight" },
      { action: "arrive" },
    ] as const;
    const gpx = writeRouteGpx(
      createRouteRecord({
        maneuvers: turns.map((turn, index) => ({
          ...START,
          ...turn,
          index,
          distanceFromStartM: 100 * index,
          instruction: "Turn onto B&Q <Way>",
        })),
      }),
    );
    const waypoints = getContents(
      gpx.slice(0, gpx.indexOf("<trk>")),
      "wpt",
    ).join("");
    expect(getContents(waypoints, "type")).toEqual([
      "left",
      "sharp_right",
      "left_fork",
      "u_turn",
      "straight",
    ]);
    expect(getContents(waypoints, "name")[0]).toBe(
      "Turn onto B&amp;Q &lt;Way&gt;",
    );
  });
});

test("writeActivityGpx splits the track at a pause and omits unknown values", () => {
  const [first, second, third] = createTrackChunk(3).points;
  const gpx = writeActivityGpx({
    name: "&amp; ]]>",
    activity: createActivityRecord({ type: "ride" }),
    points: [
      first,
      second,
      { ...third, segmentIndex: 1, hr: null, altM: null },
    ],
  });
  const segments = getContents(gpx, "trkseg");
  expect(segments.map((segment) => getContents(segment, "time"))).toEqual([
    [first.t, second.t],
    [third.t],
  ]);
  expect(getContents(gpx, "gpxtpx:hr").map(Number)).toEqual([
    first.hr,
    second.hr,
  ]);
  expect(segments[1]).not.toMatch(/<ele|<extensions/);
  expect(getContents(gpx, "type")).toEqual(["cycling"]);
  expect(getContents(gpx, "name")[0]).toBe("&amp;amp; ]]&gt;");
});

describe("createFileName", () => {
  test.each([
    ["Stow Lake loop", "Stow Lake loop.gpx"],
    ["부산시민공원 🏃", "부산시민공원 🏃.gpx"],
    ["../../up/one: #1?", "up one 1.gpx"],
    ["...", "Roundway.gpx"],
    ["CON", "Roundway.gpx"],
  ])("turns %j into %j", (name, expectedFileName) => {
    expect(createFileName(name, "gpx")).toBe(expectedFileName);
  });

  test("gives one valid path segment for any text", () => {
    fc.assert(
      fc.property(
        fc.string({ unit: "grapheme", maxLength: 300, size: "max" }),
        (name) => {
          const fileName = createFileName(name, "png");
          expect(fileName).toMatch(/^(?!\.)[^/\\\p{Cc}\p{Cs}]+\.png$/u);
          expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        },
      ),
      { seed: 1 },
    );
  });
});
