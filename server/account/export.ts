import type { User } from "@roundway/core/schemas/user";
import type { ServerModule } from "../module";

/** Each write to the compressor is a round trip to the thread pool, so writes are large. */
export const EXPORT_BLOCK_LENGTH = 512 * 1024;

async function* serializeArray(
  elements: AsyncIterable<string>,
): AsyncGenerator<string> {
  let separator = "";
  yield "[";
  for await (const element of elements) {
    yield `${separator}\n${element}`;
    separator = ",";
  }
  yield "]";
}

/** Yields one JSON object with all of the user's data, in fragments, so that memory use is bounded. */
export async function* serializeAccount(
  user: User,
  modules: ServerModule[],
  exportedAt: Date,
): AsyncGenerator<string> {
  yield `{"exportedAt":${JSON.stringify(exportedAt)},\n"user":${JSON.stringify(user)}`;
  for (const { exportSections = {} } of modules) {
    for (const [name, readSection] of Object.entries(exportSections)) {
      yield `,\n${JSON.stringify(name)}:`;
      const section = readSection(user);
      if (section instanceof Promise) yield JSON.stringify(await section);
      else yield* serializeArray(section);
    }
  }
  yield "}\n";
}

/** Concatenates `fragments` into blocks of at least `EXPORT_BLOCK_LENGTH` characters. */
export async function* joinFragments(
  fragments: AsyncIterable<string>,
): AsyncGenerator<string> {
  let block = "";
  for await (const fragment of fragments) {
    block += fragment;
    if (block.length < EXPORT_BLOCK_LENGTH) continue;
    yield block;
    block = "";
  }
  yield block;
}
