import type { ErrorDetails } from "@roundway/core/schemas/api-error";

type RoutingErrorCode =
  | "landmark_too_far"
  | "outside_coverage"
  | "no_path_nearby"
  | "point_not_routable"
  | "route_too_long"
  | "not_reversible";

/** A well-formed request for which the network has no route. */
export class RoutingError extends Error {
  override readonly name = "RoutingError";

  constructor(
    readonly code: RoutingErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}
