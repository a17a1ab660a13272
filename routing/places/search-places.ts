import { isWithinBounds, type LatLng } from "@roundway/core/geo/coordinates";
import { MAX_TARGET_KM } from "@roundway/core/schemas/build-request";
import type { Place } from "@roundway/core/schemas/place";
import { padBounds } from "@roundway/core/geo/bounds";
import type { Region } from "../regions/load-region";
import { normalizeText } from "./normalize-text";
import {
  compareScores,
  MAX_QUERY_WORD_COUNT,
  MAX_RESULT_COUNT,
} from "./place-index";

/** A short first word that matches nothing is taken for an article: "the", "der", "la". */
const MAX_ARTICLE_LENGTH = 3;

/**
 * Ranks the places of the regions around `position` by text match, notability and
 * distance. A blank `query` gives suggestions.
 */
export function searchPlaces(
  regions: readonly Region[],
  query: string,
  position?: LatLng,
): Place[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === "" && query.trim() !== "") return [];
  const matches = regions
    .filter(
      ({ summary }) =>
        !position ||
        isWithinBounds(
          position,
          padBounds(summary.bounds, MAX_TARGET_KM * 1000),
        ),
    )
    .flatMap(({ places }) => places.findBestRecords(normalizedQuery, position))
    .sort(compareScores);
  const words = normalizedQuery.split(" ");
  if (
    matches.length === 0 &&
    words.length > 1 &&
    words[0].length <= MAX_ARTICLE_LENGTH
  ) {
    return searchPlaces(
      regions,
      words.slice(1, MAX_QUERY_WORD_COUNT).join(" "),
      position,
    );
  }
  // Overlapping regions hold the same place under the same id.
  const recordsById = new Map(matches.map(({ record }) => [record.id, record]));
  return [...recordsById.values()]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id, name, kind, lat, lng }) => ({ id, name, kind, lat, lng }));
}
