import { createAccountModule } from "./account/router";
import { createAuthModule } from "./auth/router";
import { createCoachSettingsModule } from "./coach-settings/router";
import { createHealthModule } from "./health/router";
import { createLiveModule } from "./live/router";
import type { ServerContext, ServerModule } from "./module";
import { createPasskeysModule } from "./passkeys/router";
import { createPlacesModule } from "./places/router";
import { createRegionsModule, loadServerRegions } from "./regions/router";
import { createRouteBuildingModule } from "./route-building/router";
import { createSyncEpochModule } from "./sync/epoch";
import { SYNCED_RESOURCES } from "./sync/resources";
import { createSyncModule } from "./sync/router";
import { createTracksModule } from "./tracks/router";

export async function createModules(
  context: ServerContext,
): Promise<ServerModule[]> {
  const regions = await loadServerRegions(context);
  const modules = [
    createHealthModule(context),
    createAuthModule(context),
    createPasskeysModule(context),
    createRegionsModule(regions),
    createPlacesModule(context, regions),
    await createRouteBuildingModule(context, regions),
    createCoachSettingsModule(context),
    createSyncEpochModule(context),
    ...SYNCED_RESOURCES.map((resource) => createSyncModule(context, resource)),
    createTracksModule(context),
    await createLiveModule(context),
  ];
  return [...modules, createAccountModule(context, modules)];
}
