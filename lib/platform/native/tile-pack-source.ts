import { Asset } from "expo-asset";
import { File, FileMode } from "expo-file-system";
import type { Source } from "pmtiles";
import { memoizeTask } from "@/lib/storage/task-queue";

/** Reads byte ranges of a tile pack that Metro bundled as the asset `assetId`. */
export function createTilePackSource(assetId: number): Source {
  // The handle stays open for the life of the process.
  const openPack = memoizeTask(async () => {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    return new File(localUri ?? uri).open(FileMode.ReadOnly);
  });
  return {
    getKey: () => `asset:${assetId}`,
    async getBytes(offset, length) {
      const handle = await openPack();
      handle.offset = offset;
      // The copy owns its whole buffer, which the PMTiles reader assumes.
      return { data: handle.readBytes(length).slice().buffer };
    },
  };
}
