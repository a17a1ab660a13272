import { latSchema, lngSchema } from "@roundway/core/schemas/fields";
import { MAX_PLACE_QUERY_LENGTH } from "@roundway/core/schemas/place";
import { searchPlaces } from "@roundway/routing/places/search-places";
import type { Region } from "@roundway/routing/regions/load-region";
import { Router } from "express";
import { z } from "zod";
import { requireSession } from "../auth/require-session";
import { parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";

const decimalSchema = z.string().trim().min(1).transform(Number);

const querySchema = z
  .object({
    q: z.string().trim().max(MAX_PLACE_QUERY_LENGTH).default(""),
    lat: decimalSchema.pipe(latSchema).optional(),
    lng: decimalSchema.pipe(lngSchema).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    message: "Expected both lat and lng, or neither",
  });

export function createPlacesModule(
  { database }: ServerContext,
  regions: readonly Region[],
): ServerModule {
  const router = Router();
  router.get("/places", requireSession(database), (request, response) => {
    const { q: query, lat, lng } = parseInput(querySchema, request.query);
    const position =
      lat === undefined || lng === undefined ? undefined : { lat, lng };
    response.json({ places: searchPlaces(regions, query, position) });
  });
  return { router };
}
