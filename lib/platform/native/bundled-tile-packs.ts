import type { RegionSummary } from "@roundway/core/schemas/region";
import type { BundledTilePack } from "../map";
import { createTilePackSource } from "./tile-pack-source";

/** Lists the packs that `npm run region:bundle` added before this build. */
export function listBundledTilePacks(): BundledTilePack[] {
  const requireFile = require.context(
    "../../../generated/tile-packs",
    false,
    /\.(json|pmtiles)$/,
  );
  return requireFile
    .keys()
    .filter((key) => key.endsWith(".json"))
    .map((key) => {
      const region = requireFile<RegionSummary>(key);
      return {
        region,
        source: createTilePackSource(
          requireFile<number>(`./${region.id}.pmtiles`),
        ),
      };
    });
}
