import { getDistanceM, type LatLng } from "@roundway/core/geo/coordinates";
import { getMean } from "@roundway/core/math/numbers";
import type { OsmWay } from "../osm/osm-visitor";

const HIGHWAY_VALUES = new Set(
  "primary secondary tertiary unclassified residential living_street pedestrian track cycleway path footway steps".split(
    " ",
  ),
);
/** Ways of one name that come this close are one street. */
const MAX_GAP_M = 300;

interface StreetSection {
  wayId: number;
  middle: LatLng;
  ends: LatLng[];
}

interface Street extends StreetSection {
  name: string;
}

/** Joins the many ways of a named street or trail into one place. */
export class StreetCollector {
  private readonly sectionsByName = new Map<string, StreetSection[]>();

  addWay({ id, tags, coordinates }: OsmWay): void {
    if (
      !tags.name ||
      !HIGHWAY_VALUES.has(tags.highway ?? "") ||
      tags.tunnel ||
      tags.access === "private"
    )
      return;
    const sections = this.sectionsByName.get(tags.name) ?? [];
    this.sectionsByName.set(tags.name, sections);
    sections.push({
      wayId: id,
      middle: getVertexAt(coordinates, 0.5),
      ends: [getVertexAt(coordinates, 0), getVertexAt(coordinates, 1)],
    });
  }

  /** Returns the most central section of each street. */
  *listStreets(): Generator<Street> {
    for (const [name, sections] of this.sectionsByName) {
      const unassigned = new Set(sections);
      for (const first of unassigned) {
        unassigned.delete(first);
        const members = [first];
        for (const member of members) {
          for (const other of unassigned) {
            if (!areAdjacent(member, other)) continue;
            unassigned.delete(other);
            members.push(other);
          }
        }
        yield { name, ...findCentralSection(members) };
      }
    }
  }
}

/** Returns the vertex at `fraction` of a line's vertex count. */
export function getVertexAt(
  coordinates: Float64Array,
  fraction: number,
): LatLng {
  const offset = 2 * Math.round(fraction * (coordinates.length / 2 - 1));
  return { lat: coordinates[offset + 1], lng: coordinates[offset] };
}

function areAdjacent(a: StreetSection, b: StreetSection): boolean {
  return a.ends.some((end) =>
    b.ends.some((other) => getDistanceM(end, other) <= MAX_GAP_M),
  );
}

function findCentralSection(sections: StreetSection[]): StreetSection {
  const center = {
    lat: getMean(sections.map(({ middle }) => middle.lat)),
    lng: getMean(sections.map(({ middle }) => middle.lng)),
  };
  return sections.reduce((a, b) =>
    getDistanceM(a.middle, center) <= getDistanceM(b.middle, center) ? a : b,
  );
}
