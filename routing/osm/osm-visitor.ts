export type OsmTags = Readonly<Record<string, string | undefined>>;

/** A node that has tags. */
export interface OsmNode {
  id: number;
  lat: number;
  lng: number;
  tags: OsmTags;
}

/** A run of at least two located nodes of a tagged way. A way with missing nodes gives several runs. */
export interface OsmWay {
  id: number;
  tags: OsmTags;
  nodeIds: readonly number[];
  /** Longitude and latitude of each node, interleaved, in degrees. */
  coordinates: Float64Array;
}

/** A closed way with area tags, or one polygon of a multipolygon relation. */
export interface OsmArea {
  id: number;
  source: "way" | "relation";
  tags: OsmTags;
  /** Closed rings of interleaved longitude and latitude: the outer ring, then its holes. */
  rings: Float64Array[];
}

/** Receives an extract's features in one pass. Every node precedes every way and area. */
export interface OsmVisitor {
  visitNode?(node: OsmNode): void;
  visitWay?(way: OsmWay): void;
  visitArea?(area: OsmArea): void;
}
