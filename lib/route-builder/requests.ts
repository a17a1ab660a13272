import type { LatLng } from "@roundway/core/geo/coordinates";
import { reverseRoute } from "@roundway/core/routes/reverse-route";
import type { BuildRequest } from "@roundway/core/schemas/build-request";
import type { Place } from "@roundway/core/schemas/place";
import type { Route } from "@roundway/core/schemas/route";
import type { ApiClient } from "@/lib/api/api-client";

export class NoRoutesError extends Error {}

/** Returns at least one route. */
export async function requestRoutes(
  api: ApiClient,
  body: BuildRequest,
  signal?: AbortSignal,
): Promise<Route[]> {
  const { routes } = await api.requestJson<{ routes: Route[] }>(
    "POST",
    "/routes/build",
    { body, signal },
  );
  if (routes.length === 0)
    throw new NoRoutesError(`No route matches targetKm ${body.targetKm}`);
  return routes;
}

/** Needs the server only for a ride that uses one-way streets. */
export async function requestReversedRoute(
  api: ApiClient,
  route: Route,
): Promise<Route> {
  return (
    reverseRoute(route) ??
    api.requestJson<Route>("POST", "/routes/reverse", { body: route })
  );
}

/** An empty `query` returns notable places near `position`. */
export async function requestPlaces(
  api: ApiClient,
  query: string,
  position: LatLng | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const parameters = new URLSearchParams({
    q: query,
    ...(position && {
      lat: position.lat.toFixed(4),
      lng: position.lng.toFixed(4),
    }),
  });
  const { places } = await api.requestJson<{ places: Place[] }>(
    "GET",
    `/places?${parameters}`,
    { signal },
  );
  return places;
}
