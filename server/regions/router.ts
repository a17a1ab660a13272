import { ImportError } from "@roundway/routing/import/import-error";
import {
  loadRegions,
  type Region,
} from "@roundway/routing/regions/load-region";
import { Router, type Request, type Response } from "express";
import { ApiError, NotFoundError } from "../http/api-error";
import type { ServerContext, ServerModule } from "../module";
import { StartupError } from "../startup-error";

export async function loadServerRegions({
  settings,
  logger,
}: ServerContext): Promise<Region[]> {
  const regions = await loadRegions(settings.regionsDirectory).catch(
    (error: unknown) => {
      throw error instanceof ImportError
        ? new StartupError(error.message)
        : error;
    },
  );
  if (regions.length === 0) {
    logger.warn(
      'REGIONS_DIRECTORY holds no region; add one with "npm run region:import"',
    );
  }
  return regions;
}

export function createRegionsModule(regions: readonly Region[]): ServerModule {
  const router = Router();

  router.get("/regions", (_request, response) => {
    response.json({ regions: regions.map(({ summary }) => summary) });
  });

  router.get("/regions/:id/tiles.pmtiles", (request, response) => {
    const region = regions.find(
      ({ summary }) => summary.id === request.params.id,
    );
    if (!region) throw new NotFoundError("Region");
    sendTilePack(region, request, response);
  });

  return { router };
}

/** Serves the pack from memory, so that its bytes match `tilePackVersion` even after an import replaces the file. */
function sendTilePack(
  { summary, tilePack }: Region,
  request: Request,
  response: Response,
): void {
  const entityTag = `"${summary.tilePackVersion}"`;
  const isSameVersion = (request.get("If-Range") ?? entityTag) === entityTag;
  const ranges = isSameVersion ? request.range(tilePack.length) : undefined;
  if (typeof ranges === "number" || (ranges && ranges.length > 1)) {
    response.set("Content-Range", `bytes */${tilePack.length}`);
    throw new ApiError(
      416,
      "invalid_request",
      `Range must be one range within ${tilePack.length} bytes`,
    );
  }
  response.set({
    "Accept-Ranges": "bytes",
    "Cache-Control": "public, no-cache",
    "Content-Type": "application/vnd.pmtiles",
    ETag: entityTag,
  });
  if (!ranges) {
    response.send(tilePack);
    return;
  }
  const [{ start, end }] = ranges;
  response
    .status(206)
    .set("Content-Range", `bytes ${start}-${end}/${tilePack.length}`)
    .send(tilePack.subarray(start, end + 1));
}
