import { METERS_PER_DEGREE } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { buildRequestSchema } from "@roundway/core/schemas/build-request";
import { buildRoutes } from "@roundway/routing/build-routes";
import { buildGraphFile } from "@roundway/routing/graph-build/build-graph-file";
import { GraphCollector } from "@roundway/routing/graph-build/graph-collector";
import { openGraph } from "@roundway/routing/graph/graph-file";

/** Test maps lie on the equator, where both axes have the same scale. */
export function toPosition([x, y]) {
  return { lat: y / METERS_PER_DEGREE, lng: x / METERS_PER_DEGREE };
}

export function toPoint({ lat, lng }) {
  return [lng * METERS_PER_DEGREE, lat * METERS_PER_DEGREE];
}

/** Reads the letters of a drawing as nodes. A row is `rowM` high and a column half as wide. */
function parseDrawing(drawing, rowM) {
  const points = {};
  drawing.split("\n").forEach((line, row) => {
    for (const match of line.matchAll(/[A-Z]/g)) {
      points[match[0]] = [(match.index * rowM) / 2, -row * rowM];
    }
  });
  return points;
}

/**
 * Imports a map whose `points` are [x, y] metres by name. A way or an area is a pair of
 * node names and tags; a way without a `highway` tag is residential.
 */
export function createTestMap({
  points,
  ways,
  areas = [],
  nodeTags = {},
  getElevationM = () => 0,
}) {
  const names = Object.keys(points);
  const getPosition = (name) => toPosition(points[name]);
  const getCoordinates = (nodes) =>
    Float64Array.from(
      [...nodes].map(getPosition).flatMap(({ lat, lng }) => [lng, lat]),
    );
  const collector = new GraphCollector();
  for (const [name, tags] of Object.entries(nodeTags)) {
    collector.visitNode({
      id: names.indexOf(name),
      ...getPosition(name),
      tags,
    });
  }
  ways.forEach(([nodes, tags], id) =>
    collector.visitWay({
      id,
      tags: { highway: "residential", ...tags },
      nodeIds: [...nodes].map((name) => names.indexOf(name)),
      coordinates: getCoordinates(nodes),
    }),
  );
  areas.forEach(([nodes, tags], id) =>
    collector.visitArea({
      id,
      source: "way",
      tags,
      rings: [getCoordinates(nodes)],
    }),
  );
  const network = collector.buildNetwork();
  if (!network) return null;
  const bytes = buildGraphFile(network, {
    getElevationM: (lat, lng) => getElevationM(...toPoint({ lat, lng })),
  });
  const buffer = new SharedArrayBuffer(bytes.length);
  new Uint8Array(buffer).set(bytes);
  const graph = openGraph(buffer);

  const requestRoutes = (start, request, options) =>
    buildRoutes(
      graph,
      buildRequestSchema.parse({
        mode: "auto",
        activity: "run",
        ...getPosition(start),
        ...request,
      }),
      options,
    );
  return {
    network,
    bytes,
    graph,
    getPosition,
    requestRoutes,
    requestSnapRoute: (taps, request = {}) =>
      requestRoutes(taps[0], {
        mode: "snap",
        points: [...taps].map(getPosition),
        ...request,
      })[0],
    /** Returns the names of the nodes that `route` passes, joined in order. */
    listNodes: (route) =>
      decodePolyline(route.polyline)
        .map(toPoint)
        .map(([x, y]) =>
          names.find(
            (name) => Math.hypot(points[name][0] - x, points[name][1] - y) < 1,
          ),
        )
        .join(""),
  };
}

export function createDrawnMap(drawing, rowM, ways, options = {}) {
  return createTestMap({
    points: parseDrawing(drawing, rowM),
    ways: Object.entries(ways),
    ...options,
  });
}
