import type { GraphSections } from "../graph/graph";
import { buildOffsets } from "../graph/offsets";
import { cleanName } from "../osm/clean-name";

/** Assigns each distinct name an index. Index 0 is the empty name. */
export class NameTable {
  private readonly indices = new Map<string, number>([["", 0]]);

  addName(rawName: string | undefined): number {
    if (rawName === undefined) return 0;
    const name = cleanName(rawName);
    const index = this.indices.get(name) ?? this.indices.size;
    this.indices.set(name, index);
    return index;
  }

  encodeNames(): Pick<GraphSections, "nameOffsets" | "nameBytes"> {
    const encodedNames = [...this.indices.keys()].map((name) =>
      Buffer.from(name),
    );
    return {
      nameOffsets: buildOffsets(
        encodedNames.length,
        (index) => encodedNames[index].length,
      ),
      nameBytes: Buffer.concat(encodedNames),
    };
  }
}
