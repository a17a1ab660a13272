import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Route } from "@roundway/core/schemas/route";
import { foldText } from "@roundway/core/text/fold-text";
import { descending } from "d3-array";

interface RouteFilter {
  query: string;
  activity: ActivityType | null;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = { query: "", activity: null };

/** Returns the matching routes, newest first. Every word of `query` has to occur in the name, whatever its case and accents. */
export function filterRoutes(
  routes: readonly Route[],
  { query, activity }: RouteFilter,
): Route[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return routes
    .filter(
      (route) =>
        (activity === null || route.activity === activity) &&
        words.every((word) => foldText(route.name).includes(word)),
    )
    .sort((left, right) => descending(left.createdAt, right.createdAt));
}
