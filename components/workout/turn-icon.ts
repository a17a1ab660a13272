import type { Maneuver } from "@roundway/core/schemas/route";
import type { IconName } from "@/components/ui/icon";

export function getTurnIcon({
  action,
  modifier,
  roundaboutExit,
}: Pick<Maneuver, "action" | "modifier" | "roundaboutExit">): IconName {
  if (action === "arrive") return "flag-checkered";
  if (roundaboutExit !== undefined) return "autorenew";
  if (action === "uturn") return "arrow-u-down-left-bold";
  if (action === "straight") return "arrow-up-thick";
  if (modifier === undefined) return `arrow-${action}-top-bold`;
  return `arrow-${modifier === "sharp" ? "bottom" : "top"}-${action}-thick`;
}
