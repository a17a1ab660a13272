import type { Route } from "@roundway/core/schemas/route";
import type { Account } from "@/lib/account/open-account";
import { deleteRoute } from "@/lib/account/records";
import { deleteWithUndo } from "@/lib/feedback/undoable-deletion";
import { i18n } from "@/lib/i18n/i18n";

type RouteOwner = Pick<Account, "routes" | "routeBuilder">;

/** Stores a change to a saved route, to an option of the latest build, or to a route that is both. */
export async function storeRoute(
  { routes, routeBuilder }: RouteOwner,
  route: Route,
): Promise<void> {
  if (route.saved) await routes.saveRecord(route);
  const options = routeBuilder.resultStore.getState().routes;
  if (options.some(({ id }) => id === route.id))
    routeBuilder.updateResult({
      routes: options.map((option) =>
        option.id === route.id ? route : option,
      ),
    });
}

/** Stores the line of `route`, and keeps a save or a rename that happened since `route` was read. */
export function storeRouteLine(owner: RouteOwner, route: Route): Promise<void> {
  const { name, saved, createdAt } = owner.routes.getRecord(route.id) ?? route;
  return storeRoute(owner, { ...route, name, saved, createdAt });
}

/** Replaces each saved option by its record, and drops it once that record is deleted. `savedRoutes` is `null` until loaded. */
export function resolveOptions(
  options: readonly Route[],
  savedRoutes: readonly Route[] | null,
): Route[] {
  return options.flatMap((option) =>
    option.saved && savedRoutes
      ? (savedRoutes.find(({ id }) => id === option.id) ?? [])
      : option,
  );
}

export function deleteRouteWithUndo(
  account: Account,
  { id, name }: Route,
): void {
  deleteWithUndo(id, i18n.t("routes.deleted", { name }), () =>
    deleteRoute(account, id),
  );
}
