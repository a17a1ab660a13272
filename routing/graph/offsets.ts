/** Returns the running sum of `getSize` over `ownerCount` owners, starting with 0. */
export function buildOffsets(
  ownerCount: number,
  getSize: (owner: number) => number,
): Uint32Array {
  const offsets = new Uint32Array(ownerCount + 1);
  for (let owner = 0; owner < ownerCount; owner++) {
    offsets[owner + 1] = offsets[owner] + getSize(owner);
  }
  return offsets;
}

/** Groups directed edges by the node that they leave; `heads[arc ^ 1]` is that node. */
export function buildAdjacency(
  nodeCount: number,
  heads: Int32Array,
): { offsets: Uint32Array; arcs: Int32Array } {
  const offsets = new Uint32Array(nodeCount + 1);
  for (let arc = 0; arc < heads.length; arc++) offsets[heads[arc]]++;
  for (let node = 1; node <= nodeCount; node++) {
    offsets[node] += offsets[node - 1];
  }
  const arcs = new Int32Array(heads.length);
  for (let arc = heads.length - 1; arc >= 0; arc--) {
    arcs[--offsets[heads[arc ^ 1]]] = arc;
  }
  return { offsets, arcs };
}
