import {
  DISCOURAGED,
  getAccessMask,
  getSurface,
  isArcOpen,
  PROFILES,
  Surface,
} from "@roundway/routing/profiles/attributes";
import { parseBlockedAccess } from "@roundway/routing/profiles/barrier";
import { parseWayAttributes } from "@roundway/routing/profiles/parse-way";
import { expect, test } from "vitest";

const parseTags = (text) =>
  Object.fromEntries(text.split(" ").map((pair) => pair.split("=")));
const parseWay = (text) =>
  parseWayAttributes({ highway: "residential", ...parseTags(text) }) ?? 0;

function describeDirections(attributes, profile) {
  const [isForward, isBackward] = [0, 1].map((arc) =>
    isArcOpen(attributes, arc, profile),
  );
  if (isForward) return isBackward ? "both" : "forward";
  return isBackward ? "backward" : "closed";
}

test.each([
  ["highway=residential", "both", "both"],
  ["highway=primary_link", "both", "both"],
  ["highway=footway", "both", "closed"],
  ["highway=footway access=yes", "both", "closed"],
  ["highway=footway bicycle=yes", "both", "both"],
  ["highway=steps", "both", "closed"],
  ...["no", "private", "permit", "military", "emergency"].map((value) => [
    `access=${value}`,
    "closed",
    "closed",
  ]),
  ["access=no foot=yes", "both", "closed"],
  ["access=yes foot=no", "closed", "both"],
  ["vehicle=no", "both", "closed"],
  ["access=no vehicle=yes", "closed", "both"],
  ["vehicle=no bicycle=designated", "both", "both"],
  ["access=forestry;private", "closed", "closed"],
  ["access=private;destination", "both", "both"],
  ["access=private foot=unknown bicycle=dismount", "closed", "closed"],
  ["access=no bicycle=use_sidepath", "closed", "closed"],
  ["highway=motorway", "closed", "closed"],
  ["highway=motorway access=yes", "closed", "closed"],
  ["highway=motorway bicycle=yes", "closed", "forward"],
  ["highway=trunk motorroad=yes", "closed", "closed"],
  ...[
    "construction",
    "proposed",
    "via_ferrata",
    "corridor",
    "elevator",
    "platform",
    "constructor",
  ].map((value) => [
    `highway=${value} foot=yes bicycle=yes`,
    "closed",
    "closed",
  ]),
  ["route=ferry", "closed", "closed"],
  ["highway=footway indoor=yes", "closed", "closed"],
  ["highway=path sac_scale=hiking", "both", "both"],
  ["highway=path sac_scale=mountain_hiking", "both", "closed"],
  [
    "highway=path sac_scale=demanding_mountain_hiking foot=designated",
    "closed",
    "closed",
  ],
  ["highway=path mtb:scale=1+", "both", "both"],
  ["highway=path mtb:scale=2", "both", "closed"],
  ...["yes", "true", "1"].map((value) => [
    `oneway=${value}`,
    "both",
    "forward",
  ]),
  ["oneway=-1", "both", "backward"],
  ["junction=roundabout", "both", "forward"],
  ["oneway=yes oneway:bicycle=no", "both", "both"],
  ["oneway=yes cycleway=opposite_lane", "both", "both"],
  ["oneway=yes cycleway:left=lane cycleway:left:oneway=-1", "both", "both"],
  [
    "oneway=yes cycleway:left=separate cycleway:left:oneway=-1",
    "both",
    "forward",
  ],
  [
    "oneway=yes cycleway:right=lane cycleway:right:oneway=yes",
    "both",
    "forward",
  ],
  ["oneway:bicycle=yes", "both", "forward"],
  ["oneway:foot=yes", "forward", "both"],
])(
  "a way with %s is %s on foot and %s on a ride",
  (tags, ...expectedDirections) => {
    expect(
      PROFILES.map((profile) => describeDirections(parseWay(tags), profile)),
    ).toEqual(expectedDirections);
  },
);

test("use_sidepath discourages a way for its own profile only", () => {
  expect(
    parseWay("bicycle=use_sidepath") & (DISCOURAGED.foot | DISCOURAGED.bicycle),
  ).toBe(DISCOURAGED.bicycle);
});

test.each([
  ["highway=residential", Surface.Paved],
  ["surface=sett", Surface.Cobbled],
  ["highway=path", Surface.Natural],
  ["highway=path surface=concrete:plates", Surface.Paved],
  ["highway=footway surface=woodchips", Surface.Natural],
  ["highway=track tracktype=grade1", Surface.Paved],
  ["highway=track", Surface.Gravel],
])("a way with %s has surface %i", (tags, expectedSurface) => {
  expect(getSurface(parseWay(tags))).toBe(expectedSurface);
});

test.each([
  ["barrier=gate", []],
  ["barrier=bollard", []],
  ["barrier=gate locked=yes", ["foot", "bicycle"]],
  ["barrier=gate access=private", ["foot", "bicycle"]],
  ["barrier=gate access=private foot=yes", ["bicycle"]],
  ["barrier=fence", ["foot", "bicycle"]],
  ["barrier=wall", ["foot", "bicycle"]],
  ["barrier=stile", ["bicycle"]],
  ["barrier=kissing_gate", ["bicycle"]],
  ["barrier=turnstile", ["bicycle"]],
  ["highway=crossing bicycle=no", []],
])("a node with %s blocks %j", (tags, expectedProfiles) => {
  const blockedAccess = parseBlockedAccess(parseTags(tags));
  expect(
    PROFILES.filter((profile) => blockedAccess & getAccessMask(profile)),
  ).toEqual(expectedProfiles);
});
