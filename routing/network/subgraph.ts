import type { Graph } from "../graph/graph";

/** Graph-sized arrays, which are allocated once per thread and graph and never cleared. */
interface Scratch {
  nodeIndices: Int32Array;
  edgeGenerations: Int32Array;
  generation: number;
}

const scratchByGraph = new WeakMap<Graph, Scratch>();

/** A set of edges with their nodes. Creating one invalidates the previous one of the same graph. */
export class Subgraph {
  /** In order of insertion. */
  readonly nodes: number[] = [];
  /** The number of edge ends at each element of `nodes`. */
  readonly degrees: number[] = [];
  private readonly nodeIndices: Int32Array;
  private readonly edgeGenerations: Int32Array;
  private readonly generation: number;

  constructor(readonly graph: Graph) {
    const scratch = scratchByGraph.get(graph) ?? {
      nodeIndices: new Int32Array(graph.nodeX.length),
      edgeGenerations: new Int32Array(graph.edgeLengthsM.length),
      generation: 0,
    };
    scratchByGraph.set(graph, scratch);
    this.nodeIndices = scratch.nodeIndices;
    this.edgeGenerations = scratch.edgeGenerations;
    this.generation = ++scratch.generation;
  }

  /** Returns the index of `node` in `nodes`, and appends it if it is absent. */
  getNodeIndex(node: number): number {
    const index = this.nodeIndices[node];
    if (index < this.nodes.length && this.nodes[index] === node) return index;
    this.degrees.push(0);
    return (this.nodeIndices[node] = this.nodes.push(node) - 1);
  }

  hasEdge(edge: number): boolean {
    return this.edgeGenerations[edge] === this.generation;
  }

  addEdge(edge: number): void {
    if (!this.hasEdge(edge)) this.updateEdge(edge, this.generation, 1);
  }

  removeEdge(edge: number): void {
    if (this.hasEdge(edge)) this.updateEdge(edge, 0, -1);
  }

  /** Returns an arc of the subgraph that leaves `node`, whose degree must be positive. */
  findArc(node: number): number {
    const { nodeArcs, nodeArcOffsets } = this.graph;
    let slot = nodeArcOffsets[node];
    while (!this.hasEdge(nodeArcs[slot] >> 1)) slot++;
    return nodeArcs[slot];
  }

  private updateEdge(
    edge: number,
    generation: number,
    degreeChange: number,
  ): void {
    const { arcHeads } = this.graph;
    this.edgeGenerations[edge] = generation;
    this.degrees[this.getNodeIndex(arcHeads[2 * edge])] += degreeChange;
    this.degrees[this.getNodeIndex(arcHeads[2 * edge + 1])] += degreeChange;
  }
}

/** Repeatedly removes the edges that end at a node of degree 1, except `keptEdges`. */
export function removeDeadEnds(
  subgraph: Subgraph,
  keptEdges: readonly number[],
): void {
  const { graph, nodes, degrees } = subgraph;
  for (let startIndex = 0; startIndex < nodes.length; startIndex++) {
    let index = startIndex;
    while (degrees[index] === 1) {
      const arc = subgraph.findArc(nodes[index]);
      if (keptEdges.includes(arc >> 1)) break;
      subgraph.removeEdge(arc >> 1);
      index = subgraph.getNodeIndex(graph.arcHeads[arc]);
    }
  }
}
