import { getDistanceM, type Bounds } from "@roundway/core/geo/coordinates";
import { clipPolyline } from "lineclip";
import { isInsideRing } from "../osm/rings";
import {
  createRectangle,
  isClockwise,
  isClosed,
  joinLines,
  type Position,
} from "./geometry";

/** An extract omits nodes and short ways at its border; a gap up to this length is closed. */
const MAX_GAP_M = 1000;
/** A polygon that covers more than this share of the land samples comes from a faulty coastline. */
const MAX_COVERED_LAND_SHARE = 0.25;

function getSeparationM(from: Position, to: Position): number {
  return getDistanceM(
    { lng: from[0], lat: from[1] },
    { lng: to[0], lat: to[1] },
  );
}

function createContainmentTest(
  ring: Position[],
): (position: Position) => boolean {
  const coordinates = Float64Array.from(ring.flat());
  return ([lng, lat]) => isInsideRing(lng, lat, coordinates);
}

/** Connects the end of each open chain to the nearest free start within `MAX_GAP_M`. */
function closeGaps(chains: Position[][]): Position[][] {
  const openChains = chains.filter((chain) => !isClosed(chain));
  const gaps = openChains
    .flatMap((from) =>
      openChains.flatMap((to) => {
        const end = from[from.length - 1];
        const lengthM = getSeparationM(end, to[0]);
        // The two ends of a short fragment are near each other without enclosing anything.
        const isFragment =
          from === to &&
          from.every((position) => getSeparationM(position, end) < 2 * lengthM);
        return lengthM <= MAX_GAP_M && !isFragment
          ? [{ segment: [end, to[0]], lengthM }]
          : [];
      }),
    )
    .sort((first, second) => first.lengthM - second.lengthM);
  const connectedEnds = new Set<Position>();
  const segments: Position[][] = [];
  for (const { segment } of gaps) {
    if (segment.some((end) => connectedEnds.has(end))) continue;
    for (const end of segment) connectedEnds.add(end);
    segments.push(segment);
  }
  return joinLines([...chains, ...segments], "directed");
}

interface PerimeterPoint {
  position: Position;
  /** Clockwise from the north-west corner, in [0, 4]; each side counts 1. */
  offset: number;
}

function projectToPerimeter(
  origin: Position,
  [west, south, east, north]: Bounds,
): PerimeterPoint {
  const [lng, lat] = origin;
  const eastFraction = (lng - west) / (east - west);
  const northFraction = (lat - south) / (north - south);
  const candidates: PerimeterPoint[] = [
    { position: [lng, north], offset: eastFraction },
    { position: [east, lat], offset: 2 - northFraction },
    { position: [lng, south], offset: 3 - eastFraction },
    { position: [west, lat], offset: 3 + northFraction },
  ];
  return candidates.reduce((nearest, candidate) =>
    getSeparationM(origin, candidate.position) <
    getSeparationM(origin, nearest.position)
      ? candidate
      : nearest,
  );
}

/**
 * Extends open chains to the nearest side of `bounds` and closes them along its perimeter.
 * The sea is on a coastline's right, so the perimeter is followed clockwise.
 */
function closeAlongPerimeter(
  chains: Position[][],
  bounds: Bounds,
): Position[][] {
  const corners = createRectangle(bounds);
  const pendingCoasts = new Set(
    chains.map((chain) => ({
      chain,
      entry: projectToPerimeter(chain[0], bounds),
      exit: projectToPerimeter(chain[chain.length - 1], bounds),
    })),
  );
  const rings: Position[][] = [];
  for (const firstCoast of pendingCoasts) {
    const parts = [[firstCoast.entry.position]];
    let coast = firstCoast;
    do {
      const { chain, exit } = coast;
      const getArcLength = ({ entry }: typeof coast): number =>
        (entry.offset - exit.offset + 4) % 4;
      coast = [...pendingCoasts].reduce((nearest, candidate) =>
        getArcLength(candidate) < getArcLength(nearest) ? candidate : nearest,
      );
      pendingCoasts.delete(coast);
      const arc = [exit.position];
      const arcEnd = exit.offset + getArcLength(coast);
      for (let corner = Math.ceil(exit.offset); corner < arcEnd; corner++) {
        arc.push(corners[corner % 4]);
      }
      parts.push(chain, arc, [coast.entry.position]);
    } while (coast !== firstCoast);
    rings.push(parts.flat());
  }
  return rings;
}

/**
 * Returns the sea within `bounds` as polygons, each an outer ring followed by its islands.
 * `landSamples` are positions known to be on land.
 */
export function assembleSea(
  coastlines: readonly Position[][],
  bounds: Bounds,
  landSamples: readonly Position[],
): Position[][][] {
  const chains = closeGaps(joinLines(coastlines, "directed")).flatMap((chain) =>
    clipPolyline(chain, bounds),
  );
  const islands: Position[][] = [];
  const outerRings = closeAlongPerimeter(
    chains.filter((chain) => !isClosed(chain)),
    bounds,
  );

  for (const ring of chains.filter(isClosed)) {
    (isClockwise(ring) ? outerRings : islands).push(ring);
  }
  if (outerRings.length === 0 && islands.length > 0) {
    outerRings.push(createRectangle(bounds));
  }
  return outerRings.flatMap((outerRing) => {
    const isInside = createContainmentTest(outerRing);
    const holes = islands.filter((island) => isInside(island[0]));
    const holeTests = holes.map(createContainmentTest);
    const coveredSamples = landSamples.filter(
      (sample) =>
        isInside(sample) && !holeTests.some((isInHole) => isInHole(sample)),
    );
    return coveredSamples.length > landSamples.length * MAX_COVERED_LAND_SHARE
      ? []
      : [[outerRing, ...holes]];
  });
}
