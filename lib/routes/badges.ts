import type { RoutePreferences } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";

export type RouteBadge = "flattest" | "hilliest" | "greenest" | "fewestTurns";

/** A badge goes to the sole best score, if that exceeds the worst one by `minLead`. */
const BADGE_RULES: Record<
  RouteBadge,
  { getScore(route: Route): number; minLead: number }
> = {
  flattest: { getScore: ({ climbM }) => -climbM, minLead: 10 },
  hilliest: { getScore: ({ climbM }) => climbM, minLead: 10 },
  greenest: {
    getScore: ({ composition }) => composition?.greenShare ?? 0,
    minLead: 0.1,
  },
  fewestTurns: { getScore: ({ maneuvers }) => -maneuvers.length, minLead: 3 },
};

/** Returns the badges of each element of `routes`. */
export function assignBadges(
  routes: readonly Route[],
  hills: RoutePreferences["hills"],
): RouteBadge[][] {
  const badgesByRoute = routes.map((): RouteBadge[] => []);
  for (const badge of [
    hills === "hilly" ? "hilliest" : "flattest",
    "greenest",
    "fewestTurns",
  ] as const) {
    const { getScore, minLead } = BADGE_RULES[badge];
    const scores = routes.map(getScore);
    const bestScore = Math.max(...scores);
    const bestIndex = scores.indexOf(bestScore);
    if (
      bestIndex === scores.lastIndexOf(bestScore) &&
      bestScore - Math.min(...scores) >= minLead
    )
      badgesByRoute[bestIndex].push(badge);
  }
  return badgesByRoute;
}
